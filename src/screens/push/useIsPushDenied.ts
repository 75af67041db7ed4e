import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { useDependencies } from '@/dependencies'
import { showError } from '@/services/notices'

/** Whether the system blocks notifications. It is checked again on each return to the app. */
export function useIsPushDenied(): boolean {
  const { pushGateway } = useDependencies()
  const [isDenied, setIsDenied] = useState(false)
  useEffect(() => {
    function checkPermission(): void {
      pushGateway.isPermissionDenied().then(setIsDenied, showError)
    }
    checkPermission()
    const subscription = AppState.addEventListener('change', checkPermission)
    return () => subscription.remove()
  }, [pushGateway])
  return isDenied
}
