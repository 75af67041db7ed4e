import { useMemo } from 'react'
import { useStore } from 'zustand'
import type { Collection, StoredRecord } from '@domain/core/records/collection'
import { getCacheKey } from '../records/cachedCollection'
import { CollectionView } from '../records/selectRecords'
import { useSession } from './useSession'

/** Whatever is cached of a collection, with pending commands applied. It attaches no listener. */
export function useCollectionView<R extends StoredRecord>(
  scope: string,
  collection: Collection<R>,
): CollectionView<R> {
  const { records, pending } = useSession()
  const cached = useStore(records.state, () => records.getCollection(scope, collection))
  const changes = useStore(pending, (state) => state.changes.get(getCacheKey(scope, collection)))
  return useMemo(() => new CollectionView<R>(cached, changes), [cached, changes])
}
