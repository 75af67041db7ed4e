import type { Order } from '@domain/orders/records'
import type { HostPolicy } from '@functions/core/network/hostPolicy'
import type { ActionOutcome, StorefrontWriter } from '@functions/orderActions/storefrontWriter'
import type { OrderEvent } from '@functions/orders/orderEvent'
import { ShopClient, type ShopCredentials, type ShopResource } from '../api/ShopClient'
import { ShopFailure } from '../api/ShopFailure'
import { convertOrders, getOrderPath, readOrderBody } from '../api/shopOrders'
import { fulfilOrder } from './fulfilOrder'
import { refundOrder } from './refundOrder'
import { updateOrderAddress } from './updateOrderAddress'

/** Changes the order whose current body is `body`, or rejects with a `ShopFailure`. */
type OrderWrite = (body: ShopResource) => Promise<unknown>

export function createWooCommerceWriter(
  policy: HostPolicy,
  credentials: ShopCredentials,
): StorefrontWriter {
  const client = new ShopClient(policy, credentials)
  return {
    isRefundIdempotent: false,
    readOrder: (order) => readOrder(client, order),
    fulfilOrder: (order, request) =>
      runWrite(client, order, (body) => fulfilOrder(client, body, order, request)),
    cancelOrder: (order) =>
      runWrite(client, order, ({ id }) =>
        client.write('PUT', getOrderPath(id), { status: 'cancelled' }),
      ),
    refundOrder: (order, request) =>
      runWrite(client, order, (body) => refundOrder(client, body, order.currency, request)),
    updateOrderAddress: (order, request) =>
      runWrite(client, order, (body) => updateOrderAddress(client, body, order.currency, request)),
  }
}

function getSourceId({ sourceId }: Order): string {
  if (sourceId !== null) return sourceId
  throw new ShopFailure('This order has not been imported from the shop yet.', {
    isTemporary: true,
  })
}

async function readOrder(client: ShopClient, order: Order): Promise<OrderEvent | null> {
  const body = await readOrderBody(client, getSourceId(order))
  if (!body) return null
  const { events, unreadableIds } = await convertOrders(client, [body])
  if (unreadableIds.length > 0) {
    throw new ShopFailure('The shop’s copy of this order could not be read.', {
      isTemporary: false,
    })
  }
  return events.find(({ isDeleted }) => !isDeleted) ?? null
}

async function runWrite(
  client: ShopClient,
  order: Order,
  write: OrderWrite,
): Promise<ActionOutcome> {
  let hasStarted = false
  try {
    const body = await readOrderBody(client, getSourceId(order))
    // A write would take a trashed order out of the trash.
    if (!body || body.status === 'trash') {
      return { status: 'refused', reason: 'The shop has deleted this order.' }
    }
    hasStarted = true
    await write(body)
  } catch (error) {
    if (!(error instanceof ShopFailure)) throw error
    const { message: reason, details } = error
    if (hasStarted && details.isOutcomeUnknown) return { status: 'unknown', reason }
    return { status: details.isTemporary ? 'unsent' : 'refused', reason }
  }
  return { status: 'confirmed', event: await readOrder(client, order).catch(() => null) }
}
