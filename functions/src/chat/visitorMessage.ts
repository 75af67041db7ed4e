import { attachmentCollection } from '@domain/attachments/records'
import type { ChatMessage } from '@domain/chat/records'
import type { VisitorMessage } from '@domain/chat/visitorMessage'
import { getFirstName } from '@domain/core/values/text'
import { readRecord } from '@functions/core/database/readRecords'
import type { ServerAdapters } from '@functions/core/server'

/** Customers see a first name only. A user without a name is listed under their address. */
export function getPublicName(senderName: string): string {
  return senderName.includes('@') ? 'Support' : getFirstName(senderName)
}

function getStaffName({ isFromCustomer, isAutomatic, senderName }: ChatMessage): string | null {
  if (isFromCustomer) return null
  return isAutomatic ? 'Automatic reply' : getPublicName(senderName)
}

export async function readVisitorMessage(
  server: ServerAdapters,
  message: ChatMessage,
): Promise<VisitorMessage> {
  const attachments = await Promise.all(
    message.attachmentIds.map((id) =>
      readRecord(server.firestore, message.businessId, attachmentCollection, id),
    ),
  )
  return {
    id: message.id,
    text: message.text,
    sentAt: message.sentAt,
    staffName: getStaffName(message),
    attachments: attachments
      .filter((attachment) => attachment !== undefined)
      .map(({ id, fileName, mime }) => ({ id, fileName, mime })),
  }
}
