import {
  findPreviousTextIndex,
  isForwardMarker,
  isForwardSubject,
  isSeparator,
  readQuotedHeaders,
  removeQuotePrefix,
} from './quotedHeaders'

/** Not `>10 mugs broke`. */
const QUOTED_LINE = /^>(\s|>|$)/
const REPLY_SUBJECT = /^(re|aw|sv|antw|odp|r|res|回复) ?[:：]/i
/** The writer says that there are answers within the quote. */
const INLINE_ANSWER_HINT =
  /\b(below|inline|in (red|blue|bold|caps)|unten|ci-dessous|abajo|hieronder)\b/i

// An attribution is the line "On 4 Jan 2027, Ana <ana@example.com> wrote:" above a quote.
const ATTRIBUTION_END =
  /(>|(wrote|schrieb|écrit|escribió|scritto|schreef|escreveu|skrev|napisał|kirjoitti|yazdı|написал|пишет|写道|작성).{0,120}) ?[:：]$/
const ATTRIBUTION_START =
  /^((On|Am|Le|El|Il giorno|Op|Em|Den|W dniu|在) (\p{L}{2,12}\.?,? ){0,2}\d|(\p{L}{2,3}\.?, )?(\d{1,4}[./-]\d{1,2}[./-]\d|\d{1,2} \p{L}{3,9}\.? \d{4}|\d{4}[年년]))/u
/** A sentence of the writer precedes the attribution on its line. */
const LATE_ATTRIBUTION_START = /\s(On|Am|Le|El|Il giorno|Op|Em|Den|W dniu) .*\d/
const MAX_ATTRIBUTION_LINE_COUNT = 2
const MAX_ATTRIBUTION_LENGTH = 300

interface ReplyContext {
  subject: string
  references: string[]
}

/**
 * `text` without what is certainly quoted history, or all of it if nothing else is left. Signatures,
 * postscripts and forwarded messages stay.
 */
export function extractReplyText(text: string, { subject, references }: ReplyContext): string {
  if (isForwardSubject(subject)) return text
  const isReply = references.length > 0 || REPLY_SUBJECT.test(subject)
  const lines = text.split('\n')
  const ownLines = lines.slice(0, findUnprefixedHistoryIndex(lines, isReply))
  const replyText = removePrefixedQuotes(ownLines, isReply).join('\n').trim()
  return replyText === '' || INLINE_ANSWER_HINT.test(replyText) ? text : replyText
}

/** Outlook and others print the headers of the earlier message, and then its text with no prefix. */
function findUnprefixedHistoryIndex(lines: string[], isReply: boolean): number {
  for (const [index, line] of lines.entries()) {
    if (isForwardMarker(line)) break
    const headers = readQuotedHeaders(lines, index)
    if (!headers) continue
    const { sent, date, to, subject } = headers.values
    // A contact form prints such fields too, but is no reply, and has no "Sent".
    const isHistory = isReply ? (sent ?? date) && (to ?? subject) : sent && to && subject
    if (!isHistory) continue
    if (mayHoldOwnText(lines.slice(headers.endIndex).join('\n').trim())) break
    const previousIndex = findPreviousTextIndex(lines, index)
    return isSeparator(lines[previousIndex] ?? '') ? previousIndex : index
  }
  return lines.length
}

/** Whether the text below quoted headers marks its own quote, or ends with a postscript. */
function mayHoldOwnText(history: string): boolean {
  const lastParagraph = history.slice(history.lastIndexOf('\n\n') + 1)
  return QUOTED_LINE.test(history) || /^p\.? ?s\b/im.test(lastParagraph)
}

function removePrefixedQuotes(lines: string[], isReply: boolean): string[] {
  const keptLines: string[] = []
  const lastOwnIndex = lines.findLastIndex((line) => line.trim() !== '' && !QUOTED_LINE.test(line))
  let hasHistory = false
  for (const [index, line] of lines.entries()) {
    if (!hasHistory && isForwardMarker(removeQuotePrefix(line))) return lines
    const isQuoted = QUOTED_LINE.test(line)
    if (isQuoted && !hasHistory && !QUOTED_LINE.test(lines[index - 1] ?? '')) {
      const previousIndex = findPreviousTextIndex(lines, index)
      const attributions = listAttributionCandidates(lines, previousIndex)
      const lineCount = countAttributionLines(attributions)
      if (lineCount > 0) keptLines.length = previousIndex + 1 - lineCount
      hasHistory =
        attributions.some((candidate) => ATTRIBUTION_END.test(candidate)) ||
        startsWithAttribution(lines, index) ||
        (isReply && index > lastOwnIndex)
    }
    if (!isQuoted || !hasHistory) keptLines.push(line)
  }
  return keptLines
}

/** An attribution may be wrapped, so these are the last one and two lines up to `endIndex`. */
function listAttributionCandidates(lines: string[], endIndex: number): string[] {
  const candidates: string[] = []
  for (let index = endIndex; index > endIndex - MAX_ATTRIBUTION_LINE_COUNT; index--) {
    const line = lines[index]?.trim()
    const candidate = `${line} ${candidates.at(-1) ?? ''}`.trim()
    if (!line || candidate.length > MAX_ATTRIBUTION_LENGTH) break
    candidates.push(candidate)
  }
  return candidates
}

/** Zero if no candidate is certainly an attribution and nothing else. */
function countAttributionLines(candidates: string[]): number {
  const lastIndex = candidates.findIndex(
    // Without a time of day, the upper line may be a sentence that starts with a date.
    (candidate, index) =>
      isWholeAttribution(candidate) && (index === 0 || /\d:\d\d/.test(candidate)),
  )
  return lastIndex + 1
}

function isWholeAttribution(text: string): boolean {
  return (
    text.length <= MAX_ATTRIBUTION_LENGTH &&
    ATTRIBUTION_START.test(text) &&
    ATTRIBUTION_END.test(text) &&
    !LATE_ATTRIBUTION_START.test(text)
  )
}

/** Apple Mail puts the attribution inside the quote, and Hotmail the headers. */
function startsWithAttribution(lines: string[], quoteIndex: number): boolean {
  const firstLines = lines.slice(quoteIndex, quoteIndex + 4).map(removeQuotePrefix)
  return (
    isWholeAttribution(firstLines[0]?.trim() ?? '') ||
    readQuotedHeaders(firstLines, 0) !== undefined
  )
}
