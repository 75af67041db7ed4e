import { useEffect } from 'react'
import { useStore } from 'zustand'
import type { Query } from '@domain/core/query/query'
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
  const { userId } = useSession()
  const queries = createUnreadQueries(businessId, userId)
  const mail = useMatchCount(emailThreadsQuery({ businessId, folder: 'inbox', unread: true }))
  const customerCount = useMatchCount(queries.customerConversations)
  const readMarkers = useRecordList(queries.readMarkers).records
  const unreadTeamChats = useRecordList(queries.teamChats).records.filter(
    (conversation) => getUnreadCount(conversation, userId, readMarkers) > 0,
  )
  return { mail, chat: customerCount + unreadTeamChats.length }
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
