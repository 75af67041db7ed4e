import { createTicket, updateTicket } from '../../../domain/tickets/commands'
import { addTicketNote, replyToTicket } from '../../../domain/tickets/messageCommands'
import { ticketCollection, ticketMessageCollection } from '../../../domain/tickets/records'
import type { ServerArea } from '../area'
import { claimAttachments } from '../attachments/claimAttachments'
import { handleCommand } from '../commands/handlers'
import { queueMessageDelivery } from '../mail/queueMessageDelivery'
import { contactFormHandler } from './contactFormHandler'
import { deleteTicketHandler, deleteTicketMessagesJob } from './deleteTicketHandler'
import { registerTicket } from './registerTicket'
import { saveTicketActivity } from './saveTicketActivity'

export const ticketsArea: ServerArea = {
  commandHandlers: [
    handleCommand(createTicket, async ({ ticketId }, { transaction, caller }) => {
      await registerTicket(transaction, ticketId, caller.userId)
    }),
    handleCommand(updateTicket, async ({ ticketId, changes }, { transaction }) => {
      if (changes.subject === undefined) return
      await saveTicketActivity(transaction, transaction.get(ticketCollection, ticketId))
    }),
    handleCommand(replyToTicket, async ({ messageId, attachmentIds }, { transaction, caller }) => {
      const claim = { claimerId: caller.userId, canForward: true }
      await claimAttachments(transaction, attachmentIds, claim)
      await queueMessageDelivery(transaction, transaction.get(ticketMessageCollection, messageId))
    }),
    handleCommand(addTicketNote, async ({ attachmentIds }, { transaction, caller }) => {
      await claimAttachments(transaction, attachmentIds, { claimerId: caller.userId })
    }),
    deleteTicketHandler,
  ],
  jobs: [deleteTicketMessagesJob],
  storefrontEventHandlers: [contactFormHandler],
}
