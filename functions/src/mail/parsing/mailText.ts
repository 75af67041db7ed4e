import { runInNewContext } from 'node:vm'
import type { ParsedMail } from 'mailparser'

const MAX_HTML_DEPTH = 200
const REPLY_PARSER_TIMEOUT_MS = 2000

/** The whole text of the mail, converted from its HTML if it has no text part. */
export async function extractText({ text = '', html }: ParsedMail): Promise<string> {
  if (text.trim() !== '' || !html) return text.trim()
  const { convert } = await import('html-to-text')
  return convert(html, {
    wordwrap: false,
    limits: { maxDepth: MAX_HTML_DEPTH, maxInputLength: html.length },
    selectors: [
      { selector: 'img', format: 'skip' },
      { selector: 'tr', format: 'block' },
      { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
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
