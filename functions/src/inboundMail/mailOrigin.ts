/** What an IMAP server says about a mail. The webhook knows none of it. */
export interface MailOrigin {
  folder?: 'inbox' | 'sent'
  /** When the mailbox received it. */
  receivedAt?: number
  /** It was dealt with long ago, so it must not open a ticket or notify anyone. */
  isOld?: boolean
  /** The source holds only the headers, because the mail is past the size limit. */
  isTruncated?: boolean
}
