import type { Ticket } from '@domain/tickets/records'

export function isTicketReported({ isSpam, mergedInto }: Ticket): boolean {
  return !isSpam && mergedInto === null
}

/** Null until the ticket has a reply. */
export function getFirstReplyMs({ createdAt, firstReplyAt }: Ticket): number | null {
  return firstReplyAt === null ? null : Math.max(0, firstReplyAt - createdAt)
}
