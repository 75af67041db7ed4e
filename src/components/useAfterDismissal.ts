import { useRef } from 'react'
import { Platform } from 'react-native'
import { showError } from '@/services/notices'
import type { PressHandler } from './useAsyncPress'

interface AfterDismissal {
  closeAndRun: (action: PressHandler) => void
  /** Pass it to the `Sheet`. */
  onDismissed: () => void
}

/** Runs an action once a sheet closes. Until then, iOS cannot present a modal, picker or dialog. */
export function useAfterDismissal(closeSheet: () => void): AfterDismissal {
  const pendingAction = useRef<PressHandler>(undefined)

  function onDismissed(): void {
    const action = pendingAction.current
    pendingAction.current = undefined
    Promise.resolve(action?.()).catch(showError)
  }

  function closeAndRun(action: PressHandler): void {
    pendingAction.current = action
    closeSheet()
    // Only iOS reports a dismissal.
    if (Platform.OS !== 'ios') onDismissed()
  }

  return { closeAndRun, onDismissed }
}
