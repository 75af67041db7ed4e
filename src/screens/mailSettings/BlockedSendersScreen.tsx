import { useState, type ReactElement } from 'react'
import { unblockSender } from '@domain/blockedSenders/commands'
import { blockedSendersQuery } from '@domain/blockedSenders/queries'
import type { BlockedSender } from '@domain/blockedSenders/records'
import { formatDate } from '@domain/core/values/timeFormat'
import { Button } from '@/components/Button'
import type { EmptyStateProps } from '@/components/EmptyState'
import { IconButton } from '@/components/IconButton'
import { ListGroup } from '@/components/ListGroup'
import { ListItem } from '@/components/ListItem'
import { NO_MATCHES } from '@/components/ListPlaceholder'
import { RecordList } from '@/components/RecordList'
import { Screen } from '@/components/Screen'
import { SearchBar } from '@/components/SearchBar'
import type { ScreenProps } from '@/navigation/routes'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { useSearchableList } from '@/store/hooks/useRecordSearch'

function renderRow(sender: BlockedSender): ReactElement {
  return <BlockedSenderRow sender={sender} />
}

export function BlockedSendersScreen({ navigation }: ScreenProps<'BlockedSenders'>): ReactElement {
  const businessId = useBusiness().id
  const [searchText, setSearchText] = useState('')
  const list = useSearchableList(blockedSendersQuery({ businessId }), searchText)
  const openEditor = (): void => navigation.navigate('BlockedSenderEditor')
  const empty: EmptyStateProps = {
    icon: 'ban',
    title: 'Nobody is blocked',
    explanation:
      'Mail from a blocked address goes to Trash. Marking a ticket as spam blocks its sender.',
    action: { label: 'Block an address', onPress: openEditor },
  }

  return (
    <Screen title="Blocked senders" subtitle="Their mail goes to Trash">
      <SearchBar label="Search blocked senders" value={searchText} onChange={setSearchText}>
        <IconButton label="Block a sender" icon="add" isFilled onPress={openEditor} />
      </SearchBar>
      <RecordList
        list={list}
        renderRow={renderRow}
        empty={searchText === '' ? empty : NO_MATCHES}
      />
    </Screen>
  )
}

function BlockedSenderRow({
  sender: { id, email, createdAt },
}: {
  sender: BlockedSender
}): ReactElement {
  const queueCommand = useQueueCommand()
  const undo = { message: 'Sender unblocked' }
  return (
    <ListGroup>
      <ListItem
        title={email}
        subtitle={`Blocked on ${formatDate(createdAt)}`}
        trailing={
          <Button
            variant="plain"
            label="Unblock"
            accessibilityLabel={`Unblock ${email}`}
            onPress={() => queueCommand(unblockSender, { blockedSenderId: id }, { undo })}
          />
        }
      />
    </ListGroup>
  )
}
