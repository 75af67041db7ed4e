import { z } from 'zod'
import { MINUTE_MS } from '@domain/core/values/time'
import { deleteOrder } from '@functions/orders/deleteOrder'
import { ingestOrder } from '@functions/orders/ingestOrder'
import { getOrderId } from '@functions/orders/orderEvent'
import { sourceIdSchema } from '@functions/webhooks/eventFields'
import { createPlatformSource, handleTopics } from '../createPlatformSource'
import { ingestMember } from '../ingestMember'
import { wooCustomerSchema } from './customer'
import { wooOrderSchema } from './order'

const MAX_PING_BYTES = 64
/** WooCommerce builds a body when it delivers it, and never delivers it again. */
const MAX_DELIVERY_DURATION_MS = MINUTE_MS

const errorBodySchema = z.object({ code: z.string(), message: z.string() })

/** An error body gets 200, because WooCommerce disables a webhook after repeated failures. */
const handleResource: typeof handleTopics = (topics, schema, ingest) => {
  const dropErrorBody = (body: unknown): unknown =>
    errorBodySchema.safeParse(body).success ? null : body
  return handleTopics(topics, z.preprocess(dropErrorBody, schema.nullable()), ingest)
}

export const wooCommerceSource = createPlatformSource({
  kind: 'woocommerce',
  signatureHeader: 'X-WC-Webhook-Signature',
  topicHeader: 'X-WC-Webhook-Topic',
  isPing: ({ body }) => body.length <= MAX_PING_BYTES && /^webhook_id=\d+$/.test(body.toString()),
  handlers: [
    handleResource(['order.created', 'order.updated'], wooOrderSchema, (transaction, event) =>
      ingestOrder(transaction, event, { readAt: transaction.now - MAX_DELIVERY_DURATION_MS }),
    ),
    handleResource(['order.restored'], wooOrderSchema, (transaction, event) =>
      ingestOrder(transaction, event, { mode: 'restore' }),
    ),
    handleResource(['order.deleted'], z.object({ id: sourceIdSchema }), (transaction, { id }) =>
      deleteOrder(transaction, getOrderId(transaction.businessId, 'woocommerce', id)),
    ),
    handleResource(['customer.created', 'customer.updated'], wooCustomerSchema, ingestMember),
  ],
})
