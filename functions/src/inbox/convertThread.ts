import { convertEmailThread } from '@domain/inbox/commands'
import { ticketCollection } from '@domain/tickets/records'
import { handleCommand } from '@functions/core/commands/handlers'
import { moveFailures } from '@functions/failures/failures'
import { saveConversion } from '@functions/mail/conversions'
import { deleteActivity } from '@functions/members/activities'
import { resolveMember } from '@functions/members/resolveMember'
import { moveMessages } from '@functions/tickets/moveMessages'
import { moveTasks } from '@functions/tickets/moveTasks'
import { registerTicket } from '@functions/tickets/registerTicket'

export const convertThreadHandler = handleCommand(
  convertEmailThread,
  async ({ threadId, ticketId }, { transaction, caller }) => {
    const ticket = transaction.get(ticketCollection, ticketId)
    if (ticket.customerEmail !== null) {
      const customer = { email: ticket.customerEmail, name: ticket.customerName }
      const activeAt = ticket.lastCustomerReplyAt ?? transaction.now
      const { id, name } = await resolveMember(transaction, customer, activeAt)
      transaction.update(ticketCollection, ticketId, { memberId: id, customerName: name })
    }
    await registerTicket(transaction, ticketId, caller.userId)
    await saveConversion(transaction, threadId, ticketId)
    const link = { kind: 'email', id: threadId } as const
    await Promise.all([
      deleteActivity(transaction, { kind: 'email', refId: threadId }),
      moveFailures(transaction, link, { kind: 'ticket', id: ticketId }, ticket.failedMessageIds),
      moveMessages(transaction, link),
      moveTasks(transaction, link, ticketId),
    ])
  },
)
