import { replyToEmail } from '@domain/inbox/commands'
import { emailMessageCollection, emailThreadCollection } from '@domain/inbox/records'
import type { OutgoingMail } from '@domain/mail/outgoingMail'
import { claimAttachments } from '@functions/attachments/claimAttachments'
import { handleCommand, type CommandHandlerContext } from '@functions/core/commands/handlers'
import { queueMessageDelivery } from '@functions/mail/queueMessageDelivery'
import { requireSeenThread } from '@functions/mail/unseenMessages'
import { sendTicketReply } from '@functions/tickets/sendTicketReply'
import { linkThreadMember } from './linkThreadMember'

export async function sendInboxMessage(
  { messageId, attachmentIds }: OutgoingMail,
  { transaction, caller }: CommandHandlerContext,
): Promise<void> {
  const message = transaction.get(emailMessageCollection, messageId)
  await claimAttachments(transaction, attachmentIds, { claimerId: caller.userId, canForward: true })
  await linkThreadMember(transaction, message.threadId)
  await queueMessageDelivery(transaction, message)
}

export const replyToEmailHandler = handleCommand(replyToEmail, async (reply, context) => {
  const link = { kind: 'email', id: reply.threadId } as const
  const isConverted = !context.previous.find(emailThreadCollection, reply.threadId)
  if (isConverted) return sendTicketReply(link, reply, context)
  await requireSeenThread(context, link, reply.lastSeenMessageCount)
  await sendInboxMessage(reply, context)
})
