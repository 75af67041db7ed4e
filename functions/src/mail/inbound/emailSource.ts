import { verifySignature } from '../../security/signature'
import type { WebhookSource } from '../../webhooks/webhookSource'
import { ingestMail, MAX_MAIL_BYTES } from './ingestMail'

export const emailSource: WebhookSource = {
  kind: 'email',
  maxBodyBytes: MAX_MAIL_BYTES,
  verify: ({ body, getHeader }, secret) =>
    verifySignature(secret, body, getHeader('X-Tilldesk-Signature')),
  ingest: ({ body }, server, businessId) => ingestMail(server, businessId, body),
}
