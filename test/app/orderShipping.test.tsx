import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { fillField, openSection, pressAlertButton, pressControl } from '../support/interactions'
import {
  placeShopOrder,
  runShopCommand,
  setUpWritableShop,
  waitForSettledOrder,
} from '../support/orderActions'
import { launchIntoOrder } from '../support/orderScreens'
import { launchIntoBusiness } from '../support/TestPhone'
import { createTestTicket } from '../support/tickets'

const shop = setUpWritableShop()

it('ships several orders at once', async () => {
  const orderIds = [await placeShopOrder(shop), await placeShopOrder(shop, { number: 1002 })]
  await placeShopOrder(shop, { number: 1003, fulfilment: 'cancelled' })
  await launchIntoBusiness(shop.business.owner)
  await openSection('Sales', 'Orders')
  await screen.findByRole('button', { name: 'Order #1003' })

  await pressControl('Select orders to ship')
  await pressControl('Select all')
  await pressControl('Ship selected')
  await pressControl('DHL', 'radio')
  await fillField('Tracking number for #1001', 'FIRST')
  await fillField('Tracking number for #1002', 'SECOND')
  await pressControl('Ship')

  expect(await Promise.all(orderIds.map((id) => waitForSettledOrder(id)))).toMatchObject([
    { storefrontFulfilment: 'shipped', carrier: 'DHL', trackingNumber: 'FIRST' },
    { storefrontFulfilment: 'shipped', carrier: 'DHL', trackingNumber: 'SECOND' },
  ])
})

it('keeps a colleague’s tracking number when a form that was left open is saved', async () => {
  const orderId = await placeShopOrder(shop)
  await launchIntoOrder(shop.business.owner)
  await pressControl('Ship order')
  await pressControl('DHL', 'radio')
  const shipment = {
    orderId,
    fulfilment: 'shipped',
    trackingNumber: 'THEIRS',
    shouldUpdateStorefront: true,
  }
  await runShopCommand(shop, 'setOrderFulfilment', shipment)

  await pressControl('Ship')

  expect(await waitForSettledOrder(orderId, 2)).toMatchObject({
    trackingNumber: 'THEIRS',
    carrier: 'DHL',
  })
})

it('says that a shop without an action URL does not learn of a change, and links to it', async () => {
  Linking.openURL.mockResolvedValue(true)
  await placeShopOrder(shop, { adminUrl: 'https://shop.example/admin/1001' })
  await runShopCommand(shop, 'saveConnection', { kind: 'storefront', secret: 'another-secret' })
  await launchIntoOrder(shop.business.owner)

  await pressControl('Open in your shop')

  expect(screen.getByText(/your shop does not learn of it/)).toBeOnTheScreen()
  expect(Linking.openURL).toHaveBeenCalledWith('https://shop.example/admin/1001')
})

describe('an order whose customer has an unanswered message', () => {
  let orderId

  beforeEach(async () => {
    orderId = await placeShopOrder(shop)
    await createTestTicket(shop.business, { from: shop.customerEmail, text: 'Please cancel it.' })
  })

  it('links to the message from its row', async () => {
    await launchIntoBusiness(shop.business.owner)
    await openSection('Sales', 'Orders')

    await pressControl('Unanswered message for order #1001')

    expect(await screen.findByRole('heading', { name: 'Broken mug' })).toBeOnTheScreen()
  })

  it('asks before it ships, offline too, and then shows as requested', async () => {
    const phone = await launchIntoOrder(shop.business.owner)
    await screen.findByRole('button', { name: 'Ticket: Please cancel it.' })
    await phone.goOffline()

    await pressControl('Ship order')
    await pressControl('Ship')
    await pressAlertButton('Ship anyway')
    await screen.findByText('Shipment requested. Waiting for your shop to confirm.')
    await phone.goOnline()

    expect((await waitForSettledOrder(orderId)).fulfilment).toBe('shipped')
  })
})
