import { formatMoney } from '@domain/core/values/money'
import { truncateText } from '@domain/core/values/text'
import { getDay } from '@domain/core/values/time'
import { describeAction, formatItems } from '@domain/orderActions/describeAction'
import { memberOrdersQuery } from '@domain/orders/queries'
import { orderCollection, type Order } from '@domain/orders/records'
import { getTrackingUrl } from '@domain/orders/tracking'
import { namedOrdersQuery } from '@domain/orderThreads/queries'
import { listNamedReferences, selectThreadOrder } from '@domain/orderThreads/selectThreadOrder'
import { readPage, readRecord } from '@functions/core/database/readRecords'
import type { Thread } from './readThread'
import type { ToolContext } from './toolInput'

const MAX_ORDER_COUNT = 5
const MAX_ORDER_ITEMS_LENGTH = 300

/** The order that the thread's screen pins, and the customer's latest ones. */
export async function readOrderFacts(
  context: ToolContext,
  thread: Thread,
): Promise<{ pinnedOrder?: object; recentOrders: object[] }> {
  const { id: businessId, timeZone } = context.business
  const memberId = thread.verifiedMemberId
  const query = memberOrdersQuery({ businessId, memberId, limit: MAX_ORDER_COUNT })
  const recentOrders = memberId === null ? [] : await readPage(context.firestore, query)
  const pinnedOrder = await readPinnedOrder(context, thread, recentOrders)
  return {
    pinnedOrder: pinnedOrder && describeOrder(pinnedOrder, timeZone),
    recentOrders: recentOrders.map((order) => describeOrder(order, timeZone)),
  }
}

async function readPinnedOrder(
  { firestore, business: { id: businessId } }: ToolContext,
  { pinnedOrderId, verifiedMemberId: memberId, messages, channel, title }: Thread,
  recentOrders: Order[],
): Promise<Order | undefined> {
  const chosenOrder =
    pinnedOrderId && (await readRecord(firestore, businessId, orderCollection, pinnedOrderId))
  if (chosenOrder) return chosenOrder
  const texts = messages.filter(({ type }) => type === 'incoming').map(({ text }) => text)
  if (channel === 'ticket' || channel === 'email') texts.push(title)
  const reference = listNamedReferences(texts)
  const hasOlderCandidates = recentOrders.length === MAX_ORDER_COUNT && reference.length > 0
  const query = namedOrdersQuery({ businessId, memberId, reference })
  const namedOrders = hasOlderCandidates ? await readPage(firestore, query) : []
  return selectThreadOrder([...recentOrders, ...namedOrders], texts)
}

function describeOrder(order: Order, timeZone: string): object {
  const { reference, currency, paymentStatus, fulfilment, carrier, trackingNumber } = order
  return {
    reference,
    placedOn: getDay(order.placedAt, timeZone),
    items: truncateText(formatItems(order.lines), MAX_ORDER_ITEMS_LENGTH),
    total: formatMoney(order.total, currency),
    refunded: formatMoney(order.refundedAmount, currency),
    paymentStatus,
    fulfilment,
    carrier,
    trackingNumber,
    trackingLink: getTrackingUrl(order),
    unconfirmedRequests: order.actions
      .filter(({ status }) => status === 'requested' || status === 'unconfirmed')
      .map((action) => describeAction(action, currency)),
  }
}
