import type { AppArea } from '../../navigation/area'

export type TicketsRoutes = {
  TicketDetail: { id: string }
  NewTicket: { memberId?: string }
  TicketReply: { ticketId: string; suggestedBody?: string }
}

export const ticketsArea: AppArea = {}
