import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { getSendRestriction, isGroupChat } from '@domain/chat/access'
import { getConversationTitle } from '@domain/chat/conversationTitle'
import { conversationCollection, type Conversation } from '@domain/chat/records'
import { formatPhone } from '@domain/core/values/phone'
import { formatCount } from '@domain/core/values/text'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import { Screen } from '@/components/Screen'
import type { ScreenProps } from '@/navigation/routes'
import { AiToolsButton } from '@/screens/ai/AiToolsButton'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useRecord } from '@/store/hooks/useRecord'
import { useSession } from '@/store/hooks/useSession'
import { ChatComposer } from './ChatComposer'
import { ConversationMenu } from './ConversationMenu'
import { MemberChatNotice, SmsRestrictionNotice } from './ConversationNotices'
import { MessageList } from './MessageList'
import { useMarkAsRead } from './useMarkAsRead'
import { useMessages } from './useMessages'

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const { record, status } = useRecord(conversationCollection, route.params.id)
  if (!record) return <RecordUnavailableScreen title="Conversation" status={status} />
  return <ConversationView key={record.id} conversation={record} />
}

function ConversationView({ conversation }: { conversation: Conversation }): ReactElement {
  const { userId } = useSession()
  const restriction = getSendRestriction(conversation, useBusiness())
  const messages = useMessages(conversation)
  useMarkAsRead(conversation, messages)

  return (
    <Screen
      title={getConversationTitle(conversation, userId)}
      subtitle={getSubtitle(conversation)}
      actions={
        <>
          <AiToolsButton link={{ kind: 'chat', id: conversation.id }} />
          <ConversationMenu conversation={conversation} />
        </>
      }
    >
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {conversation.kind === 'member' && <MemberChatNotice conversation={conversation} />}
        <MessageList conversation={conversation} messages={messages} />
        {restriction === null ? (
          <ChatComposer conversation={conversation} messages={messages} />
        ) : (
          <SmsRestrictionNotice restriction={restriction} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  )
}

function getSubtitle(conversation: Conversation): string {
  const { kind, customerName, customerEmail, isUnverified, phone, participantIds } = conversation
  switch (kind) {
    case 'member':
      if (customerEmail === null) return 'Website visitor'
      return isUnverified ? `Unverified · ${customerEmail}` : customerEmail
    case 'sms':
      return customerName !== '' && phone !== null ? `SMS · ${formatPhone(phone)}` : 'SMS'
    case 'team':
      if (!isGroupChat(conversation)) return 'Team chat'
      return `Team chat · ${formatCount(participantIds.length, 'person', 'people')}`
  }
}

const styles = StyleSheet.create({
  body: { flex: 1 },
})
