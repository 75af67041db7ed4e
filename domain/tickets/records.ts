import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { timestampSchema } from '@domain/core/values/time'
import { getSearchableText, mailMessageSchema } from '@domain/mail/records'
import { threadProgressSchema } from '@domain/mail/threadProgress'
import { customerFields } from '@domain/members/records'

export const ticketStatusSchema = z.enum(['open', 'pending', 'resolved', 'closed'])
export type TicketStatus = z.infer<typeof ticketStatusSchema>

export const ticketPrioritySchema = z.enum(['low', 'normal', 'high', 'urgent'])
export type TicketPriority = z.infer<typeof ticketPrioritySchema>

export const ticketCollection = defineCollection({
  name: 'tickets',
  noun: 'ticket',
  schema: businessRecordSchema.extend({
    /** Null until the server has allocated it. */
    number: z.int().nullable(),
    ...customerFields,
    /** Addresses of the member that staff have corrected. Replies no longer go to them. */
    formerCustomerEmails: z.array(z.string()).default([]),
    ...threadProgressSchema.shape,
    subject: z.string(),
    status: ticketStatusSchema,
    priority: ticketPrioritySchema,
    assigneeId: z.string().nullable().default(null),
    assignedAt: timestampSchema.nullable().default(null),
    firstReplyAt: timestampSchema.nullable().default(null),
    firstReplyAuthorId: z.string().nullable().default(null),
    /** Set while the ticket is resolved or closed. */
    resolvedAt: timestampSchema.nullable().default(null),
    /** A spam ticket is closed. */
    isSpam: z.boolean().default(false),
    /** The order that staff chose in place of the default one. */
    pinnedOrderId: z.string().nullable().default(null),
    preview: z.string().default(''),
    lastMessageAt: timestampSchema,
    lastCustomerReplyAt: timestampSchema.nullable(),
    /** The closed ticket on which the customer's reply opened this one. */
    previousTicketId: z.string().nullable().default(null),
    /** The ticket that a customer's reply opened after this one was closed. */
    followUpTicketId: z.string().nullable().default(null),
    /** The ticket that has taken this one's messages, and what it added to their numbers. */
    mergedInto: z.object({ ticketId: z.string(), messageOffset: z.int() }).nullable().default(null),
  }),
  getSummaryInput: (ticket) => ({
    times: [ticket.createdAt, ticket.firstReplyAt, ticket.resolvedAt],
    values: [ticket.assigneeId, ticket.firstReplyAuthorId, ticket.isSpam, ticket.mergedInto],
  }),
  getSearchFields: (ticket) => [
    String(ticket.number ?? ''),
    ticket.customerName,
    ticket.customerEmail,
    ticket.subject,
  ],
  getPreview: (ticket) => ticket.preview,
  holdsMessages: (ticket) => ticket.mergedInto === null,
})
export type Ticket = RecordOf<typeof ticketCollection>

export function isFinished({ status }: Pick<Ticket, 'status'>): boolean {
  return status === 'resolved' || status === 'closed'
}

export const ticketMessageCollection = defineCollection({
  name: 'ticketMessages',
  noun: 'message',
  schema: mailMessageSchema.extend({
    ticketId: z.string(),
    statusAfterSending: ticketStatusSchema.nullable().default(null),
  }),
  getIndexedMessage: (message) => ({
    threadCollection: ticketCollection,
    threadId: message.ticketId,
    text: getSearchableText(message),
  }),
})
export type TicketMessage = RecordOf<typeof ticketMessageCollection>
