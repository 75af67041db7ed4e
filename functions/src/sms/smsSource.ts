import { z } from 'zod'
import { parseOrRefuse } from '@domain/core/refusal'
import { runTransaction } from '@functions/core/database/runTransaction'
import { parseJsonBody } from '@functions/core/http/parseJsonBody'
import { verifySignature } from '@functions/core/security/signature'
import type { WebhookSource } from '@functions/webhooks/webhookSource'
import { ingestDeliveryReport } from './ingestDeliveryReport'
import { ingestSms } from './ingestSms'
import { SMS_EVENT_NAMES, smsEventSchema } from './smsEvents'

const MAX_BODY_BYTES = 64 * 1024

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
    return runTransaction(server.firestore, businessId, (transaction) =>
      event.event === 'sms:received'
        ? ingestSms(transaction, event)
        : ingestDeliveryReport(transaction, event),
    )
  },
}
