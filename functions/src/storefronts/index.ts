import { importOrders } from '@domain/orderImport/actions'
import type { ServerArea } from '@functions/core/area'
import { handleAction } from '@functions/core/commands/handlers'
import { runTransaction } from '@functions/core/database/runTransaction'
import { Transaction } from '@functions/core/database/Transaction'
import { customerAccountCollection } from './ingestMember'
import { importOrderRows } from './shopify/importOrderRows'
import { shopifySource } from './shopify/shopifySource'
import { actionUrlHandler, actionUrlWriter } from './tilldesk/actionUrlWriter'
import { cartDeletionHandler, cartHandler } from './tilldesk/cartHandler'
import { memberHandler } from './tilldesk/memberHandler'
import { orderDeletionHandler, orderHandler } from './tilldesk/orderHandler'
import { wooCommerceSource } from './woocommerce/wooCommerceSource'

export const storefrontsArea: ServerArea = {
  collections: [customerAccountCollection],
  actionHandlers: [
    handleAction(importOrders, ({ rows, isPreview }, { server: { firestore }, businessId }) => {
      // A preview is never committed.
      if (isPreview) return importOrderRows(new Transaction(firestore, businessId), rows, true)
      return runTransaction(firestore, businessId, (transaction) =>
        importOrderRows(transaction, rows, false),
      )
    }),
  ],
  commandHandlers: [actionUrlHandler],
  storefrontWriters: [actionUrlWriter],
  webhookSources: [shopifySource, wooCommerceSource],
  storefrontEventHandlers: [
    orderHandler,
    orderDeletionHandler,
    cartHandler,
    cartDeletionHandler,
    memberHandler,
  ],
}
