import { z } from 'zod'
import { defineCommand, type Command } from '@domain/core/commands/command'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import {
  createLineSchema,
  createTextSchema,
  MAX_BODY_LENGTH,
  MAX_SUBJECT_LENGTH,
} from '@domain/core/values/text'
import { getCustomerFields } from '@domain/members/customer'
import { memberCollection } from '@domain/members/records'
import { listStaffReferences, requireStaff } from '@domain/staff/staffReferences'
import { createTicketRecord } from './createTicketRecord'
import { addTicketNote, createNote, replyToTicket } from './messageCommands'
import {
  ticketCollection,
  ticketMessageCollection,
  ticketPrioritySchema,
  ticketStatusSchema,
} from './records'

export const ticketFieldsSchema = z.object({
  subject: createLineSchema(MAX_SUBJECT_LENGTH, 'Enter a subject'),
  status: ticketStatusSchema,
  priority: ticketPrioritySchema,
  assigneeId: idSchema.nullable(),
})
export type TicketFields = z.infer<typeof ticketFieldsSchema>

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

export const updateTicket = defineCommand({
  type: 'updateTicket',
  permission: 'editRecords',
  payloadSchema: z.object({ ticketId: idSchema, changes: ticketFieldsSchema.partial() }),
  describe: ({ changes }) => ({ title: describeChanges(changes), text: changes.subject }),
  listTargets: ({ ticketId }) => [[ticketCollection, ticketId]],
  listReads: ({ changes }, businessId) => listStaffReferences(businessId, [changes.assigneeId]),
  apply({ ticketId, changes }, { records }) {
    requireStaff(records, [changes.assigneeId])
    records.update(ticketCollection, ticketId, changes)
  },
})

function describeChanges(changes: Partial<TicketFields>): string {
  const { subject, status, priority, assigneeId } = changes
  if (subject !== undefined || Object.keys(changes).length !== 1) return 'Edit ticket'
  if (status) return `Mark ticket as ${status}`
  if (priority) return `Set ticket priority to ${priority}`
  return assigneeId ? 'Assign ticket' : 'Unassign ticket'
}

export const deleteTicket = defineCommand({
  type: 'deleteTicket',
  permission: 'editRecords',
  payloadSchema: z.object({ ticketId: idSchema }),
  describe: () => ({ title: 'Delete ticket' }),
  listTargets: ({ ticketId }) => [[ticketCollection, ticketId]],
  apply({ ticketId }, { records }) {
    records.delete(ticketCollection, ticketId)
  },
})

export const ticketCommands: Command[] = [
  createTicket,
  updateTicket,
  deleteTicket,
  replyToTicket,
  addTicketNote,
]
