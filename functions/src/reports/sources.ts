import type { Firestore } from 'firebase-admin/firestore'
import { cartCollection } from '@domain/carts/records'
import type { Query } from '@domain/core/query/query'
import type { StoredRecord } from '@domain/core/records/collection'
import type { Business } from '@domain/core/tenancy/business'
import { getDayRange, getMonthBounds } from '@domain/core/values/dayRange'
import { getDay } from '@domain/core/values/time'
import { listRefundedProducts, listSoldProducts } from '@domain/orders/products'
import { orderCollection } from '@domain/orders/records'
import { sumFigures, type Figures } from '@domain/reports/figures'
import {
  newTicketsQuery,
  recoveredCartsQuery,
  repliedTicketsQuery,
  resolvedTicketsQuery,
} from '@domain/reports/queries'
import { getFirstReplyMs, isTicketReported } from '@domain/reports/tickets'
import { ticketCollection } from '@domain/tickets/records'
import { readPages } from '@functions/core/database/readRecords'
import { countedOrdersQuery } from './queries'
import { ProductTotals, type DayRow, type SummaryContent } from './summaryContent'

const PAGE_SIZE = 500

/** Reads one month of a business's records, a page at a time, and sums what they add. */
export class MonthScan {
  readonly business: Business
  readonly days: [string, string]
  readonly times: [number, number]
  readonly soldProducts = new ProductTotals()
  readonly refundedProducts = new ProductTotals()
  private readonly firestore: Firestore
  private readonly rowsByKey = new Map<string, DayRow>()

  constructor(firestore: Firestore, business: Business, month: string) {
    this.firestore = firestore
    this.business = business
    this.days = getMonthBounds(month)
    this.times = getDayRange(...this.days, business.timeZone)
  }

  async *readRecords<R extends StoredRecord>(query: Query<R>): AsyncGenerator<R> {
    for await (const page of readPages(this.firestore, { ...query, limit: PAGE_SIZE })) yield* page
  }

  addOnDay(day: string, figures: Partial<Figures>, agentId: string | null = null): void {
    const key = `${day} ${agentId}`
    const sums = sumFigures([this.rowsByKey.get(key) ?? {}, figures])
    this.rowsByKey.set(key, { ...sums, day, agentId })
  }

  addAtTime(time: number | null, figures: Partial<Figures>, agentId?: string | null): void {
    if (time !== null) this.addOnDay(getDay(time, this.business.timeZone), figures, agentId)
  }

  getContent(): SummaryContent {
    return {
      rows: [...this.rowsByKey.values()],
      soldProducts: this.soldProducts.listByQuantity(),
      refundedProducts: this.refundedProducts.listByQuantity(),
    }
  }
}

/** An order and its refunds count on its `countedDay`, as on the dashboard and in the order list. */
async function scanOrders(scan: MonthScan): Promise<void> {
  const { id: businessId, currency } = scan.business
  const query = countedOrdersQuery({ businessId, countedDay: scan.days })
  for await (const order of scan.readRecords(query)) {
    const { countedDay, revenue, refundedAmount } = order
    if (countedDay === null) continue
    scan.addOnDay(countedDay, { orderCount: 1, revenue, paidOrderCount: Number(revenue > 0) })
    if (order.currency !== currency) continue
    scan.addOnDay(countedDay, { refundedAmount })
    scan.soldProducts.addProducts(listSoldProducts(order))
    scan.refundedProducts.addProducts(listRefundedProducts(order))
  }
}

async function scanCarts(scan: MonthScan): Promise<void> {
  const query = recoveredCartsQuery({ businessId: scan.business.id, recoveredAt: scan.times })
  for await (const cart of scan.readRecords(query)) {
    scan.addAtTime(cart.recoveredAt, { recoveredValue: cart.countedValue })
  }
}

async function scanTickets(scan: MonthScan): Promise<void> {
  const { times } = scan
  const businessId = scan.business.id
  const newQuery = newTicketsQuery({ businessId, createdAt: times })
  for await (const ticket of scan.readRecords(newQuery)) {
    if (!isTicketReported(ticket)) continue
    scan.addAtTime(ticket.createdAt, { newTicketCount: 1 }, ticket.assigneeId)
  }
  const resolvedQuery = resolvedTicketsQuery({ businessId, resolvedAt: times })
  for await (const ticket of scan.readRecords(resolvedQuery)) {
    if (!isTicketReported(ticket)) continue
    scan.addAtTime(ticket.resolvedAt, { resolvedTicketCount: 1 }, ticket.assigneeId)
  }
  const repliedQuery = repliedTicketsQuery({ businessId, firstReplyAt: times })
  for await (const ticket of scan.readRecords(repliedQuery)) {
    if (!isTicketReported(ticket)) continue
    const figures = { firstReplyCount: 1, firstReplyTotalMs: getFirstReplyMs(ticket) ?? 0 }
    scan.addAtTime(ticket.firstReplyAt, figures, ticket.firstReplyAuthorId)
  }
}

export const SCANNERS_BY_SOURCE = {
  [orderCollection.name]: scanOrders,
  [cartCollection.name]: scanCarts,
  [ticketCollection.name]: scanTickets,
}
