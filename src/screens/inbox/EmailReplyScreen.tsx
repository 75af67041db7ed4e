import type { ReactElement } from 'react'
import { replyToEmail } from '@domain/inbox/commands'
import { emailMessagesQuery } from '@domain/inbox/queries'
import { emailThreadCollection } from '@domain/inbox/records'
import { getReplyAddresses } from '@domain/mail/replyAddresses'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import { Section } from '@/components/Section'
import type { ScreenProps } from '@/navigation/routes'
import { ReplyComposer } from '@/screens/composer/ReplyComposer'
import { MailMessageCard } from '@/screens/mail/MailMessageCard'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useRecord } from '@/store/hooks/useRecord'
import { useRecordList } from '@/store/hooks/useRecordList'
import { getReplyDraftKey } from './useReplyActions'
import { useSourceMessage } from './useSourceMessage'

export function EmailReplyScreen({ route }: ScreenProps<'EmailReply'>): ReactElement {
  const { threadId, messageId, isToAll } = route.params
  const business = useBusiness()
  const thread = useRecord(emailThreadCollection, threadId).record
  const messages = useRecordList(emailMessagesQuery({ businessId: business.id, threadId }))
  const { record: message, status } = useSourceMessage(messageId)
  const title = isToAll ? 'Reply all' : 'Reply'
  if (!message) return <RecordUnavailableScreen title={title} status={status} />

  const { from, to, cc } = getReplyAddresses(message, business)
  const isToContact = thread !== undefined && thread.contactEmail === to[0]
  return (
    <ReplyComposer
      title={title}
      draftKey={getReplyDraftKey(threadId, isToAll)}
      initialValues={{ from, to, cc: isToAll ? cc : [] }}
      customerName={isToContact ? thread.contactName : message.fromName}
      thread={messages}
      footer={
        <Section title="Replying to">
          <MailMessageCard message={message} />
        </Section>
      }
      onSend={(mail, submit) => submit(replyToEmail, { ...mail, threadId })}
    />
  )
}
