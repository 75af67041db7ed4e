import { randomUUID } from 'node:crypto'
import { runCommand } from '@dev/client/callables'
import { listStoredRecords, readStoredRecord } from '@dev/client/database'
import { deliverMail } from '@dev/client/mail'
import { ticketCollection, ticketMessageCollection } from '@domain/tickets/records'
import { createTestEmail } from './builders'

export function readTicket(ticketId) {
  return readStoredRecord(ticketCollection, ticketId)
}

/** Oldest first. */
export function listTicketMessages(ticketId) {
  return listStoredRecords(ticketMessageCollection, { ticketId })
}

/** Delivers a mail to the support address, and returns the ticket that holds it. */
export async function createTestTicket(business, mailOverrides = {}) {
  const messageId = await deliverMail(business.id, {
    from: { name: 'Casey Customer', address: createTestEmail() },
    to: 'support@shop.example',
    subject: 'Broken mug',
    text: 'My mug arrived broken.',
    ...mailOverrides,
  })
  return readTicket((await readStoredRecord(ticketMessageCollection, messageId)).ticketId)
}

/** Delivers the customer's reply to their own first mail, and returns the ticket that holds it. */
export async function deliverCustomerReply(business, ticket, mailOverrides = {}) {
  const [{ internetMessageId }] = await listTicketMessages(ticket.id)
  return createTestTicket(business, {
    from: { name: ticket.customerName, address: ticket.customerEmail },
    subject: `Re: ${ticket.subject}`,
    text: 'Any news?',
    inReplyTo: internetMessageId,
    ...mailOverrides,
  })
}

export function changeTicket(business, ticket, changes) {
  return runCommand(business.owner, business.id, 'updateTicket', { ticketId: ticket.id, changes })
}

export function sendTicketReply(business, ticket, overrides = {}, user = business.owner) {
  return runCommand(user, business.id, 'replyToTicket', {
    ticketId: ticket.id,
    messageId: randomUUID(),
    from: 'support@shop.example',
    to: [ticket.customerEmail],
    cc: [],
    bcc: [],
    body: 'A new one is on its way.',
    attachmentIds: [],
    ...overrides,
  })
}

export function deleteTestTicket(business, ticket) {
  return runCommand(business.owner, business.id, 'deleteTicket', { ticketId: ticket.id })
}
