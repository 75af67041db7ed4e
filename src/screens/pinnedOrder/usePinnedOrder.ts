import { useMemo } from 'react'
import type { Conversation } from '@domain/chat/records'
import { memberOrdersQuery } from '@domain/orders/queries'
import { orderCollection, type Order } from '@domain/orders/records'
import { getTrackingUrl } from '@domain/orders/tracking'
import type { Correspondent } from '@domain/orderThreads/findCustomerMismatch'
import { namedOrdersQuery } from '@domain/orderThreads/queries'
import { listNamedReferences, selectThreadOrder } from '@domain/orderThreads/selectThreadOrder'
import type { OrderVariables } from '@domain/savedReplies/variables'
import type { Ticket } from '@domain/tickets/records'
import { useRecord } from '@/store/hooks/useRecord'
import { useRecordList } from '@/store/hooks/useRecordList'

export interface PinnedOrder {
  thread: Ticket | Conversation
  correspondent: Correspondent
  order: Order | undefined
  variables: OrderVariables | undefined
}

/**
 * The order that staff pinned, or else the customer's own that `texts` name, or else their latest.
 * Keep `texts` stable, with the newest first.
 */
export function usePinnedOrder(
  thread: Ticket | Conversation,
  texts: string[],
  senders?: string[],
): PinnedOrder {
  const { businessId, memberId, pinnedOrderId } = thread
  const references = useMemo(() => listNamedReferences(texts), [texts])
  const chosen = useRecord(orderCollection, pinnedOrderId)
  const isEnabled = memberId !== null && chosen.status === 'missing'
  const recentOrders = useRecordList(memberOrdersQuery({ businessId, memberId }), {
    isEnabled,
  }).records
  const namedOrders = useRecordList(
    namedOrdersQuery({ businessId, memberId, reference: references }),
    {
      isEnabled: isEnabled && references.length > 0,
    },
  ).records
  const defaultOrder = useMemo(
    () => selectThreadOrder([...recentOrders, ...namedOrders], texts),
    [recentOrders, namedOrders, texts],
  )
  // Without a member, both queries match the cached orders of guests.
  const order = isEnabled ? defaultOrder : chosen.record
  return {
    thread,
    correspondent: { ...thread, senders },
    order,
    variables: order && { ...order, trackingUrl: getTrackingUrl(order) },
  }
}
