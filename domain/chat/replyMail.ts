import type { Business } from '@domain/core/tenancy/business'
import { getDefaultSender, hasSmtpConnection } from '@domain/mail/outgoingMail'
import type { Member } from '@domain/members/records'
import type { Conversation } from './records'

/** The address from which replies in member chats are mailed. Undefined if none can be. */
export function getReplyMailSender(business: Business): string | undefined {
  if (!hasSmtpConnection(business)) return undefined
  return getDefaultSender(business)
}

/** The address that a visitor typed, or else the current one of the conversation's `member`. */
export function getReplyMailRecipient(
  { kind, isUnverified, customerEmail }: Conversation,
  member: Member | undefined,
): string | undefined {
  if (kind !== 'member') return undefined
  return (isUnverified ? customerEmail : null) ?? member?.email
}

/** The `sentAt` after which replies have been neither read nor mailed to `recipient`. */
export function getMailCursor(conversation: Conversation, recipient: string): number {
  const lastWrittenAt = conversation.lastCustomerMessageAt ?? 0
  const lastMailedAt = conversation.lastMailedReplyAt ?? lastWrittenAt
  // The replies since the customer last wrote may have gone to an address that was wrong.
  const lastReceivedAt =
    recipient === conversation.linkRecipient ? lastMailedAt : Math.min(lastMailedAt, lastWrittenAt)
  return Math.max(conversation.lastReadReplyAt ?? 0, lastReceivedAt)
}

export function hasUnmailedReplies(conversation: Conversation, recipient: string): boolean {
  return (conversation.lastReplyAt ?? 0) > getMailCursor(conversation, recipient)
}
