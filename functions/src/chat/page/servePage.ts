import { createHash } from 'node:crypto'
import { businessCollection } from '../../../../domain/businesses/records'
import { readRecord } from '../../database/readRecords'
import { HttpError } from '../../http/httpHandler'
import type { ChatRequest } from '../visitorRequest'
import { EMBED_SCRIPT } from './embedScript'
import { PAGE_SCRIPT, renderPage } from './pageHtml'
import { PAGE_STYLES } from './pageStyles'

function getHashSource(content: string): string {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`
}

/** Allows the page's one script and stylesheet. Trusted Types makes every HTML sink throw. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `script-src ${getHashSource(PAGE_SCRIPT)}`,
  `style-src ${getHashSource(PAGE_STYLES)}`,
  "connect-src 'self'",
  'img-src blob:',
  "base-uri 'none'",
  "form-action 'none'",
  "require-trusted-types-for 'script'",
].join('; ')

export async function servePage({ server, businessId, response }: ChatRequest): Promise<void> {
  const business = await readRecord(server.firestore, businessId, businessCollection, businessId)
  if (!business) throw new HttpError(404, 'This chat is no longer available.')
  const { escapeUTF8 } = await import('entities')
  response
    .set({ 'Content-Security-Policy': CONTENT_SECURITY_POLICY, 'Referrer-Policy': 'no-referrer' })
    .type('html')
    .send(renderPage(escapeUTF8(business.name)))
}

/** The same for every business, so a page view of the shop costs no database read. */
export function serveEmbedScript({ response }: ChatRequest): void {
  response.set('Cache-Control', 'public, max-age=3600').type('js').send(EMBED_SCRIPT)
}
