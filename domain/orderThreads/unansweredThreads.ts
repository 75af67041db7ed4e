import type { Conversation } from '@domain/chat/records'
import type { Query } from '@domain/core/query/query'
import type { EmailThread } from '@domain/inbox/records'
import type { Ticket } from '@domain/tickets/records'
import { unansweredChatsQuery, unansweredEmailsQuery, unansweredTicketsQuery } from './queries'

const MAX_THREAD_COUNT = 100
/** With two kinds of conversation, this gives Firestore's limit of 30 disjunctions. */
export const MAX_QUERIED_MEMBER_COUNT = 15

export const THREAD_KINDS = ['ticket', 'chat', 'email'] as const
export type ThreadKind = (typeof THREAD_KINDS)[number]
export type ThreadRecord = Ticket | Conversation | EmailThread

export interface UnansweredThread {
  kind: ThreadKind
  id: string
  memberId: string | null
  preview: string
}

export function createUnansweredQuery(
  kind: ThreadKind,
  businessId: string,
  memberIds: string[],
): Query<ThreadRecord> {
  const conditions = {
    businessId,
    memberId: memberIds,
    firstUnansweredAt: 0,
    limit: MAX_THREAD_COUNT,
  }
  if (kind === 'email') return unansweredEmailsQuery({ ...conditions, folder: 'inbox' })
  if (kind === 'chat') return unansweredChatsQuery({ ...conditions, kind: ['member', 'sms'] })
  return unansweredTicketsQuery(conditions)
}

export function listUnansweredThreads(
  kind: ThreadKind,
  records: ThreadRecord[],
): UnansweredThread[] {
  return records.map(({ id, memberId, preview }) => ({ kind, id, memberId, preview }))
}
