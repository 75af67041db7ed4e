import type { ReactElement } from 'react'
import { isDeletable, isGroupChat } from '@domain/chat/access'
import { deleteConversation, markConversationUnread } from '@domain/chat/conversationCommands'
import { getCustomerTitle } from '@domain/chat/conversationTitle'
import { isLinkable, linkConversation } from '@domain/chat/linkConversation'
import { formatPhone } from '@domain/core/values/phone'
import { ActionSheet, type SheetAction } from '@/components/ActionSheet'
import { IconButton } from '@/components/IconButton'
import { useDisclosure } from '@/components/useDisclosure'
import { openRecord } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { MemberPickerSheet } from '@/screens/members/MemberPickerSheet'
import { copyText } from '@/services/clipboard'
import { confirmAction } from '@/services/notices'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import type { ConversationState } from './useConversationState'

interface ConversationMenuProps {
  state: ConversationState
}

export function ConversationMenu({ state }: ConversationMenuProps): ReactElement | null {
  const { conversation } = state
  const navigation = useAppNavigation()
  if (conversation.kind !== 'team') return <CustomerMenu state={state} />
  if (!isGroupChat(conversation)) return null
  return (
    <IconButton
      label="Group details"
      icon="people-outline"
      onPress={() => navigation.navigate('GroupEditor', { conversationId: conversation.id })}
    />
  )
}

function CustomerMenu({ state }: ConversationMenuProps): ReactElement {
  const { conversation, recipient, lastSeenSentAt, queueItem } = state
  const navigation = useAppNavigation()
  const queueCommand = useQueueCommand()
  const sheet = useDisclosure()
  const memberSheet = useDisclosure()
  const { id: conversationId, memberId, phone, customerName, customerEmail } = conversation
  const name = getCustomerTitle(conversation)
  const contact = phone === null ? (recipient ?? customerEmail) : formatPhone(phone)
  const newMemberValues =
    phone === null
      ? { name: customerName, email: customerEmail ?? '' }
      : { phone: formatPhone(phone) }

  function openTaskEditor(): void {
    const link = { kind: 'chat', id: conversationId } as const
    navigation.navigate('TaskEditor', { title: `Follow up with ${name}`, link })
  }

  function linkMember(newMemberId: string | null): Promise<boolean> {
    const payload = { conversationId, memberId: newMemberId, expectedMemberId: memberId }
    return queueCommand(linkConversation, payload)
  }

  async function markAsUnread(): Promise<void> {
    // The screen closes first, because it marks what it shows as read.
    navigation.goBack()
    await queueCommand(markConversationUnread, { conversationId })
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this conversation?',
      message: 'Its messages and files will be removed for the whole team.',
      confirmLabel: 'Delete',
    })
    const payload = { conversationId, lastSeenSentAt }
    if (!isConfirmed || !(await queueCommand(deleteConversation, payload))) return
    if (queueItem.isInQueue) queueItem.openNextItem()
    else navigation.goBack()
  }

  const actions: (SheetAction | false)[] = [
    memberId !== null && {
      label: 'View member',
      icon: 'person-outline',
      onPress: () => openRecord(navigation, { kind: 'member', id: memberId }),
    },
    isLinkable(conversation) && {
      label: memberId === null ? 'Link to a member' : 'Change member',
      description: 'Choose one, or add a new one',
      icon: 'person-add-outline',
      onPress: memberSheet.onOpen,
    },
    isLinkable(conversation) &&
      memberId !== null && {
        label: 'Unlink member',
        icon: 'person-remove-outline',
        onPress: () => linkMember(null),
      },
    contact !== null && {
      label: phone === null ? 'Copy email address' : 'Copy phone number',
      description: contact,
      icon: 'copy-outline',
      onPress: () => copyText(contact),
    },
    { label: 'Add a task', icon: 'checkbox-outline', onPress: openTaskEditor },
    { label: 'Mark as unread', icon: 'mail-unread-outline', onPress: markAsUnread },
    isDeletable(conversation) && {
      label: 'Delete conversation',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: confirmDelete,
    },
  ]
  return (
    <>
      <IconButton label="More actions" icon="ellipsis-horizontal" onPress={sheet.onOpen} />
      <ActionSheet {...sheet} title={name} actions={actions.filter((action) => action !== false)} />
      <MemberPickerSheet
        {...memberSheet}
        newMemberValues={newMemberValues}
        onSelect={(member) => void linkMember(member.id)}
      />
    </>
  )
}
