import type { z } from 'zod'
import type { RecordFields } from '@domain/core/records/collection'
import { createPreview } from '@domain/core/values/text'
import type { mailMessageSchema } from '@domain/mail/records'
import type { Customer } from '@domain/members/customer'
import { createTicketRecord, type NewTicketFields } from '@domain/tickets/createTicketRecord'
import { ticketMessageCollection, type Ticket } from '@domain/tickets/records'
import { deriveId } from '@functions/core/database/deriveId'
import type { Transaction } from '@functions/core/database/Transaction'
import { resolveMember } from '@functions/members/resolveMember'
import { registerTicket } from './registerTicket'

/** A mail or contact form that the caller has found to be new. */
export interface InboundTicketMessage {
  id: string
  /** Null if the sender has no usable address. */
  customer: Customer | null
  fields: RecordFields<z.input<typeof mailMessageSchema>>
}

/** Opens a ticket whose first message is `message`. */
export async function openTicket(
  transaction: Transaction,
  { id, customer, fields }: InboundTicketMessage,
  overrides: Partial<NewTicketFields> = {},
): Promise<Ticket> {
  const ticketId = deriveId(transaction.businessId, 'ticket', id)
  const member = customer && (await resolveMember(transaction, customer, transaction.now))
  const message = transaction.create(ticketMessageCollection, id, { ...fields, ticketId })
  createTicketRecord(transaction, ticketId, {
    memberId: member?.id,
    customerName: member?.name ?? (message.fromName || message.from),
    customerEmail: member?.email,
    subject: message.subject,
    preview: createPreview(message.replyText || message.body),
    lastCustomerReplyAt: transaction.now,
    ...overrides,
  })
  return registerTicket(transaction, ticketId, null)
}
