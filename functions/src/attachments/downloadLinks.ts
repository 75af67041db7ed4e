import { z } from 'zod'
import { attachmentCollection, type Attachment } from '@domain/attachments/records'
import { DAY_MS } from '@domain/core/values/time'
import { readRecord } from '@functions/core/database/readRecords'
import {
  getClientAddress,
  HttpError,
  withErrorResponses,
  type HttpHandler,
} from '@functions/core/http/httpHandler'
import { createRateLimiter } from '@functions/core/limits/rateLimiter'
import { decryptJson, encryptJson } from '@functions/core/security/encryption'
import type { ServerAdapters } from '@functions/core/server'
import { sendAttachment } from './sendAttachment'

const LINK_LIFETIME_MS = 30 * DAY_MS
const MAX_REQUESTS_PER_MINUTE = 60
const TOKEN_PURPOSE = 'downloadLink'
const UNAVAILABLE_TEXT =
  'This link has expired or the file was removed. Ask the sender for it again.'

const tokenSchema = z.object({ businessId: z.string(), id: z.string(), expiresAt: z.number() })

export interface DownloadLink {
  url: string
  expiresAt: number
}

/** A link with which anyone can download the file, until it expires or the file is deleted. */
export function createDownloadLink(
  server: Pick<ServerAdapters, 'getMasterKey' | 'getFunctionsOrigin'>,
  { businessId, id }: Pick<Attachment, 'businessId' | 'id'>,
  expiresAt = Date.now() + LINK_LIFETIME_MS,
): DownloadLink {
  const token = encryptJson(server.getMasterKey(), TOKEN_PURPOSE, { businessId, id, expiresAt })
  // The last segment keeps mail clients from cutting a trailing "-" or "_" off the token.
  return { url: `${server.getFunctionsOrigin()}/sharedFiles/${token}/download`, expiresAt }
}

/** Handles `GET /sharedFiles/<token>/download`. */
export function createDownloadLinkHandler(server: ServerAdapters): HttpHandler {
  const limiter = createRateLimiter(MAX_REQUESTS_PER_MINUTE)

  async function findLinkedAttachment(token: string): Promise<Attachment | undefined> {
    const link = decryptJson(server.getMasterKey(), TOKEN_PURPOSE, token, tokenSchema)
    if (!link || link.expiresAt <= Date.now()) return undefined
    return readRecord(server.firestore, link.businessId, attachmentCollection, link.id)
  }

  return withErrorResponses(async (request, response) => {
    if (!['GET', 'HEAD'].includes(request.method)) {
      throw new HttpError(405, 'The method must be GET')
    }
    await limiter.consume(getClientAddress(request))
    const attachment = await findLinkedAttachment(request.path.split('/').at(-2) ?? '')
    if (attachment) await sendAttachment(server, response, attachment, 'customerDownload')
    else response.status(410).type('text').send(UNAVAILABLE_TEXT)
  })
}
