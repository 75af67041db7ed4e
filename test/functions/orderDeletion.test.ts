import { businessCollection } from '@domain/core/tenancy/business'
import { activityCollection, memberCollection } from '@domain/members/records'
import { orderCollection } from '@domain/orders/records'
import { jobCollection } from '@functions/core/jobs/job'
import { setUpIsolatedStorefronts } from '../support/isolatedStorefronts'
import { buildOrderEvent } from '../support/orders'
import { buildShopifyOrder, buildWooOrder } from '../support/storefronts'

const shop = setUpIsolatedStorefronts()

const WOO_EVENTS = {
  update: ['order.updated', buildWooOrder()],
  laterUpdate: ['order.updated', buildWooOrder({ date_modified_gmt: '2026-03-11T08:00:00' })],
  trash: ['order.updated', buildWooOrder({ status: 'trash' })],
  delete: ['order.deleted', { id: 815 }],
  restore: ['order.restored', buildWooOrder()],
}

it.each([
  [['update', 'delete', 'update'], 0],
  [['update', 'delete', 'laterUpdate'], 0],
  [['delete', 'update'], 0],
  [['update', 'trash', 'update'], 0],
  [['update', 'delete', 'restore', 'delete'], 0],
  [['update', 'delete', 'restore'], 1],
  [['trash', 'laterUpdate', 'trash'], 1],
])('counts a WooCommerce order after %j %d times', async (eventNames, orderCount) => {
  for (const name of eventNames) await shop.sendWoo(...WOO_EVENTS[name])

  expect(await shop.readSales()).toEqual({ orderCount, revenue: 3150 * orderCount })
  expect(await shop.listRecords(activityCollection)).toHaveLength(orderCount)
  expect(await shop.listRecords(orderCollection)).toHaveLength(orderCount)
})

it('never restores an order that Shopify deleted', async () => {
  await shop.sendShopify('orders/create', buildShopifyOrder())
  await shop.sendShopify('orders/delete', { id: 5001 })

  await shop.sendShopify(
    'orders/updated',
    buildShopifyOrder({ updated_at: '2999-01-01T00:00:00Z' }),
  )

  expect(await shop.readSales()).toEqual({ orderCount: 0, revenue: 0 })
})

it('restores an order with what staff had set', async () => {
  const event = buildOrderEvent()
  const shipment = { fulfilment: 'shipped', trackingNumber: '1Z999' }
  const { id } = await shop.sendEvent(event)
  await shop.server.firestore.doc(`orders/${id}`).update(shipment)
  await shop.sendEvent({ type: 'orderDeleted', id: event.id })

  await shop.sendEvent({ ...event, isRestored: true })

  expect(await shop.listRecords(orderCollection)).toMatchObject([
    { ...shipment, customerEmail: 'casey@example.com' },
  ])
})

it.each([
  ['storefront', () => shop.sendEvent(buildOrderEvent({ isTest: true }))],
  ['Shopify', () => shop.sendShopify('orders/create', buildShopifyOrder({ test: true }))],
])('stores a %s test order and nothing else', async (_, sendOrder) => {
  await sendOrder()

  const otherRecords = await Promise.all(
    [memberCollection, activityCollection, jobCollection].map(shop.listRecords),
  )
  expect(await shop.listRecords(orderCollection)).toMatchObject([
    { isTest: true, isShippable: false },
  ])
  expect(await shop.readSales()).toEqual({ orderCount: 0, revenue: 0 })
  expect(await shop.listRecords(businessCollection)).toMatchObject([{ isCurrencyLocked: false }])
  expect(otherRecords.flat()).toEqual([])
})
