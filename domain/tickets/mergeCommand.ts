import { z } from 'zod'
import { defineCommand } from '@domain/core/commands/command'
import { Refusal } from '@domain/core/refusal'
import { idSchema } from '@domain/core/values/ids'
import { countWriter, getEarliestTime, lastSeenCountSchema } from '@domain/mail/threadProgress'
import { ticketCollection, ticketPrioritySchema, ticketStatusSchema, type Ticket } from './records'
import { requireUnmerged } from './updateCommands'
import { updateTicketRecord } from './updateTicketRecord'

/** Closes the ticket `ticketId`. The server moves its messages, and adds a note to the target. */
export const mergeTickets = defineCommand({
  type: 'mergeTickets',
  permission: 'editRecords',
  payloadSchema: z.object({
    ticketId: idSchema,
    targetTicketId: idSchema,
    lastSeenMessageCount: lastSeenCountSchema,
  }),
  describe: () => ({ title: 'Merge tickets' }),
  listTargets: ({ ticketId, targetTicketId }) => [
    [ticketCollection, ticketId],
    [ticketCollection, targetTicketId],
  ],
  apply({ ticketId, targetTicketId }, { records, userId }) {
    const source = records.get(ticketCollection, ticketId)
    const target = records.get(ticketCollection, targetTicketId)
    requireMergeable(source, target)
    // The note takes the target's next number, and the moved messages follow it.
    const { messageCount: messageOffset, latestWriters } = countWriter(target, userId)
    updateTicketRecord(records, targetTicketId, {
      ...combineTickets(source, target),
      messageCount: messageOffset + source.messageCount,
      latestWriters,
    })
    updateTicketRecord(records, ticketId, {
      status: 'closed',
      mergedInto: { ticketId: targetTicketId, messageOffset },
      failedMessageIds: [],
    })
  },
})

function requireMergeable(source: Ticket, target: Ticket): void {
  if (source.id === target.id) {
    throw new Refusal('invalid-argument', 'A ticket cannot be merged into itself.')
  }
  requireUnmerged(source)
  requireUnmerged(target)
  const isSameCustomer =
    (source.memberId !== null && source.memberId === target.memberId) ||
    (source.customerEmail !== null && source.customerEmail === target.customerEmail)
  if (!isSameCustomer) {
    throw new Refusal('failed-precondition', 'Only tickets of the same customer can be merged.')
  }
}

/** The result is as open, as urgent and as long unanswered as either ticket was. */
function combineTickets(source: Ticket, target: Ticket): Partial<Ticket> {
  const tickets = [source, target]
  const latest = source.lastMessageAt > target.lastMessageAt ? source : target
  const omitSource = (id: string | null): string | null => (id === source.id ? null : id)
  return {
    status: ticketStatusSchema.options.find((option) =>
      tickets.some(({ status }) => status === option),
    ),
    priority: ticketPrioritySchema.options
      .filter((option) => tickets.some(({ priority }) => priority === option))
      .at(-1),
    assigneeId: target.assigneeId ?? source.assigneeId,
    pinnedOrderId: target.pinnedOrderId ?? source.pinnedOrderId,
    preview: latest.preview,
    lastMessageAt: latest.lastMessageAt,
    lastCustomerReplyAt:
      Math.max(source.lastCustomerReplyAt ?? 0, target.lastCustomerReplyAt ?? 0) || null,
    firstUnansweredAt: getEarliestTime(source.firstUnansweredAt, target.firstUnansweredAt),
    unansweredAddresses: [...new Set(tickets.flatMap((ticket) => ticket.unansweredAddresses))],
    formerCustomerEmails: [...new Set(tickets.flatMap((ticket) => ticket.formerCustomerEmails))],
    failedMessageIds: tickets.flatMap((ticket) => ticket.failedMessageIds),
    previousTicketId: omitSource(target.previousTicketId),
    followUpTicketId: omitSource(target.followUpTicketId),
  }
}
