import { createTicket, updateTicket } from '@domain/tickets/commands'
import { addTicketNote, replyToTicket } from '@domain/tickets/messageCommands'
import { ticketCollection, ticketMessageCollection } from '@domain/tickets/records'
import { claimAttachments } from '@functions/attachments/claimAttachments'
import type { ServerArea } from '@functions/core/area'
import { handleCommand } from '@functions/core/commands/handlers'
import { queueMessageDelivery } from '@functions/mail/queueMessageDelivery'
import { contactFormHandler, contactFormReceiptCollection } from './contactFormHandler'
import { deleteTicketHandler, deleteTicketMessagesJob } from './deleteTicketHandler'
import { registerTicket } from './registerTicket'
import { saveTicketActivity } from './saveTicketActivity'

export const ticketsArea: ServerArea = {
  collections: [contactFormReceiptCollection],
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
