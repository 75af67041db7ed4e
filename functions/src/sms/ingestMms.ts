import { MAX_ATTACHMENT_COUNT } from '@domain/attachments/limits'
import { MAX_CHAT_TEXT_LENGTH } from '@domain/chat/appendMessage'
import { chatMessageCollection, conversationCollection } from '@domain/chat/records'
import { formatCount, truncateText } from '@domain/core/values/text'
import { createAttachment, writeAttachmentFile } from '@functions/attachments/storeAttachment'
import { isMessageErased } from '@functions/chat/erasedMessages'
import { deriveId } from '@functions/core/database/deriveId'
import { runTransaction } from '@functions/core/database/runTransaction'
import { Transaction } from '@functions/core/database/Transaction'
import type { ServerAdapters } from '@functions/core/server'
import type { WebhookResult } from '@functions/webhooks/webhookSource'
import { ingestSms } from './ingestSms'
import { getSender, type MmsEvent } from './smsEvents'

const NO_CONTENT_NOTICE = 'Picture message (MMS). Open it on the gateway’s phone.'

/** Stores a notice of the MMS, unless its content came first. */
export async function ingestMmsHeader(
  transaction: Transaction,
  event: MmsEvent,
): Promise<WebhookResult> {
  const { headerId: id, contentId } = getMessageIds(transaction.businessId, event)
  if (
    (await transaction.load(chatMessageCollection, contentId)) ||
    (await isMessageErased(transaction, contentId))
  ) {
    return { collection: chatMessageCollection.name, id: contentId }
  }
  const content = { id, text: getText(event), attachmentIds: [], notice: NO_CONTENT_NOTICE }
  return ingestSms(transaction, event, content)
}

/** Stores the content as a new message, because staff may have dealt with its notice already. */
export async function ingestMmsContent(
  server: ServerAdapters,
  businessId: string,
  event: MmsEvent,
): Promise<WebhookResult> {
  const { headerId, contentId: id } = getMessageIds(businessId, event)
  if (await isMessageErased(new Transaction(server.firestore, businessId), id)) {
    return { collection: chatMessageCollection.name, id }
  }
  const parts = event.payload.attachments ?? []
  const files = await Promise.all(
    parts.slice(0, MAX_ATTACHMENT_COUNT).flatMap(({ contentType: mime, name, data }, index) => {
      if (!data) return []
      const file = { id: `${id}.${index}`, fileName: name ?? '', mime }
      return writeAttachmentFile(server, businessId, {
        ...file,
        content: Buffer.from(data, 'base64'),
      })
    }),
  )
  const text = getText(event)
  const missingCount = parts.length - files.length
  const emptyNotice = text === '' && parts.length === 0 ? NO_CONTENT_NOTICE : null
  const notice =
    missingCount > 0
      ? `${formatCount(missingCount, 'file')} of this message can only be opened on the gateway’s phone.`
      : emptyNotice

  return runTransaction(server.firestore, businessId, async (transaction) => {
    if (!(await transaction.load(chatMessageCollection, id))) {
      for (const file of files) createAttachment(transaction, file)
      await deleteHeader(transaction, headerId)
    }
    const attachmentIds = files.map((file) => file.id)
    return ingestSms(transaction, event, { id, text, attachmentIds, notice })
  })
}

/** The two events of an MMS share the end of their `messageId`, if the carrier allows it. */
function getMessageIds(
  businessId: string,
  event: MmsEvent,
): Record<'headerId' | 'contentId', string> {
  const sharedKey = event.payload.messageId?.match(/^mms(?:-header)?:(.+)$/)?.[1]
  const keyParts = [getSender(event), sharedKey ?? event.id]
  return {
    headerId: deriveId(businessId, 'mmsHeader', ...keyParts),
    contentId: deriveId(businessId, 'mms', ...keyParts),
  }
}

function getText({ payload: { subject, body } }: MmsEvent): string {
  return truncateText([subject, body].filter(Boolean).join('\n').trim(), MAX_CHAT_TEXT_LENGTH)
}

async function deleteHeader(transaction: Transaction, headerId: string): Promise<void> {
  const header = await transaction.load(chatMessageCollection, headerId)
  const thread = header && (await transaction.load(conversationCollection, header.conversationId))
  if (!thread) return
  transaction.delete(chatMessageCollection, headerId)
  const unreadCount = Math.max(0, thread.unreadCount - 1)
  transaction.update(conversationCollection, thread.id, { unreadCount })
}
