import { createEdit } from '@domain/core/commands/expectations'
import { isFinished, type Ticket } from '@domain/tickets/records'
import { markTicketsSpam, updateTickets, type TicketFields } from '@domain/tickets/updateCommands'
import type { RowAction } from '@/components/SwipeActions'
import { useBulkCommand, type ThreadScreenOptions } from '@/screens/mail/useBulkCommand'

export type TicketChanges = Partial<Omit<TicketFields, 'subject'>>

interface TicketActions {
  /** Resolves, or reopens if all are resolved or closed. */
  resolve: RowAction
  /** Marks as spam, or as not spam if all are spam. */
  spam: RowAction
}

function describeTickets(tickets: Ticket[]): string {
  return tickets.length === 1 ? 'Ticket' : `${tickets.length} tickets`
}

/** The result offers Undo, and resolves with whether the change was queued. */
export function useChangeTickets(
  tickets: Ticket[],
  { seenCount, onUndone }: ThreadScreenOptions = {},
): (changes: TicketChanges) => Promise<boolean> {
  const queueBulkCommand = useBulkCommand(tickets, seenCount)
  return (changes) => {
    const result = changes.status ? `marked as ${changes.status}` : 'updated'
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
      { message: `${describeTickets(tickets)} ${result}`, onUndone },
    )
  }
}

/** What a swipe, a selection and the ticket screen can do with `tickets`. Each offers Undo. */
export function useTicketActions(
  tickets: Ticket[],
  options: ThreadScreenOptions = {},
): TicketActions {
  const queueBulkCommand = useBulkCommand(tickets, options.seenCount)
  const changeTickets = useChangeTickets(tickets, options)
  const changeUnfinishedTickets = useChangeTickets(
    tickets.filter((ticket) => !isFinished(ticket)),
    options,
  )

  function markAsSpam(): Promise<boolean> {
    return queueBulkCommand(
      markTicketsSpam,
      ({ ids, lastSeenMessageCounts }) => ({ ticketIds: ids, lastSeenMessageCounts }),
      { message: `${describeTickets(tickets)} marked as spam`, onUndone: options.onUndone },
    )
  }

  const reopenTickets = (): Promise<boolean> => changeTickets({ status: 'open' })
  const areAll = (matches: (ticket: Ticket) => boolean): boolean =>
    tickets.length > 0 && tickets.every(matches)
  return {
    resolve: areAll(isFinished)
      ? { label: 'Reopen', icon: 'refresh', tone: 'blue', onPress: reopenTickets }
      : {
          label: 'Resolve',
          icon: 'checkmark-done',
          tone: 'green',
          onPress: () => changeUnfinishedTickets({ status: 'resolved' }),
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
