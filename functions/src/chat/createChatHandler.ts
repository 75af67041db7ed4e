import { newIdSchema } from '@domain/core/values/ids'
import {
  getClientAddress,
  HttpError,
  withErrorResponses,
  type HttpHandler,
} from '@functions/core/http/httpHandler'
import { createClientRateLimiter } from '@functions/core/limits/rateLimiter'
import type { ServerAdapters } from '@functions/core/server'
import { postReadReceipt } from './postReadReceipt'
import { serveEmbedScript, servePage } from './servePage'
import { downloadFile, listMessages } from './visitorReads'
import type { ChatRequest } from './visitorRequest'
import { postFile, postMessage, postVisitor } from './visitorWrites'

/** An open page polls 20 times a minute. */
const MAX_REQUESTS_PER_MINUTE = { toOneBusiness: 300, toAllBusinesses: 3000 }

/** By method and the path segment after the business id. */
const ROUTES = new Map<string, (chatRequest: ChatRequest) => Promise<void>>([
  ['GET /', servePage],
  ['GET /embed.js', serveEmbedScript],
  ['POST /visitors', postVisitor],
  ['GET /messages', listMessages],
  ['POST /messages', postMessage],
  ['POST /readReceipts', postReadReceipt],
  ['GET /files', downloadFile],
  ['POST /files', postFile],
])

/** Serves `/chat/<businessId>`: the chat page, its embed script and its API. */
export function createChatHandler(server: ServerAdapters): HttpHandler {
  const limiter = createClientRateLimiter(MAX_REQUESTS_PER_MINUTE)

  return withErrorResponses(async (request, response) => {
    response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' })
    const [businessId = '', ...segments] = request.path.split('/').filter(Boolean)
    const handleRoute = ROUTES.get(`${request.method} /${segments.join('/')}`)
    if (!handleRoute || !newIdSchema.safeParse(businessId).success) {
      throw new HttpError(404, 'No such route under /chat/<businessId>')
    }
    await limiter.consume(getClientAddress(request), businessId)
    await handleRoute({ server, businessId, request, response })
  })
}
