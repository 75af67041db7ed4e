import { useCallback, type ReactElement } from 'react'
import { conversationCollection } from '@domain/chat/records'
import { PAGE_SIZE } from '@domain/core/query/query'
import type { Collection, StoredRecord } from '@domain/core/records/collection'
import type { RecordKind } from '@domain/core/records/recordLink'
import { dealCollection } from '@domain/deals/records'
import { emailThreadCollection } from '@domain/inbox/records'
import { invoiceCollection } from '@domain/invoices/records'
import { isMemberHidden } from '@domain/members/hiddenMembers'
import { memberCollection } from '@domain/members/records'
import { orderCollection } from '@domain/orders/records'
import { taskCollection } from '@domain/tasks/records'
import { ticketCollection } from '@domain/tickets/records'
import { RECORD_KINDS } from '@/navigation/links'
import { useFuzzyFallback } from '@/screens/members/useMemberList'
import type { ListState } from '@/store/hooks/useRecordList'
import { useRecordSearch } from '@/store/hooks/useRecordSearch'
import {
  describeConversation,
  describeDeal,
  describeEmailThread,
  describeInvoice,
  describeMember,
  describeOrder,
  describeTask,
  describeTicket,
  type ResultDescriber,
} from './describeResults'
import { SearchResultItem } from './SearchResultItem'

const OVERVIEW_ROW_COUNT = 3

/** The matches of one kind of record. */
export interface SearchGroup<R = StoredRecord> {
  kind: RecordKind
  title: string
  list: ListState<R>
  renderRow(record: R): ReactElement
}

interface GroupRequest<R> {
  searchText: string
  selectedKind?: RecordKind
  isIncluded?: (record: R) => boolean
}

/** One group for each searchable kind, with or without matches. `selectedKind` has whole pages. */
export function useSearchGroups(searchText: string, selectedKind?: RecordKind): SearchGroup[] {
  const request = { searchText, selectedKind }
  const members = useSearchGroup('member', memberCollection, describeMember, {
    ...request,
    isIncluded: (member) => !isMemberHidden(member),
  })
  const memberList = useFuzzyFallback(members.list, searchText)
  return [
    {
      ...members,
      list: memberList,
      title: memberList.isApproximate ? 'Similar members' : members.title,
    },
    useSearchGroup('ticket', ticketCollection, describeTicket, request),
    useSearchGroup('email', emailThreadCollection, describeEmailThread, request),
    useSearchGroup('chat', conversationCollection, describeConversation, request),
    useSearchGroup('order', orderCollection, describeOrder, request),
    useSearchGroup('invoice', invoiceCollection, describeInvoice, request),
    useSearchGroup('task', taskCollection, describeTask, request),
    useSearchGroup('deal', dealCollection, describeDeal, request),
  ]
}

function useSearchGroup<R extends StoredRecord>(
  kind: RecordKind,
  collection: Collection<R>,
  describe: ResultDescriber<R>,
  { searchText, selectedKind, isIncluded }: GroupRequest<R>,
): SearchGroup<R> {
  const pageSize = kind === selectedKind ? PAGE_SIZE : OVERVIEW_ROW_COUNT
  const { excerptsById, ...list } = useRecordSearch(collection, searchText, {
    pageSize,
    isIncluded,
  })
  const renderRow = useCallback(
    (record: R) => (
      <SearchResultItem
        key={record.id}
        kind={kind}
        record={record}
        excerpt={excerptsById.get(record.id) ?? undefined}
        describe={describe}
      />
    ),
    [kind, describe, excerptsById],
  )
  return { kind, title: `${RECORD_KINDS[kind].label}s`, list, renderRow }
}
