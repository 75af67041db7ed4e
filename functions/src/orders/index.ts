import type { ServerArea } from '@functions/core/area'
import { orderSyncStateCollection } from './orderSyncState'

export const ordersArea: ServerArea = {
  collections: [orderSyncStateCollection],
}
