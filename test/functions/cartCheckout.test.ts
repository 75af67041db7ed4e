import { cartCollection } from '@domain/carts/records'
import { buildCartEvent, getPastTime } from '../support/carts'
import { setUpIsolatedStorefronts } from '../support/isolatedStorefronts'
import { buildOrderEvent } from '../support/orders'
import { buildShopifyCheckout, buildShopifyOrder } from '../support/storefronts'

const shop = setUpIsolatedStorefronts()

async function listCartValues() {
  const carts = await shop.listRecords(cartCollection)
  return carts.map(({ status, countedValue }) => `${status} ${countedValue}`).sort()
}

function sendChangedOrder(order, changes) {
  return shop.sendEvent({ ...order, updatedAt: getPastTime(-1), ...changes })
}

it.each([{ isTest: true }, { fulfilment: 'cancelled' }, { isPaymentFailed: true }])(
  'leaves carts active that are received before and after the order %j',
  async (overrides) => {
    await shop.sendEvent(buildCartEvent())
    await shop.sendEvent(buildOrderEvent(overrides))
    await shop.sendEvent(buildCartEvent())

    expect(await listCartValues()).toEqual(['active 6400', 'active 6400'])
  },
)

it('counts an order once, at its latest total, however many carts it recovers', async () => {
  const order = buildOrderEvent()
  await shop.sendEvent(buildCartEvent())
  await shop.sendEvent(order)
  await shop.sendEvent(buildCartEvent())

  await sendChangedOrder(order, { total: 500 })

  expect(await listCartValues()).toEqual(['recovered 0', 'recovered 500'])
})

it.each([{ fulfilment: 'cancelled' }, { type: 'orderDeleted' }])(
  'reopens a cart after %j',
  async (changes) => {
    const order = buildOrderEvent()
    await shop.sendEvent(buildCartEvent())
    await shop.sendEvent(order)

    await sendChangedOrder(order, changes)

    expect(await listCartValues()).toEqual(['active 6400'])
  },
)

it('passes a cart on to the second order when the first is cancelled', async () => {
  const order = buildOrderEvent()
  await shop.sendEvent(buildCartEvent())
  await shop.sendEvent(order)
  await shop.sendEvent(buildOrderEvent({ total: 900 }))

  await sendChangedOrder(order, { fulfilment: 'cancelled' })

  expect(await listCartValues()).toEqual(['recovered 900'])
})

it.each([[[0, 1]], [[1, 0]]])(
  'leaves the completed checkout of a test order open, in the sequence %j',
  async (indexes) => {
    const time = getPastTime(2)
    const events = [
      ['checkouts/update', buildShopifyCheckout({ updated_at: time, completed_at: time })],
      [
        'orders/create',
        buildShopifyOrder({ created_at: time, checkout_token: 'c0ffee', test: true }),
      ],
    ]

    for (const index of indexes) await shop.sendShopify(...events[index])

    expect(await listCartValues()).toEqual(['active 6048'])
  },
)

it.each([{ token: 'c0ffee' }, { id: 31 }, { cart_token: 'beef' }])(
  'keeps a checkout closed that was deleted by %j',
  async (key) => {
    const checkout = buildShopifyCheckout({
      id: 31,
      cart_token: 'beef',
      updated_at: getPastTime(3),
    })
    await shop.sendShopify('checkouts/create', checkout)
    await shop.sendShopify('checkouts/delete', key)

    await shop.sendShopify('checkouts/update', { ...checkout, updated_at: getPastTime(2) })

    expect(await shop.listRecords(cartCollection)).toMatchObject([{ status: 'closed' }])
  },
)

it('recovers a cart whose deletion is received before its order', async () => {
  const order = buildOrderEvent()
  await shop.sendEvent(buildCartEvent({ id: 'c1' }))
  await shop.sendEvent({ type: 'cartDeleted', id: 'c1' })

  await shop.sendEvent(order)

  expect(await listCartValues()).toEqual(['recovered 2500'])
})

it('stores no cart that is received after its deletion', async () => {
  await shop.sendEvent({ type: 'cartDeleted', id: 'c1' })

  await shop.sendEvent(buildCartEvent({ id: 'c1' }))

  expect(await listCartValues()).toEqual([])
})

it('keeps a checkout’s currency and marketing consent', async () => {
  const fields = {
    presentment_currency: 'KRW',
    total_price: '79000',
    buyer_accepts_marketing: false,
  }

  await shop.sendShopify('checkouts/create', buildShopifyCheckout(fields))

  expect(await shop.listRecords(cartCollection)).toMatchObject([
    { currency: 'KRW', value: 79_000, countedValue: 0, hasMarketingConsent: false },
  ])
})
