import { Router } from 'express'
import { z } from 'zod'
import { createOrder, formatOrder, updateOrder } from './orders'
import { createRefund } from './refunds'
import { sendList } from './sendList'
import { getResource, type Shop, type ShopOrder } from './shopState'
import { deliverEvent } from './webhookRoutes'

const UNLISTED_STATUSES = ['trash', 'checkout-draft']

const batchSchema = z.object({
  create: z.array(z.unknown()).max(100).default([]),
  update: z
    .array(z.looseObject({ id: z.int() }))
    .max(100)
    .default([]),
})

export function createOrderRoutes(shop: Shop): Router {
  const getOrder = (id: unknown): ShopOrder => getResource(shop.orders, id, 'shop_order')

  async function publishOrder(topic: string, order: ShopOrder): Promise<object> {
    await deliverEvent(shop, topic, formatOrder(order))
    return formatOrder(order)
  }

  function changeOrder(id: unknown, changes: unknown): Promise<object> {
    updateOrder(shop, getOrder(id), changes)
    return publishOrder('order.updated', getOrder(id))
  }

  return Router()
    .get('/', (request, response) => {
      const { status = 'any' } = request.query
      const orders = shop.orders.filter((order) =>
        status === 'any' ? !UNLISTED_STATUSES.includes(order.status) : order.status === status,
      )
      sendList(request, response, orders, formatOrder)
    })
    .post('/', async ({ body }, response) => {
      response.status(201).json(await publishOrder('order.created', createOrder(shop, body)))
    })
    .post('/batch', async ({ body }, response) => {
      const batch = batchSchema.parse(body)
      const create: object[] = []
      const update: object[] = []
      for (const data of batch.create)
        create.push(await publishOrder('order.created', createOrder(shop, data)))
      for (const changes of batch.update) update.push(await changeOrder(changes.id, changes))
      response.json({ create, update })
    })
    .get('/:id', ({ params }, response) => {
      response.json(formatOrder(getOrder(params.id)))
    })
    .put('/:id', async ({ params, body }, response) => {
      response.json(await changeOrder(params.id, body))
    })
    .delete('/:id', async ({ params, query }, response) => {
      const order = getOrder(params.id)
      if (query.force === 'true') {
        // WooCommerce sends no webhook for this.
        shop.orders = shop.orders.filter((other) => other !== order)
      } else {
        updateOrder(shop, order, { status: 'trash' })
        await deliverEvent(shop, 'order.deleted', { id: order.id })
      }
      response.json(formatOrder(order))
    })
    .get('/:id/refunds', (request, response) => {
      sendList(request, response, getOrder(request.params.id).refunds)
    })
    .post('/:id/refunds', async ({ params, body }, response) => {
      const refund = createRefund(shop, getOrder(params.id), body)
      await publishOrder('order.updated', getOrder(params.id))
      response.status(201).json(refund)
    })
    .delete('/:id/refunds/:refundId', async ({ params }, response) => {
      const order = getOrder(params.id)
      const refund = getResource(order.refunds, params.refundId, 'shop_order_refund')
      // `date_modified_gmt` stays as it was.
      order.refunds = order.refunds.filter((other) => other !== refund)
      await publishOrder('order.updated', order)
      response.json(refund)
    })
    .get('/:id/notes', ({ params }, response) => {
      response.json(getOrder(params.id).notes)
    })
    .post('/:id/notes', ({ params, body }, response) => {
      const note = { id: ++shop.lastId, note: z.string().parse(body.note) }
      getOrder(params.id).notes.unshift(note)
      response.status(201).json(note)
    })
    .use((_request, _response, next) => next(shop.hasFulfillmentsFeature ? undefined : 'router'))
    .get('/:id/fulfillments', ({ params }, response) => {
      response.json(getOrder(params.id).fulfillments)
    })
    .post('/:id/fulfillments', async ({ params, body }, response) => {
      const fulfillment = { ...body, id: ++shop.lastId }
      getOrder(params.id).fulfillments.push(fulfillment)
      await changeOrder(params.id, {
        meta_data: [{ key: '_fulfillment_status', value: 'fulfilled' }],
      })
      response.status(201).json(fulfillment)
    })
}
