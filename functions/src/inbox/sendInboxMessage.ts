import { emailMessageCollection } from '@domain/inbox/records'
import type { OutgoingMail } from '@domain/mail/outgoingMail'
import { claimAttachments } from '@functions/attachments/claimAttachments'
import type { CommandHandlerContext } from '@functions/core/commands/handlers'
import { queueMessageDelivery } from '@functions/mail/queueMessageDelivery'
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
