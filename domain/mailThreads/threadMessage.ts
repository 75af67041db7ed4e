import { z } from 'zod'
import type { Collection } from '@domain/core/records/collection'
import { idSchema } from '@domain/core/values/ids'
import { emailMessageCollection, type EmailMessage } from '@domain/inbox/records'
import { ticketMessageCollection, type TicketMessage } from '@domain/tickets/records'

/** A message of either kind of mail thread: a ticket, or a thread of the inbox. */
export type ThreadMessage = TicketMessage | EmailMessage

const threadKindSchema = z.enum(['ticket', 'email'])

export const threadLinkSchema = z.object({ kind: threadKindSchema, id: idSchema })
export type ThreadLink = z.infer<typeof threadLinkSchema>

export const messageLinkSchema = z.object({ threadKind: threadKindSchema, messageId: idSchema })
export type MessageLink = z.infer<typeof messageLinkSchema>

export const MESSAGE_COLLECTIONS: Record<ThreadLink['kind'], Collection<ThreadMessage>> = {
  ticket: ticketMessageCollection,
  email: emailMessageCollection,
}

export function getThreadLink(message: ThreadMessage): ThreadLink {
  return 'ticketId' in message
    ? { kind: 'ticket', id: message.ticketId }
    : { kind: 'email', id: message.threadId }
}

export function getMessageLink(message: ThreadMessage): MessageLink {
  return { threadKind: getThreadLink(message).kind, messageId: message.id }
}

export function getMessageCollection(message: ThreadMessage): Collection<ThreadMessage> {
  return MESSAGE_COLLECTIONS[getThreadLink(message).kind]
}
