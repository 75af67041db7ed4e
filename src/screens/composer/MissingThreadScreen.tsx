import type { ReactElement } from 'react'
import { idSchema } from '@domain/core/values/ids'
import { replyToTicket } from '@domain/tickets/messageCommands'
import { ticketMessageCollection } from '@domain/tickets/records'
import { Banner } from '@/components/Banner'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import { UnsavedRecordScreen } from '@/screens/outbox/UnsavedRecordScreen'
import { confirmAction, type Confirmation } from '@/services/notices'
import { useRecord, type UnavailableStatus } from '@/store/hooks/useRecord'
import { useRetainedDraft } from '@/store/hooks/useRetainedDraft'
import { MailEditor } from './MailEditor'
import { sendNewEmail, type SendMail } from './useMailForm'

const ORDER_ACTION_CONFIRMATION: Confirmation = {
  title: 'Send the reply alone?',
  message: 'The refund or cancellation that you chose for this reply will not be made.',
  confirmLabel: 'Send',
}

interface MissingThreadScreenProps {
  title: string
  status: UnavailableStatus
  threadId: string
  draftKey: string
}

/** Stands in for a thread that was deleted or converted. Its unsent reply can still be finished. */
export function MissingThreadScreen(props: MissingThreadScreenProps): ReactElement {
  const { title, status, threadId, draftKey } = props
  const draft = useRetainedDraft(draftKey)
  // A message keeps its id when it moves to a ticket.
  const parentId = idSchema.safeParse(draft?.values.parentMessageId).data
  const parent = useRecord(ticketMessageCollection, parentId)
  if (status !== 'missing' || !draft)
    return <UnsavedRecordScreen title={title} recordId={threadId} status={status} hasOwnEditor />
  if (parent.status === 'loading') return <RecordUnavailableScreen title={title} status="loading" />

  const ticketId = parent.record?.ticketId
  const isConverted = ticketId !== undefined && ticketId !== threadId
  const message = isConverted
    ? 'This conversation is now a ticket. Your reply goes there.'
    : 'This conversation no longer exists. You can send your reply as a new email.'

  const sendReply: SendMail = async ({ orderAction, ...mail }, submit) => {
    if (orderAction && !(await confirmAction(ORDER_ACTION_CONFIRMATION))) return
    if (isConverted) await submit(replyToTicket, { ...mail, ticketId })
    else await sendNewEmail(mail, submit)
  }

  return (
    <MailEditor
      key={String(isConverted)}
      title="Unsent reply"
      draftKey={draftKey}
      defaults={{}}
      hasSubject={!isConverted}
      notice={<Banner tone="amber" message={message} />}
      onSend={sendReply}
    />
  )
}
