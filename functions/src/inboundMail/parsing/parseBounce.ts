import type { ParsedMail } from 'mailparser'
import { normalizeEmail } from '@domain/core/values/email'
import { truncateText } from '@domain/core/values/text'
import { MESSAGE_ID_COPY_HEADER } from '@functions/mail/ownHeaders'
import { getHeader, listMessageIds } from './headers'
import type { MailContent } from './mailContent'

/** The report and the returned headers come first in their parts. */
const MAX_SCANNED_LENGTH = 64 * 1024

export interface Bounce {
  /** The ids by which the bounce names the message that it is about, most reliable first. */
  messageIds: string[]
  /** False for a delay warning or a delivery confirmation. */
  isFailure: boolean
  failedRecipients: string[]
  /** The receiving server's SMTP reply. */
  diagnostic: string | undefined
}

/** Reads a delivery status notification (RFC 3464), or a plain-text bounce that quotes headers. */
export function parseBounce(
  mail: ParsedMail,
  { text, files }: MailContent,
  parentId: string | undefined,
): Bounce {
  const attachedReports = files
    .filter(({ mime }) => /^(message\/|text\/rfc822-headers)/.test(mime))
    .map(({ content }) => content.toString('utf8', 0, MAX_SCANNED_LENGTH))
  const report = [truncateText(text, MAX_SCANNED_LENGTH), ...attachedReports]
    .join('\n\n')
    .replaceAll('\r\n', '\n')
    .replace(/\n[ \t]+/g, ' ')

  const recipientReports = report.split('\n\n').filter((block) => findField(block, 'Action'))
  const failures = recipientReports.filter((block) => /^Action: *failed/im.test(block))
  const recipients = [
    ...failures.flatMap((block) => findField(block, 'Final-Recipient') ?? []),
    ...(getHeader(mail, 'X-Failed-Recipients')?.split(',') ?? []),
  ]
  return {
    messageIds: [
      findField(report, MESSAGE_ID_COPY_HEADER),
      findField(report, 'Message-ID'),
      parentId,
    ].flatMap((value) => listMessageIds(value)),
    isFailure: recipientReports.length === 0 || failures.length > 0,
    failedRecipients: recipients.map((address) => normalizeEmail(address.replace(/[<>]/g, ''))),
    diagnostic: findField(failures[0] ?? '', 'Diagnostic-Code'),
  }
}

/** The value of the first line `name: [type;] value`. */
function findField(text: string, name: string): string | undefined {
  return new RegExp(`^${name}: *(?:[\\w-]+; *)?(.+)$`, 'im').exec(text)?.[1]
}
