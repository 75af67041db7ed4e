import { z } from 'zod'
import { businessRecordSchema, defineCollection } from '@domain/core/records/collection'
import type { Transaction } from './Transaction'

export const counterCollection = defineCollection({
  name: 'counters',
  noun: 'counter',
  isPrivate: true,
  schema: businessRecordSchema.extend({ lastNumber: z.int() }),
})

/** Returns the next number of one of the business's sequences, starting at 1. */
export async function allocateNumber(
  transaction: Transaction,
  sequence: 'tickets' | 'invoices',
): Promise<number> {
  const counterId = `${transaction.businessId}_${sequence}`
  const counter = await transaction.load(counterCollection, counterId)
  const lastNumber = (counter?.lastNumber ?? 0) + 1
  transaction.upsert(counterCollection, counterId, { lastNumber })
  return lastNumber
}
