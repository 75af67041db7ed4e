import { useEffect, type ReactElement } from 'react'
import { AppState } from 'react-native'
import { useStore } from 'zustand'
import { NeedsMeProvider } from '@/screens/needsMe/NeedsMeProvider'
import { useBusinesses } from '@/store/hooks/useBusinesses'
import { useSession } from '@/store/hooks/useSession'
import { AppStack } from './AppStack'
import { AREAS } from './areas'
import { BusinessNavigator } from './BusinessNavigator'
import { useNotificationTaps } from './notificationRouting'

const ACCOUNT_SCREENS = AREAS.map((area) => area.accountScreens ?? {})
const ACCOUNT_MODALS = AREAS.map((area) => area.accountModals ?? {})

/** Shows the selected business, or the business picker while there is none. */
export function SignedInNavigator(): ReactElement {
  const session = useSession()
  const selectedId = useStore(session.state, (state) => state.selectedBusinessId)
  const access = useBusinesses().businesses.find(({ business }) => business.id === selectedId)

  useNotificationTaps()

  useEffect(() => {
    // The system may end a backgrounded app before the next scheduled save or send.
    const subscription = AppState.addEventListener('change', () => {
      session.cache.save()
      session.outbox.releaseHolds()
    })
    return () => subscription.remove()
  }, [session])

  return (
    <NeedsMeProvider>
      {access ? (
        <BusinessNavigator key={access.business.id} access={access} />
      ) : (
        <AppStack
          initialRouteName="BusinessPicker"
          screens={ACCOUNT_SCREENS}
          modals={ACCOUNT_MODALS}
        />
      )}
    </NeedsMeProvider>
  )
}
