import { z } from 'zod'
import { defineCommand, type Command } from '@domain/core/commands/command'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import { createTextSchema, MAX_BODY_LENGTH } from '@domain/core/values/text'
import { lastSeenCountSchema } from '@domain/mail/threadProgress'
import { getCustomerFields } from '@domain/members/customer'
import { memberCollection } from '@domain/members/records'
import { listStaffReferences, requireStaff } from '@domain/staff/staffReferences'
import { createTicketRecord } from './createTicketRecord'
import { mergeTickets } from './mergeCommand'
import { addTicketNote, createNote, replyToTicket } from './messageCommands'
import { ticketCollection, ticketMessageCollection } from './records'
import {
  changeTicketCustomer,
  markTicketsSpam,
  ticketFieldsSchema,
  updateTicket,
  updateTickets,
} from './updateCommands'

export const newTicketFieldsSchema = ticketFieldsSchema.omit({ status: true }).extend({
  memberId: z.string().nullable().pipe(z.string('Choose a member')).pipe(idSchema),
  /** Becomes the first internal note, unless it is empty. */
  body: createTextSchema(MAX_BODY_LENGTH),
})

export const createTicket = defineCommand({
  type: 'createTicket',
  permission: 'editRecords',
  payloadSchema: newTicketFieldsSchema.extend({ ticketId: newIdSchema, messageId: newIdSchema }),
  describe: ({ subject, body }) => ({ title: `Create ticket “${subject}”`, text: body }),
  listTargets: ({ ticketId, messageId }) => [
    [ticketCollection, ticketId],
    [ticketMessageCollection, messageId],
  ],
  listReads: ({ memberId, assigneeId }, businessId) => [
    [memberCollection, memberId],
    ...listStaffReferences(businessId, [assigneeId]),
  ],
  apply({ ticketId, messageId, body, ...fields }, context) {
    const { records } = context
    requireStaff(records, [fields.assigneeId])
    const customer = getCustomerFields(records.get(memberCollection, fields.memberId))
    createTicketRecord(records, ticketId, { ...fields, ...customer })
    if (body !== '') createNote({ ticketId, messageId, body, attachmentIds: [] }, context)
  },
})

/** A reply that is still being sent is delivered first. */
export const deleteTicket = defineCommand({
  type: 'deleteTicket',
  permission: 'editRecords',
  payloadSchema: z.object({ ticketId: idSchema, lastSeenMessageCount: lastSeenCountSchema }),
  describe: () => ({ title: 'Delete ticket' }),
  listTargets: ({ ticketId }) => [[ticketCollection, ticketId]],
  apply({ ticketId }, { records }) {
    records.delete(ticketCollection, ticketId)
  },
})

export const ticketCommands: Command[] = [
  createTicket,
  updateTicket,
  updateTickets,
  markTicketsSpam,
  mergeTickets,
  changeTicketCustomer,
  deleteTicket,
  replyToTicket,
  addTicketNote,
]
