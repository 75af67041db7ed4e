import { DependencyGraph } from './DependencyGraph'
import { createEntry } from './outboxEntry'

const RESOLVE = ['updateTicket', { ticketId: 'ticket', changes: { status: 'resolved' } }]
const DELETE = ['deleteTicket', { ticketId: 'ticket' }]
const RETRY = ['retryMailDelivery', { threadKind: 'ticket', threadId: 'ticket', messageId: 'mail' }]
const SHIP = [
  'setOrderFulfilment',
  { orderId: 'order', fulfilment: 'shipped', awaitedPaths: ['tickets/ticket'] },
]

it.each([
  ['a shipment after the answer to its customer', RESOLVE, SHIP],
  ['the deletion of a ticket after the retry of its reply', RETRY, DELETE],
])('sends %s', (_, ...commands) => {
  const entries = commands.map(([type, payload], sequence) =>
    createEntry({ id: `entry-${sequence}`, sequence, businessId: 'shop', type, payload }),
  )

  expect(new DependencyGraph(entries, 'user').findBlockerId('entry-1')).toBe('entry-0')
})
