import { useCallback, useState, type ReactElement } from 'react'
import type { Invoice } from '@domain/invoices/records'
import type { EmptyStateProps } from '@/components/EmptyState'
import { FilterChips } from '@/components/FilterChips'
import { IconButton } from '@/components/IconButton'
import { NO_MATCHES } from '@/components/ListPlaceholder'
import { listOptions } from '@/components/options'
import { RecordList } from '@/components/RecordList'
import { SearchBar } from '@/components/SearchBar'
import type { SectionProps } from '@/navigation/area'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useBusiness, useToday } from '@/store/hooks/useBusiness'
import { useSearchableList } from '@/store/hooks/useRecordSearch'
import { createInvoiceFilterQuery, invoiceFilterSchema } from './invoiceFilters'
import { INVOICE_BADGES } from './invoiceLabels'
import { InvoiceListTotal } from './InvoiceListTotal'
import { InvoiceRow } from './InvoiceRow'

const FILTER_LABELS = { all: { label: 'All' }, unpaid: { label: 'Unpaid' }, ...INVOICE_BADGES }
const FILTER_OPTIONS = listOptions(invoiceFilterSchema.options, FILTER_LABELS)

export function InvoicesScreen({ initialFilter }: SectionProps): ReactElement {
  const navigation = useAppNavigation()
  const today = useToday()
  const [searchText, setSearchText] = useState('')
  const [filter, setFilter] = useState(() => invoiceFilterSchema.catch('all').parse(initialFilter))
  const query = createInvoiceFilterQuery(useBusiness().id, filter, today)
  const list = useSearchableList(query, searchText)
  const isSearching = searchText.trim() !== ''
  const hasTotal = query.sumField !== undefined && !isSearching && list.records.length > 0

  const renderRow = useCallback(
    (invoice: Invoice) => <InvoiceRow invoice={invoice} today={today} />,
    [today],
  )
  const openEditor = (): void => navigation.navigate('InvoiceEditor', {})
  const empty: EmptyStateProps = {
    icon: 'document-text-outline',
    title:
      filter === 'all'
        ? 'No invoices yet'
        : `No ${FILTER_LABELS[filter].label.toLowerCase()} invoices`,
    explanation: 'Bill a member, email the PDF and see when it is due.',
    action: { label: 'Create an invoice', onPress: openEditor },
  }

  return (
    <>
      <SearchBar label="Search invoices" value={searchText} onChange={setSearchText}>
        <IconButton label="New invoice" icon="add" isFilled onPress={openEditor} />
      </SearchBar>
      <FilterChips options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      <RecordList
        list={list}
        renderRow={renderRow}
        header={hasTotal ? <InvoiceListTotal filter={filter} query={query} /> : undefined}
        empty={isSearching ? NO_MATCHES : empty}
      />
    </>
  )
}
