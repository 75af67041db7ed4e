import { retryMailDelivery } from '@domain/mailThreads/commands'
import { clearFailureMarks, markAnswered } from '@domain/mailThreads/deliveryMarks'
import {
  getThreadLink,
  MESSAGE_COLLECTIONS,
  type ThreadMessage,
} from '@domain/mailThreads/threadMessage'
import { correctAddresses } from '@domain/tickets/customerAddress'
import type { Ticket } from '@domain/tickets/records'
import { handleCommand } from '@functions/core/commands/handlers'
import { queueJob } from '@functions/core/jobs/job'
import { clearFailure } from '@functions/failures/failures'
import { deliverMessageJob } from './deliverMessageJob'
import { loadCurrentThread } from './loadCurrentThread'
import { queueMessageDelivery } from './queueMessageDelivery'

export const retryDeliveryHandler = handleCommand(
  retryMailDelivery,
  async ({ threadKind, messageId, recipients }, { transaction, previous }) => {
    const collection = MESSAGE_COLLECTIONS[threadKind]
    const threadLink = getThreadLink(transaction.get(collection, messageId))
    const current = await loadCurrentThread(transaction, threadLink)
    if (!recipients && current && 'formerCustomerEmails' in current.thread) {
      const corrected = correctRecipients(transaction.get(collection, messageId), current.thread)
      transaction.update(collection, messageId, corrected)
    }
    const message = transaction.get(collection, messageId)
    // A reply that was held has no headers yet.
    if (message.internetMessageId === null) await queueMessageDelivery(transaction, message)
    else queueJob(transaction, deliverMessageJob, { threadKind, messageId })

    if (!current || message.kind !== 'normal') return
    clearFailureMarks(transaction, current.link, [messageId])
    await clearFailure(transaction, { link: current.link, partId: messageId })
    if (current.link.id !== threadLink.id) return
    // A readdressed reply answers the people for whom it was first meant.
    const to = [...message.to, ...previous.get(collection, messageId).to]
    markAnswered(transaction, { ...message, to })
  },
)

/** A retry that names no recipients goes to the address that the ticket shows. */
function correctRecipients(message: ThreadMessage, ticket: Ticket): Partial<ThreadMessage> {
  return {
    to: correctAddresses(message.to, ticket),
    cc: correctAddresses(message.cc, ticket),
    undeliveredRecipients: correctAddresses(message.undeliveredRecipients, ticket),
  }
}
