import { useCallback, type ReactElement } from 'react'
import { formatThreadSubject } from '@domain/inbox/labels'
import { emailMessagesQuery } from '@domain/inbox/queries'
import { emailThreadCollection, type EmailMessage, type EmailThread } from '@domain/inbox/records'
import { createReplySubject } from '@domain/mail/outgoingMail'
import { getReplyAddresses } from '@domain/mail/replyAddresses'
import type { EmptyStateProps } from '@/components/EmptyState'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import { Screen } from '@/components/Screen'
import { Text } from '@/components/Text'
import type { ScreenProps } from '@/navigation/routes'
import { MissingThreadScreen } from '@/screens/composer/MissingThreadScreen'
import { useAnsweredMessage, useIsDraftWaiting } from '@/screens/composer/useAnsweredMessage'
import { useThreadReply } from '@/screens/composer/useThreadReply'
import { MailMessageCard } from '@/screens/mail/MailMessageCard'
import { useSeenCount } from '@/screens/mail/seenCounts'
import { ThreadLayout } from '@/screens/mail/ThreadLayout'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useRecord } from '@/store/hooks/useRecord'
import { useRecordList, type ListState } from '@/store/hooks/useRecordList'
import { EmailComposer } from './EmailComposer'
import { INBOX_FILTERS } from './inboxFilters'
import { MessageMenuButton } from './MessageMenuButton'
import { ThreadHeaderActions } from './ThreadHeaderActions'
import { useMarkAsRead } from './useMarkAsRead'
import { useMessageActions } from './useMessageActions'
import { useReplyDraftKey } from './useReplyDraftKey'

const NO_MESSAGES: EmptyStateProps = {
  icon: 'mail-outline',
  title: 'No messages',
  explanation: 'This conversation has no messages any more.',
}

export function EmailThreadScreen({ route }: ScreenProps<'EmailThread'>): ReactElement {
  const threadId = route.params.id
  const businessId = useBusiness().id
  const { record: thread, status } = useRecord(emailThreadCollection, threadId)
  const messages = useRecordList(emailMessagesQuery({ businessId, threadId }))
  const { draftKey } = useReplyDraftKey(threadId)
  const isDraftWaiting = useIsDraftWaiting(draftKey, messages)
  useMarkAsRead(thread, messages.records)
  if (!thread) {
    return (
      <MissingThreadScreen title="Email" status={status} threadId={threadId} draftKey={draftKey} />
    )
  }
  if (isDraftWaiting) return <RecordUnavailableScreen title="Email" status="loading" />
  return <ThreadView key={draftKey} thread={thread} messages={messages} />
}

interface ThreadViewProps {
  thread: EmailThread
  messages: ListState<EmailMessage>
}

function ThreadView({ thread, messages }: ThreadViewProps): ReactElement {
  const business = useBusiness()
  const { draftKey, isToAll } = useReplyDraftKey(thread.id)
  const seenCount = useSeenCount(emailThreadCollection, thread, messages.records)
  const answeredMessage = useAnsweredMessage(draftKey, messages.records) ?? messages.records[0]
  const { from, to, cc } = answeredMessage
    ? getReplyAddresses(answeredMessage, business)
    : { from: business.senderAddresses[0], to: thread.participants.slice(0, 1), cc: [] }
  const reply = useThreadReply({
    link: { kind: 'email', id: thread.id },
    draftKey,
    messages,
    defaults: {
      from,
      to,
      cc: isToAll ? cc : [],
      subject: createReplySubject(thread.subject),
      parentMessageId: answeredMessage?.id,
      lastSeenMessageCount: seenCount,
    },
  })
  const listActions = useMessageActions(reply.addressReply)
  const renderMessage = useCallback(
    (message: EmailMessage) => (
      <MailMessageCard
        message={message}
        action={<MessageMenuButton actions={listActions(message)} />}
      />
    ),
    [listActions],
  )
  // The composer itself is the first action, Reply.
  const [, ...tools] = answeredMessage ? listActions(answeredMessage) : []

  return (
    <Screen
      title={INBOX_FILTERS[thread.folder].label}
      actions={<ThreadHeaderActions thread={thread} seenCount={seenCount} />}
    >
      <ThreadLayout
        threadId={thread.id}
        summary={
          <Text role="heading" variant="subheading" selectable>
            {formatThreadSubject(thread)}
          </Text>
        }
        messages={messages}
        renderMessage={renderMessage}
        empty={NO_MESSAGES}
        composer={
          <EmailComposer thread={thread} messages={messages.records} reply={reply} tools={tools} />
        }
      />
    </Screen>
  )
}
