import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type Collection,
  type RecordReference,
  type StoredRecord,
} from '@domain/core/records/collection'
import { deriveId } from '../database/deriveId'
import type { Transaction } from '../database/Transaction'

/** Points from the id of a merged record to the record that has replaced it. */
export const redirectCollection = defineCollection({
  name: 'recordRedirects',
  noun: 'record',
  isPrivate: true,
  schema: businessRecordSchema.extend({ targetId: z.string() }),
})

function getRedirectId({ businessId }: Transaction, collection: Collection, id: string): string {
  return deriveId(businessId, 'redirect', collection.name, id)
}

export async function saveRedirect(
  transaction: Transaction,
  collection: Collection,
  sourceId: string,
  targetId: string,
): Promise<void> {
  const id = getRedirectId(transaction, collection, sourceId)
  const targetRedirectId = getRedirectId(transaction, collection, targetId)
  await transaction.loadAll([
    [redirectCollection, id],
    [redirectCollection, targetRedirectId],
  ])
  transaction.upsert(redirectCollection, id, { targetId })
  // A client can create a record under a merged id again, which would allow a cycle.
  transaction.delete(redirectCollection, targetRedirectId)
}

/** The record `id` or, if it is missing, the one into which it has been merged. */
export async function loadCurrentRecord<R extends StoredRecord>(
  transaction: Transaction,
  collection: Collection<R>,
  id: string,
): Promise<R | undefined> {
  const record = await transaction.load(collection, id)
  if (record) return record
  const redirect = await transaction.load(
    redirectCollection,
    getRedirectId(transaction, collection, id),
  )
  return redirect && loadCurrentRecord(transaction, collection, redirect.targetId)
}

/** `payload` with the current id of each merged one of `references`. Undefined if there is none. */
export async function redirectPayload(
  transaction: Transaction,
  payload: unknown,
  references: RecordReference[],
): Promise<unknown> {
  const currentIds = new Map<unknown, string>()
  await Promise.all(
    references.map(async ([collection, id]) => {
      const record = id && (await loadCurrentRecord(transaction, collection, id))
      if (record && record.id !== id) currentIds.set(id, record.id)
    }),
  )
  if (currentIds.size === 0) return undefined
  return JSON.parse(JSON.stringify(payload, (_, value: unknown) => currentIds.get(value) ?? value))
}
