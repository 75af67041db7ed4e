import { screen } from '@testing-library/react-native'
import { createTestBusiness } from '../support/builders'
import { fillField, pressAlertButton, pressControl } from '../support/interactions'
import { waitForSettledOrder } from '../support/orderActions'
import { launchIntoOrder } from '../support/orderScreens'
import { connectShop, openTestShop, readShopOrder } from '../support/wooCommerce'

async function openShopOrder(overrides) {
  const business = await createTestBusiness()
  const shop = await openTestShop()
  const shopOrder = await shop.createOrder(overrides)
  await connectShop(business, shop)
  const { id, reference } = await readShopOrder(business, shopOrder)
  await launchIntoOrder(business.owner, reference)
  return id
}

it('ships a cash-on-delivery order without completing it, until the money has arrived', async () => {
  const orderId = await openShopOrder({
    payment_method: 'cod',
    set_paid: false,
    status: 'processing',
  })
  await pressControl('Ship order')
  await fillField('Tracking number', '1Z999')
  await pressControl('Ship')

  await pressAlertButton('Send tracking only')
  expect(await waitForSettledOrder(orderId)).toMatchObject({
    fulfilment: 'shipped',
    paymentStatus: 'unpaid',
  })

  await pressControl('Complete as paid')
  await pressAlertButton('Complete as paid')
  expect(await waitForSettledOrder(orderId, 2)).toMatchObject({
    paymentStatus: 'paid',
    trackingNumber: '1Z999',
  })
})

it('changes one field of the delivery address', async () => {
  const orderId = await openShopOrder({})
  await pressControl('Change address')

  await fillField('Street and number', 'Ring 22')
  await pressControl('Save')

  expect((await waitForSettledOrder(orderId)).shippingAddressFields).toMatchObject({
    line1: 'Ring 22',
    city: 'Bonn',
  })
  expect(await screen.findByText('Confirmed')).toBeOnTheScreen()
})
