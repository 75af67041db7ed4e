import { appendMessage } from '@domain/inbox/appendMessage'
import { emailThreadCollection, type EmailThread, type MailFolder } from '@domain/inbox/records'
import type { MailMessageFields } from '@domain/mail/outgoingMail'
import type { Customer } from '@domain/members/customer'
import { deriveId } from '@functions/core/database/deriveId'
import type { Transaction } from '@functions/core/database/Transaction'

interface FirstMessage {
  id: string
  customer: Customer | null
  fields: MailMessageFields
}

/** Stores a mail that needs no attention in a new thread, with no member, activity or unread mark. */
export function addMessageToFolder(
  transaction: Transaction,
  message: FirstMessage,
  folder: MailFolder,
  receivedAt = transaction.now,
): EmailThread {
  const { id } = createInboxThread(transaction, message)
  // A mail server's clock can be ahead, which would sort the mail after its replies.
  appendMessage(transaction, id, message.id, message.fields, Math.min(receivedAt, transaction.now))
  return transaction.update(emailThreadCollection, id, {
    folder,
    unread: false,
    firstUnansweredAt: null,
  })
}

export function createInboxThread(
  transaction: Transaction,
  { id, customer, fields }: FirstMessage,
): EmailThread {
  const threadId = deriveId(transaction.businessId, 'emailThread', id)
  return transaction.create(emailThreadCollection, threadId, {
    subject: fields.subject ?? '',
    folder: 'inbox',
    unread: true,
    participants: [],
    contactName: customer?.name || fields.fromName,
    contactEmail: customer?.email,
    lastMessageAt: transaction.now,
  })
}
