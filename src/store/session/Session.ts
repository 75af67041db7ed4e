import { createStore } from 'zustand/vanilla'
import type { Action } from '@domain/core/commands/action'
import type { Command } from '@domain/core/commands/command'
import { getQueryKey, type Query } from '@domain/core/query/query'
import type { Collection, RecordFields, StoredRecord } from '@domain/core/records/collection'
import { getMembershipId, membershipCollection } from '@domain/core/tenancy/membership'
import type { Backend, Observer, QueryResult, Unsubscribe } from '../Backend'
import { DraftStore } from '../DraftStore'
import { Outbox } from '../outbox/Outbox'
import type { ScreenRoute } from '../outbox/outboxEntry'
import { createPendingStore, type PendingStore } from '../outbox/pendingChanges'
import { saveOwnDocument } from '../outbox/saveOwnDocument'
import { ACCOUNT_SCOPE, getCacheKey, parseCacheKey } from '../records/cachedCollection'
import { CachePersister, isRequiredAtStartup } from '../records/CachePersister'
import { RecordStore } from '../records/RecordStore'
import { CollectionView } from '../records/selectRecords'
import { UserStorage, type KeyValueStorage } from '../UserStorage'
import { watchStoredList } from './watchStoredList'
import { watchStoredRecord } from './watchStoredRecord'

const SELECTED_BUSINESS_KEY = 'selectedBusinessId'

export interface SessionOptions {
  userId: string
  backend: Backend
  storage: KeyValueStorage
  createId: () => string
}

export interface SessionState {
  selectedBusinessId: string | null
  /** The stack of screens to show as soon as the selected business's navigator is ready. */
  requestedRoutes: ScreenRoute[] | null
  isOnline: boolean
  /** Increases each time that a business's cache is purged after an erasure. */
  purgeCount: number
}

/** Everything that the app holds for one signed-in user. `startSync` connects it to the server. */
export class Session {
  readonly state = createStore<SessionState>(() => ({
    selectedBusinessId: null,
    requestedRoutes: null,
    isOnline: true,
    purgeCount: 0,
  }))
  readonly pending: PendingStore
  readonly records = new RecordStore()
  /** What has a listener at this moment. */
  readonly watchedLists = new Set<{ query: Query; listKey: string }>()
  readonly watchedRecords = new Set<{ id: string }>()
  readonly userId: string
  readonly backend: Backend
  readonly storage: UserStorage
  readonly outbox: Outbox
  readonly drafts: DraftStore
  readonly cache: CachePersister
  private readonly createId: () => string

  constructor({ userId, backend, storage, createId }: SessionOptions) {
    this.userId = userId
    this.backend = backend
    this.createId = createId
    this.storage = new UserStorage(storage, userId)
    this.outbox = new Outbox(this.storage, createId)
    this.drafts = new DraftStore(this.storage)
    this.cache = new CachePersister(this.records, this.storage)
    this.pending = createPendingStore(this.outbox, this.records, userId)
  }

  /** Loads what the first screen needs. `startSync` loads the other businesses' caches. */
  async restore(): Promise<void> {
    const selectedBusinessId = await this.storage.read('settings', SELECTED_BUSINESS_KEY)
    this.state.setState({ selectedBusinessId })
    await Promise.all([
      this.outbox.restore(),
      this.drafts.restore(),
      this.cache.restore(
        (key) => isRequiredAtStartup(key) || parseCacheKey(key).scope === selectedBusinessId,
      ),
    ])
  }

  /** Switches to the business, and then shows `routes` in it if they are given. */
  selectBusiness(businessId: string, routes: ScreenRoute[] | null = null): void {
    this.state.setState({ selectedBusinessId: businessId, requestedRoutes: routes })
    // Without this setting, the next start shows the business picker.
    this.storage.write('settings', SELECTED_BUSINESS_KEY, businessId).catch(() => undefined)
  }

  getView<R extends StoredRecord>(scope: string, collection: Collection<R>): CollectionView<R> {
    return new CollectionView(
      this.records.getCollection(scope, collection),
      this.pending.getState().changes.get(getCacheKey(scope, collection)),
    )
  }

  /** Keeps one record of the store current. */
  watchRecord<R extends StoredRecord>(
    scope: string,
    collection: Collection<R>,
    id: string,
    observer?: Observer<R | undefined>,
  ): Unsubscribe {
    const watchedRecord = { id }
    this.watchedRecords.add(watchedRecord)
    const unsubscribe = watchStoredRecord(this, { scope, collection, id }, observer)
    return () => {
      unsubscribe()
      this.watchedRecords.delete(watchedRecord)
    }
  }

  /** Keeps one list of the store current. */
  watchList<R extends StoredRecord>(
    query: Query<R>,
    observer?: Partial<Observer<QueryResult<R>>>,
    listKey = getQueryKey(query),
  ): Unsubscribe {
    const releaseList = this.records.retainList(listKey)
    const watchedList = { query, listKey }
    this.watchedLists.add(watchedList)
    const unsubscribe = watchStoredList(this, { query, listKey }, observer)
    return () => {
      unsubscribe()
      releaseList()
      this.watchedLists.delete(watchedList)
    }
  }

  async refreshList(query: Query): Promise<void> {
    this.records.storeList(query, await this.backend.fetchQuery(query))
  }

  /** Sends a command past the outbox: one that needs the server's response or carries a password. */
  async executeCommand<Payload, Input>(
    businessId: string,
    command: Command<Payload, Input>,
    payload: NoInfer<Input>,
    id = this.createId(),
  ): Promise<void> {
    const outcome = await this.backend.runCommand({ id, businessId, type: command.type, payload })
    this.records.storeOutcome(businessId, outcome)
    // A membership that the command created can be selected before its snapshot arrives.
    const membershipId = getMembershipId(businessId, this.userId)
    const membership = this.records.findRecord(businessId, membershipCollection, membershipId)
    if (membership) this.records.storeRecords(ACCOUNT_SCOPE, membershipCollection, [membership])
  }

  async runAction<Payload, Input, Result>(
    businessId: string | null,
    action: Action<Payload, Input, Result>,
    payload: NoInfer<Input>,
  ): Promise<Result> {
    const result = await this.backend.runAction({ businessId, type: action.type, payload })
    return action.resultSchema.parse(result)
  }

  /** Queues a write to one of the user's own documents. Fields that are left out keep their value. */
  async saveOwnDocument<R extends StoredRecord, Input>(
    scope: string,
    collection: Collection<R, Input>,
    id: string,
    fields: NoInfer<RecordFields<Input>>,
  ): Promise<void> {
    await this.outbox.enqueue(scope, saveOwnDocument, { collection: collection.name, id, fields })
  }
}
