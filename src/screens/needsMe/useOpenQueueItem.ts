import { useCallback } from 'react'
import { createSectionParams, getItemRoute } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { createId } from '@/services/createId'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'
import { useRequiredContext } from '@/store/useRequiredContext'
import type { NeedsMeItem } from './listQueueItems'
import { NeedsMeContext } from './NeedsMeProvider'

/** Returns a function that shows an item directly above Needs me, in the item's own business. */
export function useOpenQueueItem(): (item: NeedsMeItem) => void {
  const session = useSession()
  const navigation = useAppNavigation()
  const businessId = useBusiness().id
  const { position } = useRequiredContext(NeedsMeContext)
  return useCallback(
    (item) => {
      const { selectedBusinessId } = session.state.getState()
      const isSameBusiness = item.businessId === businessId && businessId === selectedBusinessId
      // Reusing the route keeps the tabs mounted.
      const tabsRoute =
        isSameBusiness && (navigation.getParent() ?? navigation).getState().routes[0]
      const itemRoute = { ...getItemRoute(item), key: createId() }
      position.setState({ opened: { item, routeKey: itemRoute.key } })
      session.selectBusiness(item.businessId, [
        tabsRoute || { name: 'Tabs', params: createSectionParams('needsMe') },
        itemRoute,
      ])
    },
    [session, navigation, businessId, position],
  )
}
