import type { Business } from '@domain/core/tenancy/business'
import type { MailFolder } from '@domain/inbox/records'
import type { MailMessageFields } from '@domain/mail/outgoingMail'
import type { ThreadLink } from '@domain/mailThreads/threadMessage'
import { ticketCollection } from '@domain/tickets/records'
import { sendAwayMail } from '@functions/away/sendAwayMail'
import { isSenderBlocked } from '@functions/blockedSenders/blockList'
import type { Transaction } from '@functions/core/database/Transaction'
import { addInboxMessage } from '@functions/inbox/addInboxMessage'
import { addMessageToFolder } from '@functions/mail/addMessageToFolder'
import { addExternalReply } from '@functions/mail/addOutboundMessage'
import { addCustomerReply } from '@functions/tickets/addCustomerReply'
import { openTicket, type InboundTicketMessage } from '@functions/tickets/openTicket'
import { findAutoReplyRecipient } from './findAutoReplyRecipient'
import { isOutgoingCopy, type ReceivedMail } from './identifySender'
import type { MailOrigin } from './mailOrigin'
import { claimThreadKeys, resolveThread } from './resolveThread'

/** Stores the message in its parent's thread, a new ticket or the inbox, and returns which. */
export async function routeMessage(
  transaction: Transaction,
  mail: ReceivedMail,
  { id, fields }: { id: string; fields: MailMessageFields },
  origin: MailOrigin,
): Promise<ThreadLink> {
  const message = { id, fields, customer: mail.customer }
  const [parent, isBlocked] = await Promise.all([
    resolveThread(transaction, mail),
    isFromBlockedSender(transaction, mail),
  ])

  function storeInFolder(folder: MailFolder, storedMessage = message): ThreadLink {
    const thread = addMessageToFolder(transaction, storedMessage, folder, origin.receivedAt)
    return { kind: 'email', id: thread.id }
  }

  const isSentCopy = origin.folder === 'sent'
  const isSpam = isBlocked || mail.isFlaggedAsSpam
  if (isSpam && !isSentCopy) return storeInFolder('trash')
  if (origin.isOld) return storeInFolder('archive')

  let thread = parent
  if (isSentCopy || isStaffCopy(transaction, mail, parent)) {
    if (!thread) return storeInFolder('sent', markAsSent(message, mail))
    await addExternalReply(transaction, thread, id, fields)
  } else {
    thread = await addIncomingMessage(transaction, mail, message, parent)
  }
  await claimThreadKeys(transaction, mail, thread, id)
  return thread
}

function markAsSent(
  { id, fields }: InboundTicketMessage,
  mail: ReceivedMail,
): InboundTicketMessage {
  const [email] = mail.outsideRecipients
  return {
    id,
    customer: email === undefined ? null : { email, name: email },
    fields: { ...fields, direction: 'out', deliveryStatus: 'sent' },
  }
}

async function addIncomingMessage(
  transaction: Transaction,
  mail: ReceivedMail,
  message: InboundTicketMessage,
  parent: ThreadLink | undefined,
): Promise<ThreadLink> {
  const business = transaction.getBusiness()
  const parentTicket = parent?.kind === 'ticket' && transaction.get(ticketCollection, parent.id)
  // Staff forward a mail to a ticket address for a ticket, even if the inbox holds the original.
  const isRequest = (!parent || mail.forward !== undefined) && isSupportRequest(mail, business)
  if (!parentTicket && !isRequest) {
    return { kind: 'email', id: (await addInboxMessage(transaction, message, parent?.id)).id }
  }

  const ticket = parentTicket
    ? await addCustomerReply(transaction, parentTicket, message)
    : await openTicket(transaction, message)
  const isNewTicket = transaction.withoutChanges().find(ticketCollection, ticket.id) === undefined
  const recipient = isNewTicket && findAutoReplyRecipient(mail, business.senderAddresses)
  if (recipient) await sendAwayMail(transaction, ticket, message.id, recipient)
  return { kind: 'ticket', id: ticket.id }
}

function isSupportRequest(mail: ReceivedMail, business: Business): boolean {
  return (
    mail.kind === 'normal' &&
    mail.receivingAddresses.some((address) => business.ticketAddresses.includes(address))
  )
}

function isStaffCopy(
  transaction: Transaction,
  mail: ReceivedMail,
  parent: ThreadLink | undefined,
): boolean {
  if (!isOutgoingCopy(mail, parent !== undefined)) return false
  if (parent?.kind === 'email') return true
  // Someone on the staff can be a ticket's customer too.
  if (parent)
    return transaction.get(ticketCollection, parent.id).customerEmail !== mail.from.address
  const { ticketAddresses } = transaction.getBusiness()
  return ![...mail.to, ...mail.cc].some((address) => ticketAddresses.includes(address))
}

async function isFromBlockedSender(
  transaction: Transaction,
  { from, replyTo }: ReceivedMail,
): Promise<boolean> {
  const { senderAddresses } = transaction.getBusiness()
  const checks = [from, ...(replyTo ? [replyTo] : [])]
    .filter(({ address }) => address !== '' && !senderAddresses.includes(address))
    .map(({ address }) => isSenderBlocked(transaction, address))
  return (await Promise.all(checks)).includes(true)
}
