import { consumeTransferQuota } from '@functions/core/limits/transferQuota'
import { verifySignature } from '@functions/core/security/signature'
import type { WebhookSource } from '@functions/webhooks/webhookSource'
import { ingestMail, MAX_MAIL_BYTES } from './ingestMail'

/** The rate limit alone bounds smaller mail, which then needs no further round trip. */
const MIN_COUNTED_BYTES = 100 * 1024

export const emailSource: WebhookSource = {
  kind: 'email',
  maxBodyBytes: MAX_MAIL_BYTES,
  verify: ({ body, getHeader }, secret) =>
    verifySignature(secret, body, getHeader('X-Tilldesk-Signature')),
  async ingest({ body }, server, businessId) {
    if (body.length >= MIN_COUNTED_BYTES) {
      await consumeTransferQuota(server.firestore, businessId, 'webhookMail', body.length)
    }
    return ingestMail(server, businessId, body)
  },
}
