import { getConversationTitle } from '@domain/chat/conversationTitle'
import type { Conversation, ConversationKind } from '@domain/chat/records'
import { formatMoney } from '@domain/core/values/money'
import { formatDate, formatDay } from '@domain/core/values/timeFormat'
import type { Deal } from '@domain/deals/records'
import { formatThreadSubject } from '@domain/inbox/labels'
import type { EmailThread } from '@domain/inbox/records'
import type { Invoice } from '@domain/invoices/records'
import type { Member } from '@domain/members/records'
import type { Order } from '@domain/orders/records'
import type { Task } from '@domain/tasks/records'
import type { Ticket } from '@domain/tickets/records'
import type { BadgeProps } from '@/components/Badge'
import { STAGE_LABELS } from '@/screens/deals/stageLabels'
import { getInvoiceBadge, getInvoiceTitle } from '@/screens/invoices/invoiceLabels'
import { PAYMENT_BADGES } from '@/screens/orders/orderBadges'
import { TASK_STATUS_BADGES } from '@/screens/tasks/taskLabels'
import { STATUS_BADGES } from '@/screens/tickets/ticketBadges'

export interface ResultContext {
  currency: string
  today: string
  userId: string
}

export interface ResultDescription {
  title: string
  subtitle: string
  badge?: BadgeProps
}

export type ResultDescriber<R> = (record: R, context: ResultContext) => ResultDescription

function joinParts(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ')
}

export const describeMember: ResultDescriber<Member> = ({ name, email, tags }) => ({
  title: name,
  subtitle: joinParts(email === name ? null : email, ...tags),
})

export const describeTicket: ResultDescriber<Ticket> = (ticket) => ({
  title: ticket.subject,
  subtitle: joinParts(ticket.number === null ? null : `#${ticket.number}`, ticket.customerName),
  badge: STATUS_BADGES[ticket.status],
})

export const describeEmailThread: ResultDescriber<EmailThread> = (thread) => ({
  title: formatThreadSubject(thread),
  subtitle: joinParts(formatDate(thread.lastMessageAt), thread.participants.join(', ')),
})

const CONVERSATION_LABELS: Record<ConversationKind, string> = {
  member: 'Member chat',
  team: 'Team chat',
  sms: 'SMS',
}

export const describeConversation: ResultDescriber<Conversation> = (conversation, { userId }) => ({
  title: getConversationTitle(conversation, userId),
  subtitle: joinParts(
    formatDate(conversation.lastMessageAt),
    CONVERSATION_LABELS[conversation.kind],
  ),
})

export const describeOrder: ResultDescriber<Order> = (order) => ({
  title: `Order ${order.reference}`,
  subtitle: joinParts(formatMoney(order.total, order.currency), order.customerName),
  badge: PAYMENT_BADGES[order.paymentStatus],
})

export const describeInvoice: ResultDescriber<Invoice> = (invoice, { currency, today }) => ({
  title: getInvoiceTitle(invoice),
  subtitle: joinParts(formatMoney(invoice.total, currency), invoice.customerName),
  badge: getInvoiceBadge(invoice, today),
})

export const describeTask: ResultDescriber<Task> = ({ title, dueDate, status }) => ({
  title,
  subtitle: dueDate === null ? '' : `Due ${formatDay(dueDate)}`,
  badge: TASK_STATUS_BADGES[status],
})

export const describeDeal: ResultDescriber<Deal> = (deal, { currency }) => ({
  title: deal.title,
  subtitle: joinParts(formatMoney(deal.value, currency), deal.customerName),
  badge: STAGE_LABELS[deal.stage],
})
