import { getConversationTitle } from '@domain/chat/conversationTitle'
import { conversationCollection, type Conversation } from '@domain/chat/records'
import type { RecordReference } from '@domain/core/records/collection'
import type { RecordKind } from '@domain/core/records/recordLink'
import { formatMoney } from '@domain/core/values/money'
import { createPreview } from '@domain/core/values/text'
import { formatDuration } from '@domain/core/values/timeFormat'
import type { Failure } from '@domain/failures/records'
import { formatThreadContact, formatThreadSubject } from '@domain/inbox/labels'
import { emailThreadCollection, type EmailThread } from '@domain/inbox/records'
import type { Invoice } from '@domain/invoices/records'
import type { Order } from '@domain/orders/records'
import type { Task } from '@domain/tasks/records'
import { formatTicketCustomer } from '@domain/tickets/labels'
import { ticketCollection, type Ticket } from '@domain/tickets/records'
import type { BadgeProps } from '@/components/Badge'
import { findActionMark } from '@/screens/orderActions/actionStatus'
import { getEntryBadge } from '@/screens/outbox/getEntryBadge'
import { PRIORITY_BADGES } from '@/screens/tickets/ticketBadges'
import type { OutboxEntry } from '@/store/outbox/outboxEntry'
import type { QueueItem } from './queueItem'

const THREAD_KINDS = new Map<string, RecordKind>([
  [ticketCollection.name, 'ticket'],
  [emailThreadCollection.name, 'email'],
  [conversationCollection.name, 'chat'],
])

export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ')
}

function createOverdueMark(dueDate: string, today: string): BadgeProps {
  const label = `${formatDuration(Date.parse(today) - Date.parse(dueDate))} overdue`
  return { label, tone: 'red' }
}

/** A reply that is stuck on this phone leaves its customer waiting. Other entries give no item. */
export function describeUnsentChange(entry: OutboxEntry, targets: RecordReference[]): QueueItem[] {
  const { title, text = '' } = entry.description
  const links = targets.flatMap(([collection, id]) => {
    const kind = THREAD_KINDS.get(collection.name)
    return kind && id ? { kind, id } : []
  })
  return links.slice(0, 1).map((link) => ({
    id: entry.id,
    link,
    reason: 'unsentChange',
    sortKey: entry.sequence,
    title,
    detail: createPreview(text) || (entry.errorMessage ?? ''),
    mark: getEntryBadge(entry),
    since: entry.createdAt,
  }))
}

export function describeFailure(failure: Failure): QueueItem {
  return {
    id: failure.id,
    link: { kind: failure.refKind, id: failure.refId },
    reason: 'failure',
    sortKey: failure.createdAt,
    title: failure.title,
    detail: failure.reason,
    since: failure.createdAt,
  }
}

export function describeTicket(ticket: Ticket): QueueItem {
  const { id, priority, memberId, assignedAt } = ticket
  const since = ticket.firstUnansweredAt ?? ticket.lastMessageAt
  return {
    id,
    link: { kind: 'ticket', id },
    reason: `${priority}Ticket`,
    sortKey: since,
    title: ticket.subject,
    detail: formatTicketCustomer(ticket),
    mark: priority === 'normal' ? undefined : PRIORITY_BADGES[priority],
    since,
    memberId,
    customerMessageAt: ticket.lastCustomerReplyAt,
    assignedAt,
  }
}

export function describeConversation(conversation: Conversation, userId: string): QueueItem {
  const { id, kind, memberId, lastMessageAt } = conversation
  const since = conversation.firstUnansweredAt ?? lastMessageAt
  return {
    id,
    link: { kind: 'chat', id },
    reason: kind === 'team' ? 'teamChat' : 'customerChat',
    sortKey: since,
    title: getConversationTitle(conversation, userId),
    detail: conversation.preview,
    mark: kind === 'team' ? { label: 'Team', tone: 'purple' } : undefined,
    since,
    memberId,
    customerMessageAt: conversation.lastCustomerMessageAt ?? lastMessageAt,
  }
}

export function describeEmailThread(thread: EmailThread): QueueItem {
  const { id, memberId, lastMessageAt } = thread
  return {
    id,
    link: { kind: 'email', id },
    reason: 'unreadMail',
    sortKey: -lastMessageAt,
    title: formatThreadSubject(thread),
    detail: formatThreadContact(thread),
    since: lastMessageAt,
    memberId,
    customerMessageAt: lastMessageAt,
  }
}

export function describeTask(task: Task, today: string): QueueItem {
  const { id, title, dueDate, createdAt, assignedAt } = task
  const item = { id, link: { kind: 'task', id }, title, detail: 'Your task', assignedAt } as const
  if (dueDate === null) return { ...item, reason: 'undatedTask', sortKey: -createdAt }
  const sortKey = Date.parse(dueDate)
  return dueDate < today
    ? { ...item, reason: 'overdueTask', sortKey, mark: createOverdueMark(dueDate, today) }
    : { ...item, reason: 'dueTask', sortKey, mark: { label: 'Due today', tone: 'amber' } }
}

export function describeOrder(order: Order): QueueItem {
  const { id, memberId, placedAt } = order
  const actionMark = findActionMark(order)
  const isCashDue = order.isCashOnDelivery && order.paymentStatus === 'unpaid'
  return {
    id,
    link: { kind: 'order', id },
    reason: 'unfulfilledOrder',
    sortKey: placedAt,
    title: `Order ${order.reference}`,
    detail: joinDetails(formatMoney(order.total, order.currency), order.customerName),
    mark: actionMark
      ? { label: actionMark.text, tone: actionMark.color }
      : { label: isCashDue ? 'Cash on delivery' : 'To ship', tone: 'green' },
    since: placedAt,
    memberId,
  }
}

export function describeInvoice(invoice: Invoice, currency: string, today: string): QueueItem {
  const { id, memberId, dueDate } = invoice
  return {
    id,
    link: { kind: 'invoice', id },
    reason: 'overdueInvoice',
    sortKey: Date.parse(dueDate),
    title: `Invoice ${invoice.number ?? ''}`.trim(),
    detail: joinDetails(formatMoney(invoice.amountDue, currency), invoice.customerName),
    mark: createOverdueMark(dueDate, today),
    memberId,
  }
}
