import { randomUUID } from 'node:crypto'
import { deliverWebhook } from '../../dev/client/webhooks'
import { createTestEmail } from './builders'

function deliverCustomerEvent(business, fields) {
  const customer = { email: createTestEmail(), name: 'Ana Silva' }
  return deliverWebhook(business.id, 'storefront', { id: randomUUID(), customer, ...fields })
}

/** Returns the id of the conversation. */
export function receiveChatEvent(business, overrides = {}) {
  return deliverCustomerEvent(business, {
    type: 'chatMessage',
    text: 'Is it in stock?',
    ...overrides,
  })
}

/** Returns the id of the ticket. */
export function receiveTicketEvent(business, overrides = {}) {
  return deliverCustomerEvent(business, {
    type: 'ticket',
    subject: 'Broken mug',
    body: 'It has a crack.',
    ...overrides,
  })
}
