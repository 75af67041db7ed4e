import { z } from 'zod'
import { parseOrRefuse, Refusal } from '@domain/core/refusal'
import type { Transaction } from '@functions/core/database/Transaction'
import { parseJsonBody } from '@functions/core/http/parseJsonBody'
import { verifySignature } from '@functions/core/security/signature'
import {
  defineTransactionalSource,
  MAX_JSON_WEBHOOK_BYTES,
  type WebhookResult,
  type WebhookSource,
} from './webhookSource'

/** Stores one `type` of event of Tilldesk's own storefront format. */
export interface StorefrontEventHandler<Event = unknown> {
  type: string
  schema: z.ZodType<Event>
  ingest(event: Event, transaction: Transaction): Promise<WebhookResult>
}

export function defineStorefrontEventHandler<Event>(
  handler: StorefrontEventHandler<Event>,
): StorefrontEventHandler<Event> {
  return handler
}

const envelopeSchema = z.object({ type: z.string().max(100) })

export function createStorefrontSource(handlers: StorefrontEventHandler[]): WebhookSource {
  return defineTransactionalSource({
    kind: 'storefront',
    maxBodyBytes: MAX_JSON_WEBHOOK_BYTES,
    verify: (request, secret) =>
      verifySignature(secret, request.body, request.getHeader('X-Tilldesk-Signature')),
    parse(request) {
      const data = parseJsonBody(request.body)
      const { type } = parseOrRefuse(envelopeSchema, data)
      const handler = handlers.find((candidate) => candidate.type === type)
      if (!handler) {
        const types = handlers.map((candidate) => candidate.type).join(', ')
        throw new Refusal('invalid-argument', `type: Expected one of ${types} (received "${type}")`)
      }
      const event = parseOrRefuse(handler.schema, data)
      return (transaction) => handler.ingest(event, transaction)
    },
  })
}

declare module '@functions/core/area' {
  interface ServerArea {
    storefrontEventHandlers?: StorefrontEventHandler[]
  }
}
