import isEqual from 'fast-deep-equal'
import { FieldValue } from 'firebase-admin/firestore'
import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { getMonth } from '@domain/core/values/dayRange'
import { HOUR_MS, timestampSchema } from '@domain/core/values/time'
import type { Transaction } from './Transaction'

const MAX_UTC_OFFSET_MS = 14 * HOUR_MS

/** One month of a business's reports. A source is the name of a collection that it summarises. */
export const monthSummaryCollection = defineCollection({
  name: 'monthSummaries',
  noun: 'report',
  isPrivate: true,
  schema: businessRecordSchema.extend({
    /** The encoded summary of each source. */
    contents: z.record(z.string(), z.string()).default({}),
    /** The time zone of the days in `contents`. Null until the first run has ended. */
    timeZone: z.string().nullable().default(null),
    /** `contents` includes every change before this time. */
    summarizedAt: timestampSchema.nullable().default(null),
    staleSources: z.array(z.string()).default([]),
    /** When the job was queued. Null once it has ended. */
    queuedAt: timestampSchema.nullable().default(null),
    /** The run that has cleared the stale marks of `sources`, and not yet stored their summaries. */
    run: z
      .object({ id: z.string(), sources: z.array(z.string()) })
      .nullable()
      .default(null),
  }),
})
export type MonthSummary = RecordOf<typeof monthSummaryCollection>

export function getMonthSummaryId(businessId: string, month: string): string {
  return `${businessId}_${month}`
}

const coveredTimesByTransaction = new WeakMap<Transaction, Set<string>>()

/** Saves a write: another document of the transaction marks the month of `time` for `source`. */
export function omitStaleMark(transaction: Transaction, source: string, time: number): void {
  const coveredTimes = coveredTimesByTransaction.get(transaction) ?? new Set()
  coveredTimesByTransaction.set(transaction, coveredTimes.add(`${source} ${time}`))
}

/** Marks the months of each record whose `getSummaryInput` the transaction changes. It reads nothing. */
export function markStaleMonths(transaction: Transaction): void {
  const previous = transaction.withoutChanges()
  const coveredTimes = coveredTimesByTransaction.get(transaction)
  for (const { collection, id, record } of transaction.listChanges()) {
    if (!collection.getSummaryInput) continue
    const inputs = [previous.find(collection, id), record].map(
      (version) => version && collection.getSummaryInput?.(version),
    )
    if (isEqual(inputs[0], inputs[1])) continue
    const months = inputs
      .flatMap((input) => input?.times ?? [])
      .filter((time) => !coveredTimes?.has(`${collection.name} ${time}`))
      .flatMap(listPossibleMonths)
    for (const month of months) markStaleMonth(transaction, collection.name, month)
  }
}

/** Covers every time zone, because the transaction may not have loaded the business. */
function listPossibleMonths(time: number | null): string[] {
  if (time === null) return []
  return [time - MAX_UTC_OFFSET_MS, time + MAX_UTC_OFFSET_MS].map((localTime) =>
    getMonth(new Date(localTime).toISOString()),
  )
}

function markStaleMonth(transaction: Transaction, source: string, month: string): void {
  const { firestore, businessId, now } = transaction
  const id = getMonthSummaryId(businessId, month)
  const document = firestore.collection(monthSummaryCollection.name).doc(id)
  const data = {
    businessId,
    staleSources: FieldValue.arrayUnion(source),
    createdAt: new Date(now),
    updatedAt: new Date(now),
  }
  transaction.addWrite(
    (writer) => writer.set(document, data, { merge: true }),
    `${document.path} ${source}`,
  )
}
