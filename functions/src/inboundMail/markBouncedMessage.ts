import { getMessageCollection, type ThreadMessage } from '@domain/mailThreads/threadMessage'
import type { Transaction } from '@functions/core/database/Transaction'
import { loadMessage } from '@functions/mail/loadMessage'
import { quoteSmtpReply } from '@functions/mail/smtpFailure'
import { getThreadKeyId, threadKeyCollection } from '@functions/mail/threadKeys'
import type { Bounce } from './parsing/parseBounce'

/** Marks the outbound message that `bounce` is about as failed, if the business has it. */
export async function markBouncedMessage(transaction: Transaction, bounce: Bounce): Promise<void> {
  const message = await findBouncedMessage(transaction, bounce)
  if (!message) return
  const earlierFailures = message.deliveryStatus === 'failed' ? message.undeliveredRecipients : []
  const undeliveredRecipients = [...new Set([...message.to, ...message.cc, ...message.bcc])].filter(
    (address) => [...earlierFailures, ...bounce.failedRecipients].includes(address),
  )
  const recipients = undeliveredRecipients.join(', ') || 'a recipient'
  transaction.update(getMessageCollection(message), message.id, {
    deliveryStatus: 'failed',
    deliveryError: `It could not be delivered to ${recipients}.${quoteSmtpReply(bounce.diagnostic)}`,
    undeliveredRecipients,
  })
}

async function findBouncedMessage(
  transaction: Transaction,
  { messageIds }: Bounce,
): Promise<ThreadMessage | undefined> {
  for (const id of messageIds) {
    const key = await transaction.load(
      threadKeyCollection,
      getThreadKeyId(transaction.businessId, id),
    )
    if (!key?.messageId) continue
    const link = { threadKind: key.thread.kind, messageId: key.messageId }
    const message = await loadMessage(transaction, link)
    if (message?.direction === 'out') return message
  }
  return undefined
}
