import { addressListSchema } from './addressList'

it.each([
  ['', []],
  [' , ;\n', []],
  ['Name <a@example.com>; B@Example.com', ['a@example.com', 'b@example.com']],
  ['"Doe, Jane" <jane@example.com>, b@example.com', ['jane@example.com', 'b@example.com']],
  ['“Doe; Jane” <jane@example.com>', ['jane@example.com']],
  ['Doe, Jane <a@example.com>; Roe, Rick <b@example.com>', ['a@example.com', 'b@example.com']],
  ['Ann <a@example.com>, Bob <b@example.com>', ['a@example.com', 'b@example.com']],
  [
    'a@example.com b@example.com\r\nc@example.com,',
    ['a@example.com', 'b@example.com', 'c@example.com'],
  ],
  ['a@example.com Bob <b@example.com>', ['a@example.com', 'b@example.com']],
  ['"old@example.com" <new@example.com>', ['new@example.com']],
  ['a@example.com (Doe, Ann)', ['a@example.com']],
  ['Ann<a@example.com>', ['a@example.com']],
  ['mailto:a@example.com', ['a@example.com']],
  ["Pat O'Neil <o'neil+shop@example.com>", ["o'neil+shop@example.com"]],
  ['a@example.com, A@EXAMPLE.COM', ['a@example.com']],
])('parses %j', (text, expectedAddresses) => {
  expect(addressListSchema.parse(text)).toEqual(expectedAddresses)
})

it.each([
  ['a@example.com, bob@example', '“bob@example” is not an email address'],
  ['a@example.com; Bob', '“Bob” is not an email address'],
  ['Bob <bob.example.com>', '“bob.example.com” is not an email address'],
  ['jane doe@example.com', '“jane doe@example.com” is not an email address'],
  ['bob.example.com, Ann <a@example.com>', '“bob.example.com” is not an email address'],
])('names the invalid entry of %j', (text, expectedMessage) => {
  expect(addressListSchema.safeParse(text).error.issues[0].message).toBe(expectedMessage)
})
