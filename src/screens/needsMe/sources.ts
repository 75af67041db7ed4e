import { waitingConversationsQuery } from '@domain/chat/queries'
import type { Query } from '@domain/core/query/query'
import type { StoredRecord } from '@domain/core/records/collection'
import type { RecordKind } from '@domain/core/records/recordLink'
import type { Business } from '@domain/core/tenancy/business'
import { addDays, getDay } from '@domain/core/values/time'
import { userFailuresQuery } from '@domain/failures/queries'
import { emailThreadsQuery } from '@domain/inbox/queries'
import { invoicesByDueDateQuery } from '@domain/invoices/queries'
import { UNPAID_STATUSES } from '@domain/invoices/status'
import { idleTicketsQuery, waitingTicketsQuery } from '@domain/needsMe/queries'
import { ordersToShipQuery } from '@domain/orders/queries'
import { UNFULFILLED_STATUSES } from '@domain/orders/records'
import { tasksDueBeforeQuery, tasksDueOnQuery } from '@domain/tasks/queries'
import { OPEN_TASK_STATUSES } from '@domain/tasks/records'
import { ticketsQuery } from '@domain/tickets/queries'
import { ticketPrioritySchema, type Ticket } from '@domain/tickets/records'
import {
  describeConversation,
  describeEmailThread,
  describeFailure,
  describeInvoice,
  describeOrder,
  describeTask,
  describeTicket,
} from './describeRecords'
import type { GroupReason } from './queueGroups'
import type { QueueItem } from './queueItem'
import type { QueueLoader } from './QueueLoader'

export interface QueueContext {
  loader: QueueLoader
  business: Business
  userId: string
  now: number
}

/** A query whose every match is an item of Needs me, in the query's order. */
export interface QueueSource<R extends StoredRecord = StoredRecord> {
  /** Null if its items cannot be snoozed. */
  kind: RecordKind | null
  query: Query<R>
  describe(record: R): QueueItem
  groupReason?: GroupReason
}

function createSource<R extends StoredRecord>(source: QueueSource<R>): QueueSource {
  return source
}

export function listQueueSources(context: QueueContext): QueueSource[] {
  const { business, userId, now } = context
  const businessId = business.id
  const today = getDay(now, business.timeZone)
  const ownTasks = { businessId, assigneeId: userId, status: OPEN_TASK_STATUSES }
  return [
    createSource({
      kind: null,
      query: userFailuresQuery({ businessId, userId }),
      describe: describeFailure,
    }),
    ...[userId, null]
      .flatMap((assigneeId) => listTicketQueries(context, assigneeId))
      .map((query) => createSource({ kind: 'ticket', query, describe: describeTicket })),
    createSource({
      kind: 'chat',
      query: waitingConversationsQuery({
        businessId,
        kind: ['member', 'sms'],
        firstUnansweredAt: 0,
      }),
      describe: (conversation) => describeConversation(conversation, userId),
    }),
    createSource({
      kind: 'email',
      query: emailThreadsQuery({ businessId, folder: 'inbox', unread: true }),
      describe: describeEmailThread,
      groupReason: 'unreadMail',
    }),
    createSource({
      kind: 'task',
      query: tasksDueBeforeQuery({ ...ownTasks, dueDate: addDays(today, 1) }),
      describe: (task) => describeTask(task, today),
    }),
    createSource({
      kind: 'task',
      query: tasksDueOnQuery({ ...ownTasks, dueDate: null }),
      describe: (task) => describeTask(task, today),
      groupReason: 'undatedTask',
    }),
    createSource({
      kind: 'order',
      query: ordersToShipQuery({ businessId, isShippable: true, fulfilment: UNFULFILLED_STATUSES }),
      describe: describeOrder,
      groupReason: 'unfulfilledOrder',
    }),
    createSource({
      kind: 'invoice',
      query: invoicesByDueDateQuery({ businessId, status: UNPAID_STATUSES, dueDate: today }),
      describe: (invoice) => describeInvoice(invoice, business.currency, today),
      groupReason: 'overdueInvoice',
    }),
  ]
}

/** One query while the open tickets fit a page. Paging them in order takes two for each priority. */
function listTicketQueries(
  { loader, business }: QueueContext,
  assigneeId: string | null,
): Query<Ticket>[] {
  const filters = { businessId: business.id, status: 'open', assigneeId } as const
  const query = ticketsQuery(filters)
  if (!loader.selectList(query).hasMore) return [query]
  return ticketPrioritySchema.options.flatMap((priority) => [
    waitingTicketsQuery({ ...filters, priority, firstUnansweredAt: 0 }),
    idleTicketsQuery({ ...filters, priority, firstUnansweredAt: null }),
  ])
}
