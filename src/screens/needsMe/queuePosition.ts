import { createStore, type StoreApi } from 'zustand/vanilla'
import type { NeedsMeItem } from './listQueueItems'

/** Where the user is in Needs me. It outlives a switch of business, which remounts every screen. */
export interface QueuePosition {
  /** The item that was opened last, and the key of the route that shows it. */
  opened: { item: NeedsMeItem; routeKey: string } | null
}

export function createQueuePosition(): StoreApi<QueuePosition> {
  return createStore<QueuePosition>(() => ({ opened: null }))
}
