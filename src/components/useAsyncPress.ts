import { useRef, useState } from 'react'
import { showError } from '@/services/notices'

/** A press handler. While its promise is pending, further presses are ignored. */
export type PressHandler = () => unknown

interface AsyncPress {
  isBusy: boolean
  handlePress: () => void
}

/** Guards `onPress` against double taps, and shows the error if its promise rejects. */
export function useAsyncPress(onPress: PressHandler): AsyncPress {
  const [isBusy, setIsBusy] = useState(false)
  // State alone would miss a second tap that occurs before the next render.
  const isRunning = useRef(false)

  function setRunning(value: boolean): void {
    isRunning.current = value
    setIsBusy(value)
  }

  function handlePress(): void {
    if (isRunning.current) return
    const result = onPress()
    if (!isPromiseLike(result)) return
    setRunning(true)
    Promise.resolve(result)
      .catch(showError)
      .finally(() => setRunning(false))
  }

  return { isBusy, handlePress }
}

function isPromiseLike(value: unknown): value is PromiseLike<unknown> {
  return typeof value === 'object' && value !== null && 'then' in value
}
