import { useCallback, useState, type ReactElement } from 'react'
import { emailThreadsQuery } from '@domain/inbox/queries'
import type { EmailThread } from '@domain/inbox/records'
import { FilterChips } from '@/components/FilterChips'
import { IconButton } from '@/components/IconButton'
import { NO_MATCHES } from '@/components/ListPlaceholder'
import { RecordList } from '@/components/RecordList'
import { SearchBar } from '@/components/SearchBar'
import type { SectionProps } from '@/navigation/area'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useBusiness, usePermission } from '@/store/hooks/useBusiness'
import { useSearchableList } from '@/store/hooks/useRecordSearch'
import { EmailThreadRow } from './EmailThreadRow'
import { FILTER_OPTIONS, INBOX_FILTERS, inboxFilterSchema } from './inboxFilters'
import { SelectionBar } from './SelectionBar'
import { SwipeActions } from './SwipeActions'
import { useThreadSelection } from './useThreadSelection'

export function InboxScreen({ initialFilter }: SectionProps): ReactElement {
  const navigation = useAppNavigation()
  const { id: businessId, connectedKinds } = useBusiness()
  const canConnect = usePermission('manageConnections')
  const [searchText, setSearchText] = useState('')
  const [filter, setFilter] = useState(() => inboxFilterSchema.catch('inbox').parse(initialFilter))
  const { conditions, empty } = INBOX_FILTERS[filter]
  const list = useSearchableList(emailThreadsQuery({ businessId, ...conditions }), searchText)
  const { selectedIds, setSelectedIds, toggleThread } = useThreadSelection()

  const renderRow = useCallback(
    (thread: EmailThread) => (
      <SwipeActions thread={thread} isEnabled={selectedIds === undefined}>
        <EmailThreadRow
          thread={thread}
          isSelected={selectedIds?.includes(thread.id)}
          onToggle={toggleThread}
        />
      </SwipeActions>
    ),
    [selectedIds, toggleThread],
  )

  const composeAction = {
    label: 'Write an email',
    onPress: () => navigation.navigate('NewEmail', {}),
  }
  const connectAction = {
    label: 'Connect your mailbox',
    onPress: () => navigation.navigate('ConnectionEditor', { kind: 'imap' }),
  }
  const canReceive = connectedKinds.includes('imap') || connectedKinds.includes('email')
  const action = filter === 'inbox' && canConnect && !canReceive ? connectAction : composeAction

  return (
    <>
      {selectedIds ? (
        <SelectionBar threads={list.records} selectedIds={selectedIds} onChange={setSelectedIds} />
      ) : (
        <SearchBar label="Search email" value={searchText} onChange={setSearchText}>
          {list.records.length > 0 && (
            <IconButton
              label="Select conversations"
              icon="checkmark-circle-outline"
              color="secondary"
              onPress={() => setSelectedIds([])}
            />
          )}
          <IconButton label="New email" icon="add" isFilled onPress={composeAction.onPress} />
        </SearchBar>
      )}
      <FilterChips
        options={FILTER_OPTIONS}
        value={filter}
        onChange={(nextFilter) => {
          setFilter(nextFilter)
          setSelectedIds(undefined)
        }}
      />
      <RecordList
        list={list}
        renderRow={renderRow}
        scrollResetKey={filter}
        empty={searchText === '' ? { ...empty, action } : NO_MATCHES}
      />
    </>
  )
}
