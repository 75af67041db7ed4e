import { resolveStoredSecrets, STORED_SECRET } from './storedSecrets'

const SMTP = {
  kind: 'smtp',
  host: 'smtp.shop.example',
  port: 587,
  security: 'starttls',
  username: 'shop',
  password: 'hunter22',
}
const AI = { kind: 'ai', baseUrl: 'https://ai.example/v1', model: 'small', apiKey: 'first-key' }

it('keeps the stored key when only the model changes', () => {
  const settings = resolveStoredSecrets({ ...AI, model: 'large', apiKey: STORED_SECRET }, AI)

  expect(settings).toMatchObject({ model: 'large', apiKey: 'first-key' })
})

it('keeps the stored key when only the path of the address is corrected', () => {
  const settings = { ...AI, baseUrl: 'https://ai.example/api/v1', apiKey: STORED_SECRET }

  expect(resolveStoredSecrets(settings, AI).apiKey).toBe('first-key')
})

it('accepts a new password for a new host', () => {
  const settings = { ...SMTP, host: 'smtp.other.example', password: 'new' }

  expect(resolveStoredSecrets(settings, SMTP).password).toBe('new')
})

it.each([{ host: 'smtp.other.example' }, { port: 25 }, { security: 'none' }, { username: 'x' }])(
  'refuses to keep the password after the change %j',
  (changes) => {
    const settings = { ...SMTP, ...changes, password: STORED_SECRET }

    expect(() => resolveStoredSecrets(settings, SMTP)).toThrow('enter the password or key again')
  },
)

it('refuses to keep the key for another address', () => {
  const settings = { ...AI, baseUrl: 'https://other.example/v1', apiKey: STORED_SECRET }

  expect(() => resolveStoredSecrets(settings, AI)).toThrow('enter the password or key again')
})

it('refuses to keep a secret that was never stored', () => {
  const settings = { kind: 'storefront', secret: STORED_SECRET }

  expect(() => resolveStoredSecrets(settings, undefined)).toThrow('enter the password or key again')
})
