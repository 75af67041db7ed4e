import { randomUUID } from 'node:crypto'
import { insertStoredRecords } from '@dev/client/database'
import { formatDocumentNumber } from '@domain/invoices/numbers'
import { invoiceCollection } from '@domain/invoices/records'
import { orderCollection } from '@domain/orders/records'
import { buildInvoice, buildLines } from './invoices'

export const MARCH = { firstDay: '2025-03-01', lastDay: '2025-03-31' }

const DAY = '2025-03-10'
const TIME = Date.parse(`${DAY}T12:00Z`)

/** Paid orders, of which every `refundInterval`-th has a refund, and invoices with a payment each. */
export async function insertMonthRecords(businessId, { orderCount, invoiceCount, refundInterval }) {
  const refundFields = {
    refunds: [{ id: 'refund', amount: 100, refundedAt: TIME }],
    lastRefundedAt: TIME,
  }
  const orders = Array.from({ length: orderCount }, (_, index) => ({
    id: randomUUID(),
    businessId,
    number: index,
    reference: `#${index}`,
    placedAt: TIME,
    paidAt: TIME,
    currency: 'USD',
    lines: buildLines(3),
    total: 16_800,
    paymentStatus: 'paid',
    fulfilment: 'shipped',
    ...(index % refundInterval === 0 && refundFields),
  }))
  const invoices = Array.from({ length: invoiceCount }, (_, index) =>
    buildInvoice({
      businessId,
      number: formatDocumentNumber('INV-', index + 1),
      customerName: index % 10 === 0 ? '王小明' : 'Maria Member',
      issueDate: DAY,
      payments: [{ id: 'deposit', amount: 1000, date: DAY }],
    }),
  )
  await insertStoredRecords(orderCollection, orders)
  await insertStoredRecords(invoiceCollection, invoices)
}
