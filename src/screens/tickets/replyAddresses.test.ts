import { findLatestMail, getTicketReplyAddresses } from './replyAddresses'

const ticket = { customerEmail: 'casey@example.com' }
const business = {
  senderAddresses: ['hello@shop.example', 'support@shop.example'],
  ticketAddresses: ['support@shop.example'],
}

it('writes to the customer from the ticket address when there is no mail yet', () => {
  expect(getTicketReplyAddresses(ticket, undefined, business)).toEqual({
    from: 'support@shop.example',
    to: ['casey@example.com'],
    cc: [],
  })
})

it('keeps the customer on a reply to someone else', () => {
  const mail = { direction: 'in', from: 'pat@example.com', to: ['support@shop.example'], cc: [] }

  expect(getTicketReplyAddresses(ticket, mail, business).to).toEqual([
    'casey@example.com',
    'pat@example.com',
  ])
})

it('skips notes and automatic mail', () => {
  const messages = [
    { id: 'note', direction: 'note', kind: 'normal' },
    { id: 'bounce', direction: 'in', kind: 'bounce' },
    { id: 'mail', direction: 'in', kind: 'normal' },
  ]

  expect(findLatestMail(messages).id).toBe('mail')
})
