import isEqual from 'fast-deep-equal'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { shallow } from 'zustand/vanilla/shallow'
import { applyCommand } from '@domain/core/commands/applyCommand'
import { ChangeSet, type RecordChange } from '@domain/core/commands/ChangeSet'
import { UndeclaredAccessError } from '@domain/core/commands/recordAccess'
import { reportError } from '@/services/reportError'
import { getCacheKey } from '../records/cachedCollection'
import type { RecordStore } from '../records/RecordStore'
import { CollectionView, type PendingRecords } from '../records/selectRecords'
import type { Outbox } from './Outbox'
import { isPending, resolveCall, type OutboxEntry } from './outboxEntry'
import { createScanScheduler } from './scanScheduler'

/** By `getCacheKey`. */
export type PendingChanges = ReadonlyMap<string, PendingRecords>

export type PendingStore = StoreApi<{ changes: PendingChanges }>

/**
 * The pending entries, applied in order on top of the confirmed records. It notifies after every
 * change of the records or of the outbox.
 */
export function createPendingStore(
  outbox: Outbox,
  records: RecordStore,
  userId: string,
): PendingStore {
  const store = createStore<{ changes: PendingChanges }>(() => ({ changes: new Map() }))

  function applyEntries(entries: OutboxEntry[], base?: PendingChanges): PendingChanges {
    const pending = new Map(base)
    for (const entry of entries.filter(isPending)) {
      const scope = entry.businessId
      const changes = new ChangeSet(scope, entry.createdAt, (collection, id) => {
        const earlierChanges = pending.get(getCacheKey(scope, collection))
        return new CollectionView(records.getCollection(scope, collection), earlierChanges).find(id)
      })
      for (const { collection, id, record } of applyEntry(entry, changes, userId)) {
        const key = getCacheKey(scope, collection)
        pending.set(key, { records: (pending.get(key)?.records ?? new Map()).set(id, record) })
      }
    }
    return pending
  }

  const { requestScan } = createScanScheduler(outbox, () =>
    store.setState(({ changes }) => ({
      changes: reuseEqualValues(changes, applyEntries(outbox.listEntries())),
    })),
  )
  records.state.subscribe(requestScan)
  outbox.state.subscribe(({ entries }, { entries: previous }) => {
    const isAppended = entries.length > previous.length
    if (!isAppended) return requestScan()
    store.setState(({ changes }) => ({
      changes: applyEntries(entries.slice(previous.length), changes),
    }))
  })
  return store
}

/** Whatever equals `previous` keeps its identity, so that its row does not render again. */
function reuseEqualValues(previous: PendingChanges, next: PendingChanges): PendingChanges {
  const result = new Map(next)
  for (const [key, { records }] of next) {
    const earlier = previous.get(key)
    if (!earlier) continue
    for (const [id, record] of records) {
      if (isEqual(record, earlier.records.get(id))) records.set(id, earlier.records.get(id))
    }
    if (shallow(records, earlier.records)) result.set(key, earlier)
  }
  return result
}

function applyEntry(entry: OutboxEntry, changes: ChangeSet, userId: string): RecordChange[] {
  try {
    const call = resolveCall(entry, userId)
    if (call) applyCommand(call, changes)
    return changes.listChanges()
  } catch (error) {
    if (error instanceof UndeclaredAccessError) reportError('A command cannot be applied', error)
    // The cache may lack a record, or hold the command's own result already. The server decides.
    return []
  }
}
