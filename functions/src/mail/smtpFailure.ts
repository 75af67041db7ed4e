import type { NodemailerError } from 'nodemailer'
import type { ConnectionSettings } from '@domain/connections/settings'
import { collapseWhitespace, truncateText } from '@domain/core/values/text'
import { JobFailure } from '@functions/core/jobs/job'
import { describeLoginFailure, describeTlsFailure, describeUnreachableServer } from './mailServer'

const MAX_REPLY_LENGTH = 200
const REPLY_CODES = /^\s*\d{3}[ -]+(#?\d\.\d+\.\d+ )?/gm

/** Quotes the text of an SMTP reply without its status codes. Empty if there is no text. */
export function quoteSmtpReply(reply = ''): string {
  const text = truncateText(collapseWhitespace(reply.replace(REPLY_CODES, '')), MAX_REPLY_LENGTH)
  return text === '' ? '' : ` The server said: “${text}”`
}

/** `isTransmitted` tells whether the whole message had been written to the socket. */
export function createSmtpFailure(
  error: unknown,
  settings: ConnectionSettings<'smtp'>,
  { isTransmitted }: { isTransmitted: boolean },
): JobFailure {
  if (error instanceof JobFailure) return error
  const { code, syscall, response, responseCode, rejected }: NodemailerError = Object(error)
  const isTemporary = responseCode !== undefined && responseCode < 500

  // Without an explicit rejection the server may have accepted it, and a retry could duplicate it.
  if (isTransmitted && code !== 'EMESSAGE') {
    const reason = 'The mail server did not confirm the message, so it may or may not have arrived.'
    return new JobFailure(reason, { isTemporary: false })
  }
  if (code === 'EENVELOPE' || code === 'EMESSAGE') {
    const subject = rejected?.length ? rejected.join(', ') : 'the message'
    const reason = `The mail server refused ${subject}.${quoteSmtpReply(response)}`
    return new JobFailure(reason, { isTemporary })
  }
  if (code === 'EAUTH') return new JobFailure(describeLoginFailure(settings), { isTemporary })
  // A socket error that no system call caused comes from the TLS layer.
  if (code === 'ETLS' || (code === 'ESOCKET' && syscall === undefined)) {
    return new JobFailure(describeTlsFailure(settings), { isTemporary })
  }
  return new JobFailure(describeUnreachableServer(settings), { isTemporary: true })
}
