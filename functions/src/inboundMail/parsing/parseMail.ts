import { createHash } from 'node:crypto'
import type { Attachment, ParsedMail } from 'mailparser'
import { Refusal } from '@domain/core/refusal'
import { collapseWhitespace, MAX_SUBJECT_LENGTH, truncateText } from '@domain/core/values/text'
import type { MailMessage } from '@domain/mail/records'
import { isValidAddress } from '@domain/mail/replyAddresses'
import { ORIGIN_HEADER } from '@functions/mail/ownHeaders'
import { limitReferences } from '@functions/mail/threadKeys'
import { classifyMail } from './classifyMail'
import { getHeader, listAddresses, listMailboxes, listMessageIds, type Mailbox } from './headers'
import { extractText, MAX_HTML_LENGTH } from './mailText'
import { parseBounce, type Bounce } from './parseBounce'

const IDENTIFYING_HEADERS = ['from', 'to', 'subject', 'date', 'message-id']

export interface InboundMail extends Pick<
  MailMessage,
  'to' | 'cc' | 'subject' | 'kind' | 'internetMessageId' | 'references'
> {
  from: Mailbox
  /** Set only if it is valid and differs from `from`. */
  replyTo: Mailbox | undefined
  text: string
  /** Not sanitised. Empty if the mail has no HTML part. */
  html: string
  attachments: Attachment[]
  bounce: Bounce | undefined
  originMarker: string | undefined
  /** Equal for two deliveries of one mail, whichever headers their routes added. */
  fingerprint: string
}

/** Parses one RFC 5322 message, or throws an `invalid-argument` refusal. */
export async function parseMail(source: Buffer): Promise<InboundMail> {
  const mail = await parseMime(source)
  const [from = { address: '', name: '' }] = listMailboxes(mail.from)
  const references = limitReferences([
    ...listMessageIds(mail.references),
    ...listMessageIds(mail.inReplyTo),
  ])
  const kind = classifyMail(mail)
  const text = await extractText(mail)
  return {
    from,
    replyTo: listMailboxes(mail.replyTo).find(
      ({ address }) => address !== from.address && isValidAddress(address),
    ),
    to: listAddresses(mail.to),
    cc: listAddresses(mail.cc),
    subject: truncateText(collapseWhitespace(mail.subject ?? ''), MAX_SUBJECT_LENGTH),
    kind,
    internetMessageId: listMessageIds(mail.messageId)[0] ?? null,
    references,
    text,
    html: mail.html || '',
    attachments: mail.attachments,
    bounce: kind === 'bounce' ? parseBounce(mail, references.at(-1)) : undefined,
    originMarker: getHeader(mail, ORIGIN_HEADER),
    fingerprint: createFingerprint(mail, text),
  }
}

async function parseMime(source: Buffer): Promise<ParsedMail> {
  // mailparser would parse all of such a mail as one header.
  if (!source.includes('\n') && source.includes('\r')) {
    throw new Refusal(
      'invalid-argument',
      'body: Expected lines that end in CRLF or LF (received CR)',
    )
  }
  const { simpleParser } = await import('mailparser')
  const mail = await simpleParser(source, {
    keepCidLinks: true,
    skipTextToHtml: true,
    maxHtmlLengthToParse: MAX_HTML_LENGTH,
    checksumAlgo: 'sha256',
  }).catch(() => {
    throw new Refusal('invalid-argument', 'body: The MIME structure could not be parsed')
  })
  if (IDENTIFYING_HEADERS.some((name) => mail.headers.has(name))) return mail
  throw new Refusal(
    'invalid-argument',
    `body: Expected an RFC 5322 message with one of the headers ${IDENTIFYING_HEADERS.join(', ')}`,
  )
}

/** A Message-ID alone is not enough, because some senders reuse theirs. */
function createFingerprint(mail: ParsedMail, text: string): string {
  const identity = [
    mail.messageId ?? [getHeader(mail, 'Date'), listAddresses(mail.to)],
    listAddresses(mail.from),
    listAddresses(mail.replyTo),
    mail.subject,
    mail.attachments.map(getContentKey),
  ]
  const hash = createHash('sha256').update(JSON.stringify(identity))
  return hash.update((text || mail.html || '').replaceAll('\r', '')).digest('hex')
}

/** A route may change the line endings of a part that is not in base64. */
function getContentKey({ contentType, content, checksum }: Attachment): string {
  if (!/^(text|message)\//.test(contentType)) return checksum
  return createHash('sha256').update(content.toString('latin1').replaceAll('\r', '')).digest('hex')
}
