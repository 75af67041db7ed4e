import { z } from 'zod'
import { businessRecordSchema, defineCollection } from '@domain/core/records/collection'
import type { Transaction } from './Transaction'

export const counterCollection = defineCollection({
  name: 'counters',
  noun: 'counter',
  isPrivate: true,
  schema: businessRecordSchema.extend({ lastNumber: z.int() }),
})

function getCounterId({ businessId }: Transaction, sequence: string): string {
  return `${businessId}_${sequence}`
}

/** The last allocated number of one of the business's sequences, or 0. */
export async function loadLastNumber(transaction: Transaction, sequence: string): Promise<number> {
  const counter = await transaction.load(counterCollection, getCounterId(transaction, sequence))
  return counter?.lastNumber ?? 0
}

/** Returns the next number of one of the business's sequences, and at least `minNumber`. */
export async function allocateNumber(
  transaction: Transaction,
  sequence: string,
  minNumber = 1,
): Promise<number> {
  const lastNumber = Math.max(minNumber, (await loadLastNumber(transaction, sequence)) + 1)
  transaction.upsert(counterCollection, getCounterId(transaction, sequence), { lastNumber })
  return lastNumber
}
