import type { RecordFields, RecordReference } from '@domain/core/records/collection'
import { activityCollection, type Activity } from '@domain/members/records'
import { deriveId } from '@functions/core/database/deriveId'
import type { Transaction } from '@functions/core/database/Transaction'

type ActivityKey = Pick<Activity, 'kind' | 'refId'>

export function getActivityId(businessId: string, { kind, refId }: ActivityKey): string {
  return deriveId(businessId, 'activity', kind, refId)
}

/** Add it to a `loadAll` to save `saveActivity` a round trip. */
export function getActivityReference(businessId: string, key: ActivityKey): RecordReference {
  return [activityCollection, getActivityId(businessId, key)]
}

/** Creates or replaces the one timeline entry of the record `refId`. */
export async function saveActivity(
  transaction: Transaction,
  activity: Omit<RecordFields<Activity>, 'isImported'>,
): Promise<void> {
  const id = getActivityId(transaction.businessId, activity)
  await transaction.load(activityCollection, id)
  transaction.upsert(activityCollection, id, activity)
}

export async function deleteActivity(transaction: Transaction, key: ActivityKey): Promise<void> {
  const id = getActivityId(transaction.businessId, key)
  await transaction.load(activityCollection, id)
  transaction.delete(activityCollection, id)
}
