import {
  getMessageCollection,
  messageLinkSchema,
  type ThreadMessage,
} from '@domain/mailThreads/threadMessage'
import { runTransaction } from '@functions/core/database/runTransaction'
import { buildMessageMail } from './buildMessageMail'
import { loadMessage } from './loadMessage'
import { defineMailDelivery, type DeliveryOutcome } from './mailDelivery'
import { markThreadDelivery } from './markThreadDelivery'
import { saveThreadKey } from './threadKeys'

export const deliverMessageJob = defineMailDelivery({
  kind: 'deliverMailMessage',
  payloadSchema: messageLinkSchema,

  async buildMail(link, { server, businessId }) {
    const message = await runTransaction(server.firestore, businessId, (transaction) =>
      loadMessage(transaction, link),
    )
    return message?.deliveryStatus === 'sending' ? buildMessageMail(server, message) : undefined
  },

  async markRecord(link, transaction, outcome) {
    const message = await loadMessage(transaction, link)
    if (!message) return undefined
    if (outcome.providerMessageId)
      await saveThreadKey(transaction, outcome.providerMessageId, message)
    // A bounce can arrive before the job ends.
    if (outcome.status !== 'bounced' && message.deliveryStatus !== 'sending') return undefined
    const fields = getDeliveryFields(message, outcome)
    const updated = transaction.update(getMessageCollection(message), message.id, fields)
    return outcome.status === 'delayed' ? undefined : markThreadDelivery(transaction, updated)
  },
})

function getDeliveryFields(
  message: ThreadMessage,
  { status, reason, failedRecipients }: DeliveryOutcome,
): Partial<ThreadMessage> {
  if (status === 'sent')
    return { deliveryStatus: 'sent', deliveryError: null, undeliveredRecipients: [] }
  if (status === 'delayed') return { deliveryError: reason }
  const isCumulative = message.deliveryStatus === 'failed' || failedRecipients.length === 0
  const failedAddresses = [
    ...(isCumulative ? message.undeliveredRecipients : []),
    ...failedRecipients,
  ]
  const recipients = [...new Set([...message.to, ...message.cc, ...message.bcc])]
  return {
    deliveryStatus: 'failed',
    deliveryError: reason,
    undeliveredRecipients: recipients.filter((address) => failedAddresses.includes(address)),
  }
}
