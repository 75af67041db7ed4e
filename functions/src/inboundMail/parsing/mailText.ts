import { runInNewContext } from 'node:vm'
import type { ParsedMail } from 'mailparser'
import { getHeader } from './headers'

/** Only this much HTML is converted and sanitised, which bounds their time and memory. */
export const MAX_HTML_LENGTH = 3_000_000
const MAX_HTML_DEPTH = 200
const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6']
const REPLY_PARSER_TIMEOUT_MS = 2000

/** The whole text of the mail, converted from its HTML if it has no text part. */
export async function extractText(mail: ParsedMail): Promise<string> {
  const text = (mail.text ?? '').trim()
  // mailparser converts such a mail itself, but wraps its lines and prints each image's URL.
  const isOnlyHtml = /^text\/html/i.test(getHeader(mail, 'Content-Type') ?? '')
  if (!mail.html || (text !== '' && !isOnlyHtml)) return text
  const { convert } = await import('html-to-text')
  return convert(mail.html.slice(0, MAX_HTML_LENGTH), {
    wordwrap: false,
    limits: { maxDepth: MAX_HTML_DEPTH },
    selectors: [
      { selector: 'img', format: 'skip' },
      { selector: 'td', format: 'block' },
      { selector: 'th', format: 'block' },
      { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
      ...HEADING_TAGS.map((selector) => ({ selector, options: { uppercase: false } })),
    ],
  }).trim()
}

/** `text` without its quoted history and signature, or all of it if nothing else is left. */
export async function extractReplyText(text: string): Promise<string> {
  const { default: EmailReplyParser } = await import('email-reply-parser')
  const parseReply = (): string => new EmailReplyParser().parseReply(text).trim()
  try {
    // The parser's regular expressions backtrack for minutes on some text, and the timeout of
    // `node:vm` is the only way to interrupt them.
    const options = { timeout: REPLY_PARSER_TIMEOUT_MS }
    return String(runInNewContext('parseReply()', { parseReply }, options)) || text
  } catch {
    return text
  }
}
