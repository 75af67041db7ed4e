import { cartCollection } from '@domain/carts/records'
import { recentActivitiesQuery } from '@domain/members/queries'
import { ordersToShipQuery } from '@domain/orders/queries'
import { orderCollection } from '@domain/orders/records'
import { readPage } from '@functions/core/database/readRecords'
import { createBackfillSchedule } from '@functions/core/jobs/backfill'
import { activityBackfill, cartBackfill, orderBackfill } from '@functions/orders/backfills'
import { getOrderId } from '@functions/orders/orderEvent'
import { createEventVersion } from '@functions/webhooks/eventVersion'
import { setUpIsolatedStorefronts } from '../support/isolatedStorefronts'
import { buildWooOrder } from '../support/storefronts'

const shop = setUpIsolatedStorefronts()

const ORDER_ID = getOrderId(shop.id, 'woocommerce', '815')
const PLACED_AT = new Date('2026-03-10T23:30:00Z')
const REFUNDED_AT = Date.parse('2026-03-20T08:00:00Z')

function storeDocument(path, fields) {
  const data = { businessId: shop.id, createdAt: PLACED_AT, updatedAt: PLACED_AT, ...fields }
  return shop.server.firestore.doc(path).set(data)
}

/** Stores a paid order of 31.50 USD with 10.00 USD refunded, as version 1.0 did. */
async function storeOldOrder({ fulfilmentRank = 0, ...overrides } = {}) {
  await storeDocument(`orders/${ORDER_ID}`, {
    source: 'woocommerce',
    number: 815,
    reference: '815',
    customerEmail: 'siobhan@example.com',
    placedAt: PLACED_AT,
    countedDay: '2026-03-10',
    currency: 'USD',
    lines: [],
    total: 3150,
    refundedAmount: 1000,
    revenue: 2150,
    paymentStatus: 'paid',
    fulfilment: 'new',
    isFulfilmentManual: false,
    ...overrides,
  })
  await storeDocument(`orderSyncStates/${ORDER_ID}`, {
    eventVersion: createEventVersion({ updatedAt: REFUNDED_AT }, [1, 1000, fulfilmentRank]),
    refundedAmount: 1000,
    refunds: [],
    isPushQueued: true,
  })
  await storeDocument('orderTotals/shop_2026-03_0', {
    month: '2026-03',
    days: { '2026-03-10': { orderCount: 1, revenue: 2150 } },
  })
}

function runBackfills() {
  return createBackfillSchedule([cartBackfill, orderBackfill, activityBackfill]).run(shop.server)
}

it('lists an old order as to ship, with its refund and its storefront id', async () => {
  await storeOldOrder()

  await runBackfills()

  const query = ordersToShipQuery({ businessId: shop.id, isShippable: true, fulfilment: ['new'] })
  expect(await readPage(shop.server.firestore, query)).toMatchObject([
    {
      sourceId: '815',
      paidAt: PLACED_AT.getTime(),
      refunds: [{ amount: 1000, refundedAt: REFUNDED_AT }],
    },
  ])
})

it.each([
  ['staff', { fulfilment: 'cancelled' }, 2150],
  ['the storefront', { fulfilment: 'processing', fulfilmentRank: 3 }, 0],
])('recalculates an old order that %s cancelled', async (_, overrides, revenue) => {
  await storeOldOrder({ ...overrides, isFulfilmentManual: true })

  await runBackfills()

  expect(await shop.listRecords(orderCollection)).toMatchObject([{ fulfilment: 'cancelled' }])
  expect(await shop.readSales()).toEqual({ orderCount: 1, revenue })
})

it('keeps the totals and the refund’s date when an event precedes the backfill', async () => {
  await storeOldOrder()
  const refunds = [{ id: 9, total: '-10.00' }]

  await shop.sendWoo(
    'order.updated',
    buildWooOrder({ refunds, date_modified_gmt: '2026-05-01T08:00:00' }),
  )
  await runBackfills()

  expect(await shop.listRecords(orderCollection)).toMatchObject([{ lastRefundedAt: REFUNDED_AT }])
  expect(await shop.readSales()).toEqual({ orderCount: 1, revenue: 2150 })
})

it.each([
  [0, [3150, 0]],
  [3, []],
])(
  'counts the old carts of an order with the fulfilment rank %d as %j',
  async (fulfilmentRank, expectedValues) => {
    await storeOldOrder({ fulfilmentRank })
    const cart = {
      email: 'siobhan@example.com',
      lines: [{ name: 'Rug', qty: 1, unitPrice: 20_000 }],
      currency: 'USD',
      value: 20_000,
      countedValue: 20_000,
      abandonedAt: PLACED_AT,
      status: 'recovered',
      orderId: ORDER_ID,
    }
    await storeDocument('carts/a', cart)
    await storeDocument('carts/b', cart)

    await runBackfills()

    const carts = (await shop.listRecords(cartCollection)).filter(
      ({ status }) => status === 'recovered',
    )
    expect(carts.map(({ countedValue }) => countedValue)).toEqual(expectedValues)
  },
)

it('keeps old activities in recent activity', async () => {
  await storeDocument('activities/a', {
    memberId: null,
    kind: 'order',
    refId: 'x',
    summary: '',
    at: PLACED_AT,
  })

  await runBackfills()

  const query = recentActivitiesQuery({ businessId: shop.id, isImported: false })
  expect(await readPage(shop.server.firestore, query)).toHaveLength(1)
})
