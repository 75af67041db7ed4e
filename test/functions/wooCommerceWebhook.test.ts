import { getEmulatedFunctionsOrigin } from '@dev/addresses'
import { readStoredRecord } from '@dev/client/database'
import { fetchLocal } from '@dev/client/fetchLocal'
import { sendWebhook } from '@dev/client/webhooks'
import { memberCollection } from '@domain/members/records'
import { createTestBusiness } from '../support/builders'
import { readOrder, readSalesByDay } from '../support/orders'
import { buildWooOrder, sendWooWebhook } from '../support/storefronts'

let business

beforeEach(async () => {
  business = await createTestBusiness()
})

it('stores an order with decoded names and exact line totals', async () => {
  const { body } = await sendWooWebhook(business, 'order.created', buildWooOrder())

  expect(await readOrder(body.id)).toMatchObject({
    number: 15,
    reference: 'WC-2026-15',
    customerName: "Siobhán O'Neill",
    placedAt: Date.parse('2026-03-10T23:30:00Z'),
    lines: [{ name: 'Salt & pepper', qty: 3, unitPrice: 833, total: 2500 }],
    fees: 150,
    total: 3150,
    shippingAddress: ["Siobhán O'Neill", '3 Quay Street', 'Galway, H91 X2', 'IE'],
  })
})

it('keeps a refund when another webhook of the same second lacks it', async () => {
  const refunds = [{ total: '-10.00' }, { total: '-1.50' }]

  await sendWooWebhook(business, 'order.updated', buildWooOrder({ refunds }))
  await sendWooWebhook(business, 'order.updated', buildWooOrder())

  expect(await readSalesByDay(business)).toEqual({ '2026-03-10': { orderCount: 1, revenue: 2000 } })
})

it('stores a customer as a member', async () => {
  const { body } = await sendWooWebhook(business, 'customer.created', {
    id: 25,
    email: 'Siobhan@example.com',
    first_name: 'Siobhán',
    last_name: '',
    date_created_gmt: '2026-03-10T23:30:00',
    date_modified_gmt: null,
  })

  expect(await readStoredRecord(memberCollection, body.id)).toMatchObject({
    name: 'Siobhán',
    email: 'siobhan@example.com',
  })
})

it('ignores a checkout draft', async () => {
  const order = buildWooOrder({ status: 'checkout-draft' })

  expect((await sendWooWebhook(business, 'order.created', order)).body).toEqual({ ignored: true })
})

it('responds to the unsigned ping with 200', async () => {
  const url = `${getEmulatedFunctionsOrigin()}/webhooks/${business.id}/woocommerce`
  const headers = { 'Content-Type': 'application/x-www-form-urlencoded' }

  const response = await fetchLocal(url, { method: 'POST', headers, body: 'webhook_id=12' })

  expect(response.status).toBe(200)
})

it('rejects a wrong signature', async () => {
  const options = { secret: 'another-secret', headers: { 'X-WC-Webhook-Topic': 'order.created' } }

  expect((await sendWebhook(business.id, 'woocommerce', buildWooOrder(), options)).status).toBe(401)
})
