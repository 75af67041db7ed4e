import { useMemo } from 'react'
import { defineSearchQuery } from '@domain/core/query/defineSearchQuery'
import { filterBySearch } from '@domain/core/search/filterBySearch'
import { splitSearchWords } from '@domain/core/search/searchText'
import { listSimilarNameTerms } from '@domain/core/search/similarNameTerms'
import { isMemberHidden } from '@domain/members/hiddenMembers'
import { membersQuery } from '@domain/members/queries'
import { memberCollection, type Member } from '@domain/members/records'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useCollectionView } from '@/store/hooks/useCollectionView'
import { useDebouncedValue } from '@/store/hooks/useDebouncedValue'
import type { ListState } from '@/store/hooks/useRecordList'
import { SEARCH_DEBOUNCE_MS, useSearchableList } from '@/store/hooks/useRecordSearch'
import { combineRequests, useRequest, type RequestState } from '@/store/hooks/useRequest'
import { useSession } from '@/store/hooks/useSession'
import { useWatchedRecords } from '@/store/hooks/useWatchedRecords'
import { findSimilarRecords } from './findSimilarRecords'

export interface MemberList extends ListState<Member> {
  /** Whether `records` are only spelled like the search text. */
  isApproximate: boolean
}

/** The members by recent activity, or those that match `searchText`. */
export function useMemberList(searchText: string): MemberList {
  const query = membersQuery({ businessId: useBusiness().id })
  const list = useSearchableList(query, searchText)
  // Hidden members sort last, so no later page holds another.
  const isComplete = searchText === '' && list.records.some(isMemberHidden)
  return useFuzzyFallback({ ...list, hasMore: list.hasMore && !isComplete }, searchText)
}

/** Leaves out hidden members. An empty result becomes the members spelled like `searchText`. */
export function useFuzzyFallback(list: ListState<Member>, searchText: string): MemberList {
  const view = useCollectionView(useBusiness().id, memberCollection)
  const debouncedText = useDebouncedValue(searchText, SEARCH_DEBOUNCE_MS)
  const similarMembers = useMemo(() => {
    const members = view.list().filter(isShown)
    const words = splitSearchWords(debouncedText)
    // Not taken from `list`, which would run fuse.js on a keystroke.
    const hasMatch = filterBySearch(memberCollection, members, words).length > 0
    return hasMatch ? [] : findSimilarRecords(memberCollection, members, words)
  }, [view, debouncedText])
  const records = useMemo(() => list.records.filter(isShown), [list.records])
  const isUnmatched = records.length === 0 && list.status === 'ready'
  const request = useSimilarNameRequest(isUnmatched ? searchText : '')
  const isApproximate = records.length === 0 && similarMembers.length > 0
  useWatchedRecords(memberCollection, isApproximate ? similarMembers : [])
  return {
    ...list,
    ...combineRequests([list, request]),
    records: isApproximate ? similarMembers : records,
    isApproximate,
  }
}

/** Loads the members whose name is spelled like `searchText` into the cache. */
function useSimilarNameRequest(searchText: string): RequestState<void> {
  const { backend, records: store } = useSession()
  const businessId = useBusiness().id
  const sendRequest = useMemo(() => {
    const words = splitSearchWords(searchText)
    const terms = listSimilarNameTerms(words)
    if (terms.length === 0) return undefined
    return async () => {
      const createQuery = defineSearchQuery(memberCollection)
      const pages = await Promise.all(
        terms.map((term) => backend.fetchQuery(createQuery({ businessId, term }))),
      )
      const candidates = new Map(
        pages.flatMap(({ records }) => records.map((member) => [member.id, member] as const)),
      )
      const members = findSimilarRecords(memberCollection, [...candidates.values()], words)
      store.storeRecords(businessId, memberCollection, members)
    }
  }, [backend, store, businessId, searchText])
  return useRequest(sendRequest)
}

function isShown(member: Member): boolean {
  return !isMemberHidden(member)
}
