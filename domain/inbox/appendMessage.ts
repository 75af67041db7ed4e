import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import { createPreview } from '@domain/core/values/text'
import type { MailMessageFields } from '@domain/mail/outgoingMail'
import { listVisibleAttachmentIds } from '@domain/mail/records'
import {
  countMessage,
  getAnsweredFields,
  getNextMessageFields,
  hasUnseenMessages,
} from '@domain/mail/threadProgress'
import { emailMessageCollection, emailThreadCollection, type EmailMessage } from './records'

const MAX_PARTICIPANT_COUNT = 50

/** Creates and numbers a message, and updates the summary that its thread's list row shows. */
export function appendMessage(
  records: ChangeSet,
  threadId: string,
  messageId: string,
  fields: MailMessageFields,
  createdAt = records.now,
): EmailMessage {
  const thread = records.get(emailThreadCollection, threadId)
  const messageFields = { ...fields, ...getNextMessageFields(thread), threadId }
  const message = records.create(emailMessageCollection, messageId, messageFields, createdAt)
  const { senderAddresses } = records.getBusiness()
  const addresses = [message.replyTo ?? message.from, ...message.to, ...message.cc].filter(
    (address) => address !== '' && !senderAddresses.includes(address),
  )
  const participants = [...new Set([...thread.participants, ...addresses])]
  records.update(emailThreadCollection, threadId, {
    ...countMessage(thread, message),
    participants: participants.slice(0, MAX_PARTICIPANT_COUNT),
    hasAttachments: thread.hasAttachments || listVisibleAttachmentIds(message).length > 0,
  })
  const isOwnAutomaticMail = message.direction === 'out' && message.kind !== 'normal'
  if (isOwnAutomaticMail) return message
  records.update(emailThreadCollection, threadId, {
    preview: createPreview(message.replyText || message.body),
    lastMessageKind: message.kind,
    lastMessageAt: createdAt,
  })
  return message
}

/** Ends the contact's wait, unless someone has written since `reply`. */
export function markThreadAnswered(records: ChangeSet, reply: EmailMessage): void {
  const thread = records.get(emailThreadCollection, reply.threadId)
  if (hasUnseenMessages(thread, reply.number ?? 0, reply.authorId)) return
  records.update(emailThreadCollection, thread.id, {
    ...getAnsweredFields(thread, reply, thread.contactEmail),
    unread: false,
  })
}
