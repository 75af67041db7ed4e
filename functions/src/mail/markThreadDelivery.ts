import { listPendingRecipients } from '@domain/mail/records'
import { clearFailureMarks, markDeliveryFailed } from '@domain/mailThreads/deliveryMarks'
import { getThreadLink, type ThreadMessage } from '@domain/mailThreads/threadMessage'
import type { Transaction } from '@functions/core/database/Transaction'
import type { FailureSubject } from '@functions/failures/failures'
import { correctFirstReply } from './correctFirstReply'
import { queueMessageDeletion } from './deleteThreadMessages'
import { loadCurrentThread, type CurrentThread } from './loadCurrentThread'
import { loadMessage } from './loadMessage'

/** Updates the thread of a message that was sent or has failed, and names that failure. */
export async function markThreadDelivery(
  transaction: Transaction,
  message: ThreadMessage,
): Promise<FailureSubject | undefined> {
  const current = await loadCurrentThread(transaction, getThreadLink(message))
  const isAutomatic = message.kind !== 'normal'
  // Each branch writes the thread, and so conflicts with a deletion that waits for this delivery.
  if (!current) queueMessageDeletion(transaction, getThreadLink(message))
  else if (isAutomatic) clearFailureMarks(transaction, current.link, [message.id])
  else if (message.deliveryStatus === 'failed')
    markDeliveryFailed(transaction, current.link, message)
  else await clearSupersededFailures(transaction, current, message)
  if (isAutomatic) return undefined
  if (current?.link.kind === 'ticket')
    await correctFirstReply(transaction, current.link.id, message)
  return {
    link: current?.link ?? getThreadLink(message),
    partId: message.id,
    title: `Email “${message.subject}” was not delivered`,
    authorId: message.authorId,
  }
}

/** Removes the mark of a failure whose recipients `sent` has reached. Its author's notice stays. */
async function clearSupersededFailures(
  transaction: Transaction,
  { link, thread }: CurrentThread,
  sent: ThreadMessage,
): Promise<void> {
  const reachedAddresses = [...sent.to, ...sent.cc, ...sent.bcc]
  if ('formerCustomerEmails' in thread && reachedAddresses.includes(thread.customerEmail ?? '')) {
    reachedAddresses.push(...thread.formerCustomerEmails)
  }
  const supersededIds: string[] = []
  for (const messageId of thread.failedMessageIds) {
    const failed = await loadMessage(transaction, { threadKind: link.kind, messageId })
    const recipients = failed ? listPendingRecipients(failed) : []
    if (recipients.every((address) => reachedAddresses.includes(address))) {
      supersededIds.push(messageId)
    }
  }
  clearFailureMarks(transaction, link, supersededIds)
}
