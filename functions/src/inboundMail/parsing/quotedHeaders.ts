// The headers that a mail client prints above a message that it quotes or forwards.

const LABELS_BY_FIELD = {
  from: /^(from|von|de|da|van|från|fra|od|lähettäjä|kimden|от|від|差出人|发件人|寄件者|보낸 사람)$/i,
  sent: /^(sent|gesendet|envoyé|enviad[oa]( el| em)?|inviato|verzonden|skickat|sendt|wysłano|lähetetty|отправлено|送信日時|发送时间|보낸 날짜)$/i,
  date: /^(date|datum|fecha|data|dato|дата|日付|日期|날짜)$/i,
  to: /^(to|an|à|a|para|pour|aan|till?|do|vastaanottaja|кому|宛先|收件人|받는 사람)$/i,
  subject:
    /^(subject|betreff|objet|sujet|asunto|assunto|oggetto|onderwerp|ämne|emne|temat|aihe|тема|件名|主题|主旨|제목)$/i,
  replyTo: /^(reply-to|antwort an|répondre à|responder a)$/i,
  other: /^(b?cc|kopie|importance|attachments)$/i,
}
const HEADER_LINE = /^\*?([^:：*]{1,20})\*?[:：]\*?(.*)$/
const MAX_LINE_COUNT = 20

const FORWARD_MARKER =
  /^[-\s]{0,40}(begin forwarded message|forwarded message|(anfang der )?weitergeleiteten? nachricht|(début du )?message (transféré|réexpédié)|(inicio del )?mensaje reenviado|(inizio )?messaggio inoltrato|(begin )?doorgestuurd bericht|mensagem encaminhada|пересылаемое сообщение)[-:\s]*$/i
const FORWARD_SUBJECT = /^(\[[^\]]{1,40}\] ?)?(fwd?|wg|tr|rv|enc|i|vb|pd|转发|転送) ?[:：]/i

export interface QuotedHeaders {
  values: Partial<Record<keyof typeof LABELS_BY_FIELD, string>>
  /** The index of the first line below the headers. */
  endIndex: number
}

export function isForwardMarker(line: string): boolean {
  return FORWARD_MARKER.test(line)
}

export function isForwardSubject(subject: string): boolean {
  return FORWARD_SUBJECT.test(subject)
}

/** A rule, with or without a title such as "Original Message". */
export function isSeparator(line: string): boolean {
  return /^(_{8,}|-{8,}|-{2,20}[^-]{5,40}-{2,20})$/.test(line.trim())
}

export function removeQuotePrefix(line: string): string {
  return line.replace(/^> ?/, '')
}

/** The index of the nearest line above `index` that is not blank, or -1. */
export function findPreviousTextIndex(lines: string[], index: number): number {
  let previousIndex = index - 1
  while (lines[previousIndex]?.trim() === '') previousIndex--
  return previousIndex
}

/** Reads the headers that start at `startIndex`. They name a sender and at least one other field. */
export function readQuotedHeaders(lines: string[], startIndex: number): QuotedHeaders | undefined {
  const values: Record<string, string> = {}
  let field: string | undefined
  let endIndex = startIndex
  for (; endIndex < startIndex + MAX_LINE_COUNT; endIndex++) {
    const line = lines[endIndex]?.trim()
    if (!line) break
    const header = parseHeaderLine(line)
    if (header) {
      field = header.field
      values[field] ??= header.value
    } else if (field && field !== 'subject' && /[<,;]$/.test(values[field] ?? '')) {
      values[field] += line
    } else break
  }
  return values.from && Object.keys(values).length > 1 ? { values, endIndex } : undefined
}

function parseHeaderLine(line: string): { field: string; value: string } | undefined {
  const [, label, value = ''] = HEADER_LINE.exec(line) ?? []
  if (label === undefined) return undefined
  const entry = Object.entries(LABELS_BY_FIELD).find(([, pattern]) => pattern.test(label.trim()))
  return entry && { field: entry[0], value: value.trim() }
}
