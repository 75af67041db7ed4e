import type { Query } from '@domain/core/query/query'
import { businessCollection } from '@domain/core/tenancy/business'
import type { Membership } from '@domain/core/tenancy/membership'
import { MAX_MEMBERSHIP_COUNT, userMembershipsQuery } from '@domain/staff/queries'
import type { QueryResult, Unsubscribe } from '../Backend'
import { ACCOUNT_SCOPE } from '../records/cachedCollection'
import type { Session } from './Session'
import { watchBusiness } from './watchBusiness'

export function createMembershipsQuery(userId: string): Query<Membership> {
  return userMembershipsQuery({ userId, limit: MAX_MEMBERSHIP_COUNT })
}

/**
 * Keeps the user's memberships and their businesses current, and removes the cache and drafts of one
 * that the user has lost. `cacheRestored` resolves when no more of the cache will be loaded.
 */
export function watchMemberships(
  session: Session,
  cacheRestored: Promise<void>,
  showNotice: (message: string) => void,
): Unsubscribe {
  const businessListeners = new Map<string, Unsubscribe>()

  function updateBusinessListeners(businessIds: string[]): void {
    for (const [id, unsubscribe] of businessListeners) {
      if (businessIds.includes(id)) continue
      unsubscribe()
      businessListeners.delete(id)
    }
    for (const id of businessIds) {
      if (businessListeners.has(id)) continue
      businessListeners.set(id, watchBusiness(session, id, cacheRestored))
    }
  }

  function handleMemberships({
    records: memberships,
    skippedCursors,
  }: QueryResult<Membership>): void {
    const businessIds = memberships.map((membership) => membership.businessId)
    const { selectedBusinessId: selectedId } = session.state.getState()
    const [firstId] = businessIds
    if (selectedId === null && firstId !== undefined && businessIds.length === 1) {
      session.selectBusiness(firstId)
    } else if (selectedId !== null && !businessIds.includes(selectedId)) {
      const business = session.records.findRecord(selectedId, businessCollection, selectedId)
      if (business) showNotice(`You no longer have access to ${business.name}.`)
    }
    updateBusinessListeners(businessIds)
    void cacheRestored.then(() => session.records.retainBusinesses(businessIds))
    // A membership that this release cannot read is not lost, and its drafts cannot be reloaded.
    if (skippedCursors?.length) return
    session.drafts.retainScopes([ACCOUNT_SCOPE, ...businessIds]).catch(() => undefined)
  }

  const unsubscribe = session.watchList(createMembershipsQuery(session.userId), {
    next: handleMemberships,
  })
  return () => {
    unsubscribe()
    updateBusinessListeners([])
  }
}
