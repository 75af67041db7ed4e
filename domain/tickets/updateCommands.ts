import { z } from 'zod'
import { defineCommand, type CommandContext } from '@domain/core/commands/command'
import {
  previousValuesSchema,
  requireUnchangedFields,
  type Edit,
} from '@domain/core/commands/expectations'
import type { RecordReference } from '@domain/core/records/collection'
import { createConflict, Refusal, type ConflictDetail } from '@domain/core/refusal'
import { idSchema } from '@domain/core/values/ids'
import { createLineSchema, formatCount, MAX_SUBJECT_LENGTH } from '@domain/core/values/text'
import {
  hasUnseenMessages,
  lastSeenCountSchema,
  lastSeenCountsSchema,
  threadIdsSchema,
} from '@domain/mail/threadProgress'
import { getCustomerFields } from '@domain/members/customer'
import { memberCollection } from '@domain/members/records'
import { listStaffReferences, requireStaff } from '@domain/staff/staffReferences'
import { formatTicketCustomer, TICKET_PRIORITY_LABELS, TICKET_STATUS_LABELS } from './labels'
import { ticketCollection, ticketPrioritySchema, ticketStatusSchema, type Ticket } from './records'
import { updateTicketRecord } from './updateTicketRecord'

/*
 * `apply` leaves a ticket with unseen messages alone. The server then refuses the whole command with
 * a conflict that quotes those messages.
 */

export const ticketFieldsSchema = z.object({
  subject: createLineSchema(MAX_SUBJECT_LENGTH, 'Enter a subject'),
  status: ticketStatusSchema,
  priority: ticketPrioritySchema,
  assigneeId: idSchema.nullable(),
})
export type TicketFields = z.infer<typeof ticketFieldsSchema>

const ticketSelectionSchema = z.object({
  ticketIds: threadIdsSchema,
  lastSeenMessageCounts: lastSeenCountsSchema,
})
type TicketSelection = z.infer<typeof ticketSelectionSchema>

function listTicketTargets({ ticketIds }: TicketSelection): RecordReference[] {
  return ticketIds.map((id) => [ticketCollection, id])
}

/** One ticket that a colleague has deleted or merged does not block the others. */
function listChangeableTickets(
  { ticketIds, lastSeenMessageCounts }: TicketSelection,
  { records, userId }: CommandContext,
): Ticket[] {
  return ticketIds
    .flatMap((id) => records.find(ticketCollection, id) ?? [])
    .filter((ticket) => ticket.mergedInto === null)
    .filter((ticket) => !hasUnseenMessages(ticket, lastSeenMessageCounts?.[ticket.id], userId))
}

export function requireUnmerged(ticket: Ticket): void {
  if (ticket.mergedInto === null) return
  throw new Refusal('failed-precondition', `Ticket #${ticket.number} was merged into another one.`)
}

function editTicket(
  ticket: Ticket,
  edit: Edit<TicketFields>,
  { records, userId }: CommandContext,
): void {
  // A message reopens a ticket, and is a conflict of its own.
  const previous = { ...edit.previous, ...(ticket.status === 'open' && { status: 'open' }) }
  requireUnchangedFields(ticket, { ...edit, previous }, () => ({
    subject: { label: 'Subject', text: ticket.subject },
    status: { label: 'Status', text: TICKET_STATUS_LABELS[ticket.status] },
    priority: { label: 'Priority', text: TICKET_PRIORITY_LABELS[ticket.priority] },
    assigneeId: {
      label: 'Assignee',
      text: '',
      userIds: ticket.assigneeId ? [ticket.assigneeId] : [],
    },
  }))
  // A new `assignedAt` would end a snooze that the author has queued after taking the ticket.
  const isSelfAssigned = edit.changes.assigneeId === userId
  updateTicketRecord(records, ticket.id, {
    ...edit.changes,
    ...(isSelfAssigned && { assignedAt: ticket.assignedAt }),
  })
}

