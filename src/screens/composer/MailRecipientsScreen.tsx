import type { ReactElement } from 'react'
import { retryMailDelivery } from '@domain/mailThreads/commands'
import {
  getMessageLink,
  getThreadLink,
  MESSAGE_COLLECTIONS,
  type ThreadMessage,
} from '@domain/mailThreads/threadMessage'
import { Banner } from '@/components/Banner'
import { EditorScreen } from '@/components/EditorScreen'
import { INPUT_PRESETS, TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { Text } from '@/components/Text'
import type { ScreenProps } from '@/navigation/routes'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useCurrentRecipients } from '@/screens/mail/useCurrentRecipients'
import { UnsavedRecordScreen } from '@/screens/outbox/UnsavedRecordScreen'
import { useRecord } from '@/store/hooks/useRecord'
import { recipientFieldsSchema } from './composerForm'

const TITLE = 'Change recipients'

export function MailRecipientsScreen({ route }: ScreenProps<'MailRecipients'>): ReactElement {
  const { threadKind, messageId } = route.params
  const { record, status } = useRecord(MESSAGE_COLLECTIONS[threadKind], messageId)
  if (!record) return <UnsavedRecordScreen recordId={messageId} title={TITLE} status={status} />
  return <RecipientsForm message={record} />
}

function RecipientsForm({ message }: { message: ThreadMessage }): ReactElement {
  const navigation = useAppNavigation()
  const { to, cc, bcc } = useCurrentRecipients(message)
  const draft = useDraftForm(`mailRecipients/${message.id}`, recipientFieldsSchema, {
    to: to.join(', '),
    cc: cc.join(', '),
    bcc: bcc.join(', '),
  })
  const fieldProps = { control: draft.form.control, ...INPUT_PRESETS.email }

  const sendMessage = draft.form.handleSubmit(async (recipients) => {
    await draft.submitCommand(retryMailDelivery, {
      ...getMessageLink(message),
      threadId: getThreadLink(message).id,
      recipients,
    })
    navigation.goBack()
  })

  return (
    <EditorScreen title={TITLE} submitLabel="Send" draft={draft} onSubmit={sendMessage}>
      {message.deliveryError !== null && <Banner tone="red" message={message.deliveryError} />}
      <TextField {...fieldProps} name="to" label="To" autoFocus />
      <TextField {...fieldProps} name="cc" label="Cc" />
      <TextField {...fieldProps} name="bcc" label="Bcc" />
      <Text color="secondary">Anyone who has already received it does not get it again.</Text>
    </EditorScreen>
  )
}
