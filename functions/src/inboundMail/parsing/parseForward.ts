import { parseMailboxes, type Mailbox } from './headers'
import {
  findPreviousTextIndex,
  isForwardMarker,
  isForwardSubject,
  isSeparator,
  readQuotedHeaders,
  removeQuotePrefix,
} from './quotedHeaders'

const MAX_SENDER_LENGTH = 500
const MAX_COMMENT_LINE_COUNT = 500

export interface Forward {
  /** What the forwarder wrote above the message. */
  comment: string
  /** The forwarded message's Reply-To and From, in that order. */
  senders: Mailbox[]
  subject: string | undefined
  text: string
}

/** Splits the text of a mail that forwards a message inline. */
export async function parseForward(text: string, subject: string): Promise<Forward | undefined> {
  const lines = text.split('\n')
  const unquotedLines = lines.map(removeQuotePrefix)
  const startIndex = unquotedLines
    .slice(0, MAX_COMMENT_LINE_COUNT)
    .findIndex((_, index) => readQuotedHeaders(unquotedLines, index))
  const headers = readQuotedHeaders(unquotedLines, startIndex)
  if (!headers) return undefined

  const markerIndex = findPreviousTextIndex(unquotedLines, startIndex)
  const marker = unquotedLines[markerIndex] ?? ''
  // A quoted marker under another subject is in the history of a reply.
  if (!isForwardSubject(subject) && !isForwardMarker(lines[markerIndex] ?? '')) return undefined
  const commentEndIndex = isForwardMarker(marker) || isSeparator(marker) ? markerIndex : startIndex
  const isQuoted = lines[startIndex] !== unquotedLines[startIndex]
  const { values, endIndex } = headers
  return {
    comment: lines.slice(0, commentEndIndex).join('\n').trim(),
    senders: [...(await parseSender(values.replyTo)), ...(await parseSender(values.from))],
    subject: values.subject,
    text: (isQuoted ? unquotedLines : lines).slice(endIndex).join('\n').trim(),
  }
}

/** Outlook prints `Ana [mailto:ana@example.com]`, and a link repeats the address after `mailto:`. */
function parseSender(value = ''): Promise<Mailbox[]> {
  const header = value
    .slice(0, MAX_SENDER_LENGTH)
    .replace(/(@[^\s<[]+) ?[<[]mailto:[^\]>]+[\]>]/i, '$1')
    .replace(/[<[]mailto:([^\]>]+)[\]>]/i, '<$1>')
  return parseMailboxes([header])
}
