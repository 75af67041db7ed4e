import type { Business } from '@domain/core/tenancy/business'
import { getReplyAddresses, type ReplyAddresses } from '@domain/mail/replyAddresses'
import type { Ticket, TicketMessage } from '@domain/tickets/records'

/** The newest of `messages`, which are newest first, that is neither a note nor automatic. */
export function findLatestMail(messages: TicketMessage[]): TicketMessage | undefined {
  return messages.find(({ direction, kind }) => direction !== 'note' && kind === 'normal')
}

/** A reply goes to everyone on the latest mail, and always includes the ticket's customer. */
export function getTicketReplyAddresses(
  { customerEmail }: Pick<Ticket, 'customerEmail'>,
  latestMail: TicketMessage | undefined,
  business: Pick<Business, 'senderAddresses' | 'ticketAddresses'>,
): ReplyAddresses {
  const senderAddresses = [...business.ticketAddresses, ...business.senderAddresses]
  const { from, to, cc }: ReplyAddresses = latestMail
    ? getReplyAddresses(latestMail, { senderAddresses })
    : { from: senderAddresses[0] ?? '', to: [], cc: [] }
  const lacksCustomer = customerEmail !== null && ![...to, ...cc].includes(customerEmail)
  return { from, to: lacksCustomer ? [customerEmail, ...to] : to, cc }
}
