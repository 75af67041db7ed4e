import { Refusal } from '@domain/core/refusal'
import { newIdSchema } from '@domain/core/values/ids'
import { readSettingsWithStatus } from '@functions/connections/connectionSettings'
import {
  hasRecentSuccess,
  recordConnectionStatus,
  recordWrongSignature,
} from '@functions/connections/recordConnectionStatus'
import {
  getClientAddress,
  getRequestBody,
  HttpError,
  withErrorResponses,
  type HttpHandler,
} from '@functions/core/http/httpHandler'
import { createClientRateLimiter } from '@functions/core/limits/rateLimiter'
import type { ServerAdapters } from '@functions/core/server'
import { isTestRequest } from './testRequest'
import type { WebhookRequest, WebhookSource } from './webhookSource'

const MAX_REQUESTS_PER_MINUTE = { toOneBusiness: 12_000, toAllBusinesses: 30_000 }

export function createWebhookHandler(
  server: ServerAdapters,
  sources: WebhookSource[],
): HttpHandler {
  const limiter = createClientRateLimiter(MAX_REQUESTS_PER_MINUTE)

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

    const { settings, connection } = newIdSchema.safeParse(businessId).success
      ? await readSettingsWithStatus(server, businessId, source.kind)
      : {}
    if (!settings || !source.verify(request, settings.secret)) {
      if (settings) await recordWrongSignature(server, settings)
      throw new HttpError(401, 'Unauthorized')
    }
    if (isTestRequest(request)) {
      response.json({ ignored: true })
      return
    }

    const { senderError, ...result } = await source
      .ingest(request, server, businessId)
      .catch(async (error: unknown) => {
        if (error instanceof Refusal) {
          await recordConnectionStatus(server, settings, error)
        }
        throw error
      })
    if (senderError || !connection || !hasRecentSuccess(connection, Date.now())) {
      await recordConnectionStatus(server, settings, senderError ? { message: senderError } : null)
    }
    response.json(result)
  })
}
