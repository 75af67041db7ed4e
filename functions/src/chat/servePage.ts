import { businessCollection } from '@domain/core/tenancy/business'
import { readRecord } from '@functions/core/database/readRecords'
import { HttpError } from '@functions/core/http/httpHandler'
import type { ChatRequest } from './visitorRequest'

export async function servePage({ server, businessId, response }: ChatRequest): Promise<void> {
  const business = await readRecord(server.firestore, businessId, businessCollection, businessId)
  if (!business) throw new HttpError(404, 'This chat is no longer available.')
  const { CONTENT_SECURITY_POLICY, renderPage } = await import('./pageHtml')
  response
    .set({ 'Content-Security-Policy': CONTENT_SECURITY_POLICY, 'Referrer-Policy': 'no-referrer' })
    .type('html')
    .send(renderPage(business.name))
}

/** The same for every business, so a page view of the shop costs no database read. */
export async function serveEmbedScript({ response }: ChatRequest): Promise<void> {
  const { default: embedScript } = await import('../../chatPage/embed.ts?bundle')
  response.set('Cache-Control', 'public, max-age=3600').type('js').send(embedScript)
}
