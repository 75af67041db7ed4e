import * as logger from 'firebase-functions/logger'
import { appErrorReportSchema } from '@domain/core/errors/describeError'
import { parseOrRefuse } from '@domain/core/refusal'
import {
  getClientAddress,
  getRequestBody,
  withErrorResponses,
  type HttpHandler,
} from '../http/httpHandler'
import { parseJsonBody } from '../http/parseJsonBody'
import { createRateLimiter } from '../limits/rateLimiter'

const MAX_REPORT_BYTES = 16 * 1024
const MAX_CLIENT_REPORTS_PER_MINUTE = 10
const MAX_REPORTS_PER_MINUTE = 120

/** Logs an error of the app. It takes no ID token, because the app can fail before a sign-in. */
export function createAppErrorHandler(): HttpHandler {
  const clientLimiter = createRateLimiter(MAX_CLIENT_REPORTS_PER_MINUTE)
  const totalLimiter = createRateLimiter(MAX_REPORTS_PER_MINUTE)
  return withErrorResponses(async (request, response) => {
    await clientLimiter.consume(getClientAddress(request))
    const body = parseJsonBody(getRequestBody(request, MAX_REPORT_BYTES))
    const { description, ...details } = parseOrRefuse(appErrorReportSchema, body)
    await totalLimiter.consume('all')
    // `logger.error` would add this function's own stack.
    logger.write({ severity: 'ERROR', message: `App: ${description}`, ...details })
    response.sendStatus(204)
  })
}
