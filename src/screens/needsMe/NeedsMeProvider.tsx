import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'
import type { StoreApi } from 'zustand'
import type { Query } from '@domain/core/query/query'
import { Refusal } from '@domain/core/refusal'
import { getDay } from '@domain/core/values/time'
import { useBusinesses } from '@/store/hooks/useBusinesses'
import { useNow } from '@/store/hooks/useNow'
import { useSession } from '@/store/hooks/useSession'
import { createQueuePosition, type QueuePosition } from './queuePosition'
import { createNeedsMeSources } from './sources'

interface NeedsMeSync {
  hasError: boolean
  restart: () => void
  position: StoreApi<QueuePosition>
}

export const NeedsMeContext = createContext<NeedsMeSync | null>(null)
NeedsMeContext.displayName = 'NeedsMeContext'

/**
 * Keeps the records behind Needs me current for all of the user's businesses. The listeners outlive
 * screens and business switches, so each record is read once and the cache is ready for offline.
 */
export function NeedsMeProvider({ children }: { children: ReactNode }): ReactElement {
  const { businesses } = useBusinesses()
  const now = useNow()
  const [restartCount, setRestartCount] = useState(0)
  const [hasError, setHasError] = useState(false)
  const [position] = useState(createQueuePosition)
  const sync = useMemo(() => {
    function restart(): void {
      setHasError(false)
      setRestartCount((count) => count + 1)
    }
    return { hasError, restart, position }
  }, [hasError, position])

  return (
    <NeedsMeContext value={sync}>
      {children}
      {businesses.map(({ business }) => (
        <BusinessListeners
          key={`${business.id} ${restartCount}`}
          businessId={business.id}
          today={getDay(now, business.timeZone)}
          setHasError={setHasError}
        />
      ))}
    </NeedsMeContext>
  )
}

interface BusinessListenersProps {
  businessId: string
  today: string
  setHasError: (hasError: boolean) => void
}

function BusinessListeners({ businessId, today, setHasError }: BusinessListenersProps): null {
  const session = useSession()
  useEffect(() => {
    function handleError(error: unknown): void {
      // After a refusal, the business leaves the list together with its membership.
      if (!(error instanceof Refusal)) setHasError(true)
    }
    const queries: Query[] = Object.values(
      createNeedsMeSources(businessId, session.userId, today),
    ).flat()
    const subscriptions = queries.map((query) => session.watchList(query, { error: handleError }))
    return () => subscriptions.forEach((unsubscribe) => unsubscribe())
  }, [session, businessId, today, setHasError])
  return null
}
