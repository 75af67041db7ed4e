import { STAND_IN_ORIGIN } from '@dev/addresses'
import { deliverWebhook } from '@dev/client/webhooks'
import { DEV_WEBHOOK_SECRET } from '@dev/defaultConnections'
import { waitUntil } from '@dev/waitUntil'
import { createTestAgent } from '../support/builders'
import { waitForMail } from '../support/mailCatcher'
import {
  listOrderFailures,
  placeShopOrder,
  requestRefund,
  retryOrderAction,
  runShopCommand,
  setUpWritableShop,
  waitForSettledOrder,
} from '../support/orderActions'
import { readOrder } from '../support/orders'
import { registerTestDevice, waitForPush } from '../support/push'
import { createTestTicket } from '../support/tickets'

const NEW_ADDRESS = ['Casey Customer', '7 Birch Road', 'Leeds LS1 4AP']

const shop = setUpWritableShop()
let orderId

beforeEach(async () => {
  orderId = await placeShopOrder(shop, { id: 'order-1' })
})

function setFulfilment(fulfilment, overrides = {}, user = undefined) {
  const payload = { orderId, fulfilment, shouldUpdateStorefront: true, ...overrides }
  return runShopCommand(shop, 'setOrderFulfilment', payload, user)
}

function changeAddress(overrides = {}) {
  return runShopCommand(shop, 'updateOrderAddress', { orderId, address: NEW_ADDRESS, ...overrides })
}

function listSentTypes() {
  return shop.storefront.actions.map(({ type }) => type)
}

describe('shipping', () => {
  it('changes the order only once the shop has confirmed', async () => {
    const releaseRequests = shop.storefront.holdRequests()
    await setFulfilment('shipped', { trackingNumber: '1Z999', carrier: 'UPS' })
    expect(await readOrder(orderId)).toMatchObject({
      fulfilment: 'new',
      actions: [{ status: 'requested' }],
    })

    releaseRequests()

    const expected = { fulfilment: 'shipped', trackingNumber: '1Z999', carrier: 'UPS' }
    expect(await waitForSettledOrder(orderId)).toMatchObject(expected)
    expect(shop.storefront.orders.get('order-1')).toMatchObject(expected)
  })

  it('stays in Tilldesk without shouldUpdateStorefront', async () => {
    await runShopCommand(shop, 'setOrderFulfilment', { orderId, fulfilment: 'shipped' })

    expect(await readOrder(orderId)).toMatchObject({
      fulfilment: 'shipped',
      actions: [{ type: 'localChange', authorId: shop.business.owner.id }],
    })
  })

  it('sends one shipment when two people ship with the same tracking', async () => {
    const agent = await createTestAgent(shop.business)

    await Promise.all([setFulfilment('shipped'), setFulfilment('shipped', {}, agent)])
    await waitForSettledOrder(orderId)

    expect(listSentTypes()).toEqual(['fulfil'])
  })

  it('is a conflict if a colleague has entered another tracking number', async () => {
    await setFulfilment('shipped', { trackingNumber: 'FIRST' })

    await expect(
      setFulfilment('shipped', { trackingNumber: 'SECOND', previous: { trackingNumber: null } }),
    ).rejects.toThrow('Someone else changed this in the meantime.')
  })

  it('is a conflict if the customer has a message that the author did not see', async () => {
    await createTestTicket(shop.business, { from: shop.customerEmail })

    await expect(setFulfilment('shipped', { seenThreadIds: [] })).rejects.toThrow(
      'The customer has written, and has no answer yet.',
    )
  })

  it('is refused while a cancellation is requested', async () => {
    shop.storefront.holdRequests()
    await setFulfilment('cancelled')

    await expect(setFulfilment('shipped')).rejects.toThrow('This order has been cancelled.')
  })
})

describe('cancelling with a refund', () => {
  const refund = { refundId: 'refund-1', amount: 2500 }

  it('sends both in sequence', async () => {
    await setFulfilment('cancelled', { refund })

    expect(await waitForSettledOrder(orderId)).toMatchObject({
      fulfilment: 'cancelled',
      refundedAmount: 2500,
    })
    expect(listSentTypes()).toEqual(['cancel', 'refund'])
  })

  it('refunds nothing if the shop refuses the cancellation', async () => {
    shop.storefront.orders.get('order-1').fulfilment = 'shipped'

    await setFulfilment('cancelled', { refund })

    expect((await waitForSettledOrder(orderId)).actions).toMatchObject([
      { status: 'refused', failureReason: 'The order is already shipped.' },
      { status: 'refused', failureReason: 'The shop did not confirm the cancellation.' },
    ])
    expect(listSentTypes()).toEqual(['cancel'])
  })
})

