import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { timestampSchema } from '@domain/core/values/time'
import { mailMessageSchema } from '@domain/mail/records'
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
    subject: z.string(),
    status: ticketStatusSchema,
    priority: ticketPrioritySchema,
    assigneeId: z.string().nullable().default(null),
    preview: z.string().default(''),
    lastMessageAt: timestampSchema,
    lastCustomerReplyAt: timestampSchema.nullable(),
    /** The closed ticket on which the customer's reply opened this one. */
    previousTicketId: z.string().nullable().default(null),
    /** The ticket that a customer's reply opened after this one was closed. */
    followUpTicketId: z.string().nullable().default(null),
  }),
  getSearchFields: (ticket) => [
    String(ticket.number ?? ''),
    ticket.customerName,
    ticket.customerEmail,
    ticket.subject,
  ],
})
export type Ticket = RecordOf<typeof ticketCollection>

export const ticketMessageCollection = defineCollection({
  name: 'ticketMessages',
  noun: 'message',
  schema: mailMessageSchema.extend({ ticketId: z.string() }),
})
export type TicketMessage = RecordOf<typeof ticketMessageCollection>
