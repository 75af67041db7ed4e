import { useEffect } from 'react'
import { useStore } from 'zustand'
import { unreadConversationsQuery } from '@domain/chat/queries'
import type { ConversationKind } from '@domain/chat/records'
import type { Query } from '@domain/core/query/query'
import type { StoredRecord } from '@domain/core/records/collection'
import { emailThreadsQuery } from '@domain/inbox/queries'
import { useRecordList } from '@/store/hooks/useRecordList'
import { useSession } from '@/store/hooks/useSession'
import { useStableQuery } from '@/store/hooks/useStableQuery'
import { createUnreadQueries, getUnreadCount } from './unread'

export interface UnreadCounts {
  /** Unread threads in the inbox folder. */
  mail: number
  /** Member chats, team chats and SMS threads with an unread message. */
  chat: number
}

/** Works for any business of the user, open or not. It is live while the screen is focused. */
export function useUnreadCounts(businessId: string): UnreadCounts {
  const { customerConversations } = createUnreadQueries(businessId, useSession().userId)
  return {
    mail: useMatchCount(emailThreadsQuery({ businessId, folder: 'inbox', unread: true })),
    chat: useMatchCount(customerConversations) + useUnreadTeamChatCount(businessId),
  }
}

export function useUnreadCountsByKind(businessId: string): Record<ConversationKind, number> {
  const createQuery = (kind: ConversationKind): Query =>
    unreadConversationsQuery({ businessId, kind: [kind], unreadCount: 0 })
  return {
    member: useMatchCount(createQuery('member')),
    sms: useMatchCount(createQuery('sms')),
    team: useUnreadTeamChatCount(businessId),
  }
}

function useUnreadTeamChatCount(businessId: string): number {
  const { userId } = useSession()
  const queries = createUnreadQueries(businessId, userId)
  const readMarkers = useAllRecords(queries.readMarkers)
  return useAllRecords(queries.teamChats).filter(
    (conversation) => getUnreadCount(conversation, userId, readMarkers) > 0,
  ).length
}

function useAllRecords<R extends StoredRecord>(query: Query<R>): R[] {
  const { records, loadMore } = useRecordList(query)
  useEffect(() => loadMore())
  return records
}

/** Counts the live first page of a query, and asks the server to count only if that page is full. */
function useMatchCount(requestedQuery: Query): number {
  const { backend, records: store } = useSession()
  const query = useStableQuery(requestedQuery)
  const { records, hasMore } = useRecordList(query)
  const aggregate = useStore(store.state, () => store.findAggregate(query))

  useEffect(() => {
    if (!hasMore) return
    backend.fetchAggregate(query).then(
      (result) => store.storeAggregate(query, result),
      // Offline, the last result stands.
      () => undefined,
    )
  }, [backend, store, query, hasMore, records])

  return hasMore ? Math.max(records.length, aggregate?.count ?? 0) : records.length
}
