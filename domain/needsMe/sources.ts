import { createUnreadQueries, type UnreadQueries } from '../chat/unread'
import { invoicesByDueDateQuery } from '../invoices/queries'
import type { Invoice } from '../invoices/records'
import { UNPAID_STATUSES } from '../invoices/status'
import { UNFULFILLED_STATUSES, type Order } from '../orders/records'
import { PAGE_SIZE, type Query } from '../query/query'
import { tasksDueBeforeQuery } from '../tasks/queries'
import { OPEN_TASK_STATUSES, type Task } from '../tasks/records'
import type { Ticket, TicketPriority } from '../tickets/records'
import { addDays } from '../values/time'
import { snoozesQuery, waitingOrdersQuery, waitingTicketsQuery } from './queries'
import type { Snooze } from './records'

export const MAX_SNOOZE_COUNT = 2 * PAGE_SIZE

/** Queried apart, so that a backlog of normal tickets cannot hide an urgent one. */
const PRIORITY_GROUPS: TicketPriority[][] = [
  ['urgent', 'high'],
  ['normal', 'low'],
]

export interface NeedsMeSources extends UnreadQueries {
  tickets: Query<Ticket>[]
  tasks: Query<Task>
  orders: Query<Order>
  invoices: Query<Invoice>
  snoozes: Query<Snooze>
}

/** The bounded queries from which one business's part of Needs me is built. */
export function createNeedsMeSources(
  businessId: string,
  userId: string,
  today: string,
): NeedsMeSources {
  return {
    ...createUnreadQueries(businessId, userId),
    tickets: [userId, null].flatMap((assigneeId) =>
      PRIORITY_GROUPS.map((priority) =>
        waitingTicketsQuery({ businessId, status: 'open', assigneeId, priority }),
      ),
    ),
    tasks: tasksDueBeforeQuery({
      businessId,
      assigneeId: userId,
      status: OPEN_TASK_STATUSES,
      dueDate: addDays(today, 1),
    }),
    orders: waitingOrdersQuery({
      businessId,
      paymentStatus: 'paid',
      fulfilment: UNFULFILLED_STATUSES,
    }),
    invoices: invoicesByDueDateQuery({ businessId, status: UNPAID_STATUSES, dueDate: today }),
    snoozes: snoozesQuery({ businessId, userId, limit: MAX_SNOOZE_COUNT }),
  }
}