describe('changing the address', () => {
  it('confirms the new address to the order’s own email address', async () => {
    await changeAddress()

    expect((await waitForSettledOrder(orderId)).shippingAddress).toEqual(NEW_ADDRESS)
    expect((await waitForMail(shop.customerEmail)).text).toContain('7 Birch Road\nLeeds LS1 4AP')
  })

  it('is refused once the order has shipped', async () => {
    await setFulfilment('shipped')

    await expect(changeAddress()).rejects.toThrow('This order has already shipped.')
  })

  it('is a conflict if a colleague has changed it', async () => {
    await changeAddress()

    await expect(changeAddress({ expectedAddress: '' })).rejects.toThrow(
      'The delivery address changed in the meantime.',
    )
  })
})

describe('a failed action', () => {
  it('is reported to its author with the shop’s reason', async () => {
    const token = await registerTestDevice(shop.business.owner)
    shop.storefront.respondWith(409, { error: 'Out of stock.' })

    await setFulfilment('shipped')
    await waitForPush(token, 'deliveryFailure')

    expect(await listOrderFailures(orderId)).toMatchObject([
      { title: 'Shipment for order #1001 failed', reason: 'Out of stock.' },
    ])
  })

  it('is no longer reported once it is requested again', async () => {
    shop.storefront.respondWith(404)
    await setFulfilment('shipped')
    await waitForSettledOrder(orderId)
    shop.storefront.acceptRequests()

    await setFulfilment('shipped')

    expect(await listOrderFailures(orderId)).toEqual([])
  })

  it.each([200, 408, 429, 503])(
    'is repeated with its id after status %i without the order',
    async (status) => {
      shop.storefront.respondWith(status, { error: 'Not now.' })
      await setFulfilment('cancelled', { actionId: 'cancel-1' })
      await waitUntil(() => shop.storefront.actions.length)
      shop.storefront.acceptRequests()

      await retryOrderAction(shop, orderId)

      expect((await waitForSettledOrder(orderId)).fulfilment).toBe('cancelled')
      expect(shop.storefront.actions.map(({ id }) => id)).toEqual(['cancel-1', 'cancel-1'])
    },
  )

  it('is reported if the shop deletes the order first', async () => {
    shop.storefront.holdRequests()
    await requestRefund(shop, orderId)
    await setFulfilment('shipped')
    await waitUntil(() => shop.storefront.actions.length)

    await deliverWebhook(shop.business.id, 'storefront', { type: 'orderDeleted', id: 'order-1' })

    expect((await listOrderFailures(orderId)).map(({ title }) => title).sort()).toEqual([
      'Refund of $10.00 for order #1001 is unconfirmed',
      'Shipment for order #1001 failed',
    ])
  })
})

it('refuses an action once the action URL is removed', async () => {
  await runShopCommand(shop, 'saveConnection', { kind: 'storefront', secret: 'another-secret' })

  await expect(setFulfilment('shipped')).rejects.toMatchObject({ code: 'failed-precondition' })
})

it.each(['shipped', 'cancelled'])(
  'has the sample storefront confirm an order as readdressed, refunded and %s',
  async (fulfilment) => {
    const actionUrl = `${STAND_IN_ORIGIN}/storefront/${shop.business.id}`
    await runShopCommand(shop, 'saveConnection', {
      kind: 'storefront',
      secret: DEV_WEBHOOK_SECRET,
      actionUrl,
    })

    await changeAddress()
    await requestRefund(shop, orderId, { lines: [{ name: 'Stoneware mug', qty: 1 }] })
    await setFulfilment(fulfilment)

    expect(await waitForSettledOrder(orderId)).toMatchObject({
      shippingAddress: NEW_ADDRESS,
      refundedAmount: 1000,
      storefrontFulfilment: fulfilment,
    })
  },
)
