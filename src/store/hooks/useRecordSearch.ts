import { useMemo, useState } from 'react'
import { matchesFilters } from '@domain/core/query/evaluateQuery'
import { PAGE_SIZE, type Query } from '@domain/core/query/query'
import type { Collection, StoredRecord } from '@domain/core/records/collection'
import { filterBySearch } from '@domain/core/search/filterBySearch'
import { parseSearchInput, removeRecordLabel } from '@domain/core/search/searchInput'
import { splitSearchWords } from '@domain/core/search/searchText'
import { useBusiness, useMembership } from './useBusiness'
import { useCollectionView } from './useCollectionView'
import { useDebouncedValue } from './useDebouncedValue'
import { useIndexedSearch } from './useIndexedSearch'
import { useMessageSearch, type ExcerptsById } from './useMessageSearch'
import { useRecordList, type ListState } from './useRecordList'
import { combineRequests } from './useRequest'
import { useIsOnline } from './useSession'
import { useWatchedRecords } from './useWatchedRecords'

export const SEARCH_DEBOUNCE_MS = 250

interface SearchOptions<R> {
  /** How many matches show at first, and how many each `loadMore` adds. */
  pageSize?: number
  isIncluded?: (record: R) => boolean
}

interface SearchState<R> extends ListState<R> {
  excerptsById: ExcerptsById
}

/** Cached matches on each keystroke, then older ones, then the threads whose messages match. */
export function useRecordSearch<R extends StoredRecord>(
  collection: Collection<R>,
  searchText: string,
  { pageSize = PAGE_SIZE, isIncluded = () => true }: SearchOptions<R> = {},
): SearchState<R> {
  const { id: businessId, country } = useBusiness()
  const membership = useMembership()
  const view = useCollectionView(businessId, collection)
  const typedInput = useMemo(() => {
    const input = parseSearchInput(removeRecordLabel(searchText, collection.noun), country)
    return { ...input, messageText: input.words.length > 0 ? searchText.trim() : '' }
  }, [searchText, collection, country])
  const queriedInput = useDebouncedValue(typedInput, SEARCH_DEBOUNCE_MS)
  const isTyping = typedInput.messageText !== queriedInput.messageText
  const indexedSearch = useIndexedSearch(collection, queriedInput)
  const messageSearch = useMessageSearch(collection, isTyping ? '' : queriedInput.messageText)
  const { excerptsById } = messageSearch

  const cachedRecords = useMemo(() => view.list(), [view])
  const fieldMatches = useMemo(
    () => filterBySearch(collection, cachedRecords, typedInput.words, typedInput.phoneDigits),
    [collection, cachedRecords, typedInput],
  )
  const messageMatches = [...excerptsById.keys()].flatMap((id) => view.find(id) ?? [])
  const matches = [...new Set([...fieldMatches, ...messageMatches])].filter(
    (record) => isIncluded(record) && collection.isReadableBy?.(record, membership) !== false,
  )
  const [paging, setPaging] = useState({ typedInput, pageSize, pageCount: 1 })
  const pageCount =
    paging.typedInput === typedInput && paging.pageSize === pageSize ? paging.pageCount : 1
  const records = matches.slice(0, pageCount * pageSize)

  // A match that no indexed query returns may be a copy of a record that has changed or is gone.
  const liveRecords = new Set(indexedSearch.records)
  const isSettled = !isTyping && indexedSearch.status === 'ready'
  useWatchedRecords(
    collection,
    isSettled ? records.filter((record) => !liveRecords.has(record)) : [],
  )

  const hasMore = matches.length > records.length || indexedSearch.hasMore || messageSearch.hasMore

  function loadMore(): void {
    if (!hasMore) return
    setPaging({ typedInput, pageSize, pageCount: pageCount + 1 })
    indexedSearch.loadMore()
    messageSearch.loadMore()
  }

  const { status, refresh } = combineRequests([indexedSearch, messageSearch])
  const typingStatus = useIsOnline() ? 'loading' : 'offline'
  return {
    records,
    excerptsById,
    status: isTyping ? typingStatus : status,
    hasMore,
    loadMore,
    refresh,
  }
}

/** The list of `query`, narrowed to the matches of `searchText` once the user has typed a word. */
export function useSearchableList<R extends StoredRecord>(
  query: Query<R>,
  searchText: string,
): ListState<R> {
  const list = useRecordList(query)
  const search = useRecordSearch(query.collection, searchText, {
    isIncluded: (record) => matchesFilters(query, record),
  })
  return splitSearchWords(searchText).length === 0 ? list : search
}
