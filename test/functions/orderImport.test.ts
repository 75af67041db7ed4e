import { memberCollection } from '@domain/members/records'
import { importOrders } from '@domain/orderImport/actions'
import { orderCollection } from '@domain/orders/records'
import { jobCollection } from '@functions/core/jobs/job'
import { importOrderRows } from '@functions/storefronts/shopify/importOrderRows'
import { readOrderFile } from '@/screens/dataTransfer/orders/readOrderFile'
import { setUpIsolatedStorefronts } from '../support/isolatedStorefronts'
import { buildCsvItem, buildCsvOrder, formatOrderCsv } from '../support/orderCsv'
import { buildShopifyOrder, buildShopifyRefund } from '../support/storefronts'

const shop = setUpIsolatedStorefronts()

const REFUNDED = { 'Financial Status': 'partially_refunded', 'Refunded Amount': '20.00' }
const FULFILLED = { 'Fulfillment Status': 'fulfilled', 'Fulfilled at': '2026-03-11 09:00:00 -0400' }
const LATER_WEBHOOK = buildShopifyOrder({
  updated_at: '2026-03-12T09:00:00Z',
  financial_status: 'partially_refunded',
  fulfillment_status: 'fulfilled',
  refunds: [buildShopifyRefund()],
})

async function importRows(...csvRows) {
  const file = await readOrderFile(Buffer.from(formatOrderCsv(csvRows)))
  const { rows } = importOrders.payloadSchema.parse({ ...file, isPreview: false })
  return shop.runTransaction((transaction) => importOrderRows(transaction, rows, false))
}

it('stores an order with its items and its member, and sends no push', async () => {
  await importRows(buildCsvOrder(REFUNDED), buildCsvItem())

  expect(await shop.listRecords(orderCollection)).toMatchObject([
    {
      reference: '#1042',
      placedAt: Date.parse('2026-03-10T15:00:00Z'),
      lines: [{ name: 'Mug - Blue', qty: 2, unitPrice: 2800, sku: 'MUG-B' }, { name: 'Tea towel' }],
      total: 6143,
      revenue: 4143,
      shippingAddress: ['Robin Park', '418 Alder Street', 'Boston, MA 02138', 'US'],
    },
  ])
  expect(await shop.listRecords(memberCollection)).toMatchObject([
    { phone: '+12025550143', lastActiveAt: Date.parse('2026-03-10T15:00:00Z') },
  ])
  expect(await shop.listRecords(jobCollection)).toEqual([])
})

it('changes nothing when a file is imported again', async () => {
  await importRows(buildCsvOrder(REFUNDED))
  const orders = await shop.listRecords(orderCollection)

  expect(await importRows(buildCsvOrder(REFUNDED))).toMatchObject([{ outcome: 'unchanged' }])
  expect(await shop.listRecords(orderCollection)).toEqual(orders)
})

const STEPS = {
  oldFile: () => importRows(buildCsvOrder()),
  newFile: () => importRows(buildCsvOrder({ ...REFUNDED, ...FULFILLED })),
  oldWebhook: () => shop.sendShopify('orders/create', buildShopifyOrder()),
  newWebhook: () => shop.sendShopify('orders/updated', LATER_WEBHOOK),
  refundWebhook: () => shop.sendShopify('refunds/create', buildShopifyRefund()),
}

it.each([
  [['oldFile', 'newFile', 'oldFile']],
  [['oldFile', 'newWebhook']],
  [['newWebhook', 'oldFile']],
  [['oldWebhook', 'newFile', 'oldWebhook']],
  [['newFile', 'oldWebhook', 'refundWebhook', 'newWebhook', 'newFile']],
])('ends with one shipped order and one refund after %j', async (stepNames) => {
  for (const name of stepNames) await STEPS[name]()

  expect(await shop.listRecords(orderCollection)).toMatchObject([
    { fulfilment: 'shipped', refunds: [{ amount: 2000 }] },
  ])
  expect(await shop.readSales()).toEqual({ orderCount: 1, revenue: 4143 })
})

it('adds a refund from after the import to the file’s sum', async () => {
  await importRows(buildCsvOrder(REFUNDED))

  await shop.sendShopify('refunds/create', {
    ...buildShopifyRefund({ amount: '5.00' }),
    created_at: '2999-01-01T00:00:00Z',
  })

  expect((await shop.readSales()).revenue).toBe(3643)
})

it('skips an order that Shopify has deleted', async () => {
  await shop.sendShopify('orders/delete', { id: 5001 })

  expect(await importRows(buildCsvOrder())).toMatchObject([{ reason: 'Deleted in Shopify' }])
})

it.each([
  [{ 'Financial Status': 'partially_paid', 'Outstanding Balance': '11.43' }, 1, 5000],
  [{ 'Cancelled at': '2026-03-11 09:00:00 -0400' }, 1, 0],
  [{ 'Payment Method': '(for testing) Bogus Gateway' }, 0, 0],
  [{ Total: '1.061,43' }, 1, 106_143],
])('counts %j as %d orders with the revenue %d', async (overrides, orderCount, revenue) => {
  await importRows(buildCsvOrder(overrides))

  expect(await shop.readSales()).toEqual({ orderCount, revenue })
})

it.each([
  [{ Total: '1,234' }, 'Total “1,234” is not an amount like 1234.50'],
  [{ Total: '' }, 'Total is empty'],
  [
    { 'Created at': '03/10/2026' },
    'Created at “03/10/2026” is not a time like 2027-01-31 09:30:00 -0500',
  ],
])('skips %j and imports the other order', async (overrides, reason) => {
  const results = await importRows(buildCsvOrder(overrides), buildCsvOrder({ Name: '#2', Id: '2' }))

  expect(results).toMatchObject([{ outcome: 'skipped', reason }, { outcome: 'added' }])
})
