import { z } from 'zod'
import { deleteCart } from '@functions/carts/deleteCart'
import { ingestCart } from '@functions/carts/ingestCart'
import { deleteOrder } from '@functions/orders/deleteOrder'
import { ingestOrder } from '@functions/orders/ingestOrder'
import { ingestRefunds } from '@functions/orders/ingestRefunds'
import { getOrderId } from '@functions/orders/orderEvent'
import { sourceIdSchema } from '@functions/webhooks/eventFields'
import { createPlatformSource, handleTopics } from '../createPlatformSource'
import { ingestMember } from '../ingestMember'
import { deletedCheckoutSchema, shopifyCheckoutSchema } from './checkout'
import { shopifyCustomerSchema } from './customer'
import { shopifyOrderSchema } from './order'
import { convertRefund, shopifyRefundSchema } from './refund'

const ORDER_TOPICS = [
  'orders/create',
  'orders/updated',
  'orders/paid',
  'orders/cancelled',
  'orders/fulfilled',
  'orders/partially_fulfilled',
]

export const shopifySource = createPlatformSource({
  kind: 'shopify',
  signatureHeader: 'X-Shopify-Hmac-SHA256',
  topicHeader: 'X-Shopify-Topic',
  handlers: [
    handleTopics(ORDER_TOPICS, shopifyOrderSchema, ingestOrder),
    handleTopics(['orders/delete'], z.object({ id: sourceIdSchema }), (transaction, { id }) => {
      const orderId = getOrderId(transaction.businessId, 'shopify', id)
      return deleteOrder(transaction, orderId, { isPermanent: true })
    }),
    handleTopics(['refunds/create'], shopifyRefundSchema, async (transaction, refund) => {
      const { id: businessId, currency } = await transaction.loadBusiness()
      const orderId = getOrderId(businessId, 'shopify', refund.order_id)
      return ingestRefunds(transaction, orderId, convertRefund(refund, currency))
    }),
    handleTopics(['checkouts/create', 'checkouts/update'], shopifyCheckoutSchema, ingestCart),
    handleTopics(['checkouts/delete'], deletedCheckoutSchema, (transaction, key) =>
      deleteCart(transaction, 'shopify', key),
    ),
    handleTopics(['customers/create', 'customers/update'], shopifyCustomerSchema, ingestMember),
  ],
})
