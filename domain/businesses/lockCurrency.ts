import type { ChangeSet } from '../records/ChangeSet'
import { businessCollection } from './records'

/** Call it with every change that stores an amount of money. Only the first call writes. */
export function lockCurrency(records: ChangeSet): void {
  if (records.getBusiness().isCurrencyLocked) return
  records.update(businessCollection, records.businessId, { isCurrencyLocked: true })
}
