import type { ComponentProps, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { NO_GATEWAY_REASON } from '@domain/chat/access'
import { mailChatReplies } from '@domain/chat/messageCommands'
import { getReplyMailSender, hasUnmailedReplies } from '@domain/chat/replyMail'
import type { ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { formatPhone } from '@domain/core/values/phone'
import { hasSmtpConnection } from '@domain/mail/outgoingMail'
import { Banner } from '@/components/Banner'
import type { ButtonProps } from '@/components/Button'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useBusiness, usePermission } from '@/store/hooks/useBusiness'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { spacing } from '@/theme'
import type { ConversationState } from './useConversationState'
import { useStartConversation } from './useStartConversation'

interface NoticeProps {
  state: ConversationState
}

/** Says when the customer's identity is unproven, or when replies do not reach them. */
export function ConversationNotice({ state }: NoticeProps): ReactElement | null {
  const { kind, isUnverified, linkFailureReason } = state.conversation
  // Above the keyboard of a small phone, there is room only for the messages.
  if (useKeyboardState((keyboard) => keyboard.isVisible) || kind === 'team') return null
  if (kind === 'sms') return <NewPhoneNotice state={state} />
  if (linkFailureReason !== null) return <MailFailureNotice state={state} />
  return isUnverified ? <VisitorNotice state={state} /> : <MemberNotice state={state} />
}

function NewPhoneNotice({ state: { member, newPhone } }: NoticeProps): ReactElement | null {
  const { openSmsThread } = useStartConversation()
  if (!newPhone) return null
  const action = { label: 'Text it', onPress: () => openSmsThread(newPhone, member.record?.id) }
  const message = `This member’s number is now ${formatPhone(newPhone)}.`
  return <Notice tone="amber" icon="call-outline" message={message} action={action} />
}

function MailFailureNotice({ state }: NoticeProps): ReactElement {
  const { linkRecipient, linkFailureReason } = state.conversation
  const isReaddressed = state.recipient !== linkRecipient
  const action = useMailAction(state, isReaddressed ? 'Use new address' : 'Retry')
  const message = `A reply was not emailed to ${linkRecipient}. ${linkFailureReason}`
  return <Notice tone="red" message={message} action={action} />
}

function VisitorNotice({ state }: NoticeProps): ReactElement {
  const { conversation, member, recipient } = state
  const mailAction = useMailAction(state, 'Email it')
  if (mailAction && recipient && hasUnmailedReplies(conversation, recipient)) {
    const message = 'This visitor has not seen your reply.'
    return <Notice tone="amber" icon="mail-outline" message={message} action={mailAction} />
  }
  const { lastReplyAt, lastMailedReplyAt, isMailPending, linkRecipient } = conversation
  const isMailed = lastReplyAt !== null && lastReplyAt === lastMailedReplyAt
  const sentences = [
    member.record
      ? `Linked to ${member.record.name}, but the visitor is unverified.`
      : 'This visitor’s name and address are unverified.',
    isMailed
      ? `The last reply ${isMailPending ? 'is being' : 'was'} emailed to ${linkRecipient}.`
      : 'They see your replies on your website.',
  ]
  return <Notice tone="amber" icon="shield-outline" message={sentences.join(' ')} />
}

function MemberNotice({ state: { member } }: NoticeProps): ReactElement | null {
  const business = useBusiness()
  const setUpAction = useSetUpAction('smtp')
  if (member.status === 'missing') {
    return <Notice tone="amber" message="This member was deleted and will not get your replies." />
  }
  if (!hasSmtpConnection(business)) {
    const message = 'Outgoing mail is not set up, so this member will not get your replies.'
    return <Notice tone="amber" message={message} action={setUpAction} />
  }
  if (getReplyMailSender(business) !== undefined) return null
  const message = 'The business has no sender address, so this member will not get your replies.'
  return <Notice tone="amber" message={message} />
}

/** Replaces the composer of an SMS thread in which staff cannot write. */
export function SmsRestrictionNotice({ restriction }: { restriction: string }): ReactElement {
  const setUpAction = useSetUpAction('sms')
  const action = restriction === NO_GATEWAY_REASON ? setUpAction : undefined
  return <Notice tone="amber" message={restriction} action={action} />
}

/** Mails the replies that the customer has not read. Undefined if no mail can be sent. */
function useMailAction(
  { conversation, recipient }: ConversationState,
  label: string,
): ButtonProps | undefined {
  const queueCommand = useQueueCommand()
  if (getReplyMailSender(useBusiness()) === undefined || !recipient) return undefined
  const payload = { conversationId: conversation.id, expectedRecipient: recipient }
  const undo = { message: `Emailing ${recipient}` }
  return { label, onPress: () => queueCommand(mailChatReplies, payload, { undo }) }
}

function useSetUpAction(kind: ConnectionKind): ButtonProps | undefined {
  const navigation = useAppNavigation()
  if (!usePermission('manageConnections')) return undefined
  return { label: 'Set up', onPress: () => navigation.navigate('ConnectionEditor', { kind }) }
}

function Notice(props: ComponentProps<typeof Banner>): ReactElement {
  return (
    <View style={styles.notice}>
      <Banner {...props} />
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
})
