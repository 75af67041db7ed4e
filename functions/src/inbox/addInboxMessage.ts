import { appendMessage } from '@domain/inbox/appendMessage'
import { emailThreadCollection, type EmailThread } from '@domain/inbox/records'
import { deriveId } from '@functions/core/database/deriveId'
import type { Transaction } from '@functions/core/database/Transaction'
import { resolveMember } from '@functions/members/resolveMember'
import type { InboundTicketMessage } from '@functions/tickets/openTicket'
import { linkThreadMember } from './linkThreadMember'

/** Stores an inbound message in the loaded thread `threadId`, or in a new thread. */
export async function addInboxMessage(
  transaction: Transaction,
  message: InboundTicketMessage,
  existingThreadId: string | undefined,
): Promise<EmailThread> {
  const { id, customer, fields } = message
  const threadId = existingThreadId ?? createThread(transaction, message).id
  appendMessage(transaction, threadId, id, fields)
  if (fields.kind !== 'autoReply') {
    transaction.update(emailThreadCollection, threadId, { folder: 'inbox', unread: true })
  }
  if (fields.kind === 'normal') {
    transaction.update(emailThreadCollection, threadId, { lastReceivedAt: transaction.now })
    const member = await linkThreadMember(transaction, threadId)
    if (customer && customer.email === member?.email) {
      await resolveMember(transaction, customer, transaction.now)
    }
  }
  return transaction.get(emailThreadCollection, threadId)
}

/** Stores spam as a thread of its own in Trash, with no member, activity or unread mark. */
export function addTrashMessage(
  transaction: Transaction,
  message: InboundTicketMessage,
): EmailThread {
  const { id } = createThread(transaction, message)
  appendMessage(transaction, id, message.id, message.fields)
  return transaction.update(emailThreadCollection, id, {
    folder: 'trash',
    unread: false,
    firstUnansweredAt: null,
  })
}

function createThread(
  transaction: Transaction,
  { id, customer, fields }: InboundTicketMessage,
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
