import type { Collection } from '@domain/core/records/collection'
import { businessCollection } from '@domain/core/tenancy/business'
import { membershipCollection } from '@domain/core/tenancy/membership'
import { CLIENT_COLLECTIONS } from '@domain/registry/collections'
import { savedReplyCollection } from '@domain/savedReplies/records'
import type { Unsubscribe } from '../Backend'
import { removeOrphanedDrafts } from './removeOrphanedDrafts'
import type { Session } from './Session'

const KEPT_COLLECTIONS: Collection[] = [
  businessCollection,
  membershipCollection,
  savedReplyCollection,
]

/** The setting that holds the time at which the business's lists were last prefetched. */
export function getPrefetchKey(businessId: string): string {
  return `prefetchedAt/${businessId}`
}

/**
 * Keeps the business current, and purges its cache when its `erasureCount` is above that of the last
 * purge. That also covers erasures from a time when the phone was offline or the app was closed.
 */
export function watchBusiness(
  session: Session,
  businessId: string,
  cacheRestored: Promise<void>,
): Unsubscribe {
  const key = `erasureCount/${businessId}`
  let lastCheck = cacheRestored

  async function purgeIfOutdated(): Promise<void> {
    const erasureCount = session.records.findRecord(
      businessId,
      businessCollection,
      businessId,
    )?.erasureCount
    if (!erasureCount || erasureCount <= Number(await session.storage.read('settings', key))) return
    await purgeCache(session, businessId)
    await removeOrphanedDrafts(session, businessId)
    await session.cache.waitForSave()
    await session.storage.write('settings', key, String(erasureCount))
  }

  function queueCheck(): void {
    // A purge that fails is repeated on reconnect, and at the next start.
    lastCheck = lastCheck.then(purgeIfOutdated).catch(() => undefined)
  }

  const stopWatchingBusiness = session.watchRecord(businessId, businessCollection, businessId, {
    next: queueCheck,
    error: () => undefined,
  })
  const stopWatchingNetwork = session.state.subscribe((state, previous) => {
    if (state.isOnline && !previous.isOnline) queueCheck()
  })
  return () => {
    stopWatchingBusiness()
    stopWatchingNetwork()
  }
}

/** Keeps only what open screens show. The server does not say who was erased. */
async function purgeCache(session: Session, businessId: string): Promise<void> {
  // The loop also visits the lists that open while it runs.
  for (const { query, listKey } of session.watchedLists) {
    if (query.businessId !== businessId) continue
    session.records.storeList(query, await session.backend.fetchQuery(query), listKey)
  }
  // A record's own listener removes it if it was deleted.
  const watchedIds = [...session.watchedRecords].map(({ id }) => id)
  for (const collection of CLIENT_COLLECTIONS) {
    if (!KEPT_COLLECTIONS.includes(collection))
      session.records.removeUnused(businessId, collection, watchedIds)
  }
  await session.storage.remove('settings', getPrefetchKey(businessId))
  session.state.setState(({ purgeCount }) => ({ purgeCount: purgeCount + 1 }))
}
