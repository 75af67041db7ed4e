import { useNavigation } from '@react-navigation/native'
import { useCallback, useState, type ReactElement } from 'react'
import { formatPhone, parsePhone } from '@domain/core/values/phone'
import type { Member } from '@domain/members/records'
import { Avatar } from '@/components/Avatar'
import type { EmptyStateProps } from '@/components/EmptyState'
import { IconTile } from '@/components/IconTile'
import { ListItem } from '@/components/ListItem'
import { RecordList } from '@/components/RecordList'
import { Screen } from '@/components/Screen'
import { SearchBar } from '@/components/SearchBar'
import { useAsyncPress } from '@/components/useAsyncPress'
import type { ScreenProps } from '@/navigation/routes'
import { useMemberList } from '@/screens/members/useMemberList'
import { useBusiness } from '@/store/hooks/useBusiness'
import { CONVERSATION_KINDS } from './conversationKinds'
import { useStartConversation, type CustomerKind } from './useStartConversation'

interface CustomerChooserProps {
  kind: CustomerKind
}

/** Chooses a member to write to or, for a text message, any typed number. */
export function CustomerChooser({ kind }: CustomerChooserProps): ReactElement {
  const navigation = useNavigation<ScreenProps<'NewConversation'>['navigation']>()
  const { country } = useBusiness()
  const [searchText, setSearchText] = useState('')
  const list = useMemberList(searchText)
  const isSms = kind === 'sms'
  const typedPhone = isSms ? parsePhone(searchText, country) : null

  const renderRow = useCallback(
    ({ id, name, email, phone }: Member) => (
      <ListItem
        title={name}
        subtitle={isSms ? ((phone && formatPhone(phone)) ?? 'No phone number') : email}
        leading={<Avatar name={name} />}
        onPress={() => navigation.setParams({ memberId: id })}
      />
    ),
    [navigation, isSms],
  )
  const empty: EmptyStateProps = {
    icon: 'person-outline',
    title: searchText === '' ? 'No members yet' : 'No matching member',
    explanation: isSms
      ? 'You can text any number: type it above, with its country code if it is abroad.'
      : 'Add the customer as a member to start a chat with them.',
    action: {
      label: 'Add a member',
      variant: 'secondary',
      onPress: () => navigation.navigate('MemberEditor', {}),
    },
  }

  return (
    <Screen title={CONVERSATION_KINDS[kind].startLabel}>
      <SearchBar
        label={isSms ? 'Name or phone number' : 'Name or email'}
        value={searchText}
        onChange={setSearchText}
      />
      <RecordList
        list={list}
        renderRow={renderRow}
        header={typedPhone === null ? undefined : <TypedPhoneItem phone={typedPhone} />}
        empty={empty}
        isFlush
      />
    </Screen>
  )
}

function TypedPhoneItem({ phone }: { phone: string }): ReactElement {
  const { openSmsThread } = useStartConversation()
  const { handlePress } = useAsyncPress(() => openSmsThread(phone))
  return (
    <ListItem
      title={`Text ${formatPhone(phone)}`}
      leading={<IconTile icon="keypad" tone="blue" />}
      onPress={handlePress}
    />
  )
}
