import { z } from 'zod'
import { getChatPageUrl } from '@domain/chat/chatPageUrl'
import { getCustomerTitle } from '@domain/chat/conversationTitle'
import { conversationCollection, type ChatMessage, type Conversation } from '@domain/chat/records'
import { getReplyMailRecipient } from '@domain/chat/replyMail'
import { formatCount } from '@domain/core/values/text'
import { readPage, readRecord } from '@functions/core/database/readRecords'
import { JobFailure, type JobContext } from '@functions/core/jobs/job'
import { defineMailDelivery } from '@functions/mail/mailDelivery'
import { readConversationMember } from './conversationMember'
import { newerMessagesQuery } from './queries'
import { getPublicName } from './visitorMessage'
import { createVisitorToken } from './visitorToken'

const MAX_MESSAGE_COUNT = 200

const payloadSchema = z.object({
  conversationId: z.string(),
  from: z.string(),
  to: z.string(),
  subject: z.string(),
  businessName: z.string().default(''),
  authorId: z.string().nullable().default(null),
  /** The mail holds the replies whose `sentAt` is above `after`, up to and including `until`. */
  range: z.object({ after: z.number(), until: z.number() }).optional(),
  /** A job of an earlier release holds its one reply in place of `range`. */
  introduction: z.string().optional(),
})
type Payload = z.infer<typeof payloadSchema>

/** Mails a customer replies from staff. A member also gets a link that opens their chat. */
export const mailChatLinkJob = defineMailDelivery({
  kind: 'mailChatLink',
  payloadSchema,
  async buildMail(payload, context) {
    const { conversationId: id, from, to, subject } = payload
    const { server, businessId } = context
    const conversation = await readRecord(server.firestore, businessId, conversationCollection, id)
    const replies = await readReplies(payload, context)
    if (!conversation || !replies) return undefined
    const member = await readConversationMember(server, conversation)
    if (getReplyMailRecipient(conversation, member) !== to) {
      throw new JobFailure(`${to} is no longer this customer’s address.`, { isTemporary: false })
    }
    const mail = { from, to: [to], subject }
    // Whoever typed the address may not own it, and would read what its owner wrote in the chat.
    if (conversation.isUnverified) {
      return { ...mail, text: `${replies}\n\nYou can reply to this email.` }
    }
    return {
      ...mail,
      text: `${replies}\n\n${formatLink(conversation, to, context)}`,
      headers: { 'Auto-Submitted': 'auto-generated' },
    }
  },
  async markRecord({ conversationId, to, authorId, range }, transaction, { status, reason }) {
    const conversation = await transaction.load(conversationCollection, conversationId)
    // A later mail to another address holds the same replies.
    if (conversation?.linkRecipient !== to || status === 'delayed') return undefined
    const { isUnverified, lastReplyAt, lastMailedReplyAt } = conversation
    // A later reply waits for its own mail, unless it is to a visitor.
    if (range?.until === (isUnverified ? lastMailedReplyAt : lastReplyAt)) {
      transaction.update(conversationCollection, conversationId, { isMailPending: false })
    }
    // A bounce may have come first, so a success clears nothing.
    if (status === 'sent') return undefined
    transaction.update(conversationCollection, conversationId, {
      linkFailureReason: reason,
      linkMailedAt: null,
      lastMailedReplyAt: range ? Math.min(range.after, lastMailedReplyAt ?? Infinity) : null,
    })
    return {
      link: { kind: 'chat', id: conversationId },
      title: `Chat reply not emailed to ${getCustomerTitle(conversation)}`,
      authorId: authorId ?? conversation.lastSenderId,
    }
  },
})

async function readReplies(
  { conversationId, businessName, range, introduction }: Payload,
  { server, businessId }: JobContext,
): Promise<string | undefined> {
  if (!range) return introduction
  const filters = { businessId, conversationId, sentAt: range.after, limit: MAX_MESSAGE_COUNT }
  return (await readPage(server.firestore, newerMessagesQuery(filters)))
    .filter(({ isFromCustomer, isAutomatic }) => !isFromCustomer && !isAutomatic)
    .filter(({ sentAt }) => sentAt <= range.until)
    .map((reply) => formatReply(reply, businessName))
    .join('\n\n')
}

function formatReply(
  { senderName, text, attachmentIds }: ChatMessage,
  businessName: string,
): string {
  const attachmentNote =
    attachmentIds.length > 0 && `(${formatCount(attachmentIds.length, 'attachment')} in the chat)`
  return [`${getPublicName(senderName)} from ${businessName} wrote:`, text, attachmentNote]
    .filter(Boolean)
    .join('\n\n')
}

function formatLink(
  { id: conversationId }: Conversation,
  email: string,
  { server, businessId }: JobContext,
): string {
  const token = createVisitorToken(server, businessId, { kind: 'member', conversationId, email })
  // A fragment never reaches a server's log.
  const link = `${getChatPageUrl(server.getFunctionsOrigin(), businessId)}#${token}`
  return `Read the whole conversation and reply:\n${link}\n\nAnyone with this link can read the conversation, so please keep it to yourself.`
}
