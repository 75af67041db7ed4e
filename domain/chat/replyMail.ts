import type { Business } from '@domain/core/tenancy/business'
import { hasSmtpConnection } from '@domain/mail/outgoingMail'

/** The address from which replies in member chats are mailed. Undefined if none can be. */
export function getReplyMailSender(business: Business): string | undefined {
  if (!hasSmtpConnection(business)) return undefined
  return business.ticketAddresses[0] ?? business.senderAddresses[0]
}
