import { z } from 'zod'
import { deleteOrder } from '@functions/orders/deleteOrder'
import { ingestOrder } from '@functions/orders/ingestOrder'
import { getOrderId } from '@functions/orders/orderEvent'
import { sourceIdSchema } from '@functions/webhooks/eventFields'
import { defineStorefrontEventHandler } from '@functions/webhooks/storefrontSource'
import { convertStorefrontOrder, storefrontOrderSchema } from './order'

export const orderHandler = defineStorefrontEventHandler({
  type: 'order',
  schema: storefrontOrderSchema,
  ingest(order, transaction) {
    const liveMode = order.isRestored ? 'restore' : 'webhook'
    const mode = order.isHistory ? 'history' : liveMode
    return ingestOrder(transaction, convertStorefrontOrder(order), { mode })
  },
})

export const orderDeletionHandler = defineStorefrontEventHandler({
  type: 'orderDeleted',
  schema: z.object({ id: sourceIdSchema }),
  ingest: ({ id }, transaction) =>
    deleteOrder(transaction, getOrderId(transaction.businessId, 'storefront', id)),
})
