import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { formatThreadSubject } from '@domain/inbox/labels'
import { emailMessagesQuery } from '@domain/inbox/queries'
import { emailThreadCollection, type EmailMessage } from '@domain/inbox/records'
import { Divider } from '@/components/Divider'
import type { EmptyStateProps } from '@/components/EmptyState'
import { RecordList } from '@/components/RecordList'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import { Screen } from '@/components/Screen'
import { Text } from '@/components/Text'
import type { ScreenProps } from '@/navigation/routes'
import { MailMessageCard } from '@/screens/mail/MailMessageCard'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useRecord } from '@/store/hooks/useRecord'
import { useRecordList } from '@/store/hooks/useRecordList'
import { spacing } from '@/theme'
import { INBOX_FILTERS } from './inboxFilters'
import { MessageMenuButton } from './MessageMenuButton'
import { ReplyBar } from './ReplyBar'
import { ThreadHeaderActions } from './ThreadHeaderActions'
import { useMarkAsRead } from './useMarkAsRead'

const NO_MESSAGES: EmptyStateProps = {
  icon: 'mail-outline',
  title: 'No messages',
  explanation: 'This conversation has no messages any more.',
}

function renderMessage(message: EmailMessage): ReactElement {
  return <MailMessageCard message={message} action={<MessageMenuButton message={message} />} />
}

export function EmailThreadScreen({ route }: ScreenProps<'EmailThread'>): ReactElement {
  const threadId = route.params.id
  const businessId = useBusiness().id
  const { record: thread, status } = useRecord(emailThreadCollection, threadId)
  const messages = useRecordList(emailMessagesQuery({ businessId, threadId }))
  useMarkAsRead(thread, messages.records[0])
  if (!thread) return <RecordUnavailableScreen title="Email" status={status} />

  const replyTarget = messages.records.find(({ kind }) => kind === 'normal') ?? messages.records[0]
  return (
    <Screen
      title={INBOX_FILTERS[thread.folder].label}
      actions={<ThreadHeaderActions thread={thread} />}
    >
      <Text role="heading" variant="subheading" numberOfLines={3} selectable style={styles.subject}>
        {formatThreadSubject(thread)}
      </Text>
      <Divider />
      <RecordList
        list={messages}
        renderRow={renderMessage}
        empty={NO_MESSAGES}
        // A single message is read from its top.
        isInverted={messages.records.length > 1}
      />
      {replyTarget && <ReplyBar message={replyTarget} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  subject: { flexShrink: 0, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
})
