import type { Business } from '@domain/core/tenancy/business'
import { emailSchema } from '@domain/core/values/email'
import type { MailMessage } from './records'

export interface ReplyAddresses {
  /** Empty if the business has no sender address. */
  from: string
  to: string[]
  /** The other recipients, whom a reply to all includes. Never those on Bcc. */
  cc: string[]
}

export function isValidAddress(address: string): boolean {
  return emailSchema.safeParse(address).success
}

/** The addresses with which a reply to `message` starts. */
export function getReplyAddresses(
  message: Pick<MailMessage, 'direction' | 'from' | 'replyTo' | 'to' | 'cc'>,
  { senderAddresses }: Pick<Business, 'senderAddresses'>,
): ReplyAddresses {
  const isInbound = message.direction === 'in'
  const recipients = [...new Set([...message.to, ...message.cc])]
  const ownCandidates = isInbound ? recipients : [message.from]
  const ownAddress = ownCandidates.find((address) => senderAddresses.includes(address))
  const to = isInbound ? [message.replyTo ?? message.from] : message.to
  const cc = recipients.filter((address) => ![...to, ...senderAddresses].includes(address))
  return {
    from: ownAddress ?? senderAddresses[0] ?? '',
    to: to.filter(isValidAddress),
    cc: cc.filter(isValidAddress),
  }
}
