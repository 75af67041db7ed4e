import { useMemo } from 'react'
import { matchesFilters } from '../../../domain/query/evaluateQuery'
import type { Query } from '../../../domain/query/query'
import type { Collection, StoredRecord } from '../../../domain/records/collection'
import { filterBySearch } from '../../../domain/search/filterBySearch'
import { defineSearchQuery } from '../../../domain/search/queries'
import { selectSearchTerm, splitSearchWords } from '../../../domain/search/searchText'
import { useBusiness } from './useBusiness'
import { useCollectionView } from './useCollectionView'
import { useDebouncedValue } from './useDebouncedValue'
import { useRecordList, type ListState } from './useRecordList'

export const SEARCH_DEBOUNCE_MS = 250

/** Cached matches on each keystroke, followed by older ones from the indexed prefix query. */
export function useRecordSearch<R extends StoredRecord>(
  collection: Collection<R>,
  searchText: string,
): ListState<R> {
  const businessId = useBusiness().id
  const view = useCollectionView(businessId, collection)
  const words = useMemo(() => splitSearchWords(searchText), [searchText])
  const typedTerm = selectSearchTerm(words)
  const queriedTerm = useDebouncedValue(typedTerm, SEARCH_DEBOUNCE_MS)
  // The server's matches enter the cache, from which all results are selected.
  const serverList = useRecordList(
    defineSearchQuery(collection)({ businessId, searchTerms: queriedTerm ?? '' }),
    { isEnabled: queriedTerm !== undefined },
  )
  const cachedRecords = useMemo(() => view.list(), [view])
  const records = useMemo(
    () => filterBySearch(collection, cachedRecords, words),
    [collection, cachedRecords, words],
  )
  return {
    ...serverList,
    records,
    status: typedTerm === queriedTerm ? serverList.status : 'loading',
  }
}

/** The list of `query`, narrowed to the matches of `searchText` once the user has typed any. */
export function useSearchableList<R extends StoredRecord>(
  query: Query<R>,
  searchText: string,
): ListState<R> {
  const list = useRecordList(query)
  const search = useRecordSearch(query.collection, searchText)
  if (searchText.trim() === '') return list
  return { ...search, records: search.records.filter((record) => matchesFilters(query, record)) }
}
