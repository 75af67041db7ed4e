import { z } from 'zod'
import { commandOutcomeSchema, type CommandOutcome } from '@domain/core/commands/command'
import {
  businessRecordSchema,
  defineCollection,
  type Collection,
  type RecordOf,
  type RecordReference,
  type StoredRecord,
} from '@domain/core/records/collection'
import { Refusal, refusalCodeSchema } from '@domain/core/refusal'
import type { Membership } from '@domain/core/tenancy/membership'
import { DAY_MS, timestampSchema } from '@domain/core/values/time'
import type { Transaction } from '../database/Transaction'
import { defineBackfill } from '../jobs/backfill'

const RETENTION_MS = 90 * DAY_MS

const recordKeysSchema = commandOutcomeSchema.shape.deleted.default([])

/** The idempotency record of a command. It names the changed records, and holds no copy of one. */
export const receiptCollection = defineCollection({
  name: 'commandReceipts',
  noun: 'command',
  isPrivate: true,
  schema: businessRecordSchema.extend({
    written: recordKeysSchema,
    deleted: recordKeysSchema,
    /** The whole outcome in format version 1, until `receiptBackfill` has emptied it. */
    outcomeJson: z.string().default(''),
    refusal: z
      .object({
        code: refusalCodeSchema,
        message: z.string(),
        isConflict: z.boolean().default(false),
      })
      .nullable()
      .default(null),
    expiresAt: timestampSchema,
  }),
})
export type Receipt = RecordOf<typeof receiptCollection>

const storedOutcomeSchema = commandOutcomeSchema.extend({
  records: z.array(z.object({ collection: z.string(), record: z.object({ id: z.string() }) })),
})

function getRecordKeys(outcome: unknown): Pick<Receipt, 'written' | 'deleted'> {
  const { records, deleted } = storedOutcomeSchema.parse(outcome)
  return {
    written: records.map(({ collection, record }) => ({ collection, id: record.id })),
    deleted,
  }
}

export const receiptBackfill = defineBackfill({
  name: 'receiptsWithoutRecords',
  collection: receiptCollection,
  migrate: ({ outcomeJson }) =>
    outcomeJson ? { ...getRecordKeys(JSON.parse(outcomeJson)), outcomeJson: '' } : undefined,
})

/** Returns the transaction's changes, as far as `reader` may see them, and stores their receipt. */
export function saveOutcome(
  transaction: Transaction,
  receiptId: string,
  reader: Membership | undefined,
): CommandOutcome {
  const outcome: CommandOutcome = { records: [], deleted: [] }
  for (const { collection, id, record } of transaction.listChanges()) {
    if (collection.isPrivate) continue
    if (!record) outcome.deleted.push({ collection: collection.name, id })
    else if (isReadable(collection, record, reader))
      outcome.records.push({ collection: collection.name, record })
  }
  transaction.create(receiptCollection, receiptId, {
    ...getRecordKeys(outcome),
    expiresAt: transaction.now + RETENTION_MS,
  })
  return outcome
}

export function saveRefusal(
  transaction: Transaction,
  receiptId: string,
  { code, message, repair }: Refusal,
): void {
  transaction.create(receiptCollection, receiptId, {
    refusal: { code, message, isConflict: Boolean(repair.conflict) },
    expiresAt: transaction.now + RETENTION_MS,
  })
}

/** The current version of each record of the receipt that `reader` may still read. */
export async function loadOutcome(
  transaction: Transaction,
  receipt: Receipt,
  collections: Collection[],
  reader: Membership | undefined,
): Promise<CommandOutcome> {
  const { written, deleted } = receipt.outcomeJson
    ? getRecordKeys(JSON.parse(receipt.outcomeJson))
    : receipt
  const references = written.flatMap((key) => {
    const collection = collections.find(({ name }) => name === key.collection)
    return collection ? [[collection, key.id] as const] : []
  })
  return { records: await loadReadableRecords(transaction, references, reader), deleted }
}

export async function loadReadableRecords(
  transaction: Transaction,
  references: RecordReference[],
  reader: Membership | undefined,
): Promise<CommandOutcome['records']> {
  await transaction.loadAll(references)
  return references.flatMap(([collection, id]) => {
    const record = id && transaction.find(collection, id)
    return record && isReadable(collection, record, reader)
      ? [{ collection: collection.name, record }]
      : []
  })
}

/**
 * The first refusal of a repeated command. A receipt holds no conflict details, so they come from
 * `current`, which is what refuses that command now.
 */
export function restoreRefusal(
  { code, message, isConflict }: NonNullable<Receipt['refusal']>,
  current?: Refusal,
): Refusal {
  if (current?.message === message) return current
  const conflict = isConflict ? { details: [], override: {} } : undefined
  return new Refusal(code, message, { conflict })
}

function isReadable(
  collection: Collection,
  record: StoredRecord,
  reader: Membership | undefined,
): boolean {
  // A record without `businessId` is a user's profile, which only that user may read.
  if (!reader || collection.isPrivate || !('businessId' in record)) return false
  return collection.isReadableBy?.(record, reader) ?? true
}
