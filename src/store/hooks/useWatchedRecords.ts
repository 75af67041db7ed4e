import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import type { Collection, StoredRecord } from '@domain/core/records/collection'
import { Refusal } from '@domain/core/refusal'
import { useBusiness } from './useBusiness'
import { useSession } from './useSession'

/**
 * Keeps cached `records` current while the screen is focused. One that was deleted, or that the user
 * may no longer read, leaves the cache.
 */
export function useWatchedRecords(collection: Collection, records: StoredRecord[]): void {
  const session = useSession()
  const businessId = useBusiness().id
  const joinedIds = records.map(({ id }) => id).join('/')

  useFocusEffect(
    useCallback(() => {
      if (joinedIds === '') return undefined
      const unsubscribers = joinedIds.split('/').map((id) =>
        session.watchRecord(businessId, collection, id, {
          next: () => undefined,
          error(error) {
            if (error instanceof Refusal) session.records.deleteRecord(businessId, collection, id)
          },
        }),
      )
      return () => {
        // Deferred, so that Firestore keeps the target of a record that is watched again.
        for (const unsubscribe of unsubscribers) queueMicrotask(unsubscribe)
      }
    }, [session, businessId, collection, joinedIds]),
  )
}
