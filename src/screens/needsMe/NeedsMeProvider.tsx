import { createContext, useLayoutEffect, useMemo, type ReactElement, type ReactNode } from 'react'
import { useBusinesses } from '@/store/hooks/useBusinesses'
import { useNow } from '@/store/hooks/useNow'
import { useSession } from '@/store/hooks/useSession'
import { QueueStore } from './QueueStore'

export const NeedsMeContext = createContext<QueueStore | null>(null)
NeedsMeContext.displayName = 'NeedsMeContext'

/**
 * Keeps Needs me current for all of the user's businesses. The listeners outlive screens and
 * business switches, so each record is read once and the cache is ready for offline.
 */
export function NeedsMeProvider({ children }: { children: ReactNode }): ReactElement {
  const session = useSession()
  const { businesses } = useBusinesses()
  const now = useNow()
  const queue = useMemo(() => new QueueStore(session), [session])

  useLayoutEffect(() => queue.watchSession(), [queue])
  useLayoutEffect(
    () =>
      queue.setInputs(
        businesses.map(({ business }) => business),
        now,
      ),
    [queue, businesses, now],
  )

  return <NeedsMeContext value={queue}>{children}</NeedsMeContext>
}
