import { setTimeout as sleep } from 'node:timers/promises'
import type { Firestore } from 'firebase-admin/firestore'
import { calculateBackoff } from '@domain/core/values/backoff'
import { commitWrites, isCommitConflict } from './commitWrites'
import { expireMessageIndexes, indexNewMessages } from './messageIndex'
import { markStaleMonths } from './monthSummaries'
import { Transaction } from './Transaction'

const MAX_ATTEMPT_COUNT = 40

interface TransactionOptions {
  /**
   * Also checks at commit that each document that was only read is unchanged, at the cost of a round
   * trip. A document that newly matches a loaded query is not detected.
   */
  shouldCheckReads?: boolean
}

/**
 * Runs `update` and commits its changes, with those of the message index. It runs again after a
 * conflict, so it must have no side effect outside the transaction.
 */
export async function runTransaction<Result>(
  firestore: Firestore,
  businessId: string,
  update: (transaction: Transaction) => Promise<Result> | Result,
  { shouldCheckReads = false }: TransactionOptions = {},
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    const transaction = new Transaction(firestore, businessId)
    const result = await update(transaction)
    await indexNewMessages(transaction)
    const expiredIndexes = expireMessageIndexes(transaction)
    markStaleMonths(transaction)
    const readVersions = shouldCheckReads ? transaction.getReadVersions() : new Map()
    try {
      await commitWrites(firestore, transaction.listWrites(), readVersions)
      await Promise.allSettled(expiredIndexes.map((document) => document.delete()))
      return result
    } catch (error) {
      if (!isCommitConflict(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error
      await sleep(calculateBackoff(attemptCount, 10, 800))
    }
  }
}
