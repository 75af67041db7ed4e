import { FieldPath, type Firestore } from 'firebase-admin/firestore'
import { decodeRecord } from '@domain/core/document'
import type { Collection, StoredRecord } from '@domain/core/records/collection'
import { logError } from '../logError'
import { runTransaction } from './runTransaction'
import type { Transaction } from './Transaction'

const PAGE_SIZE = 100
const CONCURRENT_TRANSACTION_COUNT = 10

/** A field path and at most 30 values, one of which the field must equal. */
export type ScanFilter = readonly [field: string, values: readonly string[]]

/** One business's records in the order of their ids, which needs no composite index. */
export interface RecordScan<R extends StoredRecord = StoredRecord> {
  collection: Collection<R>
  filter?: ScanFilter
  /** The id at which, or after which, the scan starts. */
  firstId?: string
  afterId?: string | null
}

/** Yields pages of records. A malformed document is logged, and does not hold up the others. */
export async function* scanRecords<R extends StoredRecord>(
  firestore: Firestore,
  businessId: string,
  { collection, filter, firstId, afterId }: RecordScan<R>,
): AsyncGenerator<R[]> {
  if (filter?.[1].length === 0) return
  const businessQuery = firestore.collection(collection.name).where('businessId', '==', businessId)
  const query = (filter ? businessQuery.where(filter[0], 'in', filter[1]) : businessQuery)
    .orderBy(FieldPath.documentId())
    .limit(PAGE_SIZE)
  const firstPageQuery = firstId ? query.startAt(firstId) : query
  let lastId = afterId
  do {
    const { docs } = await (lastId ? query.startAfter(lastId) : firstPageQuery).get()
    yield docs.flatMap((snapshot) => {
      try {
        return decodeRecord(collection, snapshot)
      } catch (error) {
        logError(`A scan of ${collection.name} skipped a malformed document`, error)
        return []
      }
    })
    lastId = docs[PAGE_SIZE - 1]?.id
  } while (lastId)
}

/** The ids of `records`, in groups that `changeRecords` and a `ScanFilter` can take at once. */
export function splitIntoIdGroups(records: StoredRecord[]): string[][] {
  const ids = records.map(({ id }) => id)
  const groupCount = Math.ceil(ids.length / CONCURRENT_TRANSACTION_COUNT)
  return Array.from({ length: groupCount }, () => ids.splice(0, CONCURRENT_TRANSACTION_COUNT))
}

/** Runs `change` on the current version of each record that still exists, each in a transaction. */
export async function changeRecords<R extends StoredRecord>(
  firestore: Firestore,
  businessId: string,
  { collection, ids }: { collection: Collection<R>; ids: string[] },
  change: (transaction: Transaction, record: R) => Promise<void> | void,
): Promise<void> {
  await Promise.all(
    ids.map((id) =>
      runTransaction(firestore, businessId, async (transaction) => {
        const record = await transaction.load(collection, id)
        if (record) await change(transaction, record)
      }),
    ),
  )
}
