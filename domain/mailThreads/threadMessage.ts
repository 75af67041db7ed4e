import { z } from 'zod'
import type { Collection } from '@domain/core/records/collection'
import { idSchema } from '@domain/core/values/ids'
import {
  emailMessageCollection,
  emailThreadCollection,
  type EmailMessage,
  type EmailThread,
} from '@domain/inbox/records'
import {
  ticketCollection,
  ticketMessageCollection,
  type Ticket,
  type TicketMessage,
} from '@domain/tickets/records'

export type MailThread = Ticket | EmailThread
export type ThreadMessage = TicketMessage | EmailMessage

const threadKindSchema = z.enum(['ticket', 'email'])

export const threadLinkSchema = z.object({ kind: threadKindSchema, id: idSchema })
export type ThreadLink = z.infer<typeof threadLinkSchema>

export const messageLinkSchema = z.object({ threadKind: threadKindSchema, messageId: idSchema })
export type MessageLink = z.infer<typeof messageLinkSchema>

export const THREAD_COLLECTIONS: Record<ThreadLink['kind'], Collection<MailThread>> = {
  ticket: ticketCollection,
  email: emailThreadCollection,
}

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
