import { newIdSchema } from '@domain/core/values/ids'
import {
  getClientAddress,
  getRequestBody,
  HttpError,
  withErrorResponses,
  type HttpHandler,
} from '@functions/core/http/httpHandler'
import { createClientRateLimiter } from '@functions/core/limits/rateLimiter'
import type { ServerAdapters } from '@functions/core/server'
import { WebhookIngester } from './WebhookIngester'
import type { WebhookRequest, WebhookSource } from './webhookSource'

const MAX_REQUESTS_PER_MINUTE = { toOneBusiness: 12_000, toAllBusinesses: 30_000 }

export function createWebhookHandler(
  server: ServerAdapters,
  sources: WebhookSource[],
): HttpHandler {
  const limiter = createClientRateLimiter(MAX_REQUESTS_PER_MINUTE)
  const ingester = new WebhookIngester(server)

  return withErrorResponses(async (httpRequest, response) => {
    const [businessId = '', kind] = httpRequest.path.split('/').filter(Boolean).slice(-2)
    const source = sources.find((candidate) => candidate.kind === kind)
    if (!source) throw new HttpError(404, 'The path must be /webhooks/<businessId>/<source>')
    if (httpRequest.method !== 'POST') throw new HttpError(405, 'The method must be POST')
    await limiter.consume(getClientAddress(httpRequest), businessId)

    const request: WebhookRequest = {
      body: getRequestBody(httpRequest, source.maxBodyBytes),
      getHeader: (name) => httpRequest.get(name),
    }
    if (source.isPing?.(request)) {
      response.json({ ignored: true })
      return
    }

    if (!newIdSchema.safeParse(businessId).success) throw new HttpError(401, 'Unauthorized')
    response.json(await ingester.ingest({ businessId, source, request }))
  })
}
