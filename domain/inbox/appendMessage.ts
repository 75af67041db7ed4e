import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import { createPreview } from '@domain/core/values/text'
import type { MailMessageFields } from '@domain/mail/outgoingMail'
import { listVisibleAttachmentIds } from '@domain/mail/records'
import { emailMessageCollection, emailThreadCollection, type EmailThread } from './records'

const MAX_PARTICIPANT_COUNT = 50

/** Creates the message, and updates the summary that its thread's list row shows. */
export function appendMessage(
  records: ChangeSet,
  threadId: string,
  messageId: string,
  fields: MailMessageFields,
): EmailThread {
  const thread = records.get(emailThreadCollection, threadId)
  const message = records.create(emailMessageCollection, messageId, { ...fields, threadId })
  const { senderAddresses } = records.getBusiness()
  const addresses = [message.replyTo ?? message.from, ...message.to, ...message.cc].filter(
    (address) => address !== '' && !senderAddresses.includes(address),
  )
  const participants = [...new Set([...thread.participants, ...addresses])]
  return records.update(emailThreadCollection, threadId, {
    participants: participants.slice(0, MAX_PARTICIPANT_COUNT),
    preview: createPreview(message.replyText || message.body),
    messageCount: thread.messageCount + 1,
    hasAttachments: thread.hasAttachments || listVisibleAttachmentIds(message).length > 0,
    lastMessageKind: message.kind,
    lastMessageAt: records.now,
  })
}
