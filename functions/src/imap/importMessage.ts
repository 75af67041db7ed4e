import type { FetchMessageObject, ImapFlow } from 'imapflow'
import { Refusal } from '@domain/core/refusal'
import type { ServerAdapters } from '@functions/core/server'
import { ingestMail, MAX_MAIL_BYTES } from '@functions/inboundMail/ingestMail'
import { ORIGIN_HEADER } from '@functions/mail/ownHeaders'

const NOTICE_HEADERS = [
  ...['From', 'Reply-To', 'To', 'Cc', 'Subject', 'Date', 'Auto-Submitted', ORIGIN_HEADER],
  ...['Message-ID', 'In-Reply-To', 'References'],
]
const NOTICE_TEXT =
  'This message is too large or too damaged to show in Tilldesk. Open it in your mailbox.'

/** Stores one message of the open mailbox. One that cannot be read becomes a notice in its place. */
export async function importMessage(
  server: ServerAdapters,
  businessId: string,
  client: ImapFlow,
  { uid, size = 0 }: FetchMessageObject,
): Promise<void> {
  async function tryIngest(source: Buffer): Promise<boolean> {
    try {
      await ingestMail(server, businessId, source)
      return true
    } catch (error) {
      if (error instanceof Refusal && error.code === 'invalid-argument') return false
      throw error
    }
  }

  if (size <= MAX_MAIL_BYTES) {
    const message = await client.fetchOne(uid, { source: true }, { uid: true })
    if (message && message.source && (await tryIngest(message.source))) return
  }
  const message = await client.fetchOne(uid, { headers: NOTICE_HEADERS }, { uid: true })
  if (!message || !message.headers) return
  await tryIngest(Buffer.from(`${message.headers.toString().trimEnd()}\r\n\r\n${NOTICE_TEXT}`))
}
