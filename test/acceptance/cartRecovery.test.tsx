import { screen } from '@testing-library/react-native'
import { createTestBusiness, createTestEmail } from '../support/builders'
import { createTestCart } from '../support/carts'
import { expectAccessibilityValue } from '../support/dashboard'
import { fillField, openSection, pressControl } from '../support/interactions'
import { waitForMail } from '../support/mailCatcher'
import { createTestOrder } from '../support/orders'
import { launchIntoBusiness } from '../support/TestPhone'

it('marks a cart contacted after a recovery email, and recovered after a later order', async () => {
  const business = await createTestBusiness()
  const customer = { email: createTestEmail(), name: 'Casey Customer' }
  await createTestCart(business, { customer })
  await launchIntoBusiness(business.owner)
  await openSection('Sales', 'Carts')
  await pressControl('Cart of Casey Customer')

  await pressControl('Send recovery email')
  await fillField('Subject', 'Still thinking about it?')
  await pressControl('Send')

  expect(await waitForMail(customer.email)).toMatchObject({
    subject: 'Still thinking about it?',
    text: expect.stringMatching(/^Hi Casey,[^]*https:\/\/shop\.example\/cart\/42/),
  })
  await screen.findByText('Sent')
  expect(screen.getByText('Contacted')).toBeOnTheScreen()

  await createTestOrder(business, { customer })

  expect(await screen.findByText('Recovered')).toBeOnTheScreen()
  await pressControl('Back')
  await expectAccessibilityValue('Value recovered', '$25.00, 1 cart')
})
