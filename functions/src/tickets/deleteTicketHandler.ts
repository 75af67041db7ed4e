import { deleteTicket } from '@domain/tickets/commands'
import { ticketMessagesQuery } from '@domain/tickets/queries'
import { ticketCollection, type Ticket } from '@domain/tickets/records'
import { defineMessageDeletionJob } from '@functions/attachments/deleteMessages'
import { handleCommand } from '@functions/core/commands/handlers'
import type { Transaction } from '@functions/core/database/Transaction'
import { queueJob } from '@functions/core/jobs/job'
import { deleteActivity } from '@functions/members/activities'

export const deleteTicketMessagesJob = defineMessageDeletionJob(
  'deleteTicketMessages',
  (businessId, ticketId) => ticketMessagesQuery({ businessId, ticketId }),
)

export const deleteTicketHandler = handleCommand(
  deleteTicket,
  async ({ ticketId }, { transaction, previous }) => {
    const ticket = previous.find(ticketCollection, ticketId)
    if (!ticket) return
    await deleteActivity(transaction, { kind: 'ticket', refId: ticketId })
    await unlinkTicket(transaction, ticket)
    queueJob(transaction, deleteTicketMessagesJob, { parentId: ticketId })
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
