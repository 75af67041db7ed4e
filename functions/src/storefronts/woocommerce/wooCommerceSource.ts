import { z } from 'zod'
import { MINUTE_MS } from '@domain/core/values/time'
import { deleteOrder } from '@functions/orders/deleteOrder'
import { ingestOrder } from '@functions/orders/ingestOrder'
import { getOrderId } from '@functions/orders/orderEvent'
import { sourceIdSchema } from '@functions/webhooks/eventFields'
import { createPlatformSource, handleTopics } from '../createPlatformSource'
import { ingestMember } from '../ingestMember'
import { wooCustomerSchema } from './customer'
import { describeErrorBody } from './errorBody'
import { wooOrderSchema } from './order'

const MAX_PING_BYTES = 64
/** WooCommerce builds a body when it delivers it, and never delivers it again. */
const MAX_DELIVERY_DURATION_MS = MINUTE_MS

export const wooCommerceSource = createPlatformSource({
  kind: 'woocommerce',
  signatureHeader: 'X-WC-Webhook-Signature',
  topicHeader: 'X-WC-Webhook-Topic',
  isPing: ({ body }) => body.length <= MAX_PING_BYTES && /^webhook_id=\d+$/.test(body.toString()),
  // An error body gets 200, because WooCommerce disables a webhook after repeated failures.
  describeErrorBody,
  handlers: [
    handleTopics(['order.created', 'order.updated'], wooOrderSchema, (transaction, event) =>
      ingestOrder(transaction, event, { readAt: transaction.now - MAX_DELIVERY_DURATION_MS }),
    ),
    handleTopics(['order.restored'], wooOrderSchema, (transaction, event) =>
      ingestOrder(transaction, event, { mode: 'restore' }),
    ),
    handleTopics(['order.deleted'], z.object({ id: sourceIdSchema }), (transaction, { id }) =>
      deleteOrder(transaction, getOrderId(transaction.businessId, 'woocommerce', id)),
    ),
    handleTopics(['customer.created', 'customer.updated'], wooCustomerSchema, ingestMember),
  ],
})
