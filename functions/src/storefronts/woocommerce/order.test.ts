import { buildWooOrder } from '@test/support/storefronts'
import { parsePlatformJson } from '../platformFields'
import { wooOrderSchema } from './order'

function parseDetails(overrides) {
  const body = Buffer.from(JSON.stringify(buildWooOrder(overrides)))
  return wooOrderSchema.parse(parsePlatformJson(body)).details
}

const EARLIER = '2026-03-10T23:30:01'

it.each([
  ['pending', null, 'unpaid', 'new'],
  ['on-hold', null, 'unpaid', 'new'],
  ['on-hold', EARLIER, 'paid', 'new'],
  ['failed', null, 'unpaid', 'new'],
  ['processing', null, 'unpaid', 'new'],
  ['processing', undefined, 'paid', 'new'],
  ['processing', EARLIER, 'paid', 'new'],
  ['completed', null, 'paid', 'shipped'],
  ['cancelled', null, 'unpaid', 'cancelled'],
  ['cancelled', EARLIER, 'paid', 'cancelled'],
  ['refunded', EARLIER, 'refunded', 'cancelled'],
])(
  'reads %s with the payment date %s as %s and %s',
  (status, date_paid_gmt, paymentStatus, fulfilment) => {
    expect(parseDetails({ status, date_paid_gmt })).toMatchObject({ paymentStatus, fulfilment })
  },
)

it.each([
  [{ status: 'reviewed', date_completed_gmt: EARLIER }, 'shipped'],
  [{ status: 'processing', date_completed_gmt: EARLIER }, 'new'],
  [{ meta_data: [{ key: '_fulfillment_status', value: 'fulfilled' }] }, 'shipped'],
  [{ meta_data: [{ key: '_fulfillment_status', value: 'partially_fulfilled' }] }, 'processing'],
])('reads %j as %s', (overrides, expectedFulfilment) => {
  expect(parseDetails(overrides).fulfilment).toBe(expectedFulfilment)
})

it.each([
  ['<b>Scarf</b>', { name: 'Scarf', variation: 'Wool: Merino' }],
  ['Scarf<span> - </span>Merino', { name: 'Scarf - Merino' }],
])('names the attributes of the line %s once', (name, expectedFields) => {
  const meta_data = [
    { key: 'pa_wool', value: 'merino', display_key: 'Wool', display_value: 'Merino' },
    { key: '_reduced_stock', value: '1' },
    { key: 'plugin', value: { nested: true }, display_value: { nested: true } },
  ]
  const line_items = [{ name, parent_name: 'Scarf', quantity: 1, total: '9.00', meta_data }]

  expect(parseDetails({ line_items }).lines).toEqual([
    { qty: 1, unitPrice: 900, total: 900, ...expectedFields },
  ])
})

it.each([
  ['2026-03-10T23:30:01', 'paid'],
  [null, 'unpaid'],
])('reads a plugin’s status with the payment date %s as %s', (date_paid_gmt, expectedStatus) => {
  expect(parseDetails({ status: 'delivered', date_paid_gmt }).paymentStatus).toBe(expectedStatus)
})
