import { Router } from 'express'
import { z } from 'zod'
import { orderCollection, refundSchema, type Order } from '@domain/orders/records'
import { createSignature } from '@functions/core/security/signature'
import { getOrderId, sumAmounts } from '@functions/orders/orderEvent'
import { readStoredRecord } from '../client/database'
import { DEV_WEBHOOK_SECRET } from '../defaultConnections'

const actionSchema = z.looseObject({
  id: z.string(),
  type: z.enum(['fulfil', 'cancel', 'refund', 'updateAddress']),
  orderId: z.string(),
  trackingNumber: z.string().nullable().default(null),
  carrier: z.string().nullable().default(null),
  reason: z.string().default(''),
  address: z.array(z.string()).default([]),
})

function applyAction(order: Order, action: z.infer<typeof actionSchema>): Partial<Order> {
  const { id, type, trackingNumber, carrier, address } = action
  if (type === 'cancel') return { storefrontFulfilment: 'cancelled' }
  if (type === 'updateAddress') return { shippingAddress: address }
  if (type === 'fulfil') {
    const shipments = [{ trackingNumber, carrier, trackingUrl: null, lines: [] }]
    return { storefrontFulfilment: 'shipped', shipments: trackingNumber ? shipments : [] }
  }
  if (order.refunds.some((refund) => refund.id === id)) return {}
  const refunds = [...order.refunds, refundSchema.parse({ ...action, refundedAt: Date.now() })]
  return { refunds, paymentStatus: sumAmounts(refunds) < order.total ? 'paid' : 'refunded' }
}

function createOrderEvent(order: Order): object {
  const { customerEmail: email, customerName: name } = order
  return {
    ...order,
    type: 'order',
    id: order.sourceId,
    createdAt: new Date(order.placedAt),
    updatedAt: new Date(),
    paidAt: order.paidAt && new Date(order.paidAt),
    customer: email && { email, name },
    fulfilment: order.storefrontFulfilment,
    refunds: order.refunds.map((refund) => ({ ...refund, createdAt: new Date(refund.refundedAt) })),
  }
}

/**
 * The action URL of the sample businesses. It has no database of its own, so it starts from
 * Tilldesk's copy of the order.
 */
export const storefrontStandIn = Router().post('/:businessId', async (request, response) => {
  const { businessId } = request.params
  const expectedSignature = createSignature(DEV_WEBHOOK_SECRET, JSON.stringify(request.body))
  const action = actionSchema.parse(request.body)
  const order = await readStoredRecord(
    orderCollection,
    getOrderId(businessId, 'storefront', action.orderId),
  )
  if (request.get('X-Tilldesk-Signature') !== expectedSignature) {
    response.status(401).json({ error: 'The signature is wrong.' })
  } else if (!order) {
    response.status(404).json({ error: 'The shop has no such order.' })
  } else if (/decline/i.test(action.reason)) {
    response.status(402).json({ error: 'The payment provider declined the refund.' })
  } else {
    response.json(createOrderEvent({ ...order, ...applyAction(order, action) }))
  }
})
