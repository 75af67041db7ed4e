import type { ServerArea } from '../area'
import { shopifySource } from './shopify/shopifySource'
import { cartHandler } from './tilldesk/cartHandler'
import { memberHandler } from './tilldesk/memberHandler'
import { orderHandler } from './tilldesk/orderHandler'
import { wooCommerceSource } from './woocommerce/wooCommerceSource'

export const storefrontsArea: ServerArea = {
  webhookSources: [shopifySource, wooCommerceSource],
  storefrontEventHandlers: [orderHandler, cartHandler, memberHandler],
}
