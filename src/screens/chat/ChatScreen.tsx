import { useState, type ReactElement } from 'react'
import {
  conversationKindSchema,
  type Conversation,
  type ConversationKind,
} from '@domain/chat/records'
import { FilterChips } from '@/components/FilterChips'
import { IconButton } from '@/components/IconButton'
import { NO_MATCHES } from '@/components/ListPlaceholder'
import type { Option } from '@/components/options'
import { RecordList } from '@/components/RecordList'
import { SearchBar } from '@/components/SearchBar'
import type { SectionProps } from '@/navigation/area'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useMembership, usePermission } from '@/store/hooks/useBusiness'
import { useRecordList } from '@/store/hooks/useRecordList'
import { CONVERSATION_KINDS } from './conversationKinds'
import { ConversationRow } from './ConversationRow'
import { filterConversations } from './filterConversations'
import { createConversationsQuery } from './unread'
import { useUnreadCountsByKind } from './useUnreadCounts'

function renderRow(conversation: Conversation): ReactElement {
  return <ConversationRow conversation={conversation} />
}

export function ChatScreen({ initialFilter }: SectionProps): ReactElement {
  const navigation = useAppNavigation()
  const { businessId, userId } = useMembership()
  const canEmbed = usePermission('manageConnections')
  const [kind, setKind] = useState(conversationKindSchema.catch('member').parse(initialFilter))
  const [searchText, setSearchText] = useState('')
  const kindOptions = useKindOptions()
  const list = useRecordList(createConversationsQuery(businessId, kind, userId))

  const { startLabel, empty, emptyActionLabel } = CONVERSATION_KINDS[kind]
  const openChooser = (): void => navigation.navigate('NewConversation', { kind })
  const action = { label: emptyActionLabel, onPress: openChooser }
  return (
    <>
      <SearchBar label="Search chats" value={searchText} onChange={setSearchText}>
        {canEmbed && (
          <IconButton
            label="Website chat"
            icon="globe-outline"
            onPress={() => navigation.navigate('WebsiteChat')}
          />
        )}
        <IconButton label={startLabel} icon="add" isFilled onPress={openChooser} />
      </SearchBar>
      <FilterChips options={kindOptions} value={kind} onChange={setKind} />
      <RecordList
        key={kind}
        list={{ ...list, records: filterConversations(list.records, searchText, userId) }}
        renderRow={renderRow}
        empty={searchText === '' ? { ...empty, action } : NO_MATCHES}
      />
    </>
  )
}

/** Each kind, labelled with its number of unread conversations. */
function useKindOptions(): Option<ConversationKind>[] {
  const unreadCounts = useUnreadCountsByKind(useMembership().businessId)
  return conversationKindSchema.options.map((value) => {
    const { label } = CONVERSATION_KINDS[value]
    const unreadCount = unreadCounts[value]
    return { value, label: unreadCount > 0 ? `${label} (${unreadCount})` : label }
  })
}
