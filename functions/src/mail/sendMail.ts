import { businessCollection, type Business } from '@domain/core/tenancy/business'
import { collapseWhitespace } from '@domain/core/values/text'
import { readConnectionSettings } from '@functions/connections/connectionSettings'
import { recordConnectionStatus } from '@functions/connections/recordConnectionStatus'
import { readRecord } from '@functions/core/database/readRecords'
import { JobFailure, type JobContext } from '@functions/core/jobs/job'
import { runWithLogin } from '@functions/mailServers/mailLogin'
import { MessageFailure, quoteSmtpReply } from '@functions/mailServers/smtpFailure'
import { submitMail, type ComposedMail } from '@functions/mailServers/smtpSession'
import { getOriginMarker, ORIGIN_HEADER } from './ownHeaders'
import { queueSentCopy } from './sentCopyJob'

export interface MailAttachment {
  fileName: string
  mime: string
  content: Buffer
}

export interface Mail {
  /** A bare address. The business's name becomes its display name. */
  from: string
  to: string[]
  cc?: string[]
  /** The envelope recipients, which is the only place for Bcc. By default `to` and `cc`. */
  recipients?: string[]
  subject: string
  text: string
  headers?: Record<string, string>
  attachments?: MailAttachment[]
}

export interface SendResult {
  /** The recipients that the server refused while it accepted at least one other. */
  rejectedRecipients: string[]
  /** The server's explanation for `rejectedRecipients`, to append to a sentence. */
  rejectionReply: string
  /** The Message-ID with which the provider replaced ours, if its reply names one. */
  providerMessageId: string | undefined
}

/** Sends one mail through the business's SMTP connection, or throws a `JobFailure`. */
export async function sendMail(
  { server, businessId }: Pick<JobContext, 'server' | 'businessId'>,
  mail: Mail,
): Promise<SendResult> {
  const [settings, business] = await Promise.all([
    readConnectionSettings(server, businessId, 'smtp'),
    readRecord(server.firestore, businessId, businessCollection, businessId),
  ])
  if (!settings || !business) {
    throw new JobFailure('Outgoing mail is not set up.', { isTemporary: false })
  }
  const composedMail = await composeMail(business, mail)
  const info = await runWithLogin(server, settings, (login) =>
    submitMail(server.hostPolicy, login, composedMail),
  ).catch(async (error: unknown) => {
    if (error instanceof JobFailure && !(error instanceof MessageFailure)) {
      await recordConnectionStatus(server, settings, error)
    }
    throw error
  })
  const messageId = mail.headers?.['Message-ID']
  const shouldSaveCopy = messageId !== undefined && business.connectedKinds.includes('imap')
  await Promise.all([
    recordConnectionStatus(server, settings, null),
    shouldSaveCopy && queueSentCopy(server, businessId, messageId, composedMail.source),
  ])
  return {
    rejectedRecipients: info.rejected,
    rejectionReply: quoteSmtpReply(info.rejectedErrors?.[0]?.response),
    providerMessageId: info.serverMessageId,
  }
}

export async function composeMail(business: Business, mail: Mail): Promise<ComposedMail> {
  const { default: MailComposer } = await import('nodemailer/lib/mail-composer')
  const message = new MailComposer({
    from: { name: collapseWhitespace(business.name), address: mail.from },
    to: mail.to,
    cc: mail.cc,
    subject: collapseWhitespace(mail.subject),
    text: mail.text,
    headers: { ...mail.headers, [ORIGIN_HEADER]: getOriginMarker(business.id) },
    attachments: mail.attachments?.map(({ fileName, mime, content }) => ({
      filename: fileName,
      contentType: mime,
      contentDisposition: 'attachment',
      content,
    })),
    // An IMAP server may refuse the copy of a mail with bare line feeds.
    newline: '\r\n',
    disableFileAccess: true,
    disableUrlAccess: true,
  }).compile()
  message.setEnvelope({ from: mail.from, to: mail.recipients ?? [...mail.to, ...(mail.cc ?? [])] })
  const envelope = { from: message.getEnvelope().from || mail.from, to: message.getEnvelope().to }
  return { envelope, source: await message.build() }
}
