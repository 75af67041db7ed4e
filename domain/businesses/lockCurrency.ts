import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import { businessCollection } from '@domain/core/tenancy/business'

/**
 * The server calls it with every change that stores an amount of money. Only the first call writes.
 * In `apply` it would make the business a target, for which most queued commands would then wait.
 */
export function lockCurrency(records: ChangeSet): void {
  if (records.getBusiness().isCurrencyLocked) return
  records.update(businessCollection, records.businessId, { isCurrencyLocked: true })
}
