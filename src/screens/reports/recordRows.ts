import type { Cart } from '@domain/carts/records'
import type { Query } from '@domain/core/query/query'
import type { StoredRecord } from '@domain/core/records/collection'
import type { RecordKind } from '@domain/core/records/recordLink'
import type { Business } from '@domain/core/tenancy/business'
import { getDayRange } from '@domain/core/values/dayRange'
import { formatMoney } from '@domain/core/values/money'
import { formatDate, formatDay } from '@domain/core/values/timeFormat'
import type { Invoice } from '@domain/invoices/records'
import { listRefundedProducts, listSoldProducts } from '@domain/orders/products'
import type { Order } from '@domain/orders/records'
import { createInvoiceAgeQuery, type InvoiceAge } from '@domain/reports/invoiceAges'
import type { Period } from '@domain/reports/periods'
import {
  newTicketsQuery,
  ordersWithRefundQuery,
  recoveredCartsQuery,
  refundedProductOrdersQuery,
  repliedTicketsQuery,
  resolvedTicketsQuery,
  soldProductOrdersQuery,
} from '@domain/reports/queries'
import { getFirstReplyMs, isTicketReported } from '@domain/reports/tickets'
import { formatTicketCustomer, TICKET_STATUS_LABELS } from '@domain/tickets/labels'
import type { Ticket } from '@domain/tickets/records'
import { getInvoiceTitle } from '@/screens/invoices/invoiceLabels'
import { getPeriodConditions } from '@/screens/orders/orderFilter'
import type { OrderSelection, ReportRecordsParams, TicketSelection } from './recordSelection'
import { formatReplyTime } from './reportFormat'

/** The records behind a figure, and for each one a row whose `value` is its share of the figure. */
export interface RowSource<R extends StoredRecord = StoredRecord> {
  kind: RecordKind
  query: Query<R>
  isCounted?(record: R): boolean
  describeRecord(record: R): { title: string; customer: string; date: string; value: string }
}

interface RowContext {
  business: Business
  period: Period
  today: string
}

function createOrderSource(selection: OrderSelection, context: RowContext): RowSource<Order> {
  const { id: businessId, currency, timeZone } = context.business
  const { firstDay, lastDay } = context.period
  const conditions = {
    businessId,
    currency,
    ...getPeriodConditions([firstDay, lastDay], context.today),
  }
  const createSource = (
    query: Query<Order>,
    formatValue: (order: Order) => string,
  ): RowSource<Order> => ({
    kind: 'order',
    query,
    describeRecord: (order) => ({
      title: `Order ${order.reference}`,
      customer: order.customerName || 'Guest',
      date: formatDate(order.placedAt, timeZone),
      value: formatValue(order),
    }),
  })
  if (selection.kind === 'refunds') {
    return createSource(ordersWithRefundQuery({ ...conditions, refundedAmount: 0 }), (order) =>
      formatMoney(order.refundedAmount, currency),
    )
  }
  const { productKey } = selection
  const isSale = selection.kind === 'soldProduct'
  const query = isSale
    ? soldProductOrdersQuery({ ...conditions, soldProductKeys: productKey })
    : refundedProductOrdersQuery({ ...conditions, refundedProductKeys: productKey })
  return createSource(query, (order) => {
    const quantity = (isSale ? listSoldProducts(order) : listRefundedProducts(order))
      .filter(({ key }) => key === productKey)
      .reduce((sum, { qty }) => sum + qty, 0)
    return `${quantity.toLocaleString()} ${isSale ? 'sold' : 'refunded'}`
  })
}

function createTicketSource(
  { kind, agentId }: TicketSelection,
  { business: { id: businessId, timeZone }, period }: RowContext,
): RowSource<Ticket> {
  const times = getDayRange(period.firstDay, period.lastDay, timeZone)
  const queriesByKind = {
    newTickets: newTicketsQuery({ businessId, createdAt: times, assigneeId: agentId }),
    resolvedTickets: resolvedTicketsQuery({ businessId, resolvedAt: times, assigneeId: agentId }),
    firstReplies: repliedTicketsQuery({
      businessId,
      firstReplyAt: times,
      firstReplyAuthorId: agentId,
    }),
  }
  return {
    kind: 'ticket',
    query: queriesByKind[kind],
    isCounted: isTicketReported,
    describeRecord(ticket) {
      const { createdAt, resolvedAt, firstReplyAt } = ticket
      const time = {
        newTickets: createdAt,
        resolvedTickets: resolvedAt,
        firstReplies: firstReplyAt,
      }[kind]
      return {
        title: ticket.subject,
        customer: formatTicketCustomer(ticket),
        date: formatDate(time ?? createdAt, timeZone),
        value:
          kind === 'firstReplies'
            ? formatReplyTime(getFirstReplyMs(ticket) ?? 0)
            : TICKET_STATUS_LABELS[ticket.status],
      }
    },
  }
}

function createCartSource({ business, period }: RowContext): RowSource<Cart> {
  const { id: businessId, currency, timeZone } = business
  const recoveredAt = getDayRange(period.firstDay, period.lastDay, timeZone)
  return {
    kind: 'cart',
    query: recoveredCartsQuery({ businessId, recoveredAt }),
    describeRecord: (cart) => ({
      title: cart.lines.map(({ name }) => name).join(', '),
      customer: cart.customerName || 'Guest',
      date: formatDate(cart.recoveredAt ?? cart.updatedAt, timeZone),
      value: formatMoney(cart.countedValue, currency),
    }),
  }
}

function createInvoiceSource(
  age: InvoiceAge | 'any',
  { business, today }: RowContext,
): RowSource<Invoice> {
  return {
    kind: 'invoice',
    query: createInvoiceAgeQuery(business.id, age, today),
    describeRecord: (invoice) => ({
      title: getInvoiceTitle(invoice),
      customer: invoice.customerName,
      date: `Due ${formatDay(invoice.dueDate)}`,
      value: formatMoney(invoice.amountDue, business.currency),
    }),
  }
}

export function createRowSource(
  { selection, period }: ReportRecordsParams,
  business: Business,
  today: string,
): RowSource {
  const context = { business, period, today }
  switch (selection.kind) {
    case 'refunds':
    case 'soldProduct':
    case 'refundedProduct':
      return createOrderSource(selection, context)
    case 'recoveredCarts':
      return createCartSource(context)
    case 'invoices':
      return createInvoiceSource(selection.age, context)
    default:
      return createTicketSource(selection, context)
  }
}
