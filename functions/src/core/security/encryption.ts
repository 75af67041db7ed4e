import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto'
import type { z } from 'zod'

const ALGORITHM = 'aes-256-gcm'
const NONCE_BYTES = 12
const TAG_BYTES = 16

function deriveKey(masterKey: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', masterKey, '', purpose, 32))
}

/**
 * Encrypts and authenticates `value` as URL-safe text, for a stored secret or a token in a link.
 * It decrypts only under the same `purpose`.
 */
export function encryptJson(masterKey: string, purpose: string, value: unknown): string {
  const nonce = randomBytes(NONCE_BYTES)
  const cipher = createCipheriv(ALGORITHM, deriveKey(masterKey, purpose), nonce)
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()])
  return Buffer.concat([nonce, ciphertext, cipher.getAuthTag()]).toString('base64url')
}

/** Returns undefined if `text` was altered, or encrypted with another key or purpose. */
export function decryptJson<Value>(
  masterKey: string,
  purpose: string,
  text: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  const bytes = Buffer.from(text, 'base64url')
  try {
    const decipher = createDecipheriv(
      ALGORITHM,
      deriveKey(masterKey, purpose),
      bytes.subarray(0, NONCE_BYTES),
      { authTagLength: TAG_BYTES },
    ).setAuthTag(bytes.subarray(-TAG_BYTES))
    const ciphertext = bytes.subarray(NONCE_BYTES, -TAG_BYTES)
    const plaintext = Buffer.concat([decipher.update(ciphertext), decipher.final()])
    return schema.parse(JSON.parse(plaintext.toString()))
  } catch {
    return undefined
  }
}
