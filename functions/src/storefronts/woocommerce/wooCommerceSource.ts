import { ingestOrder } from '@functions/orders/ingestOrder'
import { createPlatformSource, handleTopics } from '../createPlatformSource'
import { ingestMember } from '../ingestMember'
import { wooCustomerSchema } from './customer'
import { wooOrderSchema } from './order'

const MAX_PING_BYTES = 64

export const wooCommerceSource = createPlatformSource({
  kind: 'woocommerce',
  signatureHeader: 'X-WC-Webhook-Signature',
  topicHeader: 'X-WC-Webhook-Topic',
  isPing: ({ body }) => body.length <= MAX_PING_BYTES && /^webhook_id=\d+$/.test(body.toString()),
  handlers: [
    handleTopics(['order.created', 'order.updated', 'order.restored'], wooOrderSchema, ingestOrder),
    handleTopics(['customer.created', 'customer.updated'], wooCustomerSchema, ingestMember),
  ],
})
