import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { getSendRestriction, isGroupChat } from '@domain/chat/access'
import { getConversationTitle } from '@domain/chat/conversationTitle'
import { conversationCollection, type Conversation } from '@domain/chat/records'
import { formatPhone } from '@domain/core/values/phone'
import { formatCount } from '@domain/core/values/text'
import { KeyboardAvoidingBody } from '@/components/KeyboardAvoidingBody'
import { Screen } from '@/components/Screen'
import type { ScreenProps } from '@/navigation/routes'
import { AiToolsButton } from '@/screens/ai/AiToolsButton'
import { PinnedOrderCard } from '@/screens/pinnedOrder/PinnedOrderCard'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useRecord } from '@/store/hooks/useRecord'
import { useSession } from '@/store/hooks/useSession'
import { spacing } from '@/theme'
import { ChatComposer } from './ChatComposer'
import { ConversationMenu } from './ConversationMenu'
import { ConversationNotice, SmsRestrictionNotice } from './ConversationNotices'
import { MessageList } from './MessageList'
import { MissingConversationScreen } from './MissingConversationScreen'
import { ResolveButton } from './ResolveButton'
import { useConversationState, type ConversationState } from './useConversationState'
import { useMarkAsRead } from './useMarkAsRead'

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const { record, status } = useRecord(conversationCollection, route.params.id)
  if (!record) return <MissingConversationScreen conversationId={route.params.id} status={status} />
  return <ConversationView key={record.id} conversation={record} />
}

function ConversationView({ conversation }: { conversation: Conversation }): ReactElement {
  const { userId } = useSession()
  const restriction = getSendRestriction(conversation, useBusiness())
  const state = useConversationState(conversation)
  const { messages } = state
  useMarkAsRead(conversation, messages)

  return (
    <Screen
      title={getConversationTitle(conversation, userId)}
      subtitle={getSubtitle(state)}
      actions={
        <>
          <ResolveButton state={state} />
          <AiToolsButton link={{ kind: 'chat', id: conversation.id }} />
          <ConversationMenu state={state} />
        </>
      }
    >
      <KeyboardAvoidingBody>
        <ConversationNotice state={state} />
        {conversation.kind !== 'team' && (
          <PinnedOrderCard pinned={state.pinned} style={styles.order} />
        )}
        <MessageList conversation={conversation} messages={messages} />
        {restriction === null ? (
          <ChatComposer state={state} />
        ) : (
          <SmsRestrictionNotice restriction={restriction} />
        )}
      </KeyboardAvoidingBody>
    </Screen>
  )
}

function getSubtitle({ conversation, recipient }: ConversationState): string {
  const { kind, customerName, isUnverified, phone, participantIds } = conversation
  const address = recipient ?? conversation.customerEmail
  switch (kind) {
    case 'member':
      if (address === null) return 'Website visitor'
      return isUnverified ? `Unverified · ${address}` : address
    case 'sms':
      return customerName !== '' && phone !== null ? `SMS · ${formatPhone(phone)}` : 'SMS'
    case 'team':
      if (!isGroupChat(conversation)) return 'Team chat'
      return `Team chat · ${formatCount(participantIds.length, 'person', 'people')}`
  }
}

const styles = StyleSheet.create({
  order: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
})
