import { blockedSendersQuery } from '@domain/blockedSenders/queries'
import { blockedSenderCollection, type BlockedSender } from '@domain/blockedSenders/records'
import { deriveId } from '@functions/core/database/deriveId'
import type { Transaction } from '@functions/core/database/Transaction'

/** Two people who block an address at the same moment create two entries. */
function loadBlockEntries(transaction: Transaction, email: string): Promise<BlockedSender[]> {
  return transaction.loadQuery(blockedSendersQuery({ businessId: transaction.businessId, email }))
}

export async function isSenderBlocked(transaction: Transaction, email: string): Promise<boolean> {
  return (await loadBlockEntries(transaction, email)).length > 0
}

export async function blockAddress(transaction: Transaction, email: string): Promise<void> {
  if (await isSenderBlocked(transaction, email)) return
  const id = deriveId(transaction.businessId, 'blockedSender', email)
  transaction.create(blockedSenderCollection, id, { email })
}

export async function unblockAddress(transaction: Transaction, email: string): Promise<void> {
  for (const { id } of await loadBlockEntries(transaction, email)) {
    transaction.delete(blockedSenderCollection, id)
  }
}
