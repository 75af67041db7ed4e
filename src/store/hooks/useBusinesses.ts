import { useMemo, useSyncExternalStore } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { businessCollection } from '@domain/core/tenancy/business'
import { membershipCollection, type Membership } from '@domain/core/tenancy/membership'
import { ACCOUNT_SCOPE } from '../records/cachedCollection'
import { selectPage } from '../records/selectRecords'
import { createMembershipsQuery } from '../session/watchMemberships'
import type { BusinessAccess } from './useBusiness'
import { useCollectionView } from './useCollectionView'
import { useSession } from './useSession'

export interface BusinessList {
  businesses: BusinessAccess[]
  /** False until the memberships and each of their businesses have been loaded once. */
  isLoaded: boolean
}

/** Every business of the signed-in user. The session keeps them current. */
export function useBusinesses(): BusinessList {
  const session = useSession()
  const view = useCollectionView(ACCOUNT_SCOPE, membershipCollection)
  const page = useMemo(
    () => selectPage(view, createMembershipsQuery(session.userId)),
    [view, session],
  )
  const selectBusinesses = useShallow((memberships: Membership[]) =>
    memberships.map(({ businessId }) =>
      session.getView(businessId, businessCollection).find(businessId),
    ),
  )
  // `pending` notifies after every change of the records or of the outbox.
  const records = useSyncExternalStore(session.pending.subscribe, () =>
    selectBusinesses(page.records),
  )

  return useMemo(() => {
    const businesses = page.records.flatMap((membership, index) => {
      const business = records[index]
      return business ? [{ business, membership }] : []
    })
    return { businesses, isLoaded: page.isLoaded && businesses.length === page.records.length }
  }, [page, records])
}
