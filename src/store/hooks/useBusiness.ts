import { createContext, useMemo } from 'react'
import type { Query } from '@domain/core/query/query'
import type { Business } from '@domain/core/tenancy/business'
import { membershipCollection, type Membership } from '@domain/core/tenancy/membership'
import { hasPermission, type Permission } from '@domain/core/tenancy/permissions'
import { getDay } from '@domain/core/values/time'
import { MAX_MEMBERSHIP_COUNT, staffQuery } from '@domain/staff/queries'
import { selectPage } from '../records/selectRecords'
import { useRequiredContext } from '../useRequiredContext'
import { useCollectionView } from './useCollectionView'
import { useNow } from './useNow'

/** A business, and the signed-in user's membership of it. */
export interface BusinessAccess {
  business: Business
  membership: Membership
}

export const BusinessContext = createContext<BusinessAccess | null>(null)
BusinessContext.displayName = 'BusinessContext'

/** The open business. */
export function useBusiness(): Business {
  return useRequiredContext(BusinessContext).business
}

/** The signed-in user's membership of the open business. */
export function useMembership(): Membership {
  return useRequiredContext(BusinessContext).membership
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useMembership().role, permission)
}

/** The current `YYYY-MM-DD` day in the open business's time zone. */
export function useToday(): string {
  return getDay(useNow(), useBusiness().timeZone)
}

export function createStaffQuery(businessId: string): Query<Membership> {
  return staffQuery({ businessId, limit: MAX_MEMBERSHIP_COUNT })
}

/** The open business's staff by name. The business navigator keeps the list current. */
export function useStaff(): Membership[] {
  const businessId = useBusiness().id
  const view = useCollectionView(businessId, membershipCollection)
  return useMemo(() => selectPage(view, createStaffQuery(businessId)).records, [view, businessId])
}
