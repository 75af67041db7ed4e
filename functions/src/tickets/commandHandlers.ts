import { createTicket } from '@domain/tickets/commands'
import { addTicketNote, createNote, replyToTicket } from '@domain/tickets/messageCommands'
import { ticketCollection, ticketMessageCollection } from '@domain/tickets/records'
import { changeTicketCustomer, updateTicket, updateTickets } from '@domain/tickets/updateCommands'
import { claimAttachments } from '@functions/attachments/claimAttachments'
import { handleCommand, type CommandHandler } from '@functions/core/commands/handlers'
import { requireSeenThread, requireSeenThreads } from '@functions/mail/unseenMessages'
import { relinkNewTaskHandler } from './moveTasks'
import { registerTicket } from './registerTicket'
import { saveTicketActivity } from './saveTicketActivity'
import { loadCurrentTicketId, sendTicketReply } from './sendTicketReply'
import { restoreSpamTickets } from './spamHandlers'

export const ticketCommandHandlers: CommandHandler[] = [
  handleCommand(createTicket, async ({ ticketId }, { transaction, caller }) => {
    await registerTicket(transaction, ticketId, caller.userId)
  }),
  handleCommand(updateTicket, async ({ ticketId, changes, lastSeenMessageCount }, context) => {
    const { transaction } = context
    await requireSeenThread(context, { kind: 'ticket', id: ticketId }, lastSeenMessageCount)
    await restoreSpamTickets(context, [ticketId])
    if (changes.subject === undefined) return
    await saveTicketActivity(transaction, transaction.get(ticketCollection, ticketId))
  }),
  handleCommand(updateTickets, async ({ ticketIds, lastSeenMessageCounts }, context) => {
    await requireSeenThreads(context, 'ticket', ticketIds, lastSeenMessageCounts)
    await restoreSpamTickets(context, ticketIds)
  }),
  handleCommand(changeTicketCustomer, ({ ticketId }, { transaction }) =>
    saveTicketActivity(transaction, transaction.get(ticketCollection, ticketId)),
  ),
  handleCommand(replyToTicket, async (reply, context) => {
    await sendTicketReply({ kind: 'ticket', id: reply.ticketId }, reply, context)
    const { ticketId } = context.transaction.get(ticketMessageCollection, reply.messageId)
    await restoreSpamTickets(context, [ticketId])
  }),
  relinkNewTaskHandler,
  handleCommand(addTicketNote, async (note, { transaction, caller: { userId } }) => {
    const ticketId = await loadCurrentTicketId(transaction, { kind: 'ticket', id: note.ticketId })
    if (ticketId !== note.ticketId)
      createNote({ ...note, ticketId }, { records: transaction, userId })
    await claimAttachments(transaction, note.attachmentIds, { claimerId: userId })
  }),
]
