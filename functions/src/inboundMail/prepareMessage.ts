import { isImageMime } from '@domain/attachments/fileMetadata'
import { truncateText } from '@domain/core/values/text'
import type { MailMessageFields } from '@domain/mail/outgoingMail'
import type { IncomingFile } from '@functions/attachments/storeAttachment'
import { extractReplyText, MAX_HTML_LENGTH } from './parsing/mailText'
import type { InboundMail } from './parsing/parseMail'
import { sanitizeMailHtml } from './parsing/sanitizeMailHtml'

/** `body` and `replyText`, at three bytes a character, then fit Firestore's 1 MiB a document. */
const MAX_STORED_BODY_LENGTH = 100_000
const MAX_STORED_RECIPIENT_COUNT = 200

export interface PreparedMessage {
  fields: MailMessageFields
  files: IncomingFile[]
}

/** Splits a mail into the fields of the message `messageId` and the files that it refers to. */
export async function prepareMessage(
  mail: InboundMail,
  messageId: string,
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
  for (const { filename, contentType, content, cid = '' } of mail.attachments) {
    const id = addFile(filename ?? getDefaultFileName(contentType), contentType, content)
    const isEmbedded = isImageMime(contentType) && imageSources.delete(cid)
    if (isEmbedded) inlineIdsByContentId.set(cid, id)
    else attachmentIds.push(id)
  }

  const shownHtml = mail.html.slice(0, MAX_HTML_LENGTH)
  const html = shownHtml && (await sanitizeMailHtml(shownHtml, inlineIdsByContentId))
  if (shownHtml !== mail.html) {
    attachmentIds.push(addFile('Whole message.html', 'text/html', Buffer.from(mail.html)))
  }

  const body = truncateText(mail.text, MAX_STORED_BODY_LENGTH)
  const fullBodyAttachmentId =
    body === mail.text ? null : addFile('Whole message.txt', 'text/plain', Buffer.from(mail.text))
  if (fullBodyAttachmentId) attachmentIds.push(fullBodyAttachmentId)

  const fields: MailMessageFields = {
    direction: 'in',
    from: mail.from.address,
    fromName: mail.from.name,
    replyTo: mail.replyTo?.address,
    to: mail.to.slice(0, MAX_STORED_RECIPIENT_COUNT),
    cc: mail.cc.slice(0, MAX_STORED_RECIPIENT_COUNT),
    bcc: [],
    subject: mail.subject,
    body,
    replyText: await extractReplyText(body),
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
