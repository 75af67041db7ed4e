import type { ReactElement } from 'react'
import { emailMessageCollection } from '@domain/inbox/records'
import { getReplyAddresses } from '@domain/mail/replyAddresses'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import type { ScreenProps } from '@/navigation/routes'
import { MailEditor } from '@/screens/composer/MailEditor'
import { sendNewEmail } from '@/screens/composer/useMailForm'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useEditedRecord } from '@/store/hooks/useEditedRecord'
import { createForward } from './forward'

export function EmailForwardScreen({ route }: ScreenProps<'EmailForward'>): ReactElement {
  const business = useBusiness()
  const { messageId } = route.params
  const draftKey = `emailForward/${messageId}`
  const { record: message, unavailableStatus } = useEditedRecord(
    emailMessageCollection,
    messageId,
    draftKey,
  )
  if (unavailableStatus)
    return <RecordUnavailableScreen title="Forward" status={unavailableStatus} />

  const defaults = message && {
    from: getReplyAddresses(message, business).from,
    ...createForward(message, business.timeZone),
  }
  return (
    <MailEditor
      title="Forward"
      draftKey={draftKey}
      defaults={defaults ?? {}}
      onSend={sendNewEmail}
    />
  )
}
