import { PAGE_SIZE, type Query } from '@domain/core/query/query'
import { addDays } from '@domain/core/values/time'
import { invoicesByDueDateQuery } from '@domain/invoices/queries'
import type { Invoice } from '@domain/invoices/records'
import { UNPAID_STATUSES } from '@domain/invoices/status'
import { snoozesQuery, waitingOrdersQuery, waitingTicketsQuery } from '@domain/needsMe/queries'
import type { Snooze } from '@domain/needsMe/records'
import { UNFULFILLED_STATUSES, type Order } from '@domain/orders/records'
import { tasksDueBeforeQuery } from '@domain/tasks/queries'
import { OPEN_TASK_STATUSES, type Task } from '@domain/tasks/records'
import type { Ticket, TicketPriority } from '@domain/tickets/records'
import { createUnreadQueries, type UnreadQueries } from '@/screens/chat/unread'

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
