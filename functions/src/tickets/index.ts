import type { ServerArea } from '@functions/core/area'
import { ticketCommandHandlers } from './commandHandlers'
import { contactFormHandler, contactFormReceiptCollection } from './contactFormHandler'
import { updateMemberHandler } from './copyMemberDetails'
import { deleteTicketHandler } from './deleteTicketHandler'
import { mergeTicketsHandler } from './mergeTicketsHandler'
import { moveMessagesJob } from './moveMessages'
import { markSpamHandler } from './spamHandlers'
import { ticketBackfill } from './ticketBackfill'

export const ticketsArea: ServerArea = {
  collections: [contactFormReceiptCollection],
  commandHandlers: [
    ...ticketCommandHandlers,
    deleteTicketHandler,
    markSpamHandler,
    mergeTicketsHandler,
    updateMemberHandler,
  ],
  jobs: [moveMessagesJob],
  backfills: [ticketBackfill],
  storefrontEventHandlers: [contactFormHandler],
}
