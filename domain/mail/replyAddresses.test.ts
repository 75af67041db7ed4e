import { getReplyAddresses } from './replyAddresses'

const BUSINESS = { senderAddresses: ['support@shop.example', 'hello@shop.example'] }
const MESSAGE = {
  direction: 'in',
  from: 'ana@example.com',
  replyTo: null,
  to: ['hello@shop.example', 'bob@example.com'],
  cc: ['cleo@example.com'],
}

it('replies from the address that received the mail, with the other recipients on Cc', () => {
  expect(getReplyAddresses(MESSAGE, BUSINESS)).toEqual({
    from: 'hello@shop.example',
    to: ['ana@example.com'],
    cc: ['bob@example.com', 'cleo@example.com'],
  })
})

it('replies to Reply-To', () => {
  const message = { ...MESSAGE, replyTo: 'ana@home.example' }

  expect(getReplyAddresses(message, BUSINESS).to).toEqual(['ana@home.example'])
})

it('leaves To empty for a sender that is not an address', () => {
  expect(getReplyAddresses({ ...MESSAGE, from: 'root@localhost' }, BUSINESS).to).toEqual([])
})

it('follows up an own mail to its recipients, without those on Bcc', () => {
  const message = {
    direction: 'out',
    from: 'hello@shop.example',
    to: ['ana@example.com'],
    cc: [],
    bcc: ['boss@example.com'],
  }

  expect(getReplyAddresses(message, BUSINESS)).toEqual({
    from: 'hello@shop.example',
    to: ['ana@example.com'],
    cc: [],
  })
})

it.each([
  [{ replyTo: 'support@shop.example' }, ['ana@example.com']],
  [{ from: 'support@shop.example' }, []],
])('never replies to an own address in %j', (fields, expected) => {
  expect(getReplyAddresses({ ...MESSAGE, ...fields }, BUSINESS).to).toEqual(expected)
})

it('replies from the address behind an alias, and leaves the alias off Cc', () => {
  const message = { ...MESSAGE, to: ['returns@shop.example'], deliveredTo: 'hello@shop.example' }

  expect(getReplyAddresses(message, BUSINESS)).toMatchObject({
    from: 'hello@shop.example',
    cc: ['cleo@example.com'],
  })
})

it('leaves a forwarder’s other recipients off the reply to the customer', () => {
  const message = { ...MESSAGE, forwarderComment: '', replyTo: 'casey@example.com' }

  expect(getReplyAddresses(message, BUSINESS)).toMatchObject({ to: ['casey@example.com'], cc: [] })
})
