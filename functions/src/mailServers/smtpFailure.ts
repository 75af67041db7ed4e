import type { NodemailerError } from 'nodemailer'
import { JobFailure } from '@functions/core/jobs/job'
import { LoginFailure, type MailLogin } from './mailLogin'
import { describeTlsFailure, describeUnreachableServer, quoteServerText } from './mailServer'

const REPLY_CODES = /^\s*\d{3}[ -]+(#?\d\.\d+\.\d+ )?/gm
const AUTHENTICATION_REQUIRED = 530
/** RFC 3463's class for refusals by policy, such as "Relay access denied". */
const POLICY_STATUS = /^\d{3}[ -]5\.7\./

/** The server refused one message or its recipients, which says nothing about the connection. */
export class MessageFailure extends JobFailure {}

/** Quotes the text of an SMTP reply without its status codes. Empty if there is no text. */
export function quoteSmtpReply(reply = ''): string {
  return quoteServerText(reply.replace(REPLY_CODES, ''))
}

/** `isTransmitted` tells whether the whole message had been written to the socket. */
export function createSmtpFailure(
  error: unknown,
  login: MailLogin,
  { isTransmitted }: { isTransmitted: boolean },
): JobFailure {
  if (error instanceof JobFailure) return error
  const { code, syscall, response, responseCode, rejected }: NodemailerError = Object(error)
  const isTemporary = responseCode !== undefined && responseCode < 500

  // Without an explicit rejection the server may have accepted it, and a retry could duplicate it.
  if (isTransmitted && code !== 'EMESSAGE') {
    const reason = 'The mail server did not confirm the message, so it may or may not have arrived.'
    return new MessageFailure(reason, { isTemporary: false })
  }
  if (code === 'EAUTH') return new LoginFailure(login, { isTemporary })
  if (responseCode === AUTHENTICATION_REQUIRED) {
    const reason = `The mail server ${login.host} needs a secure sign-in.${quoteSmtpReply(response)}`
    return new JobFailure(reason, { isTemporary })
  }
  if (code === 'EENVELOPE' || code === 'EMESSAGE') {
    const subject = rejected?.length ? rejected.join(', ') : 'the message'
    const reason = `The mail server refused ${subject}.${quoteSmtpReply(response)}`
    const Failure = POLICY_STATUS.test(response ?? '') ? JobFailure : MessageFailure
    return new Failure(reason, { isTemporary })
  }
  // A socket error that no system call caused comes from the TLS layer.
  if (code === 'ETLS' || (code === 'ESOCKET' && syscall === undefined)) {
    return new JobFailure(describeTlsFailure(login), { isTemporary })
  }
  return new JobFailure(describeUnreachableServer(login), { isTemporary: true })
}
