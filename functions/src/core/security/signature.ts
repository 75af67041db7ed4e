import { createHmac, timingSafeEqual } from 'node:crypto'

type SignatureEncoding = 'base64' | 'hex'

export function createSignature(
  secret: string,
  content: Buffer | string,
  encoding: SignatureEncoding = 'base64',
): string {
  return createHmac('sha256', secret).update(content).digest(encoding)
}

/** Compares `signature` with the HMAC-SHA256 of `content` in constant time. */
export function verifySignature(
  secret: string,
  content: Buffer,
  signature: string | undefined,
  encoding: SignatureEncoding = 'base64',
): boolean {
  const expected = Buffer.from(createSignature(secret, content, encoding), encoding)
  const received = Buffer.from(signature ?? '', encoding)
  return received.length === expected.length && timingSafeEqual(received, expected)
}
