import type { Conversation } from '@domain/chat/records'
import { businessRecordSchema, defineCollection } from '@domain/core/records/collection'
import { timestampSchema } from '@domain/core/values/time'
import type { OptOutState } from '@domain/sms/optOut'
import { deriveId } from '@functions/core/database/deriveId'
import type { Transaction } from '@functions/core/database/Transaction'

/** The STOP of an erased SMS thread, under a hash of its id, until that number has a thread again. */
export const retainedOptOutCollection = defineCollection({
  name: 'smsOptOuts',
  noun: 'conversation',
  isPrivate: true,
  schema: businessRecordSchema.extend({ optOutKeywordAt: timestampSchema.nullable() }),
})

function getOptOutId({ businessId }: Transaction, threadId: string): string {
  return deriveId(businessId, 'smsOptOut', threadId)
}

export function getStoredOptOut(thread: Conversation | undefined): OptOutState {
  const { isOptedOut = false, optOutKeywordAt, lastCustomerMessageAt = null } = thread ?? {}
  // An earlier release did not store the time of a STOP.
  return {
    isOptedOut,
    optOutKeywordAt: optOutKeywordAt ?? (isOptedOut ? lastCustomerMessageAt : null),
  }
}

export async function retainOptOut(transaction: Transaction, thread: Conversation): Promise<void> {
  const { isOptedOut, optOutKeywordAt } = getStoredOptOut(thread)
  if (!isOptedOut) return
  const id = getOptOutId(transaction, thread.id)
  await transaction.load(retainedOptOutCollection, id)
  transaction.upsert(retainedOptOutCollection, id, { optOutKeywordAt })
}

/** Removes the retained opt-out and returns it. The caller stores it on the thread. */
export async function takeRetainedOptOut(
  transaction: Transaction,
  threadId: string,
): Promise<OptOutState | undefined> {
  const optOut = await transaction.load(
    retainedOptOutCollection,
    getOptOutId(transaction, threadId),
  )
  if (!optOut) return undefined
  transaction.delete(retainedOptOutCollection, optOut.id)
  return { isOptedOut: true, optOutKeywordAt: optOut.optOutKeywordAt }
}
