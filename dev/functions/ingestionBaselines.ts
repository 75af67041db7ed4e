import type { Firestore } from 'firebase-admin/firestore'
import { onRequest } from 'firebase-functions/https'

/** The two functions beside which the order ingestion benchmark reports the webhook. */
export function createIngestionBaselines(firestore: Firestore): Record<string, unknown> {
  const orders = firestore.collection('baselineOrders')
  const counter = firestore.doc('baselineCounters/orders')
  return {
    baselineBareWrite: onRequest(async (request, response) => {
      const { id } = await orders.add(request.body)
      response.json({ id })
    }),
    baselineSharedCounter: onRequest(async (request, response) => {
      const order = orders.doc()
      const isCommitted = await firestore
        .runTransaction(async (transaction) => {
          const orderCount = ((await transaction.get(counter)).get('orderCount') ?? 0) + 1
          transaction.set(counter, { orderCount })
          transaction.create(order, { ...request.body, number: orderCount })
          return true
        })
        .catch(() => false)
      response.status(isCommitted ? 200 : 503).json({ id: order.id })
    }),
  }
}
