import { verifySignature } from '@functions/core/security/signature'
import type { WebhookSource } from '@functions/webhooks/webhookSource'
import { ingestMail, MAX_MAIL_BYTES } from './ingestMail'

export const emailSource: WebhookSource = {
  kind: 'email',
  maxBodyBytes: MAX_MAIL_BYTES,
  verify: ({ body, getHeader }, secret) =>
    verifySignature(secret, body, getHeader('X-Tilldesk-Signature')),
  ingest: ({ body }, server, businessId) => ingestMail(server, businessId, body),
}
