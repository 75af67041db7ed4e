import { z } from 'zod'
import { attachmentCollection } from '@domain/attachments/records'
import { chatMessagesQuery } from '@domain/chat/queries'
import { chatMessageCollection, type ChatMessage, type Conversation } from '@domain/chat/records'
import { PAGE_SIZE } from '@domain/core/query/query'
import { parseOrRefuse, Refusal } from '@domain/core/refusal'
import { idSchema } from '@domain/core/values/ids'
import { timestampSchema } from '@domain/core/values/time'
import { sendAttachment } from '@functions/attachments/sendAttachment'
import { readPage, readRecord } from '@functions/core/database/readRecords'
import type { ServerAdapters } from '@functions/core/server'
import { newerMessagesQuery } from './queries'
import { readVisitorMessage } from './visitorMessage'
import { authenticateVisitor, type ChatRequest } from './visitorRequest'

const cursorSchema = z.coerce.number().min(0).pipe(timestampSchema).optional()
const rangeSchema = z.object({ after: cursorSchema, before: cursorSchema })
const fileQuerySchema = z.object({ messageId: idSchema, attachmentId: idSchema })

/** One page, oldest first: the messages right `after` or `before` a `sentAt`, or else the newest. */
export async function listMessages(chatRequest: ChatRequest): Promise<void> {
  const { server, request, response } = chatRequest
  const { conversation } = await authenticateVisitor(chatRequest)
  const range = parseOrRefuse(rangeSchema, request.query)
  const messages = conversation ? await readMessages(server, conversation, range) : []
  response.json({
    messages: await Promise.all(messages.map((message) => readVisitorMessage(server, message))),
    hasMore: messages.length === PAGE_SIZE,
  })
}

async function readMessages(
  { firestore }: ServerAdapters,
  { businessId, id: conversationId, lastMessageAt }: Conversation,
  { after, before }: z.infer<typeof rangeSchema>,
): Promise<ChatMessage[]> {
  if (after === undefined) {
    const sentAt = before === undefined ? undefined : before - 1
    const query = chatMessagesQuery({ businessId, conversationId, sentAt })
    return (await readPage(firestore, query)).reverse()
  }
  // Most polls end here, without a query.
  if (lastMessageAt <= after) return []
  return readPage(firestore, newerMessagesQuery({ businessId, conversationId, sentAt: after }))
}

export async function downloadFile(chatRequest: ChatRequest): Promise<void> {
  const { server, businessId, request, response } = chatRequest
  const { visitor } = await authenticateVisitor(chatRequest)
  const { messageId, attachmentId } = parseOrRefuse(fileQuerySchema, request.query)
  const [message, attachment] = await Promise.all([
    readRecord(server.firestore, businessId, chatMessageCollection, messageId),
    readRecord(server.firestore, businessId, attachmentCollection, attachmentId),
  ])
  const isInConversation =
    message?.conversationId === visitor.conversationId &&
    message.attachmentIds.includes(attachmentId)
  if (!attachment || !isInConversation) {
    throw new Refusal('not-found', 'This file is no longer available.')
  }
  await sendAttachment(server, response, attachment, 'customerDownload')
}
