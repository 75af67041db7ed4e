import { truncateText } from '@domain/core/values/text'
import { MAX_DESCRIPTION_LENGTH } from '@domain/invoices/fields'
import type { Invoice, InvoiceLine } from '@domain/invoices/records'
import { TAX_PERCENT_DECIMALS } from '@domain/invoices/totals'
import type { Order } from '@domain/orders/records'

/** A part of an order's total. Its amounts are for the whole quantity, after discounts. */
interface Charge {
  name: string
  qty: number
  subtotal: number
  tax: number
}

/** A charge as the order states it, where `amount` can include `tax`. */
type OrderPart = Omit<Charge, 'subtotal'> & { amount: number }

/**
 * The lines and the rate of an invoice for `order`. An order states tax as amounts and an invoice as
 * rates on unit prices, so their totals can differ.
 */
export function convertOrderAmounts(order: Order): Pick<Invoice, 'lines' | 'taxPercent'> {
  const charges = listCharges(order)
  // The largest amount determines its rate most exactly, and smaller ones that fit it share it.
  const rates: number[] = []
  for (const charge of [...charges].sort((first, second) => second.subtotal - first.subtotal)) {
    rates.push(inferTaxPercent(charge, rates))
  }
  const [taxPercent = 0] = rates
  const lines = charges.map((charge) => {
    const rate = inferTaxPercent(charge, rates)
    return { ...createLine(charge), ...(rate !== taxPercent && { taxPercent: rate }) }
  })
  return { lines, taxPercent }
}

function listCharges(order: Order): Charge[] {
  const items = order.lines.map(
    ({ name, variation, qty, unitPrice, total, discount = 0, tax }) => ({
      name: variation ? `${name} (${variation})` : name,
      qty,
      amount: (total ?? qty * unitPrice) - discount,
      tax: tax ?? 0,
    }),
  )
  const itemsAmount = sumValues(items.map(({ amount }) => amount))
  const orderDiscount = order.discount - sumValues(order.lines.map(({ discount = 0 }) => discount))
  const priceFactor =
    itemsAmount > 0 ? 1 - (orderDiscount - Math.min(0, order.fees)) / itemsAmount : 1
  const feesTax = order.tax - order.shippingTax - sumValues(items.map(({ tax }) => tax))
  const parts = [
    ...items.map((item) => ({ ...item, amount: item.amount * priceFactor })),
    ...[
      { name: 'Shipping', qty: 1, amount: order.shipping, tax: order.shippingTax },
      { name: 'Fees', qty: 1, amount: order.fees, tax: feesTax },
    ].filter(({ amount }) => amount > 0),
  ]
  if (order.lines.some(({ tax }) => tax !== undefined)) {
    return parts.map((part) => createCharge(part, order))
  }
  // The order does not say whether shipping and fees were taxed. The rounder rate is the likelier.
  const allTaxed = distributeTax(parts, parts.length, order)
  const itemsTaxed = distributeTax(parts, items.length, order)
  return countRateDecimals(itemsTaxed) < countRateDecimals(allTaxed) ? itemsTaxed : allTaxed
}

function createCharge({ amount, ...part }: OrderPart, { isTaxIncluded }: Order): Charge {
  return { ...part, subtotal: Math.max(0, isTaxIncluded ? amount - part.tax : amount) }
}

/** Divides the order's tax among the first `taxedCount` parts, in proportion to their amounts. */
function distributeTax(parts: OrderPart[], taxedCount: number, order: Order): Charge[] {
  const taxedAmount = sumValues(parts.slice(0, taxedCount).map(({ amount }) => amount))
  return parts.map((part, index) => {
    const tax = index < taxedCount && taxedAmount > 0 ? (order.tax * part.amount) / taxedAmount : 0
    return createCharge({ ...part, tax }, order)
  })
}

function countRateDecimals(charges: Charge[]): number {
  const taxedCharges = charges.filter(({ tax }) => tax > 0)
  const subtotal = sumValues(taxedCharges.map((charge) => charge.subtotal))
  const tax = sumValues(taxedCharges.map((charge) => charge.tax))
  return String(inferTaxPercent({ subtotal, tax }, [])).split('.')[1]?.length ?? 0
}

/** One of `knownRates`, or else the rate with the fewest decimals, that rounds to the charge's tax. */
function inferTaxPercent(
  { subtotal, tax }: Pick<Charge, 'subtotal' | 'tax'>,
  knownRates: number[],
): number {
  const exactRate = Math.min(100, Math.max(0, (100 * tax) / (subtotal || 1)))
  const roundedRates = Array.from({ length: TAX_PERCENT_DECIMALS + 1 }, (_, decimalCount) =>
    Number(exactRate.toFixed(decimalCount)),
  )
  const isMatch = (rate: number): boolean =>
    // Tax that was rounded out of a gross price has shifted the subtotal too.
    Math.abs(subtotal * rate - 100 * tax) <= (100 + rate) / 2
  return (
    [...knownRates, ...roundedRates].find(isMatch) ??
    Number(exactRate.toFixed(TAX_PERCENT_DECIMALS))
  )
}

/** An invoice's quantities are whole, so any other quantity moves into the description. */
function createLine({ name, qty, subtotal }: Charge): InvoiceLine {
  const isWhole = Number.isInteger(qty) && qty >= 1
  return {
    name: truncateText(isWhole ? name : `${qty} × ${name}`, MAX_DESCRIPTION_LENGTH),
    qty: isWhole ? qty : 1,
    unitPrice: Math.round(isWhole ? subtotal / qty : subtotal),
  }
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0)
}
