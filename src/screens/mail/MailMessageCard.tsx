import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { listVisibleAttachmentIds } from '@domain/mail/records'
import type { ThreadMessage } from '@domain/mailThreads/threadMessage'
import { Card } from '@/components/Card'
import { AttachmentList } from '@/screens/attachments/AttachmentList'
import { tones, type Tone } from '@/theme'
import { DeliveryState } from './DeliveryState'
import { MessageBody } from './MessageBody'
import { MessageHeader } from './MessageHeader'

const EDGE_TONES: Record<ThreadMessage['direction'], Tone | undefined> = {
  in: undefined,
  out: 'blue',
  note: 'amber',
}

interface MailMessageCardProps {
  message: ThreadMessage
  /** An `IconButton` at the end of the header. */
  action?: ReactNode
}

/** One message of a ticket or of an inbox thread. */
export function MailMessageCard({ message, action }: MailMessageCardProps): ReactElement {
  return (
    <Card edge={EDGE_TONES[message.direction]} style={message.direction === 'note' && styles.note}>
      <MessageHeader message={message} action={action} />
      <MessageBody message={message} />
      <AttachmentList attachmentIds={listVisibleAttachmentIds(message)} />
      {message.direction !== 'in' && <DeliveryState message={message} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  note: { backgroundColor: tones.amber.tint },
})
