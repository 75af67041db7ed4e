import type { RecordReference } from '@domain/core/records/collection'
import { businessCollection } from '@domain/core/tenancy/business'
import { orderCollection } from '@domain/orders/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { getActivityReference } from '@functions/members/activities'
import { orderSyncStateCollection } from './orderSyncState'
import { upgradeOrder } from './upgradeOrder'

/** Loads in one round trip what any event of the orders reads, and `otherReferences`. */
export async function loadOrders(
  transaction: Transaction,
  orderIds: string[],
  otherReferences: RecordReference[] = [],
): Promise<void> {
  const { businessId } = transaction
  await transaction.loadAll([
    [businessCollection, businessId],
    ...orderIds.flatMap((id): RecordReference[] => [
      [orderCollection, id],
      [orderSyncStateCollection, id],
      getActivityReference(businessId, { kind: 'order', refId: id }),
    ]),
    ...otherReferences,
  ])
  for (const id of orderIds) upgradeOrder(transaction, id)
}
