import { signOutOtherDevices } from '@domain/accounts/commands'
import { useDependencies } from '@/dependencies'
import { syncDeviceToken } from '@/services/deviceRegistration'
import { useSession } from '@/store/hooks/useSession'

/** Returns a function to call right after the user has entered their password. */
export function useSignOutOtherDevices(): () => Promise<void> {
  const dependencies = useDependencies()
  const session = useSession()
  return async () => {
    await session.runAction(null, signOutOtherDevices, {})
    // This phone's token was deleted with the others. A failure is repeated on the next reconnect.
    await syncDeviceToken(dependencies, session).catch(() => undefined)
  }
}
