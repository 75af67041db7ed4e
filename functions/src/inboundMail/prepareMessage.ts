import { isImageMime } from '@domain/attachments/fileMetadata'
import { MAX_NOTES_LENGTH, truncateText } from '@domain/core/values/text'
import type { MailMessageFields } from '@domain/mail/outgoingMail'
import type { IncomingFile } from '@functions/attachments/storeAttachment'
import type { ReceivedMail } from './identifySender'
import type { MailOrigin } from './mailOrigin'
import { MAX_HTML_LENGTH } from './parsing/convertHtmlToText'
import { extractReplyText } from './parsing/extractReplyText'
import { sanitizeMailHtml } from './parsing/sanitizeMailHtml'

/** `body` and `replyText`, at three bytes a character, then fit Firestore's 1 MiB a document. */
const MAX_STORED_BODY_LENGTH = 100_000
const MAX_STORED_RECIPIENT_COUNT = 200

const NOTICES = {
  damaged: 'Part of this email may be missing, because it is damaged. The original is attached.',
  tooLarge: 'This email is too large for Tilldesk. Open it in your mailbox.',
  tooLong: 'This email is too long to show in full. The whole message is attached.',
}

export interface PreparedMessage {
  fields: MailMessageFields
  files: IncomingFile[]
}

/** Splits a mail into the fields of the message `messageId` and the files that it refers to. */
export async function prepareMessage(
  mail: ReceivedMail,
  messageId: string,
  source: Buffer,
  origin: MailOrigin,
): Promise<PreparedMessage> {
  const files: IncomingFile[] = []
  function addFile(fileName: string, mime: string, content: Buffer): string {
    const id = `${messageId}.${files.length}`
    files.push({ id, fileName, mime, content })
    return id
  }

  const attachmentIds: string[] = []
  const inlineIdsByContentId = new Map<string, string>()
  const imageSources = new Set(mail.html.match(/(?<=src=["']?cid:)[^"'\s>]+/gi))
  for (const { fileName, mime, content, contentId = '' } of mail.files) {
    const id = addFile(fileName || getDefaultFileName(mime), mime, content)
    const isEmbedded = isImageMime(mime) && imageSources.delete(contentId)
    if (isEmbedded) inlineIdsByContentId.set(contentId, id)
    else attachmentIds.push(id)
  }

  const shownHtml = truncateText(mail.html, MAX_HTML_LENGTH)
  const html = shownHtml && (await sanitizeMailHtml(shownHtml, inlineIdsByContentId))
  if (shownHtml !== mail.html) {
    attachmentIds.push(addFile('Whole message.html', 'text/html', Buffer.from(mail.html)))
  }

  const body = truncateText(mail.text, MAX_STORED_BODY_LENGTH)
  const fullBodyAttachmentId =
    body === mail.text ? null : addFile('Whole message.txt', 'text/plain', Buffer.from(mail.text))
  if (fullBodyAttachmentId) attachmentIds.push(fullBodyAttachmentId)
  if (mail.isDamaged && !origin.isTruncated) {
    attachmentIds.push(addFile('Original message.eml', 'message/rfc822', source))
  }

  const { forward, originalSender } = mail
  const readNotice = getReadNotice(mail, origin)
  const fields: MailMessageFields = {
    direction: 'in',
    from: mail.from.address,
    fromName: mail.from.name,
    replyTo: mail.replyTo?.address,
    originalSender: originalSender && { email: originalSender.address, name: originalSender.name },
    deliveredTo: mail.receivingAddresses[0],
    to: mail.to.slice(0, MAX_STORED_RECIPIENT_COUNT),
    cc: mail.cc.slice(0, MAX_STORED_RECIPIENT_COUNT),
    bcc: [],
    subject: mail.subject,
    // List rows and pushes then show the notice.
    body: body || (readNotice ?? ''),
    replyText: extractReplyText(truncateText(forward?.text ?? body, MAX_STORED_BODY_LENGTH), mail),
    forwarderComment: forward ? truncateText(forward.comment, MAX_NOTES_LENGTH) : null,
    readNotice,
    kind: mail.kind,
    attachmentIds,
    inlineAttachmentIds: [...inlineIdsByContentId.values()],
    htmlAttachmentId: html ? addFile('Message.html', 'text/html', Buffer.from(html)) : null,
    fullBodyAttachmentId,
    internetMessageId: mail.internetMessageId,
    references: mail.references,
  }
  return { fields, files }
}

function getReadNotice({ isDamaged, html }: ReceivedMail, origin: MailOrigin): string | null {
  if (origin.isTruncated) return NOTICES.tooLarge
  if (isDamaged) return NOTICES.damaged
  return html.length > MAX_HTML_LENGTH ? NOTICES.tooLong : null
}

const EXTENSIONS_BY_MIME: Record<string, string> = {
  'message/rfc822': 'eml',
  'text/calendar': 'ics',
  'text/plain': 'txt',
  'text/rfc822-headers': 'txt',
}

function getDefaultFileName(mime: string): string {
  const extension = EXTENSIONS_BY_MIME[mime] ?? /\/(\w{1,4})$/.exec(mime)?.[1] ?? 'bin'
  return `attachment.${extension}`
}
