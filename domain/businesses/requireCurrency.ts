import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import { createConflict } from '@domain/core/refusal'

/**
 * Throws a conflict if amounts were entered in another `currency` than the business has now. It has
 * no override, because the same minor units are another amount in another currency.
 */
export function requireCurrency(records: ChangeSet, currency: string | undefined): void {
  const businessCurrency = records.getBusiness().currency
  if (currency === undefined || currency === businessCurrency) return
  throw createConflict(`This was written in ${currency}, which the business does not use now.`, {
    details: [{ label: 'Currency', text: businessCurrency }],
    override: null,
  })
}
