import { getTicketReplyAddresses } from './replyAddresses'

const CONTEXT = {
  ticket: { customerEmail: 'casey@example.com', formerCustomerEmails: ['casey@exmaple.com'] },
  customerEmail: 'casey@example.com',
  business: {
    senderAddresses: ['hello@shop.example', 'support@shop.example'],
    ticketAddresses: ['support@shop.example'],
  },
}

function buildMail(from) {
  return { direction: 'in', from, to: ['support@shop.example'], cc: [] }
}

it('writes to the customer from the ticket address when there is no mail yet', () => {
  expect(getTicketReplyAddresses(undefined, CONTEXT)).toEqual({
    from: 'support@shop.example',
    to: ['casey@example.com'],
    cc: [],
  })
})

it('leaves the customer off a reply to a supplier', () => {
  expect(getTicketReplyAddresses(buildMail('pat@example.com'), CONTEXT)).toMatchObject({
    to: ['pat@example.com'],
    cc: [],
  })
})

it('replaces a former address of the customer', () => {
  expect(getTicketReplyAddresses(buildMail('casey@exmaple.com'), CONTEXT).to).toEqual([
    'casey@example.com',
  ])
})

it('uses a correction that has not reached the ticket yet', () => {
  const context = { ...CONTEXT, customerEmail: 'casey@home.example' }

  expect(getTicketReplyAddresses(buildMail('casey@example.com'), context).to).toEqual([
    'casey@home.example',
  ])
})
