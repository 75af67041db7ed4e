import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import type { RecordFields } from '@domain/core/records/collection'
import { ticketCollection, type Ticket } from './records'

type TicketChanges = Partial<RecordFields<Ticket>>

/** Sets `changes`, and the fields that follow from a new status or assignee. */
export function updateTicketRecord(
  records: ChangeSet,
  ticketId: string,
  changes: TicketChanges,
): Ticket {
  const ticket = records.get(ticketCollection, ticketId)
  const isAssigned = Boolean(changes.assigneeId) && changes.assigneeId !== ticket.assigneeId
  return records.update(ticketCollection, ticketId, {
    ...getStatusFields(ticket, changes, records.now),
    ...(isAssigned && { assignedAt: records.now }),
    ...changes,
  })
}

function getStatusFields(ticket: Ticket, { status }: TicketChanges, now: number): TicketChanges {
  if (status === undefined) return {}
  const isSpam = ticket.isSpam && status === 'closed'
  if (status === 'open' || status === 'pending') {
    const { resolvedAt, lastCustomerReplyAt, lastMessageAt } = ticket
    const isWaitResumed = resolvedAt !== null && lastCustomerReplyAt === lastMessageAt
    return { isSpam, resolvedAt: null, ...(isWaitResumed && { firstUnansweredAt: lastMessageAt }) }
  }
  return {
    isSpam,
    resolvedAt: ticket.resolvedAt ?? now,
    firstUnansweredAt: null,
    unansweredAddresses: [],
  }
}
