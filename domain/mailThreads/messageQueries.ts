import type { Query } from '@domain/core/query/query'
import { emailMessagesQuery } from '@domain/inbox/queries'
import { ticketMessagesQuery } from '@domain/tickets/queries'
import type { ThreadLink, ThreadMessage } from './threadMessage'

/** The messages of a ticket or an inbox thread, newest first. */
export function createMessagesQuery(
  businessId: string,
  { kind, id }: ThreadLink,
  options: { limit?: number; deliveryStatus?: 'sending' } = {},
): Query<ThreadMessage> {
  return kind === 'ticket'
    ? ticketMessagesQuery({ ...options, businessId, ticketId: id })
    : emailMessagesQuery({ ...options, businessId, threadId: id })
}
