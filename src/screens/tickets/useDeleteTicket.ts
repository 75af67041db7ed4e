import { deleteTicket } from '@domain/tickets/commands'
import type { Ticket, TicketMessage } from '@domain/tickets/records'
import { confirmAction } from '@/services/notices'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { useSession } from '@/store/hooks/useSession'
import { getTicketDraftKey, TICKET_DRAFT_KINDS } from './draftKeys'

/** The result asks first, naming any unsent reply, and resolves with whether it was deleted. */
export function useDeleteTicket(
  { id: ticketId, businessId, failedMessageIds }: Ticket,
  messages: TicketMessage[],
  lastSeenMessageCount: number,
): () => Promise<boolean> {
  const queueCommand = useQueueCommand()
  const { drafts } = useSession()

  return async () => {
    const sentences = [
      'Its messages, notes and attachments will be deleted for the whole team.',
      messages.some(({ deliveryStatus }) => deliveryStatus === 'sending') &&
        'A reply that has not left yet will still be sent.',
      failedMessageIds.length > 0 && 'A reply that was not delivered will never be sent.',
      drafts.find(businessId, getTicketDraftKey(ticketId, 'reply')) && 'Your draft is discarded.',
    ]
    const isConfirmed = await confirmAction({
      title: 'Delete this ticket?',
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: 'Delete',
    })
    if (!isConfirmed) return false
    for (const kind of TICKET_DRAFT_KINDS) {
      await drafts.remove(businessId, getTicketDraftKey(ticketId, kind))
    }
    return queueCommand(deleteTicket, { ticketId, lastSeenMessageCount })
  }
}
