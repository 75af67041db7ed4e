import { useState, type ReactElement } from 'react'
import { ticketsQuery } from '@domain/tickets/queries'
import { ticketStatusSchema, type Ticket, type TicketStatus } from '@domain/tickets/records'
import type { EmptyStateProps } from '@/components/EmptyState'
import { FilterChips } from '@/components/FilterChips'
import { IconButton } from '@/components/IconButton'
import { NO_MATCHES } from '@/components/ListPlaceholder'
import { RecordList } from '@/components/RecordList'
import { SearchBar } from '@/components/SearchBar'
import { useDisclosure } from '@/components/useDisclosure'
import type { SectionProps } from '@/navigation/area'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useSearchableList } from '@/store/hooks/useRecordSearch'
import { STATUS_OPTIONS } from './ticketBadges'
import { TicketFilterSheet, type TicketFilters } from './TicketFilterSheet'
import { TicketRow } from './TicketRow'

const STATUS_FILTERS = [...STATUS_OPTIONS, { value: undefined, label: 'All' }]

function renderRow(ticket: Ticket): ReactElement {
  return <TicketRow ticket={ticket} />
}

export function TicketsScreen({ initialFilter }: SectionProps): ReactElement {
  const navigation = useAppNavigation()
  const businessId = useBusiness().id
  const [searchText, setSearchText] = useState('')
  const [status, setStatus] = useState<TicketStatus | undefined>(() =>
    ticketStatusSchema.catch('open').parse(initialFilter),
  )
  const [filters, setFilters] = useState<TicketFilters>({})
  const filterSheet = useDisclosure()
  const list = useSearchableList(ticketsQuery({ businessId, status, ...filters }), searchText)
  const filterCount = Object.values(filters).filter((value) => value !== undefined).length

  const openNewTicket = (): void => navigation.navigate('NewTicket', {})

  function clearFilters(): void {
    setStatus(undefined)
    setFilters({})
  }

  function getEmptyState(): EmptyStateProps {
    if (searchText !== '' || filterCount > 0) {
      const hasFilter = filterCount > 0 || status !== undefined
      const action = hasFilter ? { label: 'Clear filters', onPress: clearFilters } : undefined
      return { ...NO_MATCHES, action }
    }
    return {
      icon: 'help-buoy-outline',
      title: status ? `No ${status} tickets` : 'No tickets yet',
      explanation: 'Mail to your support address and messages from your contact form arrive here.',
      action: { label: 'Create a ticket', onPress: openNewTicket },
    }
  }

  return (
    <>
      <SearchBar label="Search tickets" value={searchText} onChange={setSearchText}>
        <IconButton
          label={filterCount > 0 ? `Filter tickets, ${filterCount} active` : 'Filter tickets'}
          icon="options-outline"
          color={filterCount > 0 ? 'blue' : 'primary'}
          onPress={filterSheet.onOpen}
        />
        <IconButton label="New ticket" icon="add" isFilled onPress={openNewTicket} />
      </SearchBar>
      <FilterChips options={STATUS_FILTERS} value={status} onChange={setStatus} />
      <RecordList list={list} renderRow={renderRow} empty={getEmptyState()} />
      <TicketFilterSheet {...filterSheet} filters={filters} onChange={setFilters} />
    </>
  )
}
