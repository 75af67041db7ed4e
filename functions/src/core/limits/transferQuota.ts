import { FieldValue, Timestamp, type Firestore } from 'firebase-admin/firestore'
import { z } from 'zod'
import { defineCollection, storedRecordSchema } from '@domain/core/records/collection'
import { businessCollection } from '@domain/core/tenancy/business'
import { DAY_MS, SECOND_MS, timestampSchema } from '@domain/core/values/time'
import { readRecord } from '../database/readRecords'
import { DailyLimitRefusal } from '../http/httpHandler'

const GIGABYTE = 1024 ** 3

/** Each kind has its own counter, so that outsiders cannot use up what staff need. */
export const DAILY_TRANSFER_LIMITS = {
  staffUpload: { maxBytes: 2 * GIGABYTE, noun: 'uploads' },
  staffDownload: { maxBytes: 10 * GIGABYTE, noun: 'downloads' },
  customerUpload: { maxBytes: 2 * GIGABYTE, noun: 'uploads' },
  customerDownload: { maxBytes: 10 * GIGABYTE, noun: 'downloads' },
  webhookMail: { maxBytes: 5 * GIGABYTE, noun: 'large mails' },
}
export type TransferKind = keyof typeof DAILY_TRANSFER_LIMITS

/** The bytes of one kind that all businesses of one owner transferred on one UTC day. */
export const transferUsageCollection = defineCollection({
  name: 'transferUsage',
  noun: 'quota',
  isPrivate: true,
  schema: storedRecordSchema.extend({ byteCount: z.int(), expiresAt: timestampSchema }),
})

/** Counts `byteCount` against the business's owner, or refuses. Concurrent calls may overshoot. */
export async function consumeTransferQuota(
  firestore: Firestore,
  businessId: string,
  kind: TransferKind,
  byteCount: number,
): Promise<void> {
  const business = await readRecord(firestore, businessId, businessCollection, businessId)
  if (!business) return
  const now = Date.now()
  const dayStart = now - (now % DAY_MS)
  const usage = await firestore
    .collection(transferUsageCollection.name)
    .doc(`${business.ownerId}_${kind}_${dayStart}`)
    .get()
  const { maxBytes, noun } = DAILY_TRANSFER_LIMITS[kind]
  if (Number(usage.get('byteCount') ?? 0) + byteCount > maxBytes) {
    throw new DailyLimitRefusal(
      `Today’s limit of ${maxBytes / GIGABYTE} GB of ${noun} has been reached. Try again tomorrow.`,
      Math.ceil((dayStart + DAY_MS - now) / SECOND_MS),
    )
  }
  const fields = {
    byteCount: FieldValue.increment(byteCount),
    createdAt: Timestamp.fromMillis(dayStart),
    updatedAt: Timestamp.fromMillis(now),
    expiresAt: Timestamp.fromMillis(dayStart + DAY_MS),
  }
  await usage.ref.set(fields, { merge: true })
}
