import { businessRecordSchema, defineCollection } from '@domain/core/records/collection'
import type { Transaction } from '@functions/core/database/Transaction'

/** Has the id of a customer's erased message, so that a redelivery cannot bring it back. */
export const erasedMessageCollection = defineCollection({
  name: 'erasedMessages',
  noun: 'message',
  isPrivate: true,
  schema: businessRecordSchema,
})

export async function isMessageErased(transaction: Transaction, id: string): Promise<boolean> {
  return (await transaction.load(erasedMessageCollection, id)) !== undefined
}
