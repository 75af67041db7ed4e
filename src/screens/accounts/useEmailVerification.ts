import { useCallback, useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { useDependencies } from '@/dependencies'
import { refreshVerification } from '@/services/accounts'
import { useIsOnline } from '@/store/hooks/useSession'

export interface EmailVerification {
  /** Whether the server will see a verified address. It can lag behind `account.isEmailVerified`. */
  hasVerifiedToken: boolean
  /** Resolves with whether the address is verified now. */
  checkVerification: () => Promise<boolean>
}

/** Checks on mount, on reconnect, and when the user returns from their mail app. */
export function useEmailVerification(): EmailVerification {
  const { firebase } = useDependencies()
  const isOnline = useIsOnline()
  const [hasVerifiedToken, setHasVerifiedToken] = useState(false)

  const checkVerification = useCallback(async () => {
    const isVerified = await refreshVerification(firebase)
    if (isVerified) setHasVerifiedToken(true)
    return isVerified
  }, [firebase])

  useEffect(() => {
    if (hasVerifiedToken || !isOnline) return undefined
    // A failed check is repeated at the next event, or by the user, who then sees its error.
    const checkSilently = (): void => void checkVerification().catch(() => undefined)
    checkSilently()
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') checkSilently()
    })
    return () => subscription.remove()
  }, [checkVerification, hasVerifiedToken, isOnline])

  return { hasVerifiedToken, checkVerification }
}
