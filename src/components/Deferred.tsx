import { useDeferredValue, type ReactNode } from 'react'

/** Mounts content that starts out of view in a second, non-blocking render. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null
}
