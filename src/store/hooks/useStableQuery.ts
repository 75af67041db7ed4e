import { useState } from 'react'
import { getQueryKey, type Query } from '@domain/core/query/query'
import type { StoredRecord } from '@domain/core/records/collection'

/** Returns the same object for as long as `query` is equal, so callers can build it in render. */
export function useStableQuery<R extends StoredRecord>(query: Query<R>): Query<R> {
  const [stableQuery, setStableQuery] = useState(query)
  const isEqual =
    stableQuery.businessId === query.businessId && getQueryKey(stableQuery) === getQueryKey(query)
  if (isEqual) return stableQuery
  setStableQuery(query)
  return query
}
