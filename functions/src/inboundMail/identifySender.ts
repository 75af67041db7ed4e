import type { Business } from '@domain/core/tenancy/business'
import { getEmailDomain } from '@domain/core/values/email'
import { isValidAddress } from '@domain/mail/replyAddresses'
import type { Customer } from '@domain/members/customer'
import type { Mailbox } from './parsing/headers'
import type { InboundMail } from './parsing/parseMail'
import { unwrapForward, type ForwardedParts } from './unwrapForward'

/** A mail as one business reads it. `replyTo` is the customer whenever that is not `from`. */
export interface ReceivedMail extends InboundMail {
  /** Null for automatic mail, and if no outside address wrote it. */
  customer: Customer | null
  /** Set if a group relayed the mail, or staff forwarded it. */
  originalSender?: Mailbox
  forward?: ForwardedParts
  /** The outside To addresses of a mail that the business itself wrote. Otherwise empty. */
  outsideRecipients: string[]
  /** The sender addresses that received it. */
  receivingAddresses: string[]
}

export interface OwnAddresses extends Pick<Business, 'senderAddresses'> {
  staffAddresses: string[]
}

/**
 * Finds who wrote `mail`. No header proves that, so `X-Original-Sender` and the From within a forward
 * count only if the outer From is a sender address or a staff address.
 */
export async function identifySender(
  mail: InboundMail,
  { senderAddresses, staffAddresses }: OwnAddresses,
): Promise<ReceivedMail> {
  const ownAddresses = [...senderAddresses, ...staffAddresses]
  const isTrusted = ownAddresses.includes(mail.from.address) && !mail.hasFailedDmarc
  const originalSender = isTrusted ? mail.groupSender : undefined
  const sender = originalSender ?? mail.from
  const replyTo = senderAddresses.includes(mail.replyTo?.address ?? '') ? undefined : mail.replyTo
  // A contact form sends from the business's own address, and names the customer in Reply-To.
  const kind = mail.isGenerated && replyTo ? 'normal' : mail.kind
  const writer = replyTo && replyTo.address !== sender.address ? replyTo : sender
  const isOwnMail =
    isTrusted && [sender, writer].every(({ address }) => ownAddresses.includes(address))
  const outsideRecipients = isOwnMail ? mail.to.filter((to) => !ownAddresses.includes(to)) : []

  const forwarded = isOwnMail && kind === 'normal' && (await unwrapForward(mail, ownAddresses))
  const { address, name } = forwarded ? forwarded.originalSender : writer
  const isOutside = isValidAddress(address) && !senderAddresses.includes(address)
  return {
    ...mail,
    kind,
    originalSender: writer === originalSender ? originalSender : undefined,
    ...forwarded,
    replyTo: isOutside && address !== mail.from.address ? { address, name } : undefined,
    customer: isOutside && kind === 'normal' ? { email: address, name } : null,
    outsideRecipients,
    receivingAddresses: listReceivingAddresses(mail, senderAddresses),
  }
}

/** Whether `mail` is a copy, such as a Bcc, of what the business wrote to someone else. */
export function isOutgoingCopy(mail: ReceivedMail, isInThread: boolean): boolean {
  if (isInThread && !mail.forward) return mail.outsideRecipients.length > 0
  // An unknown address in the receiving domain is probably an alias.
  const receivingDomains = mail.deliveryAddresses.map(getEmailDomain)
  return mail.outsideRecipients.some((to) => !receivingDomains.includes(getEmailDomain(to)))
}

/** The envelope counts only if To and Cc name none, because several can share one mailbox. */
function listReceivingAddresses(mail: InboundMail, senderAddresses: string[]): string[] {
  const isSenderAddress = (address: string): boolean => senderAddresses.includes(address)
  const namedAddresses = [...mail.to, ...mail.cc].filter(isSenderAddress)
  return namedAddresses.length > 0 ? namedAddresses : mail.deliveryAddresses.filter(isSenderAddress)
}
