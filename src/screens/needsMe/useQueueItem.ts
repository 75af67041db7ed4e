import { useNavigationState } from '@react-navigation/native'
import { useStore } from 'zustand'
import type { ItemLink } from '@domain/core/records/recordLink'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useQueueStore } from './useNeedsMe'
import { useOpenQueueItem } from './useOpenQueueItem'

export interface QueueItemControls {
  /** Whether the item was opened from Needs me. If not, both functions do nothing. */
  isInQueue: boolean
  /** Replaces the item's screens with the next item, or returns to Needs me after the last one. */
  openNextItem: () => void
  /** For `onUndone`: shows the item again, even after its screen has closed. */
  reopenItem: () => void
}

/** Lets the screen of `link`, or a modal above it, continue with the next item of Needs me. */
export function useQueueItem(link: ItemLink): QueueItemControls {
  const navigation = useAppNavigation()
  const queue = useQueueStore()
  const openItem = useOpenQueueItem()
  const opened = useStore(queue.position, (position) => position.opened)
  const itemRouteKey = useNavigationState((state) => state.routes[1]?.key)
  const isInQueue = opened?.item.link.id === link.id && opened.routeKey === itemRouteKey

  function openNextItem(): void {
    if (!isInQueue) return
    const { item } = opened
    const finishedIds = [...opened.finishedIds, link.id]
    const nextItem = item.snoozedUntil === null && queue.findNextItem({ item, finishedIds })
    if (nextItem) openItem(nextItem, finishedIds)
    else navigation.popToTop()
  }

  function reopenItem(): void {
    if (isInQueue) openItem(opened.item, opened.finishedIds)
  }

  return { isInQueue, openNextItem, reopenItem }
}
