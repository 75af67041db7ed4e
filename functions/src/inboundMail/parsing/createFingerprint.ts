import { createHash } from 'node:crypto'
import type { Attachment, ParsedMail } from 'mailparser'
import { getHeader, listAddresses } from './headers'

/** A Message-ID alone is not enough, because some senders reuse theirs. */
export function createFingerprint(mail: ParsedMail, text: string): string {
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
