import { createEdit } from '@domain/core/commands/expectations'
import type { Ticket } from '@domain/tickets/records'
import { markTicketsSpam, updateTickets, type TicketFields } from '@domain/tickets/updateCommands'
import type { RowAction } from '@/components/SwipeActions'
import { useBulkCommand, type ThreadScreenOptions } from '@/screens/mail/useBulkCommand'

export type TicketChanges = Partial<Omit<TicketFields, 'subject'>>

interface TicketActions {
  /** Resolves with whether the change was queued. */
  changeTickets: (changes: TicketChanges) => Promise<boolean>
  /** Resolves, or reopens if all are resolved or closed. */
  resolve: RowAction
  /** Marks as spam, or as not spam if all are spam. */
  spam: RowAction
}

/** What a swipe, a selection and the ticket screen can do with `tickets`. Each offers Undo. */
export function useTicketActions(
  tickets: Ticket[],
  { seenCount, onUndone }: ThreadScreenOptions = {},
): TicketActions {
  const queueBulkCommand = useBulkCommand(tickets, seenCount)
  const subject = tickets.length === 1 ? 'Ticket' : `${tickets.length} tickets`

  function changeTickets(changes: TicketChanges): Promise<boolean> {
    const message = `${subject} ${changes.status ? `marked as ${changes.status}` : 'updated'}`
    return queueBulkCommand(
      updateTickets,
      ({ threads, ids, lastSeenMessageCounts }) => ({
        ticketIds: ids,
        changes,
        previousById: Object.fromEntries(
          threads.map((ticket) => [ticket.id, createEdit(ticket, changes).previous]),
        ),
        ...(canHideMessage(changes) && { lastSeenMessageCounts }),
      }),
      { message, onUndone },
    )
  }

  function markAsSpam(): Promise<boolean> {
    return queueBulkCommand(
      markTicketsSpam,
      ({ ids, lastSeenMessageCounts }) => ({ ticketIds: ids, lastSeenMessageCounts }),
      { message: `${subject} marked as spam`, onUndone },
    )
  }

  const reopenTickets = (): Promise<boolean> => changeTickets({ status: 'open' })
  const areAll = (matches: (ticket: Ticket) => boolean): boolean =>
    tickets.length > 0 && tickets.every(matches)
  return {
    changeTickets,
    resolve: areAll(({ status }) => status === 'resolved' || status === 'closed')
      ? { label: 'Reopen', icon: 'refresh', tone: 'blue', onPress: reopenTickets }
      : {
          label: 'Resolve',
          icon: 'checkmark-done',
          tone: 'green',
          onPress: () => changeTickets({ status: 'resolved' }),
        },
    spam: areAll(({ isSpam }) => isSpam)
      ? {
          label: 'Not spam',
          icon: 'shield-checkmark-outline',
          tone: 'green',
          onPress: reopenTickets,
        }
      : { label: 'Mark as spam', icon: 'ban', tone: 'red', onPress: markAsSpam },
  }
}

/** Whether `changes` take a ticket off the Open list. */
export function canHideMessage({ status }: TicketChanges): boolean {
  return status !== undefined && status !== 'open'
}
