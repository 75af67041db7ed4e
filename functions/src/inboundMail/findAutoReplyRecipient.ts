import { getEmailDomain } from '@domain/core/values/email'
import type { ReceivedMail } from './identifySender'

/** The address to which RFC 3834 allows an automatic reply to `mail`, if it allows one. */
export function findAutoReplyRecipient(
  mail: ReceivedMail,
  senderAddresses: string[],
): string | undefined {
  const { customer, from, to, cc } = mail
  if (!customer || mail.isGenerated || mail.isBulk || mail.forward) return undefined
  const ownDomains = senderAddresses.map(getEmailDomain)
  const isInOwnDomain = (address: string): boolean => ownDomains.includes(getEmailDomain(address))
  // Section 2: the business must be a named recipient, if only by an alias.
  if (![...to, ...cc].some(isInOwnDomain)) return undefined
  // The return path of the business's own contact form is its web server.
  if (mail.replyTo && isInOwnDomain(from.address)) return customer.email
  // Section 4.
  return mail.hasFailedDmarc ? undefined : (mail.returnPath ?? from.address)
}
