import { sumLines, type Line } from '@domain/core/values/lines'
import type { SampleCustomer, SampleProfile } from './sampleBusinesses'

const FREE_SHIPPING_THRESHOLD = 10_000
const SHIPPING_PRICE = 695
const TAX_RATE = 0.08

const ADDRESSES = [
  ['418 Alder Street', 'Portland, OR 97204', 'United States'],
  ['Lindenstraße 12', '10969 Berlin', 'Germany'],
  ['77 Harbour View, Apt 5', 'Boston, MA 02110', 'United States'],
]

/** Cycles through `values`, so that sample data varies and is the same on every run. */
export function selectCyclically<Value>(values: Value[], index: number): Value {
  const value = values[index % values.length]
  if (value === undefined) throw new Error('values must not be empty')
  return value
}

function buildLines({ products }: SampleProfile, number: number): Line[] {
  return Array.from({ length: 1 + (number % 3) }, (_, index) => ({
    ...selectCyclically(products, number + 2 * index),
    qty: selectCyclically([1, 2, 1, 1, 3, 1, 2], number + index),
  }))
}

/** A paid order. `number` decides its lines and address. */
export function buildSampleOrder(
  profile: SampleProfile,
  customer: SampleCustomer,
  number: number,
  placedAt: number,
): Record<string, unknown> {
  const lines = buildLines(profile, number)
  const subtotal = sumLines(lines)
  const discount = number % 4 === 0 ? Math.round(subtotal / 10) : 0
  const shipping = subtotal >= FREE_SHIPPING_THRESHOLD ? 0 : SHIPPING_PRICE
  const tax = Math.round((subtotal - discount) * TAX_RATE)
  return {
    type: 'order',
    id: `order-${number}`,
    number,
    createdAt: new Date(placedAt).toISOString(),
    updatedAt: new Date(placedAt).toISOString(),
    currency: profile.details.currency,
    customer,
    lines,
    discount,
    shipping,
    tax,
    total: subtotal - discount + shipping + tax,
    paymentStatus: 'paid',
    shippingAddress: [customer.name, ...selectCyclically(ADDRESSES, customer.name.length)],
  }
}

/** A cart. `number` decides its lines. */
export function buildSampleCart(
  profile: SampleProfile,
  customer: SampleCustomer,
  number: number,
  lastActiveAt: number,
): Record<string, unknown> {
  return {
    type: 'cart',
    id: `cart-${number}`,
    updatedAt: new Date(lastActiveAt).toISOString(),
    currency: profile.details.currency,
    customer,
    lines: buildLines(profile, number),
    recoveryUrl: `https://${profile.supportAddress.split('@')[1]}/cart/${number}`,
  }
}
