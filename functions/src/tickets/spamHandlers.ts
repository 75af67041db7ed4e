import { MAX_THREADS_PER_COMMAND } from '@domain/mail/threadProgress'
import { HIDDEN_ACTIVE_AT, isMemberHidden } from '@domain/members/hiddenMembers'
import { activitiesQuery } from '@domain/members/queries'
import { memberCollection } from '@domain/members/records'
import { memberTicketsQuery } from '@domain/tickets/queries'
import { ticketCollection, type Ticket } from '@domain/tickets/records'
import { markTicketsSpam } from '@domain/tickets/updateCommands'
import { blockAddresses, unblockAddress } from '@functions/blockedSenders/blockList'
import { handleCommand, type CommandHandlerContext } from '@functions/core/commands/handlers'
import type { Transaction } from '@functions/core/database/Transaction'
import { requireSeenThreads } from '@functions/mail/unseenMessages'
import { deleteActivity, getActivityReference } from '@functions/members/activities'
import { saveTicketActivity } from './saveTicketActivity'

export const markSpamHandler = handleCommand(
  markTicketsSpam,
  async ({ ticketIds, lastSeenMessageCounts }, context) => {
    const { transaction } = context
    await requireSeenThreads(context, 'ticket', ticketIds, lastSeenMessageCounts)
    const tickets = ticketIds
      .flatMap((id) => transaction.find(ticketCollection, id) ?? [])
      .filter(({ isSpam }) => isSpam)
    const { senderAddresses } = transaction.getBusiness()
    const addresses = new Set(tickets.flatMap(({ customerEmail }) => customerEmail ?? []))
    const memberIds = new Set(tickets.flatMap(({ memberId }) => memberId ?? []))
    const activityKeys = tickets.map(({ id }) => ({ kind: 'ticket', refId: id }) as const)
    await Promise.all([
      transaction.loadAll(
        activityKeys.map((key) => getActivityReference(transaction.businessId, key)),
      ),
      blockAddresses(
        transaction,
        [...addresses].filter((address) => !senderAddresses.includes(address)),
      ),
    ])
    for (const key of activityKeys) await deleteActivity(transaction, key)
    await Promise.all([...memberIds].map((id) => hideSpamMember(transaction, id)))
  },
)

/** Hides the member if a spam ticket created it, and neither staff nor any other event touched it. */
async function hideSpamMember(transaction: Transaction, memberId: string): Promise<void> {
  // One more than the activities that this command can have deleted.
  const filter = {
    businessId: transaction.businessId,
    memberId,
    limit: MAX_THREADS_PER_COMMAND + 1,
  }
  const [member, tickets, activities] = await Promise.all([
    transaction.load(memberCollection, memberId),
    transaction.loadQuery(memberTicketsQuery(filter)),
    transaction.loadQuery(activitiesQuery(filter)),
  ])
  const isOnlySpam =
    member !== undefined &&
    activities.length === 0 &&
    member.notes === '' &&
    member.tags.length === 0 &&
    tickets.some(({ createdAt }) => createdAt === member.createdAt) &&
    tickets.some(({ lastMessageAt }) => lastMessageAt >= member.lastActiveAt)
  if (isOnlySpam) transaction.update(memberCollection, memberId, { lastActiveAt: HIDDEN_ACTIVE_AT })
}

/** Reverses the effects of spam for each of the tickets that a new status has taken out of it. */
export async function restoreSpamTickets(
  { transaction, previous }: CommandHandlerContext,
  ticketIds: string[],
): Promise<void> {
  const tickets = ticketIds
    .filter((id) => previous.find(ticketCollection, id)?.isSpam)
    .map((id) => transaction.get(ticketCollection, id))
    .filter(({ isSpam }) => !isSpam)
  await Promise.all(tickets.map((ticket) => restoreSpamTicket(transaction, ticket)))
}

async function restoreSpamTicket(transaction: Transaction, ticket: Ticket): Promise<void> {
  await saveTicketActivity(transaction, ticket)
  if (ticket.customerEmail) await unblockAddress(transaction, ticket.customerEmail)
  const member = ticket.memberId && (await transaction.load(memberCollection, ticket.memberId))
  if (member && isMemberHidden(member)) {
    transaction.update(memberCollection, member.id, { lastActiveAt: ticket.lastMessageAt })
  }
}
