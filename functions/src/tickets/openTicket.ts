import type { MailMessageFields } from '@domain/mail/outgoingMail'
import type { Customer } from '@domain/members/customer'
import { appendTicketMessage } from '@domain/tickets/appendTicketMessage'
import { createTicketRecord, type NewTicketFields } from '@domain/tickets/createTicketRecord'
import type { Ticket } from '@domain/tickets/records'
import { deriveId } from '@functions/core/database/deriveId'
import type { Transaction } from '@functions/core/database/Transaction'
import { resolveMember } from '@functions/members/resolveMember'
import { registerTicket } from './registerTicket'

/** A mail or contact form that the caller has found to be new. */
export interface InboundTicketMessage {
  id: string
  /** Null if the sender has no usable address. */
  customer: Customer | null
  fields: MailMessageFields
}

/** Opens a ticket whose first message is `message`. */
export async function openTicket(
  transaction: Transaction,
  { id, customer, fields }: InboundTicketMessage,
  overrides: Partial<NewTicketFields> = {},
): Promise<Ticket> {
  const ticketId = deriveId(transaction.businessId, 'ticket', id)
  const member = customer && (await resolveMember(transaction, customer, transaction.now))
  createTicketRecord(transaction, ticketId, {
    memberId: member?.id,
    customerName: member?.name ?? (fields.fromName || fields.from),
    customerEmail: customer?.email,
    subject: fields.subject ?? '',
    ...overrides,
  })
  appendTicketMessage(transaction, ticketId, id, fields)
  return registerTicket(transaction, ticketId, null)
}
