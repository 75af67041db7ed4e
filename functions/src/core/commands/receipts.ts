import { z } from 'zod'
import { commandOutcomeSchema, type CommandOutcome } from '@domain/core/commands/command'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { Refusal, refusalCodeSchema } from '@domain/core/refusal'
import { DAY_MS, timestampSchema } from '@domain/core/values/time'
import type { Transaction } from '../database/Transaction'

const RETENTION_MS = 90 * DAY_MS
/** Keeps a receipt below Firestore's 1 MiB. Listeners deliver the records that are left out. */
const MAX_OUTCOME_BYTES = 900_000

/** The idempotency record of a command: its first outcome, or its refusal. */
export const receiptCollection = defineCollection({
  name: 'commandReceipts',
  noun: 'command',
  isPrivate: true,
  schema: businessRecordSchema.extend({
    outcomeJson: z.string().default(''),
    refusal: z.object({ code: refusalCodeSchema, message: z.string() }).nullable().default(null),
    expiresAt: timestampSchema,
  }),
})
export type Receipt = RecordOf<typeof receiptCollection>

/** Stores the transaction's changes, as far as a client may see them, as the command's outcome. */
export function createOutcomeReceipt(transaction: Transaction, receiptId: string): Receipt {
  const outcome: CommandOutcome = { records: [], deleted: [] }
  for (const { collection, id, record } of transaction.listChanges()) {
    // A record without `businessId` is a user's profile, which only that user may read.
    if (collection.isPrivate || (record && !('businessId' in record))) continue
    if (record) outcome.records.push({ collection: collection.name, record })
    else outcome.deleted.push({ collection: collection.name, id })
  }
  if (Buffer.byteLength(JSON.stringify(outcome)) > MAX_OUTCOME_BYTES) outcome.records = []
  return transaction.create(receiptCollection, receiptId, {
    outcomeJson: JSON.stringify(outcome),
    expiresAt: transaction.now + RETENTION_MS,
  })
}

export function createRefusalReceipt(
  transaction: Transaction,
  receiptId: string,
  { code, message }: Refusal,
): Receipt {
  return transaction.create(receiptCollection, receiptId, {
    refusal: { code, message },
    expiresAt: transaction.now + RETENTION_MS,
  })
}

/** Returns the receipt's outcome, or throws its refusal. */
export function getOutcome({ outcomeJson, refusal }: Receipt): CommandOutcome {
  if (refusal) throw new Refusal(refusal.code, refusal.message)
  return commandOutcomeSchema.parse(JSON.parse(outcomeJson))
}
