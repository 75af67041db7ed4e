import { getQueryKey, type Query } from '@domain/core/query/query'
import { getRecordPath, type Collection, type StoredRecord } from '@domain/core/records/collection'
import type { Unsubscribe } from '@/store/Backend'
import { getQueryScope } from '@/store/records/RecordStore'
import { selectPages } from '@/store/records/selectRecords'
import { scheduleAggregateRefresh } from '@/store/session/aggregateRefresh'
import { createPager, type Pager } from '@/store/session/pager'
import type { Session } from '@/store/session/Session'

export interface LoadedList<R> {
  records: R[]
  /** Whether the server has matches beyond `records`. */
  hasMore: boolean
  loadMore: () => void
}

export interface LoadStatus {
  /** False until the server has returned the first page of each list once. */
  isLoaded: boolean
  hasError: boolean
}

/**
 * Selects from the store, and keeps whatever the last `runSelection` selected current. What Needs me
 * loads depends on what it has found, so its listeners cannot be declared in advance.
 */
export class QueueLoader {
  private readonly session: Session
  private readonly onChange: () => void
  private readonly pagersByKey = new Map<string, unknown>()
  private readonly subscriptionsByKey = new Map<string, Unsubscribe>()
  private readonly selectedKeys = new Set<string>()
  private status: LoadStatus = { isLoaded: true, hasError: false }

  /** `onChange` is called when a list gains a page or an error. */
  constructor(session: Session, onChange: () => void) {
    this.session = session
    this.onChange = onChange
  }

  runSelection<Result>(select: () => Result): Result & LoadStatus {
    this.selectedKeys.clear()
    this.status = { isLoaded: true, hasError: false }
    const result = select()
    for (const [key, unsubscribe] of this.subscriptionsByKey) {
      if (this.selectedKeys.has(key)) continue
      unsubscribe()
      this.subscriptionsByKey.delete(key)
      this.pagersByKey.delete(key)
    }
    return { ...result, ...this.status }
  }

  removeListeners(): void {
    this.runSelection(() => ({}))
  }

  selectList<R extends StoredRecord>(query: Query<R>): LoadedList<R> {
    const pager = this.getPager(query)
    const { pages, hasError } = pager.state.getState()
    const view = this.session.getView(getQueryScope(query), query.collection)
    const { records, nextCursor } = selectPages(view, pages)
    const lastList = view.cached.lists.get(pages.at(-1)?.listKey ?? '')
    const isPaged = pages.length > 1
    this.status.isLoaded &&= isPaged || lastList !== undefined
    this.status.hasError ||= hasError
    return {
      records,
      // There is no cursor while the last page is loading, or if pending commands have emptied it.
      hasMore: nextCursor !== undefined || (lastList?.isFull ?? isPaged),
      loadMore: () => nextCursor && pager.addPage(nextCursor),
    }
  }

  /** The matches that are loaded so far. It adds pages up to the last one. */
  selectAll<R extends StoredRecord>(query: Query<R>): R[] {
    const { records, loadMore } = this.selectList(query)
    loadMore()
    return records
  }

  selectRecord<R extends StoredRecord>(
    businessId: string,
    collection: Collection<R>,
    id: string,
  ): R | undefined {
    const { session } = this
    this.retain(getRecordPath(collection, id), () =>
      session.watchRecord(businessId, collection, id),
    )
    return session.getView(businessId, collection).find(id)
  }

  /** The server's count of the matches, or 0 while it is unknown. */
  selectCount(query: Query): number {
    const { backend, records } = this.session
    function refreshCount(): void {
      backend.fetchAggregate(query).then(
        (aggregate) => records.storeAggregate(query, aggregate),
        // Offline, the last result stands.
        () => undefined,
      )
    }
    this.retain(`count ${getQueryKey(query)}`, () =>
      scheduleAggregateRefresh(this.session, query, refreshCount),
    )
    return records.findAggregate(query)?.count ?? 0
  }

  private getPager<R extends StoredRecord>(query: Query<R>): Pager<R> {
    const key = getQueryKey(query)
    // The key names the collection, so the pager is one for its records.
    const existingPager = this.pagersByKey.get(key) as Pager<R> | undefined
    const pager = existingPager ?? createPager(this.session, query)
    this.pagersByKey.set(key, pager)
    this.retain(key, () => {
      pager.state.subscribe(this.onChange)
      return pager.watchPages()
    })
    return pager
  }

  private retain(key: string, subscribe: () => Unsubscribe): void {
    this.selectedKeys.add(key)
    if (!this.subscriptionsByKey.has(key)) this.subscriptionsByKey.set(key, subscribe())
  }
}
