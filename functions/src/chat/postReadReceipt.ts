import { z } from 'zod'
import { conversationCollection } from '@domain/chat/records'
import { timestampSchema } from '@domain/core/values/time'
import { runTransaction } from '@functions/core/database/runTransaction'
import { clearMailFailure } from './queueReplyMail'
import { authenticateVisitor, parseBody, type ChatRequest } from './visitorRequest'

const receiptSchema = z.object({ sentAt: timestampSchema })

/** The page has shown the replies up to `sentAt`, so they need not be mailed. */
export async function postReadReceipt(chatRequest: ChatRequest): Promise<void> {
  const { server, businessId, response } = chatRequest
  const { conversationId } = (await authenticateVisitor(chatRequest)).visitor
  const { sentAt } = parseBody(chatRequest, receiptSchema)
  await runTransaction(server.firestore, businessId, async (transaction) => {
    const conversation = await transaction.load(conversationCollection, conversationId)
    const lastReadReplyAt = Math.min(sentAt, conversation?.lastReplyAt ?? 0)
    if (!conversation || lastReadReplyAt <= (conversation.lastReadReplyAt ?? 0)) return
    transaction.update(conversationCollection, conversationId, { lastReadReplyAt })
    if (lastReadReplyAt !== conversation.lastReplyAt) return
    transaction.update(conversationCollection, conversationId, { isMailPending: false })
    await clearMailFailure(transaction, conversation)
  })
  response.json({})
}
