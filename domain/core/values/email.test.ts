import { emailSchema } from './email'

it.each([
  ['  Ana.Silva@Example.COM ', 'ana.silva@example.com'],
  ["o'brien+shop@mail.example.co.uk", "o'brien+shop@mail.example.co.uk"],
  ['jörg@münchen.example', 'jörg@münchen.example'],
])('normalises %j', (text, expected) => {
  expect(emailSchema.parse(text)).toBe(expected)
})

it.each([
  '',
  'ana',
  'ana@example',
  'a b@example.com',
  'a@example.com\nBcc: b@example.com',
  'a@x.com,b@x.com',
])('refuses %j', (text) => {
  expect(emailSchema.safeParse(text).success).toBe(false)
})
