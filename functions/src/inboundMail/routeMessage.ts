import type { Business } from '@domain/core/tenancy/business'
import type { MailMessageFields } from '@domain/mail/outgoingMail'
import { isValidAddress } from '@domain/mail/replyAddresses'
import type { ThreadLink } from '@domain/mailThreads/threadMessage'
import type { Customer } from '@domain/members/customer'
import { ticketCollection } from '@domain/tickets/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { addInboxMessage } from '@functions/inbox/addInboxMessage'
import { addCustomerReply } from '@functions/tickets/addCustomerReply'
import { openTicket } from '@functions/tickets/openTicket'
import type { InboundMail } from './parsing/parseMail'
import { resolveThread } from './resolveThread'

/** Stores the message in its parent's thread, a new ticket or the inbox, and returns which. */
export async function routeMessage(
  transaction: Transaction,
  mail: InboundMail,
  id: string,
  fields: MailMessageFields,
): Promise<ThreadLink> {
  const business = await transaction.loadBusiness()
  const thread = await resolveThread(transaction, mail)
  const message = { id, fields, customer: findCustomer(mail, business) }

  if (thread?.kind === 'ticket') {
    const ticket = transaction.get(ticketCollection, thread.id)
    return { kind: 'ticket', id: (await addCustomerReply(transaction, ticket, message)).id }
  }
  if (!thread && isSupportRequest(mail, business)) {
    return { kind: 'ticket', id: (await openTicket(transaction, message)).id }
  }
  return { kind: 'email', id: (await addInboxMessage(transaction, message, thread?.id)).id }
}

function isSupportRequest({ kind, to, cc }: InboundMail, { ticketAddresses }: Business): boolean {
  return kind === 'normal' && [...to, ...cc].some((address) => ticketAddresses.includes(address))
}

/** A contact form sends from the business's own address, and names the customer in Reply-To. */
function findCustomer(mail: InboundMail, { senderAddresses }: Business): Customer | null {
  if (mail.kind !== 'normal') return null
  const mailbox = [mail.replyTo ?? mail.from, mail.from].find(
    ({ address }) => isValidAddress(address) && !senderAddresses.includes(address),
  )
  return mailbox ? { email: mailbox.address, name: mailbox.name } : null
}
