import { useEffect } from 'react'
import { AppState } from 'react-native'
import { userCollection } from '@domain/accounts/records'
import { useDependencies } from '@/dependencies'
import { syncDeviceToken } from '@/services/deviceRegistration'
import { ACCOUNT_SCOPE, getCacheKey } from '@/store/records/cachedCollection'
import type { AuthState } from '@/store/session/SessionManager'

/**
 * Keeps the device token with the signed-in user. It tries again on each reconnect and each return
 * to the app, when the user may have granted the permission in the system settings.
 */
export function useDeviceRegistration(state: AuthState): void {
  const dependencies = useDependencies()
  const session = state.status === 'signedIn' ? state.session : null
  const isSignedOut = state.status === 'signedOut'

  useEffect(() => {
    if (!session && !isSignedOut) return undefined
    let lastSync = Promise.resolve()
    let isActive = true
    function queueSync(isDue: boolean): void {
      if (!isDue) return
      lastSync = lastSync
        .then(() => (isActive ? syncDeviceToken(dependencies, session) : undefined))
        .catch(() => undefined)
    }

    const appState = AppState.addEventListener('change', (status) => queueSync(status === 'active'))
    const stopWatchingNetwork = dependencies.network.subscribe(queueSync)
    const stopWatchingSession = session?.state.subscribe((next, previous) =>
      queueSync(next.isOnline && (!previous.isOnline || previous.selectedBusinessId === null)),
    )
    // A revocation deletes every token of the user, and changes the profile.
    const profileKey = getCacheKey(ACCOUNT_SCOPE, userCollection)
    const stopWatchingProfile = session?.records.state.subscribe(({ collections }, previous) => {
      const previousProfiles = previous.collections.get(profileKey)
      queueSync(previousProfiles !== undefined && collections.get(profileKey) !== previousProfiles)
    })
    return () => {
      stopWatchingProfile?.()
      isActive = false
      appState.remove()
      stopWatchingNetwork()
      stopWatchingSession?.()
    }
  }, [dependencies, session, isSignedOut])
}
