import { createConflict, Refusal, type ConflictDetail } from '@domain/core/refusal'
import type { ThreadLink } from '@domain/mailThreads/threadMessage'
import { memberCollection } from '@domain/members/records'
import { TICKET_STATUS_LABELS } from '@domain/tickets/labels'
import { addTicketReply, type TicketReply } from '@domain/tickets/messageCommands'
import { ticketCollection, ticketMessageCollection, type Ticket } from '@domain/tickets/records'
import { claimAttachments } from '@functions/attachments/claimAttachments'
import type { CommandHandlerContext } from '@functions/core/commands/handlers'
import type { Transaction } from '@functions/core/database/Transaction'
import { loadCurrentThread } from '@functions/mail/loadCurrentThread'
import { queueMessageDelivery } from '@functions/mail/queueMessageDelivery'
import { findUnseenMessages, UNSEEN_MESSAGES_REFUSAL } from '@functions/mail/unseenMessages'

type Reply = Omit<TicketReply, 'ticketId'>

/** The id of the ticket that `link` is, or has become by conversion or merge. */
export async function loadCurrentTicketId(
  transaction: Transaction,
  link: ThreadLink,
): Promise<string> {
  const current = await loadCurrentThread(transaction, link)
  if (current?.link.kind === 'ticket') return current.link.id
  throw new Refusal('not-found', 'This conversation no longer exists.')
}

/** Checks and mails a reply that was written in `origin`, and stores it if `apply` could not. */
export async function sendTicketReply(
  origin: ThreadLink,
  reply: Reply,
  context: CommandHandlerContext,
): Promise<void> {
  const { transaction, previous } = context
  const { userId } = context.caller
  const ticketId = await loadCurrentTicketId(transaction, origin)
  await requireUnchangedTicket(origin, previous.get(ticketCollection, ticketId), reply, context)
  if (origin.kind !== 'ticket' || origin.id !== ticketId) {
    await transaction.load(ticketMessageCollection, reply.messageId)
    // After a merge, the author has seen none of the target's own messages.
    const lastSeenMessageCount =
      origin.kind === 'ticket' && reply.lastSeenMessageCount ? 0 : reply.lastSeenMessageCount
    addTicketReply({ ...reply, ticketId, lastSeenMessageCount }, { records: transaction, userId })
  }
  await claimAttachments(transaction, reply.attachmentIds, { claimerId: userId, canForward: true })
  const message = transaction.get(ticketMessageCollection, reply.messageId)
  if (!message.isHeld) await queueMessageDelivery(transaction, message)
}

/** Throws one conflict for new messages, a colleague's status and a corrected address. */
async function requireUnchangedTicket(
  origin: ThreadLink,
  ticket: Ticket,
  reply: Reply,
  context: CommandHandlerContext,
): Promise<void> {
  const [unseen, correctedEmail] = await Promise.all([
    findUnseenMessages(context, origin, reply.lastSeenMessageCount),
    findCorrectedEmail(context.transaction, ticket, reply),
  ])
  const { status = ticket.status, expectedStatus = ticket.status } = reply
  const details: ConflictDetail[] = [...(unseen?.details ?? [])]
  if (![status, expectedStatus, 'open'].includes(ticket.status)) {
    details.push({ label: 'Status', text: TICKET_STATUS_LABELS[ticket.status] })
  }
  if (correctedEmail) details.push({ label: 'Customer’s email address', text: correctedEmail })
  if (!unseen && details.length === 0) return
  throw createConflict(unseen ? UNSEEN_MESSAGES_REFUSAL : 'This ticket changed in the meantime.', {
    details,
    override: {
      expectedStatus: ticket.status,
      ...(unseen && { lastSeenMessageCount: unseen.messageCount }),
      ...(correctedEmail && { expectedCustomerEmail: correctedEmail }),
    },
  })
}

/** The member's address, if the reply goes to the one that it has since replaced. */
async function findCorrectedEmail(
  transaction: Transaction,
  { memberId }: Ticket,
  { expectedCustomerEmail, to, cc }: Reply,
): Promise<string | undefined> {
  const recipients = [...to, ...cc]
  if (!memberId || !expectedCustomerEmail || !recipients.includes(expectedCustomerEmail)) {
    return undefined
  }
  const member = await transaction.load(memberCollection, memberId)
  if (!member || member.otherEmails.includes(expectedCustomerEmail)) return undefined
  return recipients.includes(member.email) ? undefined : member.email
}
