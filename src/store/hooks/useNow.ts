import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { MINUTE_MS } from '@domain/core/values/time'

export function getCurrentMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS
}

function subscribeToMinutes(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>
  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        scheduleTick()
        listener()
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    )
  }
  scheduleTick()
  // Timers do not run in the background.
  const subscription = AppState.addEventListener('change', listener)
  return () => {
    clearTimeout(timer)
    subscription.remove()
  }
}

/** The start of the current minute. The component renders again when the next one begins. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToMinutes, getCurrentMinute)
}
