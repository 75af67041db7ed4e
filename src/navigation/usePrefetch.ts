import { useEffect, useEffectEvent } from 'react'
import { useStore } from 'zustand'
import { HOUR_MS, SECOND_MS } from '@domain/core/values/time'
import type { BusinessAccess } from '@/store/hooks/useBusiness'
import { getCurrentMinute } from '@/store/hooks/useNow'
import { useIsOnline, useSession } from '@/store/hooks/useSession'
import type { Session } from '@/store/session/Session'
import { getPrefetchKey } from '@/store/session/watchBusiness'
import { AREAS } from './areas'

/** Delays the prefetch, so that the dashboard's requests run first. */
const PREFETCH_DELAY_MS = SECOND_MS

async function prefetchLists(session: Session, access: BusinessAccess): Promise<void> {
  const key = getPrefetchKey(access.business.id)
  const now = getCurrentMinute()
  const prefetchedAt = Number(await session.storage.read('settings', key))
  if (Math.abs(now - prefetchedAt) < HOUR_MS) return
  const queries = AREAS.flatMap((area) => area.listPrefetchQueries?.(access, now) ?? [])
  await Promise.all(queries.map((query) => session.refreshList(query)))
  await session.storage.write('settings', key, String(now))
}

/** Loads the first page of each of the business's lists, at most once an hour. */
export function usePrefetch(access: BusinessAccess): void {
  const session = useSession()
  const isOnline = useIsOnline()
  const purgeCount = useStore(session.state, (state) => state.purgeCount)
  // A list that fails here reports its error when the user opens it.
  const prefetch = useEffectEvent(() => prefetchLists(session, access).catch(() => undefined))

  useEffect(() => {
    if (!isOnline) return undefined
    const timer = setTimeout(() => void prefetch(), PREFETCH_DELAY_MS)
    return () => clearTimeout(timer)
  }, [isOnline, purgeCount])
}
