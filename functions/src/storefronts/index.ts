import type { ServerArea } from '@functions/core/area'
import { customerAccountCollection } from './ingestMember'
import { shopifySource } from './shopify/shopifySource'
import { cartDeletionHandler, cartHandler } from './tilldesk/cartHandler'
import { memberHandler } from './tilldesk/memberHandler'
import { orderDeletionHandler, orderHandler } from './tilldesk/orderHandler'
import { wooCommerceSource } from './woocommerce/wooCommerceSource'

export const storefrontsArea: ServerArea = {
  collections: [customerAccountCollection],
  webhookSources: [shopifySource, wooCommerceSource],
  storefrontEventHandlers: [
    orderHandler,
    orderDeletionHandler,
    cartHandler,
    cartDeletionHandler,
    memberHandler,
  ],
}
