import { revertFailure } from '@domain/chat/failedMessages'
import { chatMessageCollection, conversationCollection } from '@domain/chat/records'
import { createPreview } from '@domain/core/values/text'
import type { Transaction } from '@functions/core/database/Transaction'
import { clearFailure } from '@functions/failures/failures'
import type { WebhookResult } from '@functions/webhooks/webhookSource'
import { gatewayMessageQuery } from './queries'
import { getSmsFailureKey, recordSmsFailure } from './recordSmsFailure'
import type { ReportEvent } from './smsEvents'

/** Stores the delivery status of a text message after the gateway accepted it. */
export async function ingestDeliveryReport(
  transaction: Transaction,
  { event, payload }: ReportEvent,
): Promise<WebhookResult> {
  const { businessId, now } = transaction
  const [message] = await transaction.loadQuery(
    gatewayMessageQuery({ businessId, gatewayMessageId: payload.messageId, limit: 1 }),
  )
  if (!message) return { ignored: true }

  if (event === 'sms:failed') {
    const detail = createPreview(payload.reason ?? '') || 'no reason was given'
    const failureReason = `The gateway’s phone could not deliver this: ${detail}`
    await recordSmsFailure(transaction, message, failureReason)
    // The gateway would treat a retry under the same id as a duplicate.
    transaction.update(chatMessageCollection, message.id, { gatewayMessageId: null })
  } else if (message.deliveredAt === null) {
    const changes = { status: 'sent', failureReason: null, deliveredAt: now } as const
    transaction.update(chatMessageCollection, message.id, changes)
    // A text whose submission seemed to fail may have reached the gateway after all.
    const wasFailed = message.status === 'failed'
    if (wasFailed && (await transaction.load(conversationCollection, message.conversationId))) {
      revertFailure(transaction, message)
      await clearFailure(transaction, getSmsFailureKey(message))
    }
  }
  return { collection: chatMessageCollection.name, id: message.id }
}
