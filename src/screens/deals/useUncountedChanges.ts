import { useState } from 'react'
import { useStore } from 'zustand'
import { dealCollection, type Deal } from '@domain/deals/records'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useCollectionView } from '@/store/hooks/useCollectionView'
import { useSession } from '@/store/hooks/useSession'
import { getCacheKey } from '@/store/records/cachedCollection'
import type { DealChanges } from './stageTotals'

interface TrackedDeal {
  id: string
  /** The version that the aggregate counted. Undefined for a new deal. */
  countedVersion: Deal | undefined
}

/**
 * This phone's changes to deals that an aggregate's latest result does not include: those in the
 * outbox, and those acknowledged since. `resultCount` changes with each new result.
 */
export function useUncountedChanges(resultCount: number): DealChanges {
  const { records, pending } = useSession()
  const businessId = useBusiness().id
  const view = useCollectionView(businessId, dealCollection)
  const pendingDeals = useStore(pending, ({ changes }) =>
    changes.get(getCacheKey(businessId, dealCollection)),
  )
  const [state, setState] = useState<{ resultCount: number; deals: TrackedDeal[] }>()

  const retainedDeals = state?.resultCount === resultCount ? state.deals : []
  const addedDeals = [...(pendingDeals?.records.keys() ?? [])]
    .filter((id) => !retainedDeals.some((deal) => deal.id === id))
    .map((id) => ({ id, countedVersion: records.findRecord(businessId, dealCollection, id) }))
  const deals = [...retainedDeals, ...addedDeals]
  if (addedDeals.length > 0) setState({ resultCount, deals })

  return {
    before: deals.flatMap(({ countedVersion }) => countedVersion ?? []),
    after: deals.flatMap(({ id }) => view.find(id) ?? []),
  }
}
