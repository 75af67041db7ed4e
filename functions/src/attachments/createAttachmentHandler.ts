import type { Request } from 'firebase-functions/https'
import { z } from 'zod'
import { MAX_ATTACHMENT_BYTES } from '@domain/attachments/limits'
import {
  attachmentCollection,
  canReadAttachment,
  type Attachment,
} from '@domain/attachments/records'
import { parseOrRefuse, Refusal } from '@domain/core/refusal'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import { SECOND_MS } from '@domain/core/values/time'
import { readMembership, requirePermission } from '@functions/core/commands/requirePermission'
import { readRecord } from '@functions/core/database/readRecords'
import {
  getClientAddress,
  getRequestBody,
  HttpError,
  withErrorResponses,
  type HttpHandler,
} from '@functions/core/http/httpHandler'
import { createRateLimiter } from '@functions/core/limits/rateLimiter'
import { consumeTransferQuota } from '@functions/core/limits/transferQuota'
import { isSessionRevoked } from '@functions/core/security/revokedSessions'
import type { ServerAdapters } from '@functions/core/server'
import { sendAttachment } from './sendAttachment'
import { storeUpload } from './storeAttachment'

/** For each client address. */
const MAX_REQUESTS_PER_MINUTE = 1200
/** For each user. */
const MAX_UPLOADS_PER_MINUTE = 60
const MAX_DOWNLOADS_PER_MINUTE = 300

const pathSchema = z.object({ businessId: newIdSchema, id: idSchema })
const uploadSchema = z.object({
  id: newIdSchema,
  fileName: z.string().max(255),
  mime: z.string().max(255),
})

/** Handles `PUT` (upload) and `GET` (download) of `/attachments/<businessId>/<id>` for staff. */
export function createAttachmentHandler(server: ServerAdapters): HttpHandler {
  const addressLimiter = createRateLimiter(MAX_REQUESTS_PER_MINUTE)
  const userLimitersByMethod = new Map([
    ['PUT', createRateLimiter(MAX_UPLOADS_PER_MINUTE)],
    ['GET', createRateLimiter(MAX_DOWNLOADS_PER_MINUTE)],
  ])

  return withErrorResponses(async (request, response) => {
    const userLimiter = userLimitersByMethod.get(request.method)
    if (!userLimiter) throw new HttpError(405, 'The method must be GET or PUT')
    await addressLimiter.consume(getClientAddress(request))
    const userId = await authenticateUser(server, request)
    await userLimiter.consume(userId)
    const { businessId, id } = parsePath(request.path)
    requirePermission(await readMembership(server.firestore, businessId, userId), 'editRecords')

    if (request.method === 'GET') {
      const attachment = await readAttachment(server, businessId, id, userId)
      await sendAttachment(server, response, attachment, 'staffDownload')
      return
    }
    const metadata = parseOrRefuse(uploadSchema, { ...request.query, id })
    const content = getRequestBody(request, MAX_ATTACHMENT_BYTES)
    await consumeTransferQuota(server.firestore, businessId, 'staffUpload', content.length)
    await storeUpload(server, businessId, userId, { ...metadata, content })
    response.json({ id })
  })
}

function parsePath(path: string): z.infer<typeof pathSchema> {
  const [businessId, id] = path.split('/').slice(-2)
  return parseOrRefuse(pathSchema, { businessId, id })
}

async function authenticateUser(server: ServerAdapters, request: Request): Promise<string> {
  const idToken = request.get('Authorization')?.replace(/^Bearer /i, '') ?? ''
  const auth = await server.loadAuth()
  const token = await auth.verifyIdToken(idToken).catch(() => undefined)
  if (
    !token ||
    (await isSessionRevoked(server.firestore, token.uid, token.auth_time * SECOND_MS))
  ) {
    throw new HttpError(401, 'The Authorization header must hold a valid ID token')
  }
  return token.uid
}

async function readAttachment(
  server: ServerAdapters,
  businessId: string,
  id: string,
  userId: string,
): Promise<Attachment> {
  const attachment = await readRecord(server.firestore, businessId, attachmentCollection, id)
  if (!attachment) throw new Refusal('not-found', 'This attachment no longer exists.')
  if (!canReadAttachment(attachment, userId)) {
    throw new Refusal('permission-denied', 'You do not have access to this attachment.')
  }
  return attachment
}
