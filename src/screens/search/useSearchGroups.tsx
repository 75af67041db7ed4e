import type { ReactElement } from 'react'
import type { StoredRecord } from '@domain/core/records/collection'
import type { RecordKind } from '@domain/core/records/recordLink'
import { dealCollection } from '@domain/deals/records'
import { emailThreadCollection } from '@domain/inbox/records'
import { invoiceCollection } from '@domain/invoices/records'
import { memberCollection } from '@domain/members/records'
import { orderCollection } from '@domain/orders/records'
import { taskCollection } from '@domain/tasks/records'
import { ticketCollection } from '@domain/tickets/records'
import { RECORD_KINDS } from '@/navigation/links'
import { useFuzzyFallback } from '@/screens/members/useMemberList'
import type { ListState } from '@/store/hooks/useRecordList'
import { useRecordSearch } from '@/store/hooks/useRecordSearch'
import {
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

/** The matches of one kind of record. */
export interface SearchGroup<R = StoredRecord> {
  kind: RecordKind
  title: string
  list: ListState<R>
  renderRow(record: R): ReactElement
}

/** Called at module level, which keeps each group's `renderRow` stable. */
function defineGroup<R extends StoredRecord>(
  kind: RecordKind,
  describe: ResultDescriber<R>,
): (list: ListState<R>, title?: string) => SearchGroup<R> {
  function renderRow(record: R): ReactElement {
    return <SearchResultItem key={record.id} kind={kind} record={record} describe={describe} />
  }
  return (list, title = `${RECORD_KINDS[kind].label}s`) => ({ kind, title, list, renderRow })
}

const groupMembers = defineGroup('member', describeMember)
const groupTickets = defineGroup('ticket', describeTicket)
const groupEmailThreads = defineGroup('email', describeEmailThread)
const groupOrders = defineGroup('order', describeOrder)
const groupInvoices = defineGroup('invoice', describeInvoice)
const groupTasks = defineGroup('task', describeTask)
const groupDeals = defineGroup('deal', describeDeal)

/** One group for each searchable kind, with or without matches. */
export function useSearchGroups(searchText: string): SearchGroup[] {
  const members = useFuzzyFallback(useRecordSearch(memberCollection, searchText), searchText)
  return [
    groupMembers(members, members.isApproximate ? 'Similar members' : undefined),
    groupTickets(useRecordSearch(ticketCollection, searchText)),
    groupEmailThreads(useRecordSearch(emailThreadCollection, searchText)),
    groupOrders(useRecordSearch(orderCollection, searchText)),
    groupInvoices(useRecordSearch(invoiceCollection, searchText)),
    groupTasks(useRecordSearch(taskCollection, searchText)),
    groupDeals(useRecordSearch(dealCollection, searchText)),
  ]
}
