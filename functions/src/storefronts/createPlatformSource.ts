import type { z } from 'zod'
import { parseOrRefuse, Refusal } from '@domain/core/refusal'
import type { StorefrontKind } from '@domain/orders/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { verifySignature } from '@functions/core/security/signature'
import {
  defineTransactionalSource,
  type WebhookResult,
  type WebhookSource,
} from '@functions/webhooks/webhookSource'
import { parsePlatformJson } from './platformFields'

/** A Shopify order repeats each line in its fulfilments and refunds, at about 2 KB a copy. */
const MAX_BODY_BYTES = 4 * 1024 * 1024

interface TopicHandler<Event = unknown> {
  topics: string[]
  /** Converts the platform's body to an event, or to null if there is nothing to store. */
  schema: z.ZodType<Event | null>
  ingest(transaction: Transaction, event: Event): Promise<WebhookResult>
}

export function handleTopics<Event>(
  topics: string[],
  schema: z.ZodType<Event | null>,
  ingest: (transaction: Transaction, event: Event) => Promise<WebhookResult>,
): TopicHandler<Event> {
  return { topics, schema, ingest }
}

interface Platform extends Pick<WebhookSource, 'isPing'> {
  kind: StorefrontKind
  signatureHeader: string
  topicHeader: string
  handlers: TopicHandler[]
  /** The message for the owner if the platform sent an error in place of the event. */
  describeErrorBody?(body: unknown): string | undefined
}

/** The webhook of a commerce platform that names each body's topic in a header. */
export function createPlatformSource(platform: Platform): WebhookSource {
  const { kind, isPing, signatureHeader, topicHeader, handlers } = platform
  return defineTransactionalSource({
    kind,
    isPing,
    maxBodyBytes: MAX_BODY_BYTES,
    verify: (request, secret) =>
      verifySignature(secret, request.body, request.getHeader(signatureHeader)),
    parse(request) {
      const topic = request.getHeader(topicHeader)
      if (!topic) throw new Refusal('invalid-argument', `The ${topicHeader} header is missing`)
      const handler = handlers.find(({ topics }) => topics.includes(topic))
      if (!handler) return () => ({ ignored: true })
      const body = parsePlatformJson(request.body)
      const senderError = platform.describeErrorBody?.(body)
      if (senderError) return () => ({ ignored: true, senderError })
      const event = parseOrRefuse(handler.schema, body)
      if (event === null) return () => ({ ignored: true })
      return (transaction) => handler.ingest(transaction, event)
    },
  })
}
