// The binary layout of `winmail.dat` (MS-OXTNEF). Each reader throws a RangeError on damaged input.

const SIGNATURE = 0x223e9f78
const FIRST_NAMED_PROPERTY_ID = 0x8000
const MULTIPLE_VALUES_FLAG = 0x1000
const GUID_BYTES = 16

export const PROPERTY_TYPES = { object: 0x0d, string: 0x1e, unicode: 0x1f, binary: 0x102 }
/** Any other type of fixed size takes four bytes. */
const BYTES_BY_PROPERTY_TYPE: Record<number, number> = {
  0x05: 8,
  0x06: 8,
  0x07: 8,
  0x14: 8,
  0x40: 8,
  0x48: GUID_BYTES,
}

/** An attribute of the file, or a MAPI property within one. */
export interface TnefRecord {
  id: number
  type: number
  value: Buffer
}

class ByteReader {
  private readonly bytes: Buffer
  private offset = 0

  constructor(bytes: Buffer) {
    this.bytes = bytes
  }

  get remainingByteCount(): number {
    return this.bytes.length - this.offset
  }

  readBytes(byteCount: number): Buffer {
    if (byteCount > this.remainingByteCount) {
      throw new RangeError(`byteCount ${byteCount} at offset ${this.offset} is past the end`)
    }
    this.offset += byteCount
    return this.bytes.subarray(this.offset - byteCount, this.offset)
  }

  readInteger(byteCount: number): number {
    return this.readBytes(byteCount).readUIntLE(0, byteCount)
  }

  /** Reads a length, that many bytes, and their padding to a multiple of four. */
  readPaddedBytes(): Buffer {
    const value = this.readBytes(this.readInteger(4))
    this.readBytes((4 - (value.length % 4)) % 4)
    return value
  }
}

export function isTnef(content: Buffer): boolean {
  return content.length >= 4 && content.readUInt32LE() === SIGNATURE
}

export function* readAttributes(content: Buffer): Generator<TnefRecord> {
  const reader = new ByteReader(content)
  reader.readBytes(6) // The signature and a legacy key.
  // Some senders append a line break.
  while (reader.remainingByteCount > 2) {
    reader.readBytes(1) // The level: message or attachment.
    const id = reader.readInteger(2)
    const type = reader.readInteger(2)
    yield { id, type, value: reader.readBytes(reader.readInteger(4)) }
    reader.readBytes(2) // The checksum.
  }
}

export function* readProperties(content: Buffer): Generator<TnefRecord> {
  const reader = new ByteReader(content)
  for (let propertyCount = reader.readInteger(4); propertyCount > 0; propertyCount--) {
    const flaggedType = reader.readInteger(2)
    const id = reader.readInteger(2)
    const isNamed = id >= FIRST_NAMED_PROPERTY_ID
    if (isNamed) skipPropertyName(reader)

    const type = flaggedType & ~MULTIPLE_VALUES_FLAG
    const hasLength = Object.values(PROPERTY_TYPES).includes(type)
    const hasCount = hasLength || type !== flaggedType
    for (let valueCount = hasCount ? reader.readInteger(4) : 1; valueCount > 0; valueCount--) {
      const value = hasLength
        ? reader.readPaddedBytes()
        : reader.readBytes(BYTES_BY_PROPERTY_TYPE[type] ?? 4)
      if (!isNamed) yield { id, type, value }
    }
  }
}

function skipPropertyName(reader: ByteReader): void {
  reader.readBytes(GUID_BYTES)
  const isNumeric = reader.readInteger(4) === 0
  if (isNumeric) reader.readBytes(4)
  else reader.readPaddedBytes()
}
