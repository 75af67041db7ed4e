import { createConflict } from '@domain/core/refusal'
import type { FulfilmentChangeInput } from '@domain/orderActions/fulfilmentCommand'
import { isAwaitingShipment } from '@domain/orderActions/orderState'
import { orderCollection } from '@domain/orders/records'
import {
  createUnansweredQuery,
  getSeenFields,
  listUnansweredThreads,
  THREAD_KINDS,
} from '@domain/orderThreads/unansweredThreads'
import type { CommandHandlerContext } from '@functions/core/commands/handlers'
import { readPage } from '@functions/core/database/readRecords'

/** Throws a conflict if an order is shipped while its customer has a message that its author missed. */
export async function requireSeenThreads(
  { orderId, seenThreadIds, lastSeenMessageAt = Infinity }: FulfilmentChangeInput,
  { transaction, previous }: CommandHandlerContext,
): Promise<void> {
  const order = previous.get(orderCollection, orderId)
  const { businessId, memberId } = order
  if (!seenThreadIds || !memberId || !isAwaitingShipment(order)) return
  const lists = THREAD_KINDS.map(async (kind) => {
    const query = createUnansweredQuery(kind, businessId, [memberId])
    return listUnansweredThreads(kind, await readPage(transaction.firestore, query))
  })
  const threads = (await Promise.all(lists)).flat()
  const unseenThreads = threads.filter(
    ({ id, receivedAt }) => !seenThreadIds.includes(id) || receivedAt > lastSeenMessageAt,
  )
  if (unseenThreads.length === 0) return
  throw createConflict('The customer has written, and has no answer yet.', {
    details: unseenThreads.map(({ preview }) => ({ label: 'Customer’s message', text: preview })),
    override: getSeenFields(threads),
  })
}
