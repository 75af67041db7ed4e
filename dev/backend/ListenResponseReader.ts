/** A gRPC message starts with a compression flag and a four-byte length. */
const PREFIX_BYTES = 5
/** The tags of fields 2 to 6, of which a `ListenResponse` holds exactly one. */
const RESPONSE_TAGS = [0x12, 0x1a, 0x22, 0x2a, 0x32]

/** Splits the bytes of a Firestore Listen stream into messages, and checks their framing. */
export class ListenResponseReader {
  private buffer = Buffer.alloc(0)

  /** Returns the messages that `chunk` completes. */
  read(chunk: Buffer): Buffer | 'malformed' {
    const data = Buffer.concat([this.buffer, chunk])
    let offset = 0
    while (offset + PREFIX_BYTES <= data.length) {
      if (data[offset] !== 0) return 'malformed'
      const end = offset + PREFIX_BYTES + data.readUInt32BE(offset + 1)
      if (end > data.length) break
      if (!isListenResponse(data.subarray(offset + PREFIX_BYTES, end))) return 'malformed'
      offset = end
    }
    this.buffer = data.subarray(offset)
    return data.subarray(0, offset)
  }

  hasIncompleteMessage(): boolean {
    return this.buffer.length > 0
  }
}

function isListenResponse(message: Buffer): boolean {
  const [tag = 0, ...varintBytes] = message.subarray(0, 5)
  const varintLength = varintBytes.findIndex((byte) => byte < 0x80) + 1
  const fieldLength = varintBytes
    .slice(0, varintLength)
    .reduce((length, byte, index) => length + (byte & 0x7f) * 128 ** index, 0)
  return RESPONSE_TAGS.includes(tag) && 1 + varintLength + fieldLength === message.length
}
