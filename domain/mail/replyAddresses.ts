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

type AddressedMessage = Pick<MailMessage, 'direction' | 'from' | 'replyTo' | 'to' | 'cc'> &
  Partial<Pick<MailMessage, 'deliveredTo' | 'forwarderComment'>>

/** The addresses with which a reply to `message` starts. None of the recipients is the business. */
export function getReplyAddresses(
  message: AddressedMessage,
  { senderAddresses }: Pick<Business, 'senderAddresses'>,
): ReplyAddresses {
  const isOwn = (address: string): boolean => senderAddresses.includes(address)
  const isOutside = (address: string): boolean => isValidAddress(address) && !isOwn(address)
  const isInbound = message.direction === 'in'
  const recipients = [...new Set([...message.to, ...message.cc])]
  const ownCandidates = isInbound ? [...recipients, message.deliveredTo ?? ''] : [message.from]
  const to = isInbound
    ? [message.replyTo ?? '', message.from].filter(isOutside).slice(0, 1)
    : message.to.filter(isOutside)
  const cc = recipients.filter(
    (address) => isOutside(address) && !to.includes(address) && !isRelay(address, message),
  )
  return { from: ownCandidates.find(isOwn) ?? senderAddresses[0] ?? '', to, cc }
}

/** Whether the recipient `address` is an alias of the business, or a forwarder's colleague. */
function isRelay(address: string, message: AddressedMessage): boolean {
  const { forwarderComment = null, deliveredTo } = message
  const recipients = [...message.to, ...message.cc]
  if (forwarderComment !== null) return true
  if (!deliveredTo || recipients.includes(deliveredTo)) return false
  return recipients.length === 1 || address.endsWith(deliveredTo.slice(deliveredTo.indexOf('@')))
}

/** The name under which `address` wrote one of `messages`. Empty if it is unknown. */
export function findSenderName(messages: MailMessage[], address: string | undefined): string {
  const senders = messages.map(
    ({ originalSender, from, fromName }) => originalSender ?? { email: from, name: fromName },
  )
  return senders.find(({ email }) => email === address)?.name ?? ''
}
