import { MAX_BODY_LENGTH, truncateText } from '@domain/core/values/text'
import { formatDateTime } from '@domain/core/values/timeFormat'
import { listVisibleAttachmentIds, type MailMessage } from '@domain/mail/records'

/** Leaves room for what the user writes above it. */
const MAX_FORWARDED_LENGTH = MAX_BODY_LENGTH - 5000

interface Forward {
  subject: string
  body: string
  forwardedAttachmentIds: string[]
}

/** What a forward of `message` starts with. It never names the Bcc recipients. */
export function createForward(message: MailMessage, timeZone: string): Forward {
  const headerLines = Object.entries({
    From: message.fromName ? `${message.fromName} <${message.from}>` : message.from,
    Date: formatDateTime(message.createdAt, timeZone),
    Subject: message.subject,
    To: message.to.join(', '),
    Cc: message.cc.join(', '),
  }).flatMap(([name, value]) => (value === '' ? [] : `${name}: ${value}`))
  const text = ['---------- Forwarded message ----------', ...headerLines, '', message.body].join(
    '\n',
  )
  const notice = text.length > MAX_FORWARDED_LENGTH ? '[The message below is shortened.]\n' : ''
  return {
    subject: /^fwd?:/i.test(message.subject) ? message.subject : `Fwd: ${message.subject}`.trim(),
    body: `\n\n${notice}${truncateText(text, MAX_FORWARDED_LENGTH)}`,
    forwardedAttachmentIds: listVisibleAttachmentIds(message),
  }
}
