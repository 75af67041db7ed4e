import { z } from 'zod'
import { parseOrRefuse } from '@domain/core/refusal'
import { deriveId } from '@functions/core/database/deriveId'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { Transaction } from '@functions/core/database/Transaction'
import { parseJsonBody } from '@functions/core/http/parseJsonBody'
import { verifySignature } from '@functions/core/security/signature'
import type { WebhookResult, WebhookSource } from '@functions/webhooks/webhookSource'
import { ingestDeliveryReport } from './ingestDeliveryReport'
import { ingestMmsContent, ingestMmsHeader } from './ingestMms'
import { ingestSms } from './ingestSms'
import { SMS_EVENT_NAMES, smsEventSchema } from './smsEvents'

/** An MMS event holds its files in base64. */
const MAX_BODY_BYTES = 10 * 1024 * 1024

const envelopeSchema = z.object({ event: z.string().max(100) })

export const smsSource: WebhookSource = {
  kind: 'sms',
  maxBodyBytes: MAX_BODY_BYTES,
  // The timestamp's age is not checked: a replay has no effect, and the phone's clock may be wrong.
  verify({ body, getHeader }, secret) {
    const signedContent = Buffer.concat([body, Buffer.from(getHeader('X-Timestamp') ?? '')])
    return verifySignature(secret, signedContent, getHeader('X-Signature'), 'hex')
  },
  async ingest(request, server, businessId) {
    const data = parseJsonBody(request.body)
    const isKnown = SMS_EVENT_NAMES.includes(parseOrRefuse(envelopeSchema, data).event)
    if (!isKnown) return { ignored: true }
    const event = parseOrRefuse(smsEventSchema, data)
    if (event.event === 'mms:downloaded') return ingestMmsContent(server, businessId, event)
    return runTransaction(server.firestore, businessId, (transaction) =>
      ingestEvent(transaction, event),
    )
  },
}

async function ingestEvent(
  transaction: Transaction,
  event: z.infer<typeof smsEventSchema>,
): Promise<WebhookResult> {
  switch (event.event) {
    case 'sms:received': {
      const { message: text } = event.payload
      if (text === '') return { ignored: true }
      const id = deriveId(transaction.businessId, 'sms', event.id)
      return ingestSms(transaction, event, { id, text, attachmentIds: [] })
    }
    case 'sms:delivered':
    case 'sms:failed':
      return ingestDeliveryReport(transaction, event)
    default:
      return ingestMmsHeader(transaction, event)
  }
}
