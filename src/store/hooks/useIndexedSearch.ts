import { conversationsQuery } from '@domain/chat/queries'
import { conversationCollection } from '@domain/chat/records'
import { defineSearchQuery } from '@domain/core/query/defineSearchQuery'
import type { Query } from '@domain/core/query/query'
import type { Collection, StoredRecord } from '@domain/core/records/collection'
import type { SearchInput } from '@domain/core/search/searchInput'
import { useBusiness } from './useBusiness'
import { useRecordList, type ListState } from './useRecordList'
import { combineRequests } from './useRequest'
import { useSession } from './useSession'

const TEAM_CHAT_PAGE_SIZE = 100

/** The server's candidates for `input`. They enter the cache, from which all results are selected. */
export function useIndexedSearch(
  collection: Collection,
  input: SearchInput,
): ListState<StoredRecord> {
  const businessId = useBusiness().id
  const { userId } = useSession()
  const { words, phraseTerm, wordTerm, codeTerm } = input
  const createTermQuery = (term = ''): Query => defineSearchQuery(collection)({ businessId, term })
  const phraseList = useRecordList(createTermQuery(phraseTerm), { isEnabled: Boolean(phraseTerm) })
  const wordList = useRecordList(createTermQuery(wordTerm), { isEnabled: Boolean(wordTerm) })
  const codeList = useRecordList(createTermQuery(codeTerm), { isEnabled: Boolean(codeTerm) })

  // A query has one `array-contains`, and for team chats the rules require it on `participantIds`.
  const hasTeamChats = collection === conversationCollection && words.length > 0
  const teamChatQuery = hasTeamChats
    ? conversationsQuery({
        businessId,
        kind: 'team',
        participantIds: userId,
        limit: TEAM_CHAT_PAGE_SIZE,
      })
    : createTermQuery()
  const teamChatList = useRecordList(teamChatQuery, { isEnabled: hasTeamChats })

  // Further pages of one word hold few matches of a phrase of several.
  const isPhraseFound = phraseList.hasMore || phraseList.records.length > 0
  const pagedList = words.length > 1 && isPhraseFound ? phraseList : wordList
  const lists = [phraseList, wordList, codeList, teamChatList]
  return {
    ...combineRequests(lists),
    records: lists.flatMap((list) => list.records),
    hasMore: pagedList.hasMore || teamChatList.hasMore,
    loadMore() {
      pagedList.loadMore()
      teamChatList.loadMore()
    },
  }
}
