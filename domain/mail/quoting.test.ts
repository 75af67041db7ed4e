import { formatQuote, isQuotable } from './quoting'

const MESSAGE = {
  direction: 'in',
  kind: 'normal',
  from: 'ana@example.com',
  fromName: 'Ana',
  to: ['support@shop.example'],
  cc: ['bob@example.com'],
  body: 'It broke.\n\nTwice.',
  createdAt: 0,
}

it.each([
  ['its sender and a person on Cc', {}, ['ana@example.com', 'bob@example.com'], true],
  ['its sender and someone new', {}, ['ana@example.com', 'pat@example.com'], false],
  ['anyone if it is a note', { direction: 'note' }, ['ana@example.com'], false],
  ['anyone if it never arrived', { deliveryStatus: 'failed' }, ['ana@example.com'], false],
])('decides whether a message is quoted to %s', (_, fields, to, expected) => {
  expect(isQuotable({ ...MESSAGE, ...fields }, { to })).toBe(expected)
})

it('quotes the customer of a forward, and nothing of the forwarder', () => {
  const forward = {
    ...MESSAGE,
    originalSender: { name: 'Casey', email: 'casey@example.com' },
    body: 'A difficult one.\n\nIt broke.\n\nTwice.',
    replyText: 'It broke.\n\nTwice.',
  }

  expect(formatQuote(forward, 'UTC')).toMatch(
    /^On .*1970.*, Casey <casey@example.com> wrote:\n> It broke\.\n>\n> Twice\.$/,
  )
})
