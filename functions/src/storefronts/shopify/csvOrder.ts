import { currencySchema } from '@domain/core/values/money'
import {
  ITEM_HEADINGS,
  ORDER_HEADINGS,
  type OrderField,
  type ParsedOrderRow,
} from '@domain/orderImport/orderRows'
import type { OrderLine } from '@domain/orders/records'
import type { FileOrder } from '@functions/orders/importFileOrder'
import { normalizeLabel } from '@functions/webhooks/eventFields'
import {
  createCustomer,
  formatLocality,
  localizePhone,
  noteSchema,
  omitEmptyFields,
  parseOrderNumber,
} from '../platformFields'
import { createCellRefusal, parseAmountCell, parseTimeCell } from './csvCells'
import { calculatePaidAmount, convertStatus } from './status'

type Cells = ParsedOrderRow['cells']

const FINANCIAL_STATUSES = [
  'pending',
  'authorized',
  'partially_paid',
  'paid',
  'partially_refunded',
  'refunded',
  'voided',
  'expired',
  'unpaid',
]

function normalizeStatus(cell: string): string {
  return cell.toLowerCase().replaceAll(' ', '_')
}

function convertItem(item: ParsedOrderRow['items'][number], currency: string): OrderLine {
  const quantity = /^(\d{1,6})(?:[.,]00?)?$/.exec(item.quantity)?.[1]
  if (!quantity) throw createCellRefusal(ITEM_HEADINGS.quantity, item.quantity, 'a whole number')
  return {
    name: normalizeLabel(item.name),
    qty: Number(quantity),
    unitPrice: parseAmountCell(ITEM_HEADINGS.price, item.price, currency),
    ...omitEmptyFields({
      sku: normalizeLabel(item.sku),
      discount: parseAmountCell(ITEM_HEADINGS.discount, item.discount || '0', currency),
    }),
  }
}

function listAddressLines(cells: Cells): string[] {
  if (!cells.shippingAddress1) return []
  const locality = formatLocality(cells.shippingCity, cells.shippingProvince, cells.shippingZip)
  const { shippingName, shippingCompany, shippingAddress1, shippingAddress2 } = cells
  return [
    shippingName,
    shippingCompany,
    shippingAddress1,
    shippingAddress2,
    locality,
    cells.shippingCountry,
  ]
    .map(normalizeLabel)
    .filter(Boolean)
}

function convertBuyer(cells: Cells): Pick<FileOrder, 'customer' | 'guestName'> {
  const guestName = normalizeLabel(cells.billingName || cells.shippingName)
  const country = cells.billingCountry || cells.shippingCountry
  const phone = localizePhone(cells.phone || cells.billingPhone, country)
  return { customer: createCustomer(cells.email, guestName, phone), guestName }
}

/** Converts an order of Shopify's orders CSV, or throws a `Refusal` that names a cell. */
export function convertCsvOrder({ cells, items }: ParsedOrderRow): FileOrder {
  const refuseCell = (field: OrderField, expected: string): never => {
    throw createCellRefusal(ORDER_HEADINGS[field], cells[field], expected)
  }
  const sourceId = /^(\d{1,20})(?:\.0+)?$/.exec(cells.id)?.[1] ?? refuseCell('id', 'an order id')
  const financialStatus = normalizeStatus(cells.financialStatus)
  if (!FINANCIAL_STATUSES.includes(financialStatus))
    refuseCell('financialStatus', 'a Shopify status')
  const currency =
    currencySchema.safeParse(cells.currency).data ?? refuseCell('currency', 'a code like USD')
  const readAmount = (field: OrderField): number =>
    parseAmountCell(ORDER_HEADINGS[field], cells[field] || '0', currency)
  const readTime = (field: OrderField): number | null =>
    cells[field] ? parseTimeCell(ORDER_HEADINGS[field], cells[field]) : null

  const [total, shipping, tax] = [readAmount('total'), readAmount('shipping'), readAmount('taxes')]
  if (cells.total === '' || total < 0) refuseCell('total', 'zero or more')
  const placedAt = parseTimeCell(ORDER_HEADINGS.createdAt, cells.createdAt)
  const paidAt = readTime('paidAt')
  const cancelledAt = readTime('cancelledAt')
  const fulfilmentChangedAt = cancelledAt ?? readTime('fulfilledAt')
  const outstandingAmount = cells.outstandingBalance ? readAmount('outstandingBalance') : undefined
  const paidAmount = calculatePaidAmount(financialStatus, total, outstandingAmount)
  return {
    ...convertBuyer(cells),
    source: 'shopify',
    sourceId,
    updatedAt: Math.max(placedAt, paidAt ?? 0, fulfilmentChangedAt ?? 0),
    fulfilmentChangedAt,
    paidAt,
    payment:
      paidAmount === undefined
        ? undefined
        : { amount: Math.min(paidAmount, total), maxAmount: total },
    refunds: [],
    isRefundListComplete: false,
    refundedAmount:
      Math.abs(readAmount('refundedAmount')) || (financialStatus === 'refunded' ? total : 0),
    details: {
      ...convertStatus({
        financialStatus,
        fulfillmentStatus: normalizeStatus(cells.fulfillmentStatus),
        isCancelled: cancelledAt !== null,
        paymentMethod: normalizeLabel(cells.paymentMethod),
      }),
      number: parseOrderNumber(cells.name),
      reference: normalizeLabel(cells.name),
      // The file marks a test order only by the name of Shopify's test gateway.
      isTest: /bogus/i.test(cells.paymentMethod),
      customerNote: noteSchema.parse(cells.notes),
      placedAt,
      currency,
      lines: items.map((item) => convertItem(item, currency)).filter(({ qty }) => qty > 0),
      shipping,
      discount: readAmount('discount'),
      tax,
      isTaxIncluded: tax > 0 && readAmount('subtotal') + shipping === total,
      total,
      shippingMethod: normalizeLabel(cells.shippingMethod),
      shippingAddress: listAddressLines(cells),
    },
  }
}
