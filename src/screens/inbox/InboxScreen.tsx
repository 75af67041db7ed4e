import { useCallback, useState, type ReactElement } from 'react'
import { emailThreadsQuery } from '@domain/inbox/queries'
import type { EmailThread } from '@domain/inbox/records'
import { FilterChips } from '@/components/FilterChips'
import { IconButton } from '@/components/IconButton'
import { NO_MATCHES } from '@/components/ListPlaceholder'
import { RecordList } from '@/components/RecordList'
import { SearchBar } from '@/components/SearchBar'
import { SelectionBar } from '@/components/SelectionBar'
import { listSelected, useSelection } from '@/components/useSelection'
import type { SectionProps } from '@/navigation/area'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useBusiness, usePermission } from '@/store/hooks/useBusiness'
import { useSearchableList } from '@/store/hooks/useRecordSearch'
import { EmailThreadRow } from './EmailThreadRow'
import { FILTER_OPTIONS, INBOX_FILTERS, inboxFilterSchema } from './inboxFilters'
import { useThreadActions } from './useThreadActions'

export function InboxScreen({ initialFilter }: SectionProps): ReactElement {
  const navigation = useAppNavigation()
  const { id: businessId, connectedKinds } = useBusiness()
  const canConnect = usePermission('manageConnections')
  const [searchText, setSearchText] = useState('')
  const [filter, setFilter] = useState(() => inboxFilterSchema.catch('inbox').parse(initialFilter))
  const { conditions, empty } = INBOX_FILTERS[filter]
  const list = useSearchableList(emailThreadsQuery({ businessId, ...conditions }), searchText)
  const selection = useSelection<EmailThread>()
  const { selected, setSelected, toggleRecord } = selection
  const { mark, move, remove } = useThreadActions(listSelected(selection, list.records))

  const renderRow = useCallback(
    (thread: EmailThread) => (
      <EmailThreadRow
        thread={thread}
        isSelected={selected?.some(({ id }) => id === thread.id)}
        onToggle={toggleRecord}
      />
    ),
    [selected, toggleRecord],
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
      {selected ? (
        <SelectionBar records={list.records} selection={selection} actions={[mark, move, remove]} />
      ) : (
        <SearchBar label="Search email" value={searchText} onChange={setSearchText}>
          {list.records.length > 0 && (
            <IconButton
              label="Select conversations"
              icon="checkmark-circle-outline"
              color="secondary"
              onPress={() => setSelected([])}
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
          setSelected(undefined)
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
