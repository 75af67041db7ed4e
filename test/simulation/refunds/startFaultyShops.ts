import { buildOrderEvent } from '../../support/orders'
import { TestStorefront } from '../../support/TestStorefront'
import { startLocalShop } from '../../support/wooCommerce'

/** The total of the WooCommerce stand-in's default order. */
export const ORDER_TOTAL = 4165

/**
 * Starts a WooCommerce stand-in and the documented action handler. `takeFault` decides what happens
 * to each request for a refund id.
 */
export async function startFaultyShops(takeFault) {
  const wooCommerce = await startLocalShop()
  const storefront = await TestStorefront.start()
  const unrecordedPayouts = []

  function parsePayout(orderId, { reason, amount }) {
    const [, refundId] = /\[Tilldesk (.+)\]/.exec(reason)
    return { sourceId: String(orderId), refundId, amount: Math.round(Number(amount) * 100) }
  }

  wooCommerce.intercept = (request, response, next) => {
    const [, orderId] = /orders\/(\d+)\/refunds$/.exec(request.path) ?? []
    if (request.method !== 'POST' || !orderId) return next()
    const payout = parsePayout(orderId, request.body)
    const fault = takeFault(payout.refundId)
    if (fault === 'declined') request.body.reason = 'DECLINE'
    // The gateway pays, and the shop crashes before it stores the refund.
    if (fault === 'shopCrash') unrecordedPayouts.push(payout)
    if (fault === 'shopCrash') return response.sendStatus(504)
    if (fault === 'lostRequest' || fault === 'lostResponse') response.destroy()
    return fault === 'lostRequest' ? undefined : next()
  }

  storefront.intercept = (response, handle, { id, orderId }) => {
    const fault = takeFault(id)
    const isApplied = storefront.orders.get(orderId).refunds.some((refund) => refund.id === id)
    if (fault === 'declined' && !isApplied)
      return response.writeHead(402).end('{"error":"Declined."}')
    if (fault === 'shopCrash') return response.writeHead(500).end()
    if (fault === 'lostRequest' || fault === 'lostResponse') response.destroy()
    return fault === 'lostRequest' ? undefined : handle()
  }

  return {
    wooCommerce,
    storefront,
    addOrder(index) {
      const event = buildOrderEvent({
        id: `order-${index}`,
        number: index,
        total: ORDER_TOTAL,
        refunds: [],
      })
      // WooCommerce is the harder case, so it gets three orders in four.
      if (index % 4 === 3) storefront.orders.set(event.id, event)
      return index % 4 === 3 ? event.id : String(wooCommerce.addOrder().id)
    },
    /** Every movement of money. */
    listPayouts: () => [
      ...unrecordedPayouts,
      ...wooCommerce.state.orders.flatMap(({ id, refunds }) =>
        refunds.map((refund) => parsePayout(id, refund)),
      ),
      ...[...storefront.orders].flatMap(([sourceId, { refunds }]) =>
        refunds.map(({ id, amount }) => ({ sourceId, refundId: id, amount })),
      ),
    ],
    stop() {
      wooCommerce.stop()
      storefront.stop()
    },
  }
}
