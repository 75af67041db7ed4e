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

it('takes the tracking number from the successful fulfilment', () => {
  const fulfillments = [
    { status: 'success', tracking_number: '1Z111' },
    { status: 'cancelled', tracking_number: '1Z222' },
  ]

  expect(parseOrder({ fulfillment_status: 'fulfilled', fulfillments }).details).toMatchObject({
    fulfilment: 'shipped',
    trackingNumber: '1Z111',
  })
})

it('names a buyer without an email address after the shipping address', () => {
  expect(parseOrder({ email: null, customer: null })).toMatchObject({
    customer: null,
    guestName: 'Robin Park',
  })
})

it.each(['pending', 'failure'])('leaves out a refund whose payment has the status %s', (status) => {
  expect(parseOrder({ refunds: [buildShopifyRefund({ status })] }).refunds).toEqual([])
})
