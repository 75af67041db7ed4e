import isEqual from 'fast-deep-equal'
import { createStore } from 'zustand/vanilla'
import type { Business } from '@domain/core/tenancy/business'
import type { Unsubscribe } from '@/store/Backend'
import type { Session } from '@/store/session/Session'
import { describeUnsentChange } from './describeRecords'
import { mergeSegments, type MergedQueue } from './mergeSegments'
import type { GroupReason } from './queueGroups'
import { compareRows, type NeedsMeItem, type QueueItem } from './queueItem'
import { QueueLoader, type LoadStatus } from './QueueLoader'
import { selectSegments } from './selectSegments'

/** A page is added if fewer rows follow the top of the list, or the item that is open. */
const PRELOADED_ROW_COUNT = 10

export type QueueState = Omit<MergedQueue, 'dueItems' | 'loadMore'> & LoadStatus

export interface OpenedItem {
  item: NeedsMeItem
  /** The key of the route that shows `item`. */
  routeKey: string
  /** The records that were finished since the user left the list. Some of them stay in it. */
  finishedIds: string[]
}

/** Needs me, and the user's position in it. Both outlive a switch of business. */
export class QueueStore {
  readonly state = createStore<QueueState>(() => ({
    rows: [],
    snoozedItems: [],
    dueCount: 0,
    hasMore: false,
    isLoaded: false,
    hasError: false,
  }))
  readonly position = createStore<{ opened: OpenedItem | null; scrollOffset: number }>(() => ({
    opened: null,
    scrollOffset: 0,
  }))
  private readonly session: Session
  private readonly loader: QueueLoader
  private inputs: { businesses: Business[]; now: number } | undefined
  private expandedReasons: GroupReason[] = []
  private merged: MergedQueue | undefined
  private isUpdateScheduled = false

  constructor(session: Session) {
    this.session = session
    this.loader = new QueueLoader(session, () => this.scheduleUpdate())
  }

  /** Follows the records and the outbox until the result is called, which removes every listener. */
  watchSession(): Unsubscribe {
    const subscriptions = [this.session.pending, this.session.state].map((store) =>
      store.subscribe(() => this.scheduleUpdate()),
    )
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe()
      this.inputs = undefined
      this.loader.removeListeners()
    }
  }

  setInputs(businesses: Business[], now: number): void {
    this.inputs = { businesses, now }
    this.updateState()
  }

  loadMore(): void {
    this.merged?.loadMore()
  }

  /** Returns to the first pages, and attaches the listeners again after an error. */
  restartListeners(): void {
    this.loader.removeListeners()
    this.updateState()
  }

  toggleGroup(reason: GroupReason): void {
    const otherReasons = this.expandedReasons.filter((other) => other !== reason)
    const wasExpanded = this.expandedReasons.includes(reason)
    this.expandedReasons = wasExpanded ? otherReasons : [...otherReasons, reason]
    this.updateState()
  }

  setOpenedItem(opened: OpenedItem): void {
    this.position.setState({ opened })
    const laterRows = this.state.getState().rows.filter((row) => compareRows(row, opened.item) > 0)
    if (laterRows.length < PRELOADED_ROW_COUNT) this.loadMore()
  }

  findNextItem({ item, finishedIds }: Omit<OpenedItem, 'routeKey'>): NeedsMeItem | undefined {
    return this.merged?.dueItems.find(
      (other) => compareRows(other, item) > 0 && !finishedIds.includes(other.link.id),
    )
  }

  private scheduleUpdate(): void {
    if (this.isUpdateScheduled) return
    this.isUpdateScheduled = true
    queueMicrotask(() => {
      this.isUpdateScheduled = false
      this.updateState()
    })
  }

  private updateState(): void {
    if (!this.inputs) return
    const { session, loader, expandedReasons } = this
    const { businesses, now } = this.inputs
    const { isOnline } = session.state.getState()
    const merged = loader.runSelection(() => {
      const segments = businesses.flatMap((business) =>
        selectSegments(
          { loader, business, userId: session.userId, now },
          this.listUnsentItems(business),
        ),
      )
      return mergeSegments(segments, { expandedReasons, isOnline })
    })
    this.merged = merged
    this.publishState(merged)
    if (isOnline && merged.isLoaded && merged.rows.length < PRELOADED_ROW_COUNT) merged.loadMore()
  }

  /** Whatever is unchanged keeps its identity, so that its row does not render again. */
  private publishState(next: QueueState): void {
    const { snoozedItems, dueCount, hasMore, isLoaded, hasError } = next
    const current = this.state.getState()
    const currentRows = new Map(current.rows.map((row) => [row.id, row]))
    const rows = next.rows.map((row) => {
      const currentRow = currentRows.get(row.id)
      return currentRow && isEqual(currentRow, row) ? currentRow : row
    })
    const state = { rows, snoozedItems, dueCount, hasMore, isLoaded, hasError }
    if (!isEqual(current, state)) this.state.setState(state)
  }

  private listUnsentItems(business: Business): QueueItem[] {
    const { outbox } = this.session
    return outbox
      .listEntries()
      .filter(({ status }) => status === 'failed' || status === 'refused')
      .filter(({ businessId }) => businessId === business.id)
      .flatMap((entry) => describeUnsentChange(entry, outbox.listTargets(entry)))
  }
}
