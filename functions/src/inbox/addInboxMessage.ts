import { appendMessage } from '@domain/inbox/appendMessage'
import { emailThreadCollection, type EmailThread } from '@domain/inbox/records'
import { listMemberEmails } from '@domain/members/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { createInboxThread } from '@functions/mail/addMessageToFolder'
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
  const threadId = existingThreadId ?? createInboxThread(transaction, message).id
  appendMessage(transaction, threadId, id, fields)
  if (fields.kind !== 'autoReply') {
    transaction.update(emailThreadCollection, threadId, { folder: 'inbox', unread: true })
  }
  if (fields.kind === 'normal') {
    transaction.update(emailThreadCollection, threadId, { lastReceivedAt: transaction.now })
    const member = await linkThreadMember(transaction, threadId)
    if (customer && member && listMemberEmails(member).includes(customer.email)) {
      await resolveMember(transaction, customer, transaction.now)
    }
  }
  return transaction.get(emailThreadCollection, threadId)
}
