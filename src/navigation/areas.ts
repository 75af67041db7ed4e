import { accountsArea } from '@/screens/accounts'
import { aiArea } from '@/screens/ai'
import { attachmentsArea } from '@/screens/attachments'
import { awayArea } from '@/screens/away'
import { businessesArea } from '@/screens/businesses'
import { cartsArea } from '@/screens/carts'
import { chatArea } from '@/screens/chat'
import { connectionsArea } from '@/screens/connections'
import { dashboardArea } from '@/screens/dashboard'
import { dataTransferArea } from '@/screens/dataTransfer'
import { dealsArea } from '@/screens/deals'
import { eventsArea } from '@/screens/events'
import { inboxArea } from '@/screens/inbox'
import { invoicesArea } from '@/screens/invoices'
import { membersArea } from '@/screens/members'
import { needsMeArea } from '@/screens/needsMe'
import { ordersArea } from '@/screens/orders'
import { outboxArea } from '@/screens/outbox'
import { pushArea } from '@/screens/push'
import { reportsArea } from '@/screens/reports'
import { savedRepliesArea } from '@/screens/savedReplies'
import { searchArea } from '@/screens/search'
import { settingsArea } from '@/screens/settings'
import { staffArea } from '@/screens/staff'
import { tasksArea } from '@/screens/tasks'
import { ticketsArea } from '@/screens/tickets'
import type { AppArea } from './area'

export const AREAS: AppArea[] = [
  accountsArea,
  aiArea,
  attachmentsArea,
  awayArea,
  businessesArea,
  cartsArea,
  chatArea,
  connectionsArea,
  dashboardArea,
  dataTransferArea,
  dealsArea,
  eventsArea,
  inboxArea,
  invoicesArea,
  membersArea,
  needsMeArea,
  ordersArea,
  outboxArea,
  pushArea,
  reportsArea,
  savedRepliesArea,
  searchArea,
  settingsArea,
  staffArea,
  tasksArea,
  ticketsArea,
]
