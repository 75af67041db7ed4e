import { useMemo } from 'react'
import { defineSearchQuery } from '@domain/core/query/defineSearchQuery'
import { matchesFilters } from '@domain/core/query/evaluateQuery'
import type { Query } from '@domain/core/query/query'
import type { Collection, StoredRecord } from '@domain/core/records/collection'
import { filterBySearch } from '@domain/core/search/filterBySearch'
import { parseSearchInput, type SearchInput } from '@domain/core/search/searchInput'
import { splitSearchWords } from '@domain/core/search/searchText'
import { useBusiness } from './useBusiness'
import { useCollectionView } from './useCollectionView'
import { useDebouncedValue } from './useDebouncedValue'
import { useRecordList, type ListState, type ListStatus } from './useRecordList'
import { useIsOnline } from './useSession'

export const SEARCH_DEBOUNCE_MS = 250

const STATUSES_BY_PRECEDENCE: ListStatus[] = ['error', 'loading', 'offline']

/** The status of a result that is made of `lists`: ready only when each of them is. */
export function combineStatuses(lists: { status: ListStatus }[]): ListStatus {
  const statuses = lists.map((list) => list.status)
  return STATUSES_BY_PRECEDENCE.find((status) => statuses.includes(status)) ?? 'ready'
}

/** Cached matches on each keystroke, followed by older ones from the indexed query. */
export function useRecordSearch<R extends StoredRecord>(
  collection: Collection<R>,
  searchText: string,
): ListState<R> {
  const { id: businessId, country } = useBusiness()
  const view = useCollectionView(businessId, collection)
  const typedInput = useMemo(() => parseSearchInput(searchText, country), [searchText, country])
  const queriedInput = useDebouncedValue(typedInput, SEARCH_DEBOUNCE_MS)
  const indexedSearch = useIndexedSearch(collection, queriedInput)
  const debounceStatus = useIsOnline() ? 'loading' : 'offline'
  const cachedRecords = useMemo(() => view.list(), [view])
  const records = useMemo(
    () => filterBySearch(collection, cachedRecords, typedInput.words, typedInput.phoneDigits),
    [collection, cachedRecords, typedInput],
  )
  const status = typedInput === queriedInput ? indexedSearch.status : debounceStatus
  return { ...indexedSearch, records, status }
}

/** The list of `query`, narrowed to the matches of `searchText` once the user has typed a word. */
export function useSearchableList<R extends StoredRecord>(
  query: Query<R>,
  searchText: string,
): ListState<R> {
  const list = useRecordList(query)
  const search = useRecordSearch(query.collection, searchText)
  if (splitSearchWords(searchText).length === 0) return list
  return { ...search, records: search.records.filter((record) => matchesFilters(query, record)) }
}

/** Loads the server's candidates for `input` into the cache, from which all results are selected. */
function useIndexedSearch(
  collection: Collection,
  input: SearchInput,
): Omit<ListState<unknown>, 'records'> {
  const phraseList = useTermList(collection, input.phraseTerm)
  const wordList = useTermList(collection, input.wordTerm)
  // Further pages of one word hold few matches of a phrase of several.
  const isPhraseFound = phraseList.hasMore || phraseList.records.length > 0
  const { hasMore, loadMore } = input.words.length > 1 && isPhraseFound ? phraseList : wordList

  async function refresh(): Promise<void> {
    await Promise.all([phraseList.refresh(), wordList.refresh()])
  }

  return { status: combineStatuses([phraseList, wordList]), hasMore, loadMore, refresh }
}

function useTermList(collection: Collection, term: string | undefined): ListState<StoredRecord> {
  const businessId = useBusiness().id
  const query = defineSearchQuery(collection)({ businessId, term: term ?? '' })
  return useRecordList(query, { isEnabled: term !== undefined })
}
