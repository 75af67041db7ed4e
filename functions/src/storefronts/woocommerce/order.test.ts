import { buildWooOrder } from '@test/support/storefronts'
import { parsePlatformJson } from '../platformFields'
import { wooOrderSchema } from './order'

function parseDetails(overrides) {
  const body = Buffer.from(JSON.stringify(buildWooOrder(overrides)))
  return wooOrderSchema.parse(parsePlatformJson(body)).details
}

it.each([
  ['pending', 'unpaid', 'new'],
  ['on-hold', 'unpaid', 'new'],
  ['failed', 'unpaid', 'new'],
  ['processing', 'paid', 'new'],
  ['completed', 'paid', 'shipped'],
  ['cancelled', 'unpaid', 'cancelled'],
  ['refunded', 'refunded', 'cancelled'],
])('reads the status %s as %s and %s', (status, paymentStatus, fulfilment) => {
  expect(parseDetails({ status })).toMatchObject({ paymentStatus, fulfilment })
})

it.each([
  ['2026-03-10T23:30:01', 'paid'],
  [null, 'unpaid'],
])('reads a plugin’s status with the payment date %s as %s', (date_paid_gmt, expectedStatus) => {
  expect(parseDetails({ status: 'delivered', date_paid_gmt }).paymentStatus).toBe(expectedStatus)
})
