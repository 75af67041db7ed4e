import { randomUUID } from 'node:crypto'
import { setImmediate } from 'node:timers/promises'
import { evaluateQuery } from '@domain/core/query/evaluateQuery'
import { QueueStore } from '@/screens/needsMe/QueueStore'
import { Session } from '@/store/session/Session'
import { MemoryStorage } from './MemoryStorage'

export const USER_ID = 'user'
export const NOW = Date.UTC(2027, 0, 8, 9)

const BUSINESS = { id: 'shop', name: 'Shop', currency: 'USD', timeZone: 'UTC' }

/** The real session and Needs me store, on a backend that evaluates queries in memory. */
export function createMemoryQueue() {
  const recordsByCollection = new Map()
  const listeners = new Set()
  const readIds = new Set()

  function getRecords(collection) {
    if (!recordsByCollection.has(collection)) recordsByCollection.set(collection, new Map())
    return recordsByCollection.get(collection)
  }

  function listMatches(query) {
    return evaluateQuery(query, [...getRecords(query.collection).values()])
  }

  function addListener(listener) {
    listeners.add(listener)
    queueMicrotask(() => listeners.has(listener) && listener())
    return () => listeners.delete(listener)
  }

  const backend = {
    watchQuery: (query, observer) =>
      addListener(() => {
        const records = listMatches(query).slice(0, query.limit)
        for (const { id } of records) readIds.add(id)
        observer.next({ records })
      }),
    watchRecord: (collection, id, observer) =>
      addListener(() => observer.next(getRecords(collection).get(id))),
    fetchAggregate: async (query) => ({ count: listMatches(query).length, sum: 0 }),
  }
  const storage = new MemoryStorage()
  const session = new Session({ userId: USER_ID, backend, storage, createId: randomUUID })
  const store = new QueueStore(session)
  const stop = store.watchSession()
  store.setInputs([BUSINESS], NOW)

  /** Everything here runs in microtasks, so one macrotask later the state is final. */
  async function readState() {
    await setImmediate()
    return store.state.getState()
  }

  /** Creates records, or sets fields of stored ones. */
  async function saveRecords(collection, fieldsList) {
    const records = getRecords(collection)
    for (const fields of fieldsList) {
      const stored = records.get(fields.id) ?? { businessId: 'shop', createdAt: 1, updatedAt: 0 }
      const record = { ...stored, updatedAt: stored.updatedAt + 1, ...fields }
      records.set(fields.id, collection.schema.parse(record))
    }
    for (const listener of listeners) listener()
    await readState()
  }

  async function readAllRows() {
    while ((await readState()).hasMore) store.loadMore()
    return store.state.getState().rows
  }

  return { session, store, stop, readIds, readState, readAllRows, saveRecords }
}
