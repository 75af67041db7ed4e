import type { Collection, StoredRecord } from '@domain/core/records/collection'
import type { Backend, Observer, Unsubscribe } from '../Backend'
import { ACCOUNT_SCOPE } from '../records/cachedCollection'
import type { RecordStore } from '../records/RecordStore'

/** Applies each snapshot of one record to `records`. */
export function watchStoredRecord<R extends StoredRecord>(
  { backend, records }: { backend: Backend; records: RecordStore },
  { scope, collection, id }: { scope: string; collection: Collection<R>; id: string },
  observer?: Observer<R | undefined>,
): Unsubscribe {
  const isStored = (): boolean => records.findRecord(scope, collection, id) !== undefined
  let unsubscribe = startListener()

  function startListener(): Unsubscribe {
    let isCreationPossible = !isStored()
    return backend.watchRecord(collection, id, {
      next(received) {
        // The outcome of the command that creates the record can overtake an earlier first snapshot.
        if (!received && isCreationPossible && isStored()) {
          unsubscribe()
          unsubscribe = startListener()
          return
        }
        isCreationPossible = false
        // A user of two businesses may read both, but a record shows only in its own.
        const record = received && belongsToScope(received, scope) ? received : undefined
        if (record) records.storeRecords(scope, collection, [record])
        else records.deleteRecord(scope, collection, id)
        observer?.next(record)
      },
      error: (error) => observer?.error(error),
    })
  }

  return () => unsubscribe()
}

function belongsToScope(record: StoredRecord, scope: string): boolean {
  return scope === ACCOUNT_SCOPE || ('businessId' in record && record.businessId === scope)
}
