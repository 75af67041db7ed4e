import { useCallback, useState, type ReactElement } from 'react'
import { ticketsQuery } from '@domain/tickets/queries'
import { ticketStatusSchema, type Ticket, type TicketStatus } from '@domain/tickets/records'
import type { EmptyStateProps } from '@/components/EmptyState'
import { FilterChips } from '@/components/FilterChips'
import { IconButton } from '@/components/IconButton'
import { NO_MATCHES } from '@/components/ListPlaceholder'
import { RecordList } from '@/components/RecordList'
import { SearchBar } from '@/components/SearchBar'
import { SelectionBar } from '@/components/SelectionBar'
import type { RowAction } from '@/components/SwipeActions'
import { useDisclosure } from '@/components/useDisclosure'
import { listSelected, useSelection } from '@/components/useSelection'
import type { SectionProps } from '@/navigation/area'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useSearchableList } from '@/store/hooks/useRecordSearch'
import { STATUS_OPTIONS } from './ticketBadges'
import { TicketChangeSheet } from './TicketChangeSheet'
import { TicketFilterSheet, type TicketFilters } from './TicketFilterSheet'
import { TicketRow } from './TicketRow'
import { useTicketActions } from './useTicketActions'

const STATUS_FILTERS = [...STATUS_OPTIONS, { value: undefined, label: 'All' }]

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
  const selection = useSelection<Ticket>()
  const { selected, setSelected, toggleRecord } = selection
  const selectedTickets = listSelected(selection, list.records)
  const { resolve, spam } = useTicketActions(selectedTickets)
  const { onOpen: openChangeSheet, ...changeSheet } = useDisclosure()
  const [changedTickets, setChangedTickets] = useState<Ticket[]>([])

  const createChangeAction = useCallback(
    (tickets: Ticket[]): RowAction => ({
      label: 'Change',
      icon: 'create-outline',
      tone: 'blue',
      onPress() {
        setChangedTickets(tickets)
        openChangeSheet()
        return false
      },
    }),
    [openChangeSheet],
  )
  const renderRow = useCallback(
    (ticket: Ticket) => (
      <TicketRow
        ticket={ticket}
        isSelected={selected?.some(({ id }) => id === ticket.id)}
        onToggle={toggleRecord}
        createChangeAction={createChangeAction}
      />
    ),
    [selected, toggleRecord, createChangeAction],
  )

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
      {selected ? (
        <SelectionBar
          records={list.records}
          selection={selection}
          actions={[createChangeAction(selectedTickets), resolve, spam]}
        />
      ) : (
        <SearchBar label="Search tickets" value={searchText} onChange={setSearchText}>
          {list.records.length > 0 && (
            <IconButton
              label="Select tickets"
              icon="checkmark-circle-outline"
              color="secondary"
              onPress={() => setSelected([])}
            />
          )}
          <IconButton
            label={filterCount > 0 ? `Filter tickets, ${filterCount} active` : 'Filter tickets'}
            icon="options-outline"
            color={filterCount > 0 ? 'blue' : 'primary'}
            onPress={filterSheet.onOpen}
          />
          <IconButton label="New ticket" icon="add" isFilled onPress={openNewTicket} />
        </SearchBar>
      )}
      <FilterChips
        options={STATUS_FILTERS}
        value={status}
        onChange={(nextStatus) => {
          setStatus(nextStatus)
          setSelected(undefined)
        }}
      />
      <RecordList
        list={list}
        renderRow={renderRow}
        scrollResetKey={status ?? 'all'}
        empty={getEmptyState()}
      />
      <TicketFilterSheet {...filterSheet} filters={filters} onChange={setFilters} />
      <TicketChangeSheet
        {...changeSheet}
        tickets={changedTickets}
        onChanged={() => setSelected(undefined)}
      />
    </>
  )
}
