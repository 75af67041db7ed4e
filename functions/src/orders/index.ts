import type { ServerArea } from '@functions/core/area'
import { activityBackfill, cartBackfill, orderBackfill } from './backfills'
import { orderSyncStateCollection } from './orderSyncState'

export const ordersArea: ServerArea = {
  collections: [orderSyncStateCollection],
  backfills: [orderBackfill, activityBackfill, cartBackfill],
}
