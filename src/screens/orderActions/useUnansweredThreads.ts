import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useMemo } from 'react'
import { evaluateQuery } from '@domain/core/query/evaluateQuery'
import { getRecordPath } from '@domain/core/records/collection'
import { isAwaitingShipment } from '@domain/orderActions/orderState'
import type { Order } from '@domain/orders/records'
import {
  COLLECTIONS_BY_THREAD_KIND,
  createUnansweredQuery,
  listUnansweredThreads,
  MAX_QUERIED_MEMBER_COUNT,
  THREAD_KINDS,
  type ThreadKind,
  type ThreadRecord,
  type UnansweredThread,
} from '@domain/orderThreads/unansweredThreads'
import { reportError } from '@/services/reportError'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useCollectionView } from '@/store/hooks/useCollectionView'
import { useIsOnline, useSession } from '@/store/hooks/useSession'
import { CollectionView, selectPage } from '@/store/records/selectRecords'
import type { Session } from '@/store/session/Session'

/** Returns the function that lists the unanswered threads of the customer of an unshipped order. */
export function useUnansweredThreads(orders: Order[]): (order: Order) => UnansweredThread[] {
  const memberIds = orders.filter(isAwaitingShipment).flatMap(({ memberId }) => memberId ?? [])
  const memberIdsKey = [...new Set(memberIds)].join(' ')
  const tickets = useThreadsOfKind('ticket', memberIdsKey)
  const chats = useThreadsOfKind('chat', memberIdsKey)
  const emails = useThreadsOfKind('email', memberIdsKey)
  return useCallback(
    (order) =>
      isAwaitingShipment(order)
        ? [...tickets, ...chats, ...emails].filter(({ memberId }) => memberId === order.memberId)
        : [],
    [tickets, chats, emails],
  )
}

/** The threads of the order's customer that are unanswered without the pending commands. */
export function listAwaitedPaths(session: Session, { businessId, memberId }: Order): string[] {
  if (memberId === null) return []
  return THREAD_KINDS.flatMap((kind) => {
    const query = createUnansweredQuery(kind, businessId, [memberId])
    const confirmed = new CollectionView<ThreadRecord>(
      session.getView(businessId, query.collection).cached,
    )
    return evaluateQuery(query, confirmed.list())
      .slice(0, query.limit)
      .map(({ id }) => getRecordPath(query.collection, id))
  })
}

function useThreadsOfKind(kind: ThreadKind, memberIdsKey: string): UnansweredThread[] {
  const session = useSession()
  const isOnline = useIsOnline()
  const businessId = useBusiness().id
  const view = useCollectionView(businessId, COLLECTIONS_BY_THREAD_KIND[kind])
  const queries = useMemo(() => {
    const memberIds = memberIdsKey.split(' ').filter(Boolean)
    return Array.from({ length: Math.ceil(memberIds.length / MAX_QUERIED_MEMBER_COUNT) }, () =>
      createUnansweredQuery(kind, businessId, memberIds.splice(0, MAX_QUERIED_MEMBER_COUNT)),
    )
  }, [kind, businessId, memberIdsKey])

  useFocusEffect(
    useCallback(() => {
      const subscriptions = queries.map((query) =>
        session.watchList(query, {
          error: (error) => reportError('Unanswered messages could not be loaded', error),
        }),
      )
      return () => subscriptions.forEach((unsubscribe) => unsubscribe())
    }, [session, queries]),
  )

  return useMemo(() => {
    // Offline, another list may have cached a thread after these queries last ran.
    const records = queries.flatMap((query) =>
      isOnline ? selectPage(view, query).records : evaluateQuery(query, view.list()),
    )
    return listUnansweredThreads(kind, records)
  }, [kind, view, queries, isOnline])
}
