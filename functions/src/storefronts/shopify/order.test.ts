import { buildShopifyOrder, buildShopifyRefund } from '@test/support/storefronts'
import { parsePlatformJson } from '../platformFields'
import { shopifyOrderSchema } from './order'

function parseOrder(overrides) {
  const body = Buffer.from(JSON.stringify(buildShopifyOrder(overrides)))
  return shopifyOrderSchema.parse(parsePlatformJson(body))
}

it.each([
  ['pending', 'unpaid'],
  ['authorized', 'unpaid'],
  ['partially_paid', 'unpaid'],
  ['voided', 'unpaid'],
  ['paid', 'paid'],
  ['partially_refunded', 'paid'],
  ['refunded', 'refunded'],
])('reads the financial status %s as %s', (status, expectedStatus) => {
  expect(parseOrder({ financial_status: status }).details.paymentStatus).toBe(expectedStatus)
})

it('lists each parcel of the successful fulfilments', () => {
  const fulfillments = [
    {
      status: 'success',
      tracking_company: 'UPS',
      tracking_numbers: ['1Z111', '1Z112'],
      tracking_urls: ['https://carrier.example/1'],
      line_items: [{ name: 'Mug', quantity: 1 }],
    },
    { status: 'cancelled', tracking_number: '1Z222' },
  ]

  expect(parseOrder({ fulfillment_status: 'partial', fulfillments }).shipments).toEqual([
    {
      trackingNumber: '1Z111',
      carrier: 'UPS',
      trackingUrl: 'https://carrier.example/1',
      lines: [{ name: 'Mug', qty: 1 }],
    },
    { trackingNumber: '1Z112', carrier: 'UPS', trackingUrl: null, lines: [] },
  ])
})

it('names a buyer without an email address after the shipping address', () => {
  expect(parseOrder({ email: null, customer: null })).toMatchObject({
    customer: null,
    guestName: 'Robin Park',
  })
})

it.each([
  ['success', 2000],
  ['pending', 2000],
  ['failure', 0],
  ['error', 0],
])('reads a refund payment with the status %s as %d', (status, amount) => {
  expect(parseOrder({ refunds: [buildShopifyRefund({ status })] }).refunds).toMatchObject([
    { amount },
  ])
})

it('keeps what the customer entered on a line, but no hidden property', () => {
  const properties = [
    { name: 'Engraving', value: 'For Sam' },
    { name: '_bundle', value: '7' },
  ]
  const line_items = [{ name: 'Mug', sku: 'MUG-1', quantity: 1, price: '28.00', properties }]

  expect(parseOrder({ line_items }).details.lines).toEqual([
    { name: 'Mug', qty: 1, unitPrice: 2800, sku: 'MUG-1', variation: 'Engraving: For Sam' },
  ])
})

it('reads a national phone number in the country of the billing address', () => {
  const billing_address = { phone: '020 7946 0018', country_code: 'GB' }

  expect(parseOrder({ billing_address }).customer.phone).toBe('+442079460018')
})

describe('a refund without a payment', () => {
  const EDITED_ORDER = {
    line_items: [{ id: 1, name: 'Mug', quantity: 2, price: '28.00' }],
    refunds: [
      {
        id: 7,
        created_at: '2026-03-11T09:00:00Z',
        refund_line_items: [{ line_item_id: 1, quantity: 1, subtotal: 25.2, total_tax: 2.04 }],
      },
    ],
  }

  it('removes its items with their discount and tax', () => {
    expect(parseOrder(EDITED_ORDER).details).toMatchObject({
      lines: [{ qty: 1 }],
      discount: 280,
      tax: 204,
      total: 3419,
    })
  })

  it('removes nothing if it is part of a cancellation', () => {
    const { details } = parseOrder({ ...EDITED_ORDER, cancelled_at: '2026-03-11T09:00:01Z' })

    expect(details).toMatchObject({ lines: [{ qty: 2 }], total: 6143 })
  })
})

it.each([
  ['charged', '45.00'],
  ['free', '40.00'],
])('leaves a removed shipping line that was %s out of the total', (_, total_price) => {
  const shipping_lines = [{ title: 'Post', price: '5.00', tax_lines: [], is_removed: true }]

  const { details } = parseOrder({ total_price, current_total_price: '40.00', shipping_lines })

  expect(details).toMatchObject({ total: 4000, shipping: 0 })
})
