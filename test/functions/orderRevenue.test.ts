import { getAmountOwed } from '@domain/orders/amounts'
import { orderCollection } from '@domain/orders/records'
import { ingestOrders } from '@functions/orders/ingestOrder'
import { parsePlatformJson } from '@functions/storefronts/platformFields'
import { wooOrderSchema } from '@functions/storefronts/woocommerce/order'
import { setUpIsolatedStorefronts } from '../support/isolatedStorefronts'
import { buildOrderEvent } from '../support/orders'
import { buildShopifyOrder, buildShopifyRefund, buildWooOrder } from '../support/storefronts'

const shop = setUpIsolatedStorefronts()

async function readOnlyOrder() {
  return (await shop.listRecords(orderCollection))[0]
}

async function listRefundDays() {
  return (await readOnlyOrder()).refunds.map(({ refundedAt, amount }) => [
    new Date(refundedAt).toISOString().slice(0, 10),
    amount,
  ])
}

describe('Shopify', () => {
  const LINES = { line_items: [{ id: 1, name: 'Mug', quantity: 2, price: '28.00' }] }
  const REMOVAL = {
    id: 7,
    refund_line_items: [{ line_item_id: 1, quantity: 1, subtotal: '28.00' }],
  }

  function sendUpdate(day, overrides) {
    const updated_at = `2026-03-${day}T09:00:00Z`
    return shop.sendShopify(
      'orders/updated',
      buildShopifyOrder({ ...LINES, updated_at, ...overrides }),
    )
  }

  it('counts a part payment', async () => {
    await sendUpdate(11, { financial_status: 'partially_paid', total_outstanding: '41.43' })

    expect(await readOnlyOrder()).toMatchObject({ paymentStatus: 'unpaid', revenue: 2000 })
  })

  it('shows the price of a paid item that was removed as owed', async () => {
    await sendUpdate(11, { refunds: [REMOVAL], total_outstanding: '-28.00' })

    const order = await readOnlyOrder()
    expect([order.total, order.revenue, getAmountOwed(order)]).toEqual([3343, 6143, 2800])
  })

  it('subtracts a removed item once when it is refunded afterwards', async () => {
    const refund = { ...buildShopifyRefund({ amount: '30.00' }), refund_line_items: [] }
    await sendUpdate(11, {})

    await sendUpdate(12, { financial_status: 'partially_refunded', refunds: [REMOVAL, refund] })

    expect((await shop.readSales()).revenue).toBe(3143)
  })

  it('drops a refund that failed, even if its pending report is delivered again', async () => {
    await shop.sendShopify('refunds/create', buildShopifyRefund({ status: 'pending' }))
    await sendUpdate(12, { refunds: [buildShopifyRefund({ status: 'failure' })] })

    await shop.sendShopify('refunds/create', buildShopifyRefund({ status: 'pending' }))

    expect(await readOnlyOrder()).toMatchObject({ refunds: [], revenue: 6143 })
  })

  it('converts a refund in the customer’s currency at the order’s rate', async () => {
    await sendUpdate(11, {
      total_price: '100.00',
      total_price_set: { presentment_money: { amount: '15000', currency_code: 'JPY' } },
      refunds: [buildShopifyRefund({ amount: '3000', currency: 'JPY' })],
    })

    expect((await readOnlyOrder()).refundedAmount).toBe(2000)
  })

  it('leaves cash on delivery unpaid and to ship', async () => {
    await sendUpdate(11, {
      financial_status: 'pending',
      payment_gateway_names: ['cash_on_delivery'],
    })

    expect(await readOnlyOrder()).toMatchObject({ revenue: 0, isShippable: true })
  })
})

describe('WooCommerce', () => {
  const REFUND = { id: 1, total: '-10.00' }

  function reconcileOrder(readAt) {
    const event = wooOrderSchema.parse(
      parsePlatformJson(Buffer.from(JSON.stringify(buildWooOrder()))),
    )
    return shop.runTransaction((transaction) =>
      ingestOrders(transaction, [event], { mode: 'reconciliation', readAt }),
    )
  }

  it.each([
    [
      { date_paid_gmt: null, payment_method: 'cod' },
      { revenue: 0, isShippable: true },
    ],
    [
      { date_paid_gmt: null, status: 'on-hold' },
      { revenue: 0, isShippable: false },
    ],
    [{ status: 'on-hold' }, { revenue: 3150, isShippable: false }],
  ])('stores %j as %j', async (overrides, expectedFields) => {
    await shop.sendWoo('order.updated', buildWooOrder(overrides))

    expect(await readOnlyOrder()).toMatchObject(expectedFields)
  })

  it('shows what is owed for a cancelled order that was paid', async () => {
    await shop.sendWoo('order.updated', buildWooOrder({ status: 'cancelled', refunds: [REFUND] }))

    const order = await readOnlyOrder()
    expect([order.revenue, getAmountOwed(order)]).toEqual([0, 2150])
  })

  it('keeps a refund’s date when a later event lists it again', async () => {
    const refunds = [{ id: 2, total: '-1.50' }, REFUND]
    await shop.sendWoo('order.updated', buildWooOrder({ refunds: [REFUND] }))

    await shop.sendWoo(
      'order.updated',
      buildWooOrder({ refunds, date_modified_gmt: '2026-04-02T08:00:00' }),
    )

    expect(await listRefundDays()).toEqual([
      ['2026-03-10', 1000],
      ['2026-04-02', 150],
    ])
  })

  it.each([
    ['after', 1000, 3150],
    ['before', -60_000, 2150],
  ])(
    'settles a version without its refund that was read %s the webhook',
    async (_, offsetMs, revenue) => {
      await shop.sendWoo('order.updated', buildWooOrder({ refunds: [REFUND] }))

      await reconcileOrder(Date.now() + offsetMs)

      expect(await shop.readSales()).toEqual({ orderCount: 1, revenue })
    },
  )
})

describe('a storefront event', () => {
  function sendUpdate(day, overrides) {
    const times = { createdAt: '2026-03-01T09:00:00Z', updatedAt: `${day}T09:00:00Z` }
    return shop.sendEvent(buildOrderEvent({ id: 'A-1', ...times, ...overrides }))
  }

  it('dates each increase of the refunded amount', async () => {
    await sendUpdate('2026-03-05', { refundedAmount: 400 })
    await sendUpdate('2026-04-01', { refundedAmount: 400, fulfilment: 'shipped' })
    await sendUpdate('2026-05-09', { refundedAmount: 1000 })

    expect(await listRefundDays()).toEqual([
      ['2026-03-05', 400],
      ['2026-05-09', 600],
    ])
  })

  it('drops a refund when the refunded amount decreases', async () => {
    await sendUpdate('2026-03-05', { refundedAmount: 400 })
    await sendUpdate('2026-03-06', { refundedAmount: 0 })

    expect(await readOnlyOrder()).toMatchObject({
      refunds: [],
      lastRefundedAt: null,
      revenue: 2500,
    })
  })

  it('refunds in full if it states the status and no amount', async () => {
    await sendUpdate('2026-03-05', { paymentStatus: 'refunded' })

    expect(await readOnlyOrder()).toMatchObject({ refundedAmount: 2500, revenue: 0 })
  })

  it('dates a late payment by its event', async () => {
    await sendUpdate('2026-03-01', { paymentStatus: 'unpaid' })
    await sendUpdate('2026-04-03', { paymentStatus: 'unpaid', paidAmount: 900 })

    expect(await readOnlyOrder()).toMatchObject({
      revenue: 900,
      paidAt: Date.parse('2026-04-03T09:00:00Z'),
    })
  })
})
