import { conversationCollection, type Conversation } from '@domain/chat/records'
import type { Query } from '@domain/core/query/query'
import type { Collection } from '@domain/core/records/collection'
import { emailThreadCollection, type EmailThread } from '@domain/inbox/records'
import { ticketCollection, type Ticket } from '@domain/tickets/records'
import { unansweredChatsQuery, unansweredEmailsQuery, unansweredTicketsQuery } from './queries'

const MAX_THREAD_COUNT = 100
/** With two kinds of conversation, this gives Firestore's limit of 30 disjunctions. */
export const MAX_QUERIED_MEMBER_COUNT = 15

export const THREAD_KINDS = ['ticket', 'chat', 'email'] as const
export type ThreadKind = (typeof THREAD_KINDS)[number]
export type ThreadRecord = Ticket | Conversation | EmailThread

export const COLLECTIONS_BY_THREAD_KIND: Record<ThreadKind, Collection<ThreadRecord>> = {
  ticket: ticketCollection,
  chat: conversationCollection,
  email: emailThreadCollection,
}

export interface UnansweredThread {
  kind: ThreadKind
  id: string
  memberId: string | null
  preview: string
  /** When the customer last wrote. */
  receivedAt: number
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
  return records.map((record) => {
    const { id, memberId, preview } = record
    return { kind, id, memberId, preview, receivedAt: getReceivedAt(record) ?? 0 }
  })
}

function getReceivedAt(record: ThreadRecord): number | null {
  if ('lastCustomerReplyAt' in record) return record.lastCustomerReplyAt
  return 'lastReceivedAt' in record ? record.lastReceivedAt : record.lastCustomerMessageAt
}

/** The payload fields with which a shipment states that its author saw `threads`. */
export function getSeenFields(threads: UnansweredThread[]): {
  seenThreadIds: string[]
  lastSeenMessageAt: number
} {
  return {
    seenThreadIds: threads.map(({ id }) => id),
    lastSeenMessageAt: Math.max(0, ...threads.map(({ receivedAt }) => receivedAt)),
  }
}
