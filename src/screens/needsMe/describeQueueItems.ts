import { getConversationTitle } from '@domain/chat/conversationTitle'
import type { Conversation } from '@domain/chat/records'
import type { RecordLink } from '@domain/core/records/recordLink'
import { formatMoney } from '@domain/core/values/money'
import { formatCount } from '@domain/core/values/text'
import { formatDuration } from '@domain/core/values/timeFormat'
import type { Invoice } from '@domain/invoices/records'
import type { Order } from '@domain/orders/records'
import type { Task } from '@domain/tasks/records'
import type { Ticket } from '@domain/tickets/records'

/** Why a record is in the user's queue, from most to least urgent. */
export const QUEUE_REASONS = [
  'urgentTicket',
  'customerChat',
  'highTicket',
  'overdueTask',
  'normalTicket',
  'teamChat',
  'dueTask',
  'unfulfilledOrder',
  'lowTicket',
  'overdueInvoice',
] as const
export type QueueReason = (typeof QUEUE_REASONS)[number]

export interface QueueItem extends RecordLink {
  reason: QueueReason
  title: string
  detail: string
  status: string
  /** Orders the items that share a `reason`: the earliest comes first. */
  since: number
  /** When the other party last wrote. A later message ends a snooze. */
  customerMessageAt: number | null
}

function joinDetails(...details: (string | false | null)[]): string {
  return details.filter(Boolean).join(' · ')
}

function formatOverdue(dueDate: string, today: string): string {
  return `${formatDuration(Date.parse(today) - Date.parse(dueDate))} overdue`
}

export function describeTicket(ticket: Ticket, now: number): QueueItem {
  const since = ticket.lastCustomerReplyAt ?? ticket.createdAt
  return {
    kind: 'ticket',
    id: ticket.id,
    reason: `${ticket.priority}Ticket`,
    title: ticket.subject,
    detail: ticket.customerName,
    status: joinDetails(
      ticket.priority === 'urgent' && 'Urgent',
      ticket.priority === 'high' && 'High',
      `Waiting ${formatDuration(now - since)}`,
    ),
    since,
    customerMessageAt: ticket.lastCustomerReplyAt,
  }
}

export function describeConversation(
  conversation: Conversation,
  userId: string,
  unreadCount: number,
): QueueItem {
  const since = conversation.lastCustomerMessageAt ?? conversation.lastMessageAt
  return {
    kind: 'chat',
    id: conversation.id,
    reason: conversation.kind === 'team' ? 'teamChat' : 'customerChat',
    title: getConversationTitle(conversation, userId),
    detail: conversation.preview,
    status: formatCount(unreadCount, 'new message'),
    since,
    customerMessageAt: since,
  }
}

export function describeTask(task: Task, today: string): QueueItem {
  const dueDate = task.dueDate ?? today
  const isOverdue = dueDate < today
  return {
    kind: 'task',
    id: task.id,
    reason: isOverdue ? 'overdueTask' : 'dueTask',
    title: task.title,
    detail: 'Your task',
    status: isOverdue ? formatOverdue(dueDate, today) : 'Due today',
    since: Date.parse(dueDate),
    customerMessageAt: null,
  }
}

export function describeOrder(order: Order, now: number): QueueItem {
  return {
    kind: 'order',
    id: order.id,
    reason: 'unfulfilledOrder',
    title: `Order ${order.reference}`,
    detail: joinDetails(formatMoney(order.total, order.currency), order.customerName),
    status: `To ship · ${formatDuration(now - order.placedAt)}`,
    since: order.placedAt,
    customerMessageAt: null,
  }
}

export function describeInvoice(invoice: Invoice, currency: string, today: string): QueueItem {
  return {
    kind: 'invoice',
    id: invoice.id,
    reason: 'overdueInvoice',
    title: `Invoice ${invoice.number ?? ''}`.trim(),
    detail: joinDetails(formatMoney(invoice.amountDue, currency), invoice.customerName),
    status: formatOverdue(invoice.dueDate, today),
    since: Date.parse(invoice.dueDate),
    customerMessageAt: null,
  }
}