export const updateTicket = defineCommand({
  type: 'updateTicket',
  permission: 'editRecords',
  payloadSchema: z.object({
    ticketId: idSchema,
    changes: ticketFieldsSchema.partial(),
    previous: previousValuesSchema,
    lastSeenMessageCount: lastSeenCountSchema,
  }),
  describe: ({ changes }) => ({ title: describeChanges(changes, 'ticket'), text: changes.subject }),
  listTargets: ({ ticketId }) => [[ticketCollection, ticketId]],
  listReads: ({ changes }, businessId) => listStaffReferences(businessId, [changes.assigneeId]),
  apply({ ticketId, lastSeenMessageCount, ...edit }, context) {
    requireStaff(context.records, [edit.changes.assigneeId])
    const ticket = context.records.get(ticketCollection, ticketId)
    requireUnmerged(ticket)
    if (hasUnseenMessages(ticket, lastSeenMessageCount, context.userId)) return
    editTicket(ticket, edit, context)
  },
})

export const updateTickets = defineCommand({
  type: 'updateTickets',
  permission: 'editRecords',
  payloadSchema: ticketSelectionSchema.extend({
    changes: ticketFieldsSchema.omit({ subject: true }).partial(),
    previousById: z.record(idSchema, previousValuesSchema).optional(),
  }),
  describe: ({ ticketIds, changes }) => ({
    title: describeChanges(changes, formatCount(ticketIds.length, 'ticket')),
  }),
  listTargets: (selection) => listTicketTargets(selection),
  listReads: ({ changes }, businessId) => listStaffReferences(businessId, [changes.assigneeId]),
  apply({ changes, previousById, ...selection }, context) {
    requireStaff(context.records, [changes.assigneeId])
    const details: ConflictDetail[] = []
    const acceptedById: Record<string, unknown> = { ...previousById }
    for (const ticket of listChangeableTickets(selection, context)) {
      try {
        editTicket(ticket, { changes, previous: previousById?.[ticket.id] }, context)
      } catch (error) {
        const conflict = error instanceof Refusal && error.repair.conflict
        if (!conflict) throw error
        for (const detail of conflict.details) {
          details.push({ ...detail, label: `${detail.label} of #${ticket.number}` })
        }
        acceptedById[ticket.id] = conflict.override?.previous
      }
    }
    if (details.length === 0) return
    throw createConflict('Someone else changed a ticket in the meantime.', {
      details,
      override: { previousById: acceptedById },
    })
  },
})

function describeChanges(changes: Partial<TicketFields>, noun: string): string {
  const { subject, status, priority, assigneeId } = changes
  if (subject !== undefined || Object.keys(changes).length !== 1) return `Edit ${noun}`
  if (status) return `Mark ${noun} as ${status}`
  if (priority) return `Set priority of ${noun} to ${priority}`
  return assigneeId ? `Assign ${noun}` : `Unassign ${noun}`
}

/** The server also blocks the senders, and hides what only the spam created. Reopening reverses it. */
export const markTicketsSpam = defineCommand({
  type: 'markTicketsSpam',
  permission: 'editRecords',
  payloadSchema: ticketSelectionSchema,
  describe: ({ ticketIds }) => ({
    title: `Mark ${formatCount(ticketIds.length, 'ticket')} as spam`,
  }),
  listTargets: listTicketTargets,
  apply(selection, context) {
    for (const { id } of listChangeableTickets(selection, context)) {
      updateTicketRecord(context.records, id, { status: 'closed', isSpam: true })
    }
  },
})

export const changeTicketCustomer = defineCommand({
  type: 'changeTicketCustomer',
  permission: 'editRecords',
  payloadSchema: z.object({
    ticketId: idSchema,
    memberId: idSchema,
    previous: previousValuesSchema,
  }),
  describe: () => ({ title: 'Change a ticket’s customer' }),
  listTargets: ({ ticketId }) => [[ticketCollection, ticketId]],
  listReads: ({ memberId }) => [[memberCollection, memberId]],
  apply({ ticketId, memberId, previous }, { records }) {
    const ticket = records.get(ticketCollection, ticketId)
    requireUnmerged(ticket)
    requireUnchangedFields(ticket, { changes: { memberId }, previous }, () => ({
      memberId: { label: 'Customer', text: formatTicketCustomer(ticket) },
    }))
    if (ticket.memberId === memberId) return
    records.update(ticketCollection, ticketId, {
      ...getCustomerFields(records.get(memberCollection, memberId)),
      formerCustomerEmails: [],
      pinnedOrderId: null,
    })
  },
})
