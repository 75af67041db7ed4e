import { formatFileSize } from '@domain/attachments/fileMetadata'
import type { Attachment } from '@domain/attachments/records'
import { formatDate } from '@domain/core/values/timeFormat'
import type { MailMessage } from '@domain/mail/records'
import { createDownloadLink } from '@functions/attachments/downloadLinks'
import type { ServerAdapters } from '@functions/core/server'
import { readAttachments } from './readAttachments'
import type { Mail } from './sendMail'
import { getBackupMessageId } from './threadKeys'

/** In base64 this is 21.5 MB, below the 25 MB that the strictest large providers accept. */
const MAX_ATTACHED_BYTES = 15 * 1024 * 1024

/** The mail for a stored outbound message. It holds nothing from any other message's text. */
export async function buildMessageMail(
  server: ServerAdapters,
  message: MailMessage,
): Promise<Mail> {
  const { businessId, from, to, cc, bcc, subject, attachmentIds, undeliveredRecipients } = message
  const files = await readAttachments(server, businessId, attachmentIds, MAX_ATTACHED_BYTES)
  const links = files.omitted.map((attachment) => formatDownloadLink(server, attachment))
  return {
    from,
    to,
    cc,
    recipients: undeliveredRecipients.length > 0 ? undeliveredRecipients : [...to, ...cc, ...bcc],
    subject,
    text: [message.body, ...links].join('\n\n').trim(),
    headers: createThreadingHeaders(message),
    attachments: files.loaded,
  }
}

function formatDownloadLink(server: ServerAdapters, attachment: Attachment): string {
  const { url, expiresAt } = createDownloadLink(server, attachment)
  const file = `${attachment.fileName} (${formatFileSize(attachment.sizeBytes)})`
  return `Download ${file} before ${formatDate(expiresAt, 'UTC')}:\n${url}`
}

function createThreadingHeaders({ internetMessageId, references }: MailMessage): Mail['headers'] {
  if (internetMessageId === null) return undefined
  const parentId = references.at(-1)
  return {
    'Message-ID': internetMessageId,
    // A client that shortens References keeps its first id.
    References: [getBackupMessageId(internetMessageId), ...references].join(' '),
    ...(parentId !== undefined && { 'In-Reply-To': parentId }),
  }
}
