import type { Business } from '@domain/core/tenancy/business'
import { getReplyAddresses, type ReplyAddresses } from '@domain/mail/replyAddresses'
import { correctAddresses } from '@domain/tickets/customerAddress'
import type { Ticket, TicketMessage } from '@domain/tickets/records'

export interface AddressingContext {
  ticket: Pick<Ticket, 'customerEmail' | 'formerCustomerEmails'>
  /** From `useCustomerEmail`. */
  customerEmail: string | null
  business: Pick<Business, 'senderAddresses' | 'ticketAddresses'>
}

/** A reply goes to the people on `message`. If there is nobody, it goes to the customer. */
export function getTicketReplyAddresses(
  message: TicketMessage | undefined,
  { ticket, customerEmail, business }: AddressingContext,
): ReplyAddresses {
  const senderAddresses = [...business.ticketAddresses, ...business.senderAddresses]
  const addresses: ReplyAddresses = message
    ? getReplyAddresses(message, { senderAddresses })
    : { from: senderAddresses[0] ?? '', to: [], cc: [] }
  const to = correctAddresses(addresses.to, ticket, customerEmail)
  if (to.length === 0 && customerEmail !== null) to.push(customerEmail)
  const cc = correctAddresses(addresses.cc, ticket, customerEmail)
  return { from: addresses.from, to, cc: cc.filter((address) => !to.includes(address)) }
}
