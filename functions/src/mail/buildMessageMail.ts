import { formatFileSize } from '@domain/attachments/fileMetadata'
import type { Attachment } from '@domain/attachments/records'
import { formatDate } from '@domain/core/values/timeFormat'
import { formatQuote, isQuotable, listParticipants } from '@domain/mail/quoting'
import { listPendingRecipients, type MailMessage } from '@domain/mail/records'
import { getThreadLink, type ThreadMessage } from '@domain/mailThreads/threadMessage'
import { correctAddresses } from '@domain/tickets/customerAddress'
import { ticketCollection } from '@domain/tickets/records'
import { createDownloadLink } from '@functions/attachments/downloadLinks'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { ServerAdapters } from '@functions/core/server'
import { loadMessage } from './loadMessage'
import { readAttachments } from './readAttachments'
import type { Mail } from './sendMail'
import { getBackupMessageId } from './threadKeys'

/** In base64 this is 21.5 MB, below the 25 MB that the strictest large providers accept. */
const MAX_ATTACHED_BYTES = 15 * 1024 * 1024

/** RFC 3834's header, and the one that Exchange reads in its place. */
const AUTOMATIC_REPLY_HEADERS = {
  'Auto-Submitted': 'auto-replied',
  'X-Auto-Response-Suppress': 'All',
}

/** The mail for a stored outbound message. */
export async function buildMessageMail(
  server: ServerAdapters,
  message: ThreadMessage,
): Promise<Mail> {
  const { businessId, from, to, cc, subject, body, signature, attachmentIds, kind } = message
  const [files, quote] = await Promise.all([
    readAttachments(server, businessId, attachmentIds, MAX_ATTACHED_BYTES),
    readQuote(server, message),
  ])
  const links = files.omitted.map((attachment) => formatDownloadLink(server, attachment))
  return {
    from,
    to,
    cc,
    recipients: listPendingRecipients(message),
    subject,
    text: [body, ...links, signature && `-- \n${signature}`, quote].filter(Boolean).join('\n\n'),
    headers: {
      ...createThreadingHeaders(message),
      ...(kind === 'autoReply' && AUTOMATIC_REPLY_HEADERS),
    },
    attachments: files.loaded,
  }
}

async function readQuote({ firestore }: ServerAdapters, message: ThreadMessage): Promise<string> {
  const { businessId, parentMessageId: messageId, kind } = message
  if (messageId === null || kind !== 'normal') return ''
  return runTransaction(firestore, businessId, async (transaction) => {
    const [parent, { timeZone }, ticket] = await Promise.all([
      loadMessage(transaction, { threadKind: getThreadLink(message).kind, messageId }),
      transaction.loadBusiness(),
      'ticketId' in message ? transaction.load(ticketCollection, message.ticketId) : undefined,
    ])
    if (!parent) return ''
    const participants = listParticipants(parent)
    if (ticket) participants.push(...correctAddresses(participants, ticket))
    return isQuotable(parent, message, participants) ? formatQuote(parent, timeZone) : ''
  })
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
