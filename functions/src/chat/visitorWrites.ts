import { randomUUID } from 'node:crypto'
import { z } from 'zod'
import { MAX_ATTACHMENT_BYTES } from '@domain/attachments/limits'
import { MAX_CHAT_TEXT_LENGTH } from '@domain/chat/appendMessage'
import {
  chatMessageCollection,
  conversationCollection,
  type ChatMessage,
} from '@domain/chat/records'
import type { ConversationDetails } from '@domain/chat/startCommands'
import { parseOrRefuse } from '@domain/core/refusal'
import { emailSchema } from '@domain/core/values/email'
import { newIdSchema } from '@domain/core/values/ids'
import { createLineSchema, createTextSchema, MAX_NAME_LENGTH } from '@domain/core/values/text'
import { claimAttachments } from '@functions/attachments/claimAttachments'
import { storeUpload } from '@functions/attachments/storeAttachment'
import { deriveId } from '@functions/core/database/deriveId'
import { runTransaction } from '@functions/core/database/runTransaction'
import { getClientAddress, getRequestBody } from '@functions/core/http/httpHandler'
import { consumeQuota } from '@functions/core/limits/quota'
import { consumeTransferQuota } from '@functions/core/limits/transferQuota'
import { receiveCustomerMessage } from './receiveCustomerMessage'
import { readVisitorMessage } from './visitorMessage'
import { FILE_QUOTA, MESSAGE_QUOTA, VISITOR_QUOTA } from './visitorQuotas'
import { authenticateVisitor, parseBody, type ChatRequest } from './visitorRequest'
import { createVisitorToken, type Visitor } from './visitorToken'

const guestSchema = z.object({
  name: createLineSchema(MAX_NAME_LENGTH, 'Enter your name'),
  email: emailSchema.nullable().default(null),
})
/** The page chooses `id`, and keeps it for a retry. */
const textSchema = z.object({
  id: newIdSchema,
  text: createTextSchema(MAX_CHAT_TEXT_LENGTH, 'Write a message'),
})
const fileSchema = z.object({
  id: newIdSchema,
  fileName: z.string().max(1000),
  mime: z.string().max(200),
})

/** Issues the token of a new conversation, whatever address was typed. */
export async function postVisitor(chatRequest: ChatRequest): Promise<void> {
  const { server, businessId, request, response } = chatRequest
  const guest = parseBody(chatRequest, guestSchema)
  await runTransaction(server.firestore, businessId, async (transaction) => {
    await transaction.loadBusiness()
    await consumeQuota(transaction, VISITOR_QUOTA, getClientAddress(request))
  })
  const visitor: Visitor = { kind: 'guest', conversationId: `guest.${randomUUID()}`, ...guest }
  response.json({ token: createVisitorToken(server, businessId, visitor) })
}

export async function postMessage(chatRequest: ChatRequest): Promise<void> {
  const { visitor } = await authenticateVisitor(chatRequest)
  const { id: clientId, text } = parseBody(chatRequest, textSchema)
  const id = deriveId(chatRequest.businessId, 'visitorText', visitor.conversationId, clientId)
  await storeMessage(chatRequest, visitor, { id, text, attachmentIds: [] })
}

/** The body is the file, which becomes a message of its own. */
export async function postFile(chatRequest: ChatRequest): Promise<void> {
  const { server, businessId, request } = chatRequest
  const { visitor } = await authenticateVisitor(chatRequest)
  const { id: clientId, ...metadata } = parseOrRefuse(fileSchema, request.query)
  const content = getRequestBody(request, MAX_ATTACHMENT_BYTES)
  await runTransaction(server.firestore, businessId, (transaction) =>
    consumeQuota(transaction, FILE_QUOTA, getClientAddress(request)),
  )
  await consumeTransferQuota(server.firestore, businessId, 'customerUpload', content.length)
  const id = deriveId(businessId, 'visitorFile', visitor.conversationId, clientId)
  await storeUpload(server, businessId, visitor.conversationId, { id, ...metadata, content })
  await storeMessage(chatRequest, visitor, { id, text: '', attachmentIds: [id] })
}

async function storeMessage(
  { server, businessId, response }: ChatRequest,
  visitor: Visitor,
  content: Pick<ChatMessage, 'id' | 'text' | 'attachmentIds'>,
): Promise<void> {
  const { conversationId } = visitor
  const message = await runTransaction(server.firestore, businessId, async (transaction) => {
    const [earlierMessage] = await Promise.all([
      transaction.load(chatMessageCollection, content.id),
      transaction.load(conversationCollection, conversationId),
      // A token outlives its business.
      transaction.loadBusiness(),
    ])
    if (earlierMessage) return earlierMessage
    await consumeQuota(transaction, MESSAGE_QUOTA, conversationId)
    await claimAttachments(transaction, content.attachmentIds, { claimerId: conversationId })
    return receiveCustomerMessage(transaction, { ...content, conversationId }, getDetails(visitor))
  })
  response.json({ message: await readVisitorMessage(server, message) })
}

/** Only staff link a guest's conversation to a member, because a typed address proves nothing. */
function getDetails(visitor: Visitor): ConversationDetails {
  if (visitor.kind === 'member') return { kind: 'member' }
  const { name: customerName, email: customerEmail } = visitor
  return { kind: 'member', customerName, customerEmail, isUnverified: true }
}
