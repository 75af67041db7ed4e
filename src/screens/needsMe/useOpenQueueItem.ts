import { createSectionParams, getItemRoute } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { createId } from '@/services/createId'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'
import type { NeedsMeItem } from './queueItem'
import { useQueueStore } from './useNeedsMe'

/** As the `initialFilter` of Needs me, it restores the list as the user left it. */
export const RESUME_FILTER = 'resume'

/** Returns a function that shows an item directly above Needs me, in the item's own business. */
export function useOpenQueueItem(): (item: NeedsMeItem, finishedIds?: string[]) => void {
  const session = useSession()
  const navigation = useAppNavigation()
  const businessId = useBusiness().id
  const queue = useQueueStore()
  return (item, finishedIds = []) => {
    const { selectedBusinessId } = session.state.getState()
    const isSameBusiness = item.businessId === businessId && businessId === selectedBusinessId
    // Reusing the route keeps the tabs mounted.
    const tabsRoute = isSameBusiness && (navigation.getParent() ?? navigation).getState().routes[0]
    const itemRoute = { ...getItemRoute(item.link), key: createId() }
    queue.setOpenedItem({ item, routeKey: itemRoute.key, finishedIds })
    session.selectBusiness(item.businessId, [
      tabsRoute || { name: 'Tabs', params: createSectionParams('needsMe', RESUME_FILTER) },
      itemRoute,
    ])
  }
}
