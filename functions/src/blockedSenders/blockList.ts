import { blockedSendersByEmailsQuery, blockedSendersQuery } from '@domain/blockedSenders/queries'
import { blockedSenderCollection, type BlockedSender } from '@domain/blockedSenders/records'
import { deriveId } from '@functions/core/database/deriveId'
import type { Transaction } from '@functions/core/database/Transaction'

/** The most values that one Firestore filter takes. */
const MAX_FILTER_VALUE_COUNT = 30
const MAX_ENTRY_COUNT = 10 * MAX_FILTER_VALUE_COUNT

/** Two people who block an address at the same moment create two entries. */
function loadBlockEntries(transaction: Transaction, email: string): Promise<BlockedSender[]> {
  return transaction.loadQuery(blockedSendersQuery({ businessId: transaction.businessId, email }))
}

export async function isSenderBlocked(transaction: Transaction, email: string): Promise<boolean> {
  return (await loadBlockEntries(transaction, email)).length > 0
}

export async function blockAddresses(transaction: Transaction, emails: string[]): Promise<void> {
  const { businessId } = transaction
  for (let offset = 0; offset < emails.length; offset += MAX_FILTER_VALUE_COUNT) {
    const batch = emails.slice(offset, offset + MAX_FILTER_VALUE_COUNT)
    const entries = await transaction.loadQuery(
      blockedSendersByEmailsQuery({ businessId, email: batch, limit: MAX_ENTRY_COUNT }),
    )
    for (const email of batch) {
      if (entries.some((entry) => entry.email === email)) continue
      const id = deriveId(businessId, 'blockedSender', email)
      transaction.create(blockedSenderCollection, id, { email })
    }
  }
}

export async function unblockAddress(transaction: Transaction, email: string): Promise<void> {
  for (const { id } of await loadBlockEntries(transaction, email)) {
    transaction.delete(blockedSenderCollection, id)
  }
}
