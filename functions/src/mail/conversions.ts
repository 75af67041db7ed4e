import { z } from 'zod'
import { businessRecordSchema, defineCollection } from '@domain/core/records/collection'
import { deriveId } from '@functions/core/database/deriveId'
import type { Transaction } from '@functions/core/database/Transaction'

/** Maps a converted thread, which no longer exists, to its ticket. */
export const conversionCollection = defineCollection({
  name: 'emailThreadConversions',
  noun: 'conversation',
  isPrivate: true,
  schema: businessRecordSchema.extend({ ticketId: z.string() }),
})

function getConversionId({ businessId }: Transaction, threadId: string): string {
  return deriveId(businessId, 'emailThreadConversion', threadId)
}

export async function findConvertedTicketId(
  transaction: Transaction,
  threadId: string,
): Promise<string | undefined> {
  const id = getConversionId(transaction, threadId)
  return (await transaction.load(conversionCollection, id))?.ticketId
}

export async function saveConversion(
  transaction: Transaction,
  threadId: string,
  ticketId: string,
): Promise<void> {
  const id = getConversionId(transaction, threadId)
  await transaction.load(conversionCollection, id)
  transaction.upsert(conversionCollection, id, { ticketId })
}
