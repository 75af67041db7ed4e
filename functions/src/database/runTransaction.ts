import { setTimeout as sleep } from 'node:timers/promises'
import { GrpcStatus, type Firestore } from 'firebase-admin/firestore'
import { calculateBackoff } from '../../../domain/values/backoff'
import { Transaction } from './Transaction'

const MAX_ATTEMPT_COUNT = 40
const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
]

/**
 * Runs `update` and commits its changes. It runs again after a write conflict, so it must have no
 * side effect outside the transaction.
 */
export async function runTransaction<Result>(
  firestore: Firestore,
  businessId: string,
  update: (transaction: Transaction) => Promise<Result> | Result,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    const transaction = new Transaction(firestore, businessId)
    const result = await update(transaction)
    try {
      await transaction.commit()
      return result
    } catch (error) {
      if (!isConflict(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error
      await sleep(calculateBackoff(attemptCount, 10, 800))
    }
  }
}

function isConflict(error: unknown): boolean {
  return CONFLICT_CODES.includes(Reflect.get(Object(error), 'code'))
}
