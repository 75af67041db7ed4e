import { chatMessageCollection } from '@domain/chat/records'
import { createPreview } from '@domain/core/values/text'
import type { Transaction } from '@functions/core/database/Transaction'
import type { WebhookResult } from '@functions/webhooks/webhookSource'
import { gatewayMessageQuery } from './queries'
import { recordSmsFailure } from './recordSmsFailure'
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
  }
  return { collection: chatMessageCollection.name, id: message.id }
}
