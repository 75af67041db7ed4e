import { useNavigationState } from '@react-navigation/native'
import { useStore } from 'zustand'
import type { ItemLink } from '@domain/core/records/recordLink'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useBusinesses } from '@/store/hooks/useBusinesses'
import { useSession } from '@/store/hooks/useSession'
import { getQueryScope } from '@/store/records/RecordStore'
import { selectPage } from '@/store/records/selectRecords'
import { useRequiredContext } from '@/store/useRequiredContext'
import { compareUrgency, listQueueItems } from './listQueueItems'
import { NeedsMeContext } from './NeedsMeProvider'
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
  const session = useSession()
  const navigation = useAppNavigation()
  const { businesses } = useBusinesses()
  const openItem = useOpenQueueItem()
  const opened = useStore(useRequiredContext(NeedsMeContext).position, (state) => state.opened)
  const itemRouteKey = useNavigationState((state) => state.routes[1]?.key)
  const item = opened?.item.id === link.id && opened.routeKey === itemRouteKey ? opened.item : null

  function openNextItem(): void {
    if (!item) return
    const nextItem = listQueueItems(
      businesses.map(({ business }) => business),
      session.userId,
      Date.now(),
      (query) => selectPage(session.getView(getQueryScope(query), query.collection), query).records,
    ).find(
      (other) =>
        other.id !== item.id && other.snoozedUntil === null && compareUrgency(other, item) >= 0,
    )
    if (nextItem) openItem(nextItem)
    else navigation.popToTop()
  }

  function reopenItem(): void {
    if (item) openItem(item)
  }

  return { isInQueue: item !== null, openNextItem, reopenItem }
}
