import { z } from 'zod'
import { decryptJson, encryptJson } from './encryption'

const ciphertext = encryptJson('key', 'purpose', 'pässword')

it('decrypts what it encrypted', () => {
  expect(decryptJson('key', 'purpose', ciphertext, z.string())).toBe('pässword')
})

it.each([
  ['another key', 'other', 'purpose', ciphertext],
  ['another purpose', 'key', 'other', ciphertext],
  ['a truncated text', 'key', 'purpose', ciphertext.slice(0, -4)],
  ['an empty text', 'key', 'purpose', ''],
])('does not decrypt with %s', (_, key, purpose, text) => {
  expect(decryptJson(key, purpose, text, z.string())).toBeUndefined()
})
