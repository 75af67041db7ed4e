import type { ReactElement } from 'react'
import { isDeletable, isGroupChat } from '@domain/chat/access'
import { deleteConversation, markConversationUnread } from '@domain/chat/conversationCommands'
import { getCustomerTitle } from '@domain/chat/conversationTitle'
import type { Conversation } from '@domain/chat/records'
import { formatPhone } from '@domain/core/values/phone'
import { ActionSheet, type SheetAction } from '@/components/ActionSheet'
import { IconButton } from '@/components/IconButton'
import { useDisclosure } from '@/components/useDisclosure'
import { openRecord } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { copyText } from '@/services/clipboard'
import { confirmAction } from '@/services/notices'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'

interface ConversationMenuProps {
  conversation: Conversation
}

export function ConversationMenu({ conversation }: ConversationMenuProps): ReactElement | null {
  const navigation = useAppNavigation()
  if (conversation.kind !== 'team') return <CustomerMenu conversation={conversation} />
  if (!isGroupChat(conversation)) return null
  return (
    <IconButton
      label="Group details"
      icon="people-outline"
      onPress={() => navigation.navigate('GroupEditor', { conversationId: conversation.id })}
    />
  )
}

function CustomerMenu({ conversation }: ConversationMenuProps): ReactElement {
  const navigation = useAppNavigation()
  const queueCommand = useQueueCommand()
  const sheet = useDisclosure()
  const { id: conversationId, memberId, phone, customerEmail } = conversation
  const name = getCustomerTitle(conversation)
  const contact = phone === null ? customerEmail : formatPhone(phone)

  function openTaskEditor(): void {
    const link = { kind: 'chat', id: conversationId } as const
    navigation.navigate('TaskEditor', { title: `Follow up with ${name}`, link })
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
    if (isConfirmed && (await queueCommand(deleteConversation, { conversationId }))) {
      navigation.goBack()
    }
  }

  const actions: (SheetAction | false)[] = [
    memberId !== null && {
      label: 'View member',
      icon: 'person-outline',
      onPress: () => openRecord(navigation, { kind: 'member', id: memberId }),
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
    </>
  )
}
