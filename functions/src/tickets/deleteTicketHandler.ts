import { deleteTicket } from '@domain/tickets/commands'
import { ticketCollection, type Ticket } from '@domain/tickets/records'
import { handleCommand } from '@functions/core/commands/handlers'
import type { Transaction } from '@functions/core/database/Transaction'
import { clearItemFailures } from '@functions/failures/failures'
import { queueMessageDeletion } from '@functions/mail/deleteThreadMessages'
import { requireSeenThread } from '@functions/mail/unseenMessages'
import { deleteActivity } from '@functions/members/activities'

export const deleteTicketHandler = handleCommand(
  deleteTicket,
  async ({ ticketId, lastSeenMessageCount }, context) => {
    const { transaction, previous } = context
    const link = { kind: 'ticket', id: ticketId } as const
    const ticket = previous.find(ticketCollection, ticketId)
    if (!ticket) return
    if (!ticket.mergedInto) await requireSeenThread(context, link, lastSeenMessageCount)
    await Promise.all([
      deleteActivity(transaction, { kind: 'ticket', refId: ticketId }),
      clearItemFailures(transaction, ticketId),
      unlinkTicket(transaction, ticket),
    ])
    queueMessageDeletion(transaction, link)
  },
)

/** Links the deleted ticket's predecessor and follow-up to each other. */
async function unlinkTicket(
  transaction: Transaction,
  { previousTicketId, followUpTicketId }: Ticket,
): Promise<void> {
  if (previousTicketId && (await transaction.load(ticketCollection, previousTicketId))) {
    transaction.update(ticketCollection, previousTicketId, { followUpTicketId })
  }
  if (followUpTicketId && (await transaction.load(ticketCollection, followUpTicketId))) {
    transaction.update(ticketCollection, followUpTicketId, { previousTicketId })
  }
}
