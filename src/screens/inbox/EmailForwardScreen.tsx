import type { ReactElement } from 'react'
import { sendEmail } from '@domain/inbox/commands'
import { getReplyAddresses } from '@domain/mail/replyAddresses'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import type { ScreenProps } from '@/navigation/routes'
import { MailEditor } from '@/screens/composer/MailEditor'
import { createId } from '@/services/createId'
import { useBusiness } from '@/store/hooks/useBusiness'
import { createForward } from './forward'
import { useSourceMessage } from './useSourceMessage'

export function EmailForwardScreen({ route }: ScreenProps<'EmailForward'>): ReactElement {
  const business = useBusiness()
  const { record: message, status } = useSourceMessage(route.params.messageId)
  if (!message) return <RecordUnavailableScreen title="Forward" status={status} />

  const { from } = getReplyAddresses(message, business)
  return (
    <MailEditor
      title="Forward"
      draftKey={`emailForward/${message.id}`}
      defaults={{ from, ...createForward(message, business.timeZone) }}
      onSend={(mail, submit) => submit(sendEmail, { ...mail, threadId: createId() })}
    />
  )
}
