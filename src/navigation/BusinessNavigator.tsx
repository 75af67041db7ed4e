import { useNavigationContainerRef } from '@react-navigation/native'
import { useEffect, useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import { useCalendarRefresh } from '@/screens/events/useCalendarRefresh'
import { BusinessContext, createStaffQuery, type BusinessAccess } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'
import { AppStack } from './AppStack'
import { AREAS } from './areas'
import { useBannerFilter } from './notificationRouting'
import type { Routes } from './routes'
import { TabNavigator } from './TabNavigator'
import { usePrefetch } from './usePrefetch'

const SCREENS = [
  { Tabs: TabNavigator },
  ...AREAS.map((area) => ({ ...area.screens, ...area.accountScreens })),
]
const MODALS = AREAS.map((area) => ({ ...area.modals, ...area.accountModals }))

interface BusinessNavigatorProps {
  access: BusinessAccess
}

/** Every screen of one business. Key it by the business id, so that no state crosses a switch. */
export function BusinessNavigator({ access }: BusinessNavigatorProps): ReactElement {
  const session = useSession()
  const businessId = access.business.id
  const navigationRef = useNavigationContainerRef<Routes>()
  const [isReady, setIsReady] = useState(false)
  const requestedRoutes = useStore(session.state, (state) =>
    state.selectedBusinessId === businessId ? state.requestedRoutes : null,
  )

  usePrefetch(access)
  useCalendarRefresh()
  useBannerFilter(navigationRef)

  useEffect(() => session.watchList(createStaffQuery(businessId)), [session, businessId])

  useEffect(() => {
    if (!isReady || !requestedRoutes) return
    session.state.setState({ requestedRoutes: null })
    navigationRef.resetRoot({ index: requestedRoutes.length - 1, routes: requestedRoutes })
  }, [session, navigationRef, isReady, requestedRoutes])

  return (
    <BusinessContext value={access}>
      <AppStack
        initialRouteName="Tabs"
        ref={navigationRef}
        screens={SCREENS}
        modals={MODALS}
        onReady={() => setIsReady(true)}
      />
    </BusinessContext>
  )
}
