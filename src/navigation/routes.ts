import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { AccountsRoutes } from '@/screens/accounts'
import type { AiRoutes } from '@/screens/ai'
import type { AttachmentsRoutes } from '@/screens/attachments'
import type { AwayRoutes } from '@/screens/away'
import type { BusinessesRoutes } from '@/screens/businesses'
import type { CartsRoutes } from '@/screens/carts'
import type { ChatRoutes } from '@/screens/chat'
import type { ConnectionsRoutes } from '@/screens/connections'
import type { DataTransferRoutes } from '@/screens/dataTransfer'
import type { DealsRoutes } from '@/screens/deals'
import type { EventsRoutes } from '@/screens/events'
import type { InboxRoutes } from '@/screens/inbox'
import type { InvoicesRoutes } from '@/screens/invoices'
import type { MembersRoutes } from '@/screens/members'
import type { OrdersRoutes } from '@/screens/orders'
import type { OutboxRoutes } from '@/screens/outbox'
import type { PushRoutes } from '@/screens/push'
import type { ReportsRoutes } from '@/screens/reports'
import type { SavedRepliesRoutes } from '@/screens/savedReplies'
import type { SearchRoutes } from '@/screens/search'
import type { SettingsRoutes } from '@/screens/settings'
import type { StaffRoutes } from '@/screens/staff'
import type { TasksRoutes } from '@/screens/tasks'
import type { TicketsRoutes } from '@/screens/tickets'
import type { SectionId, TabName } from './tabs'

interface TabParams {
  sectionId?: SectionId
  filter?: string
  /** Differs for each link into the section, so that the section starts again from `filter`. */
  requestId?: string
}

export type TabRoutes = Record<TabName, TabParams | undefined>

export type Routes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountsRoutes &
  AiRoutes &
  AttachmentsRoutes &
  AwayRoutes &
  BusinessesRoutes &
  CartsRoutes &
  ChatRoutes &
  ConnectionsRoutes &
  DataTransferRoutes &
  DealsRoutes &
  EventsRoutes &
  InboxRoutes &
  InvoicesRoutes &
  MembersRoutes &
  OrdersRoutes &
  OutboxRoutes &
  PushRoutes &
  ReportsRoutes &
  SavedRepliesRoutes &
  SearchRoutes &
  SettingsRoutes &
  StaffRoutes &
  TasksRoutes &
  TicketsRoutes

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>
