import { mergeTickets } from '@domain/tickets/mergeCommand'
import { createNoteFields } from '@domain/tickets/messageCommands'
import { ticketCollection, ticketMessageCollection } from '@domain/tickets/records'
import { handleCommand } from '@functions/core/commands/handlers'
import { deriveId } from '@functions/core/database/deriveId'
import { moveFailures } from '@functions/failures/failures'
import { requireSeenThread } from '@functions/mail/unseenMessages'
import { deleteActivity } from '@functions/members/activities'
import { clearHeldStatuses } from './heldReplies'
import { moveMessages } from './moveMessages'
import { moveTasks } from './moveTasks'
import { saveTicketActivity } from './saveTicketActivity'
import { restoreSpamTickets } from './spamHandlers'

export const mergeTicketsHandler = handleCommand(
  mergeTickets,
  async ({ ticketId, targetTicketId, lastSeenMessageCount }, context) => {
    const { transaction, previous, caller } = context
    const link = { kind: 'ticket', id: ticketId } as const
    await requireSeenThread(context, link, lastSeenMessageCount)
    const source = transaction.get(ticketCollection, ticketId)
    const noteId = deriveId(transaction.businessId, 'mergeNote', ticketId)
    transaction.create(ticketMessageCollection, noteId, {
      ...createNoteFields(caller.userId),
      ticketId: targetTicketId,
      number: source.mergedInto?.messageOffset,
      body: `Merged ticket #${source.number}, “${source.subject}”, into this one.`,
      attachmentIds: [],
    })
    const target = transaction.update(ticketCollection, targetTicketId, { lastMessageId: noteId })
    const isOpen = (id: string): boolean => previous.get(ticketCollection, id).status === 'open'
    if (isOpen(targetTicketId)) await clearHeldStatuses(transaction, ticketId)
    if (isOpen(ticketId)) await clearHeldStatuses(transaction, targetTicketId)
    await Promise.all([
      saveTicketActivity(transaction, target),
      restoreSpamTickets(context, [targetTicketId]),
      deleteActivity(transaction, { kind: 'ticket', refId: ticketId }),
      moveFailures(
        transaction,
        link,
        { kind: 'ticket', id: targetTicketId },
        target.failedMessageIds,
      ),
      moveMessages(transaction, link),
      moveTasks(transaction, link, targetTicketId),
    ])
  },
)
