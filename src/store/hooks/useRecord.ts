import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { useStore } from 'zustand'
import type { Collection, StoredRecord } from '@domain/core/records/collection'
import { Refusal } from '@domain/core/refusal'
import { useBusiness } from './useBusiness'
import { useCollectionView } from './useCollectionView'
import { useIsOnline, useSession } from './useSession'

/** Why there is no record to show. */
export type UnavailableStatus = 'loading' | 'offline' | 'missing' | 'forbidden' | 'error'

export type RecordState<R> =
  { record: R; status: 'ready' } | { record: undefined; status: UnavailableStatus }

/** A record of the open business, kept current while the screen is focused. */
export function useRecord<R extends StoredRecord>(
  collection: Collection<R>,
  requestedId: string | null | undefined,
): RecordState<R> {
  const session = useSession()
  const { outbox } = session
  const id = useStore(outbox.state, () => requestedId && outbox.resolveRecordId(requestedId))
  const isOnline = useIsOnline()
  const businessId = useBusiness().id
  const view = useCollectionView(businessId, collection)
  const [response, setResponse] = useState<{ id: string; status: UnavailableStatus }>()

  useFocusEffect(
    useCallback(() => {
      if (!id) return undefined
      return session.watchRecord(businessId, collection, id, {
        next: () => setResponse({ id, status: 'missing' }),
        error(error) {
          const isForbidden = error instanceof Refusal
          if (isForbidden) session.records.deleteRecord(businessId, collection, id)
          setResponse({ id, status: isForbidden ? 'forbidden' : 'error' })
        },
      })
    }, [session, businessId, collection, id]),
  )

  const record = id ? view.find(id) : undefined
  if (record) return { record, status: 'ready' }
  const isDeletedLocally = !id || view.cached.records.has(id)
  if (isDeletedLocally) return { record, status: 'missing' }
  if (response?.id === id) return { record, status: response.status }
  return { record, status: isOnline ? 'loading' : 'offline' }
}
