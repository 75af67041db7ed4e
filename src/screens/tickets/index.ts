import { ticketsQuery } from '@domain/tickets/queries'
import type { AppArea } from '@/navigation/area'
import { NewTicketScreen } from './NewTicketScreen'
import { TicketDetailScreen } from './TicketDetailScreen'
import { TicketNoteScreen } from './TicketNoteScreen'
import { TicketsScreen } from './TicketsScreen'
import { TicketSubjectScreen } from './TicketSubjectScreen'

export type TicketsRoutes = {
  TicketDetail: { id: string; suggestedBody?: string }
  NewTicket: { memberId?: string }
  TicketNote: { ticketId: string }
  TicketSubject: { ticketId: string }
}

export const ticketsArea: AppArea = {
  sections: [
    { id: 'tickets', label: 'Tickets', icon: 'help-buoy-outline', component: TicketsScreen },
  ],
  screens: { TicketDetail: TicketDetailScreen },
  modals: {
    NewTicket: NewTicketScreen,
    TicketNote: TicketNoteScreen,
    TicketSubject: TicketSubjectScreen,
  },
  listPrefetchQueries: ({ business }) => [
    ticketsQuery({ businessId: business.id, status: 'open' }),
  ],
}
