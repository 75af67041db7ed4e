import { businessCollection } from '@domain/core/tenancy/business'
import { findCollection } from '@domain/registry/collections'
import type { UserStorage } from '../UserStorage'
import { ACCOUNT_SCOPE, parseCacheKey, type CachedCollection } from './cachedCollection'
import { deserializeCollection, getByteLength, serializeCollection } from './cacheFormat'
import type { RecordStore } from './RecordStore'

/** With keys, drafts and the outbox, this stays within 4 MB of Android's 6 MB. */
export const CACHE_BUDGET_BYTES = 3_800_000
const SAVE_DELAY_MS = 500

interface SavedEntry {
  /** The in-memory state that the entry was written from. */
  source: CachedCollection | undefined
  byteLength: number
  savedAt: number
}

/** Mirrors the record store to storage, and evicts the least recently saved entries. */
export class CachePersister {
  private readonly records: RecordStore
  private readonly storage: UserStorage
  private readonly savedEntries = new Map<string, SavedEntry>()
  private saveTimer: ReturnType<typeof setTimeout> | undefined
  private readonly saveListeners: (() => void)[] = []
  private unsubscribe: (() => void) | undefined

  constructor(records: RecordStore, storage: UserStorage) {
    this.records = records
    this.storage = storage
  }

  /** Loads the stored entries that pass `isIncluded` and are not loaded yet. */
  async restore(isIncluded: (cacheKey: string) => boolean = () => true): Promise<void> {
    const texts = await this.storage
      .readAll('cache', (key) => !this.savedEntries.has(key) && isIncluded(key))
      // The app works without its cache.
      .catch(() => new Map<string, string>())
    for (const [key, text] of texts) {
      const { scope, collectionName } = parseCacheKey(key)
      const collection = findCollection(collectionName)
      const stored = collection && deserializeCollection(collection, text)
      if (!collection || !stored) {
        this.removeEntry(key)
        continue
      }
      const hasUnsavedChanges = this.records.state.getState().collections.has(key)
      this.records.restore(scope, collection, stored)
      this.savedEntries.set(key, {
        source: hasUnsavedChanges ? undefined : this.records.getCollection(scope, collection),
        byteLength: getByteLength(text),
        savedAt: stored.savedAt,
      })
    }
  }

  /** Starts saving changes. Call it after the last `restore`, or it overwrites unread entries. */
  start(): void {
    this.unsubscribe = this.records.state.subscribe(() => this.scheduleSave())
    this.scheduleSave()
  }

  /** Resolves when the writes of the next save are queued, so any later write follows them. */
  waitForSave(): Promise<void> {
    this.scheduleSave()
    return new Promise((resolve) => this.saveListeners.push(resolve))
  }

  stop(): void {
    this.save()
    this.unsubscribe?.()
    this.unsubscribe = undefined
  }

  /** Queues a write of every changed collection. */
  save(): void {
    if (!this.unsubscribe) return
    clearTimeout(this.saveTimer)
    this.saveTimer = undefined
    const { collections } = this.records.state.getState()
    for (const key of this.savedEntries.keys()) {
      if (!collections.has(key)) this.removeEntry(key)
    }
    for (const [key, source] of collections) {
      if (this.savedEntries.get(key)?.source !== source) this.writeEntry(key, source)
    }
    for (const notify of this.saveListeners.splice(0)) notify()
  }

  private scheduleSave(): void {
    if (this.unsubscribe) this.saveTimer ??= setTimeout(() => this.save(), SAVE_DELAY_MS)
  }

  private writeEntry(key: string, source: CachedCollection): void {
    const savedAt = Date.now()
    const text = serializeCollection(source, savedAt)
    this.savedEntries.set(key, { source, byteLength: getByteLength(text), savedAt })
    this.evictEntries(key)
    // A cache write that fails costs only a reload from the server.
    this.storage.write('cache', key, text).catch(() => undefined)
  }

  private evictEntries(protectedKey: string): void {
    const entries = [...this.savedEntries].sort(([, a], [, b]) => a.savedAt - b.savedAt)
    let totalBytes = entries.reduce((sum, [, entry]) => sum + entry.byteLength, 0)
    for (const [key, entry] of entries) {
      if (totalBytes <= CACHE_BUDGET_BYTES) return
      if (key === protectedKey || entry.byteLength === 0 || isRequiredAtStartup(key)) continue
      totalBytes -= entry.byteLength
      this.removeEntry(key)
      // Keeping `source` prevents a rewrite until the collection changes again.
      this.savedEntries.set(key, { ...entry, byteLength: 0 })
    }
  }

  private removeEntry(key: string): void {
    this.savedEntries.delete(key)
    this.storage.remove('cache', key).catch(() => undefined)
  }
}

/** The business picker needs the memberships and each business's own record. */
export function isRequiredAtStartup(cacheKey: string): boolean {
  const { scope, collectionName } = parseCacheKey(cacheKey)
  return scope === ACCOUNT_SCOPE || collectionName === businessCollection.name
}
