import { useState } from 'react'
import { emailMessageCollection, type EmailMessage } from '@domain/inbox/records'
import { useRecord, type RecordState } from '@/store/hooks/useRecord'

/** The message that is being forwarded. It is kept if it is deleted or moved. */
export function useSourceMessage(messageId: string): RecordState<EmailMessage> {
  const current = useRecord(emailMessageCollection, messageId)
  const [record, setRecord] = useState(current.record)
  if (!record && current.record) setRecord(current.record)
  return record ? { record, status: 'ready' } : current
}
