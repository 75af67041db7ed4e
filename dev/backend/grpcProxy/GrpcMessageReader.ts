/** A gRPC message starts with a compression flag and a four-byte length. */
const PREFIX_BYTES = 5

export function frameMessage(message: Uint8Array): Buffer {
  const prefix = Buffer.alloc(PREFIX_BYTES)
  prefix.writeUInt32BE(message.length, 1)
  return Buffer.concat([prefix, message])
}

/** Splits the bytes of an uncompressed gRPC stream into messages. */
export class GrpcMessageReader {
  private buffer = Buffer.alloc(0)

  /** Returns the messages that `chunk` completes, without their prefixes. */
  read(chunk: Buffer): Buffer[] {
    const messages: Buffer[] = []
    this.buffer = Buffer.concat([this.buffer, chunk])
    while (this.buffer.length >= PREFIX_BYTES) {
      const end = PREFIX_BYTES + this.buffer.readUInt32BE(1)
      if (end > this.buffer.length) break
      messages.push(this.buffer.subarray(PREFIX_BYTES, end))
      this.buffer = this.buffer.subarray(end)
    }
    return messages
  }

  hasIncompleteMessage(): boolean {
    return this.buffer.length > 0
  }
}
