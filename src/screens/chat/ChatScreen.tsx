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
import { useSearchableList } from '@/store/hooks/useRecordSearch'
import { CONVERSATION_KINDS } from './conversationKinds'
import { ConversationRow } from './ConversationRow'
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
  const list = useSearchableList(createConversationsQuery(businessId, kind, userId), searchText)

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
        list={list}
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
