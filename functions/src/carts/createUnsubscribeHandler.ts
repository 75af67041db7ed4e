import { businessCollection } from '@domain/core/tenancy/business'
import { readRecord } from '@functions/core/database/readRecords'
import { runTransaction } from '@functions/core/database/runTransaction'
import {
  getClientAddress,
  HttpError,
  withErrorResponses,
  type HttpHandler,
} from '@functions/core/http/httpHandler'
import { sendNoticePage } from '@functions/core/http/noticePage'
import { createRateLimiter } from '@functions/core/limits/rateLimiter'
import type { ServerAdapters } from '@functions/core/server'
import { getShopperId, unsubscribeShopper } from './shoppers'
import { readUnsubscribeToken, type Subscriber } from './unsubscribeLinks'

const MAX_REQUESTS_PER_MINUTE = 120

function storeOptOut(server: ServerAdapters, { businessId, email }: Subscriber): Promise<void> {
  return runTransaction(server.firestore, businessId, (transaction) =>
    unsubscribeShopper(transaction, getShopperId(businessId, email)),
  )
}

/** Serves `/unsubscribe/<token>`. Link scanners issue GET, so only POST unsubscribes (RFC 8058). */
export function createUnsubscribeHandler(server: ServerAdapters): HttpHandler {
  const limiter = createRateLimiter(MAX_REQUESTS_PER_MINUTE)

  return withErrorResponses(async (request, response) => {
    if (!['GET', 'HEAD', 'POST'].includes(request.method)) {
      throw new HttpError(405, 'The method must be GET or POST')
    }
    await limiter.consume(getClientAddress(request))
    const subscriber = readUnsubscribeToken(server, request.path.split('/').at(-1) ?? '')
    const businessId = subscriber?.businessId
    const business =
      businessId && (await readRecord(server.firestore, businessId, businessCollection, businessId))

    if (!subscriber || !business) {
      sendNoticePage(response.status(404), {
        title: 'This link does not work',
        message: 'Check that you opened the whole link from the email.',
      })
    } else if (request.method === 'POST') {
      await storeOptOut(server, subscriber)
      sendNoticePage(response, {
        title: 'You are unsubscribed',
        message: `${business.name} will send no more cart reminders to ${subscriber.email}.`,
      })
    } else {
      sendNoticePage(response, {
        title: 'Stop cart reminders?',
        message: `${business.name} will stop emailing ${subscriber.email} about items left in a cart.`,
        submitLabel: 'Unsubscribe',
      })
    }
  })
}
