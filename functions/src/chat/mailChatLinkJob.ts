import { z } from 'zod'
import { getChatPageUrl } from '@domain/chat/chatPageUrl'
import { conversationCollection, type ChatMessage, type Conversation } from '@domain/chat/records'
import { getReplyMailSender } from '@domain/chat/replyMail'
import { formatCount } from '@domain/core/values/text'
import { HOUR_MS } from '@domain/core/values/time'
import { getCustomerFields } from '@domain/members/customer'
import { memberCollection } from '@domain/members/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { queueJob } from '@functions/core/jobs/job'
import { defineMailDelivery } from '@functions/mail/mailDelivery'
import { getPublicName } from './visitorMessage'
import { createVisitorToken } from './visitorToken'

/** A member is mailed one reply in this interval. Its link shows the later ones too. */
const LINK_MAIL_INTERVAL_MS = HOUR_MS

/** Mails a member a reply from staff, with a link that opens their chat on the chat page. */
export const mailChatLinkJob = defineMailDelivery({
  kind: 'mailChatLink',
  payloadSchema: z.object({
    conversationId: z.string(),
    from: z.string(),
    to: z.string(),
    subject: z.string(),
    introduction: z.string(),
  }),
  async buildMail({ conversationId, from, to, subject, introduction }, context) {
    const { server, businessId } = context
    const token = createVisitorToken(server, businessId, {
      kind: 'member',
      conversationId,
      email: to,
    })
    // A fragment never reaches a server's log.
    const link = `${getChatPageUrl(server.getFunctionsOrigin(), businessId)}#${token}`
    return {
      from,
      to: [to],
      subject,
      text: `${introduction}\n\nRead the whole conversation and reply:\n${link}\n\nAnyone with this link can read the conversation, so please keep it to yourself.`,
      headers: { 'Auto-Submitted': 'auto-generated' },
    }
  },
  async markRecord({ conversationId }, transaction, { status, reason: linkFailureReason }) {
    const conversation = await transaction.load(conversationCollection, conversationId)
    if (!conversation || status === 'delayed') return undefined
    if (status !== 'sent')
      transaction.update(conversationCollection, conversationId, {
        linkFailureReason,
        linkMailedAt: null,
      })
    return {
      link: { kind: 'chat', id: conversationId },
      title: 'A chat reply was not emailed',
      authorId: conversation.lastSenderId,
    }
  },
})

/** Mails `reply` unless the member already has a recent link. A visitor is never mailed. */
export function queueChatLink(
  transaction: Transaction,
  { id: conversationId, memberId, linkMailedAt, linkRecipient }: Conversation,
  reply: ChatMessage,
): void {
  const business = transaction.getBusiness()
  const from = getReplyMailSender(business)
  const member = memberId && transaction.find(memberCollection, memberId)
  if (!member || from === undefined) return
  const isRecent = linkMailedAt !== null && transaction.now - linkMailedAt < LINK_MAIL_INTERVAL_MS
  if (isRecent && linkRecipient === member.email) return

  transaction.update(conversationCollection, conversationId, {
    ...getCustomerFields(member),
    linkMailedAt: transaction.now,
    linkRecipient: member.email,
    linkFailureReason: null,
  })
  queueJob(transaction, mailChatLinkJob, {
    conversationId,
    from,
    to: member.email,
    subject: `New message from ${business.name}`,
    introduction: formatReply(reply, business.name),
  })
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
