import { StackActions } from '@react-navigation/native'
import type { ItemLink, RecordKind, RecordLink } from '@domain/core/records/recordLink'
import type { IconName } from '@/components/Icon'
import { createId } from '@/services/createId'
import type { ScreenRoute } from '@/store/outbox/outboxEntry'
import type { Tone } from '@/theme'
import type { Routes } from './routes'
import { getSectionTab, type SectionId } from './tabs'
import type { AppNavigation } from './useAppNavigation'

/** The routes that open one record, given its `id`. */
type RecordRouteName = {
  [Name in keyof Routes]: { id: string } extends Routes[Name] ? Name : never
}[keyof Routes]

interface RecordKindDetails {
  label: string
  icon: IconName
  tone: Tone
  routeName: RecordRouteName
  sectionId: SectionId
}

export const RECORD_KINDS: Record<RecordKind, RecordKindDetails> = {
  member: {
    label: 'Member',
    icon: 'person',
    tone: 'blue',
    routeName: 'MemberDetail',
    sectionId: 'members',
  },
  ticket: {
    label: 'Ticket',
    icon: 'help-buoy',
    tone: 'amber',
    routeName: 'TicketDetail',
    sectionId: 'tickets',
  },
  email: {
    label: 'Email',
    icon: 'mail',
    tone: 'blue',
    routeName: 'EmailThread',
    sectionId: 'inbox',
  },
  chat: {
    label: 'Chat',
    icon: 'chatbubble',
    tone: 'blue',
    routeName: 'Conversation',
    sectionId: 'chat',
  },
  order: {
    label: 'Order',
    icon: 'cube',
    tone: 'green',
    routeName: 'OrderDetail',
    sectionId: 'orders',
  },
  cart: { label: 'Cart', icon: 'cart', tone: 'amber', routeName: 'CartDetail', sectionId: 'carts' },
  invoice: {
    label: 'Invoice',
    icon: 'document-text',
    tone: 'purple',
    routeName: 'InvoiceDetail',
    sectionId: 'invoices',
  },
  deal: {
    label: 'Deal',
    icon: 'trending-up',
    tone: 'green',
    routeName: 'DealEditor',
    sectionId: 'pipeline',
  },
  task: {
    label: 'Task',
    icon: 'checkbox',
    tone: 'red',
    routeName: 'TaskEditor',
    sectionId: 'tasks',
  },
  event: {
    label: 'Event',
    icon: 'calendar',
    tone: 'purple',
    routeName: 'EventEditor',
    sectionId: 'events',
  },
}

/** Pushes a record of the open business. For another business, use `session.selectBusiness`. */
export function openRecord(
  navigation: Pick<AppNavigation, 'dispatch'>,
  { kind, id }: RecordLink,
): void {
  navigation.dispatch(StackActions.push(RECORD_KINDS[kind].routeName, { id }))
}

export function createSectionParams(sectionId: SectionId, filter?: string): Routes['Tabs'] {
  return {
    screen: getSectionTab(sectionId).name,
    params: { sectionId, filter, requestId: createId() },
  }
}

/** Returns to the tabs and shows a section, which receives `filter` as its `initialFilter`. */
export function openSection(
  navigation: Pick<AppNavigation, 'dispatch'>,
  sectionId: SectionId,
  filter?: string,
): void {
  navigation.dispatch(StackActions.popTo('Tabs', createSectionParams(sectionId, filter)))
}

export function getItemRoute({ kind, id }: ItemLink): ScreenRoute {
  if (kind === 'invite') return { name: 'Staff' }
  if (kind === 'connection') return { name: 'ConnectionDetail', params: { kind: id } }
  return { name: RECORD_KINDS[kind].routeName, params: { id } }
}

/** The stack for `session.selectBusiness` that shows an item. Back leads from it to its list. */
export function listItemRoutes(link: ItemLink): ScreenRoute[] {
  const { kind } = link
  const sectionId =
    kind === 'invite' || kind === 'connection' ? 'needsMe' : RECORD_KINDS[kind].sectionId
  return [{ name: 'Tabs', params: createSectionParams(sectionId) }, getItemRoute(link)]
}
