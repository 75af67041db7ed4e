import { attachmentCollection, type Attachment } from '../../../domain/attachments/records'
import type { MailMessage } from '../../../domain/mail/records'
import { readRecord } from '../database/readRecords'
import { JobFailure } from '../jobs/job'
import type { ServerAdapters } from '../server'
import { MESSAGE_ID_COPY_HEADER } from './ownHeaders'
import type { Mail } from './sendMail'
import { getBackupMessageId } from './threadKeys'

/** The mail for a stored outbound message. It holds nothing from any other message's text. */
export async function buildMessageMail(
  server: ServerAdapters,
  message: MailMessage,
): Promise<Mail> {
  const { from, to, cc, bcc, subject, body, undeliveredRecipients } = message
  const attachments = await Promise.all(
    message.attachmentIds.map((id) => readAttachment(server, message.businessId, id)),
  )
  return {
    from,
    to,
    cc,
    recipients: undeliveredRecipients.length > 0 ? undeliveredRecipients : [...to, ...cc, ...bcc],
    subject,
    text: body,
    headers: createThreadingHeaders(message),
    attachments: await Promise.all(
      attachments.map(async ({ fileName, mime, storagePath }) => ({
        fileName,
        mime,
        content: await server.attachmentStore.read(storagePath),
      })),
    ),
  }
}

function createThreadingHeaders({ internetMessageId, references }: MailMessage): Mail['headers'] {
  if (internetMessageId === null) return undefined
  const parentId = references.at(-1)
  return {
    'Message-ID': internetMessageId,
    [MESSAGE_ID_COPY_HEADER]: internetMessageId,
    // A client that shortens References keeps its first id.
    References: [getBackupMessageId(internetMessageId), ...references].join(' '),
    ...(parentId !== undefined && { 'In-Reply-To': parentId }),
  }
}

async function readAttachment(
  server: ServerAdapters,
  businessId: string,
  id: string,
): Promise<Attachment> {
  const attachment = await readRecord(server.firestore, businessId, attachmentCollection, id)
  if (attachment) return attachment
  throw new JobFailure('An attached file no longer exists.', { isTemporary: false })
}
