import { useState, type ReactElement } from 'react'
import { savedRepliesQuery } from '@domain/savedReplies/queries'
import type { ReplyChannel, SavedReply } from '@domain/savedReplies/records'
import type { EmptyStateProps } from '@/components/EmptyState'
import { FilterChips } from '@/components/FilterChips'
import { IconButton } from '@/components/IconButton'
import { NO_MATCHES } from '@/components/ListPlaceholder'
import { RecordList } from '@/components/RecordList'
import { Screen } from '@/components/Screen'
import { SearchBar } from '@/components/SearchBar'
import type { ScreenProps } from '@/navigation/routes'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useSearchableList } from '@/store/hooks/useRecordSearch'
import { CHANNEL_OPTIONS } from './channelLabels'
import { SavedReplyRow } from './SavedReplyRow'

const FILTER_OPTIONS = [{ value: undefined, label: 'All' }, ...CHANNEL_OPTIONS]

function renderRow(reply: SavedReply): ReactElement {
  return <SavedReplyRow reply={reply} />
}

export function SavedRepliesScreen({ navigation }: ScreenProps<'SavedReplies'>): ReactElement {
  const businessId = useBusiness().id
  const [searchText, setSearchText] = useState('')
  const [channel, setChannel] = useState<ReplyChannel>()
  const list = useSearchableList(savedRepliesQuery({ businessId, channels: channel }), searchText)
  const isFiltered = searchText !== '' || channel !== undefined

  const openEditor = (): void => navigation.navigate('SavedReplyEditor', {})
  const empty: EmptyStateProps = {
    icon: 'flash-outline',
    title: 'No saved replies yet',
    explanation: 'Write an answer once, then insert it into tickets, chats and text messages.',
    action: { label: 'Write a saved reply', onPress: openEditor },
  }

  return (
    <Screen title="Saved replies">
      <SearchBar label="Search saved replies" value={searchText} onChange={setSearchText}>
        <IconButton label="New saved reply" icon="add" isFilled onPress={openEditor} />
      </SearchBar>
      <FilterChips options={FILTER_OPTIONS} value={channel} onChange={setChannel} />
      <RecordList list={list} renderRow={renderRow} empty={isFiltered ? NO_MATCHES : empty} />
    </Screen>
  )
}
