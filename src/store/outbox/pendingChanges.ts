import isEqual from 'fast-deep-equal'
import { shallow } from 'zustand/vanilla/shallow'
import { applyCommand } from '@domain/core/commands/applyCommand'
import { ChangeSet, type RecordChange } from '@domain/core/commands/ChangeSet'
import { UndeclaredAccessError } from '@domain/core/commands/recordAccess'
import type { StoredRecord } from '@domain/core/records/collection'
import { reportError } from '@/services/reportError'
import { getCacheKey } from '../records/cachedCollection'
import type { RecordStore } from '../records/RecordStore'
import { CollectionView, type PendingRecords } from '../records/selectRecords'
import { isPending, resolveCall, type OutboxEntry } from './outboxEntry'

/** By `getCacheKey`. */
export type PendingChanges = ReadonlyMap<string, PendingRecords>

/**
 * Applies the pending entries, in order, on top of the confirmed records. Whatever equals `previous`
 * keeps its identity, so that its row does not render again.
 */
export function computePendingChanges(
  entries: OutboxEntry[],
  records: RecordStore,
  userId: string,
  previous: PendingChanges,
): PendingChanges {
  const pending = new Map<string, Map<string, StoredRecord | undefined>>()
  for (const entry of entries.filter(isPending)) {
    const scope = entry.businessId
    const changes = new ChangeSet(scope, entry.createdAt, (collection, id) => {
      const earlierChanges = pending.get(getCacheKey(scope, collection))
      return new CollectionView(records.getCollection(scope, collection), earlierChanges).find(id)
    })
    for (const { collection, id, record } of applyEntry(entry, changes, userId)) {
      const key = getCacheKey(scope, collection)
      const previousRecord = previous.get(key)?.get(id)
      const collectionChanges = pending.get(key) ?? new Map()
      collectionChanges.set(id, isEqual(record, previousRecord) ? previousRecord : record)
      pending.set(key, collectionChanges)
    }
  }
  return new Map([...pending].map(([key, next]) => [key, reuseIfEqual(previous.get(key), next)]))
}

function reuseIfEqual(previous: PendingRecords | undefined, next: PendingRecords): PendingRecords {
  return previous && shallow(previous, next) ? previous : next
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
