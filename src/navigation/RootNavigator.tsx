import * as SplashScreen from 'expo-splash-screen'
import { useEffect, useMemo, useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import { useDependencies } from '@/dependencies'
import { SIGNED_OUT_SCREENS } from '@/screens/accounts'
import { showWarning } from '@/services/notices'
import { SignedInUserContext } from '@/store/hooks/useSession'
import { SessionManager } from '@/store/session/SessionManager'
import { AppStack } from './AppStack'
import { SignedInNavigator } from './SignedInNavigator'
import { useDeviceRegistration } from './useDeviceRegistration'
import { useRecordUrls } from './useRecordUrls'

export function RootNavigator(): ReactElement | null {
  const dependencies = useDependencies()
  const [manager] = useState(() => new SessionManager(dependencies, showWarning))
  const state = useStore(manager.state)
  const user = useMemo(
    () =>
      state.status === 'signedIn'
        ? { ...state, signOut: () => manager.signOut(state.session) }
        : null,
    [state, manager],
  )

  useEffect(() => manager.start(), [manager])
  useDeviceRegistration(state)
  useRecordUrls(user?.session)

  useEffect(() => {
    if (state.status !== 'starting') SplashScreen.hide()
  }, [state.status])

  if (state.status === 'failed') throw state.error
  if (state.status === 'starting') return null
  if (!user) return <AppStack initialRouteName="SignIn" screens={[SIGNED_OUT_SCREENS]} />
  return (
    <SignedInUserContext key={user.account.id} value={user}>
      <SignedInNavigator />
    </SignedInUserContext>
  )
}
