import type { ThreadKind } from '@domain/ai/tools'
import { getConversationTitle } from '@domain/chat/conversationTitle'
import type { Conversation, ConversationKind } from '@domain/chat/records'
import type { Query } from '@domain/core/query/query'
import type { StoredRecord } from '@domain/core/records/collection'
import { formatThreadSubject } from '@domain/inbox/labels'
import { emailThreadsQuery } from '@domain/inbox/queries'
import type { EmailThread } from '@domain/inbox/records'
import { ticketsQuery } from '@domain/tickets/queries'
import type { Ticket } from '@domain/tickets/records'
import { createConversationsQuery } from '@/screens/chat/unread'

/** One list of the thread picker. */
export interface ThreadSource<R extends StoredRecord = StoredRecord> {
  label: string
  kind: ThreadKind
  createQuery(businessId: string, userId: string): Query<R>
  describe(record: R, userId: string): { title: string; subtitle: string }
}

export const TICKET_SOURCE: ThreadSource<Ticket> = {
  label: 'Tickets',
  kind: 'ticket',
  createQuery: (businessId) => ticketsQuery({ businessId }),
  describe: ({ subject, customerName }) => ({ title: subject, subtitle: customerName }),
}

const INBOX_SOURCE: ThreadSource<EmailThread> = {
  label: 'Inbox',
  kind: 'email',
  createQuery: (businessId) => emailThreadsQuery({ businessId, folder: 'inbox' }),
  describe: (thread) => ({ title: formatThreadSubject(thread), subtitle: thread.preview }),
}

function createChatSource(label: string, kind: ConversationKind): ThreadSource<Conversation> {
  return {
    label,
    kind: 'chat',
    createQuery: (businessId, userId) => createConversationsQuery(businessId, kind, userId),
    describe: (conversation, userId) => ({
      title: getConversationTitle(conversation, userId),
      subtitle: conversation.preview,
    }),
  }
}

export const THREAD_SOURCES: ThreadSource[] = [
  TICKET_SOURCE,
  INBOX_SOURCE,
  createChatSource('Chats', 'member'),
  createChatSource('SMS', 'sms'),
  createChatSource('Team', 'team'),
]
