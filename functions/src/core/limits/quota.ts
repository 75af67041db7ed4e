import { z } from 'zod'
import { businessRecordSchema, defineCollection } from '@domain/core/records/collection'
import { Refusal } from '@domain/core/refusal'
import { timestampSchema } from '@domain/core/values/time'
import { deriveId } from '../database/deriveId'
import type { Transaction } from '../database/Transaction'

export const quotaCollection = defineCollection({
  name: 'quotas',
  noun: 'quota',
  isPrivate: true,
  schema: businessRecordSchema.extend({ usedCount: z.int(), expiresAt: timestampSchema }),
})

export interface Quota {
  name: string
  maxCount: number
  windowMs: number
  /** Shown to the user when the quota is used up. */
  message: string
}

/** Counts one use by `subjectId` in a fixed window that all instances share, or refuses. */
export async function consumeQuota(
  transaction: Transaction,
  quota: Quota,
  subjectId: string,
): Promise<void> {
  if (await tryConsumeQuota(transaction, quota, subjectId)) return
  throw new Refusal('resource-exhausted', quota.message)
}

/** Like `consumeQuota`, but returns false if the quota is used up. */
export async function tryConsumeQuota(
  transaction: Transaction,
  quota: Omit<Quota, 'message'>,
  subjectId: string,
): Promise<boolean> {
  const id = deriveId(transaction.businessId, quota.name, subjectId)
  const stored = await transaction.load(quotaCollection, id)
  const { usedCount, expiresAt } =
    stored && stored.expiresAt > transaction.now
      ? stored
      : { usedCount: 0, expiresAt: transaction.now + quota.windowMs }
  if (usedCount >= quota.maxCount) return false
  transaction.upsert(quotaCollection, id, { usedCount: usedCount + 1, expiresAt })
  return true
}
