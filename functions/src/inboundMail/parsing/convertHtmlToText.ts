import { truncateText } from '@domain/core/values/text'
import { limitHtmlDepth } from './limitHtmlDepth'

/** Only this much HTML is converted and sanitised, which bounds their time and memory. */
export const MAX_HTML_LENGTH = 3_000_000
const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6']

export async function convertHtmlToText(html: string): Promise<string> {
  const { convert } = await import('html-to-text')
  return convert(await limitHtmlDepth(truncateText(html, MAX_HTML_LENGTH)), {
    wordwrap: false,
    // The default is `body`, but a reply can stand above the `<html><body>` that it quotes.
    baseElements: { selectors: [] },
    selectors: [
      ...['img', 'title'].map((selector) => ({ selector, format: 'skip' })),
      ...['body', 'td', 'th'].map((selector) => ({ selector, format: 'block' })),
      { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
      ...HEADING_TAGS.map((selector) => ({ selector, options: { uppercase: false } })),
    ],
  }).trim()
}
