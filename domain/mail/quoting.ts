import { truncateText } from '@domain/core/values/text'
import { formatDateTime } from '@domain/core/values/timeFormat'
import { isAnswerable, type MailMessage } from './records'

const MAX_QUOTE_LENGTH = 10_000

export function listParticipants({ from, replyTo, to, cc }: MailMessage): string[] {
  return [from, replyTo ?? from, ...to, ...cc]
}

/** Whether a mail to `to` may quote `parent`: each of those people wrote it or received it. */
export function isQuotable(
  parent: MailMessage,
  { to }: Pick<MailMessage, 'to'>,
  participants = listParticipants(parent),
): boolean {
  return isAnswerable(parent) && to.every((address) => participants.includes(address))
}

/** The attribution line and the quoted text of `parent`. Empty if it has no text of its own. */
export function formatQuote(parent: MailMessage, timeZone: string): string {
  // The `body` of an inbound mail can hold a forwarder's comment.
  const text = truncateText((parent.replyText ?? parent.body).trim(), MAX_QUOTE_LENGTH)
  if (text === '') return ''
  const { name, email } = parent.originalSender ?? { name: parent.fromName, email: parent.from }
  const sender = name ? `${name} <${email}>` : email
  const lines = text.split(/\r?\n/).map((line) => `> ${line}`.trimEnd())
  return [`On ${formatDateTime(parent.createdAt, timeZone)}, ${sender} wrote:`, ...lines].join('\n')
}
