import type { Business } from '@domain/core/tenancy/business'
import type { Line } from '@domain/core/values/lines'
import { formatDecimalAmount } from '@domain/core/values/money'
import { getDay, getTimeOfDay } from '@domain/core/values/time'
import type { Cell } from '@domain/dataTransfer/formatCsv'
import type { Invoice } from '@domain/invoices/records'
import { getInvoiceStatus } from '@domain/invoices/status'
import { calculateTaxGroups } from '@domain/invoices/totals'
import { hasBeenActive } from '@domain/members/hiddenMembers'
import type { Member } from '@domain/members/records'
import { formatTags } from '@domain/members/tags'
import type { Order } from '@domain/orders/records'

/** Each column's cell by its heading, in the order of the file. */
export type ExportColumns<R> = Record<string, (record: R, business: Business) => Cell>

function formatTimestamp(timestamp: number, { timeZone }: Business): string {
  return `${getDay(timestamp, timeZone)} ${getTimeOfDay(timestamp, timeZone)}`
}

function formatLines(lines: Line[]): string {
  return lines.map(({ qty, name }) => `${qty} × ${name}`).join(' | ')
}

export const MEMBER_COLUMNS: ExportColumns<Member> = {
  Name: (member) => member.name,
  Email: (member) => member.email,
  Phone: (member) => member.phone,
  Tags: (member) => formatTags(member.tags),
  Notes: (member) => member.notes,
  Added: (member, business) => formatTimestamp(member.createdAt, business),
  'Last active': (member, business) =>
    hasBeenActive(member) ? formatTimestamp(member.lastActiveAt, business) : null,
  Company: (member) => member.company,
  'Billing address': (member) => member.billingAddress,
  'Tax ID': (member) => member.taxId,
}

export const ORDER_COLUMNS: ExportColumns<Order> = {
  Order: (order) => order.reference,
  Placed: (order, business) => formatTimestamp(order.placedAt, business),
  Customer: (order) => order.customerName,
  Email: (order) => order.customerEmail,
  Payment: (order) => order.paymentStatus,
  Fulfilment: (order) => order.fulfilment,
  Currency: (order) => order.currency,
  Shipping: (order) => formatDecimalAmount(order.shipping, order.currency),
  Fees: (order) => formatDecimalAmount(order.fees, order.currency),
  Discount: (order) => formatDecimalAmount(order.discount, order.currency),
  Tax: (order) => formatDecimalAmount(order.tax, order.currency),
  Total: (order) => formatDecimalAmount(order.total, order.currency),
  Refunded: (order) => formatDecimalAmount(order.refundedAmount, order.currency),
  Items: (order) => formatLines(order.lines),
  'Delivery address': (order) => order.shippingAddress.join(', '),
  'Tracking number': (order) => order.trackingNumber,
}

export const INVOICE_COLUMNS: ExportColumns<Invoice> = {
  Invoice: (invoice) => invoice.number,
  Issued: (invoice) => invoice.issueDate,
  Due: (invoice) => invoice.dueDate,
  Paid: (invoice) => invoice.paidDate,
  Status: (invoice, { timeZone }) => getInvoiceStatus(invoice, getDay(Date.now(), timeZone)),
  Customer: (invoice) => invoice.customerName,
  Email: (invoice) => invoice.customerEmail,
  Currency: (_, { currency }) => currency,
  Subtotal: (invoice, { currency }) => formatDecimalAmount(invoice.subtotal, currency),
  'Tax %': ({ lines, taxPercent }) =>
    calculateTaxGroups(lines, taxPercent)
      .map((group) => group.taxPercent)
      .join(' | '),
  Tax: (invoice, { currency }) => formatDecimalAmount(invoice.tax, currency),
  Total: (invoice, { currency }) => formatDecimalAmount(invoice.total, currency),
  Items: (invoice) => formatLines(invoice.lines),
}
