import MailComposer, { type MailComposerOptions } from 'nodemailer/lib/mail-composer'
import { deliverWebhook } from './webhooks'

/** nodemailer's message fields: `from`, `to`, `subject`, `text`, `messageId`, `inReplyTo` and so on. */
export type RawMailOptions = MailComposerOptions

/** Builds one RFC 5322 message. It gets a random Message-ID unless `options` has one. */
export function buildRawMail(options: RawMailOptions): Promise<Buffer> {
  return new MailComposer(options).compile().build()
}

/** Posts a mail to the business's `email` webhook, and returns the id of the stored message. */
export async function deliverMail(businessId: string, options: RawMailOptions): Promise<string> {
  return deliverWebhook(businessId, 'email', await buildRawMail(options))
}
