import { screen, waitFor } from '@testing-library/react-native'
import { runCommand } from '@dev/client/callables'
import { updateStoredRecord } from '@dev/client/database'
import { waitUntil } from '@dev/waitUntil'
import { cartCollection } from '@domain/carts/records'
import { DAY_MS } from '@domain/core/values/time'
import { createTestAgent, createTestBusiness } from '../support/builders'
import { createTestCart, getPastTime, readCart, sendTestRecovery } from '../support/carts'
import { listRowLabels, expectAccessibilityValue } from '../support/dashboard'
import { fillField, openSection, pressControl } from '../support/interactions'
import { createTestOrder } from '../support/orders'
import { launchIntoBusiness } from '../support/TestPhone'
import { TestSmtpServer } from '../support/TestSmtpServer'

let business

beforeEach(async () => {
  business = await createTestBusiness()
})

function buildCustomer(name) {
  return { name, email: `${name}@example.com` }
}

async function openCart() {
  const phone = await launchIntoBusiness(business.owner)
  await openSection('Sales', 'Carts')
  await pressControl('Cart of Casey Customer')
  return phone
}

it('lists and counts only the carts that were left for an hour', async () => {
  const buyer = buildCustomer('Buyer')
  await createTestCart(business, { customer: buildCustomer('Gone'), updatedAt: getPastTime(2.5) })
  await createTestCart(business, { customer: buildCustomer('Here'), updatedAt: getPastTime(0.9) })
  await createTestCart(business, { customer: buyer, updatedAt: getPastTime(3) })
  await createTestOrder(business, { customer: buyer, createdAt: getPastTime(2.5) })
  await launchIntoBusiness(business.owner)

  await expectAccessibilityValue('Active carts', '$64.00, 1 cart')
  await openSection('Sales', 'Carts')

  await expectAccessibilityValue('Cart of Gone', '$64.00, Left 2h ago, Active')
  expect(listRowLabels(/^Cart of/)).toEqual(['Cart of Gone'])
})

it('shows an old cart as expired before the schedule has run', async () => {
  const cartId = await createTestCart(business)
  await updateStoredRecord(cartCollection, cartId, { abandonedAt: Date.now() - 31 * DAY_MS })
  await launchIntoBusiness(business.owner)

  await expectAccessibilityValue('Active carts', '$0.00, 0 carts')
  await pressControl('Active carts')
  await screen.findByText('No active carts')
  await pressControl('Expired', 'radio')

  await expectAccessibilityValue('Cart of Casey Customer', '$64.00, Left 31d ago, Expired')
})

it('marks a cart as recovered', async () => {
  const cartId = await createTestCart(business)
  await openCart()

  await pressControl('Mark recovered')

  await waitFor(async () => expect((await readCart(cartId)).status).toBe('recovered'))
})

it('reverts a recovered cart to active', async () => {
  const cartId = await createTestCart(business)
  await openCart()
  await pressControl('Mark recovered')
  await waitUntil(async () => (await readCart(cartId)).status === 'recovered')

  await pressControl('Mark not recovered')

  await waitUntil(async () => (await readCart(cartId)).status === 'active')
  expect(await screen.findByText('Active')).toBeOnTheScreen()
})

describe('a recovery email that the mail server refuses', () => {
  const smtpServer = new TestSmtpServer()

  beforeAll(() => smtpServer.start())
  afterAll(() => smtpServer.stop())

  it('leaves the cart active until Retry delivers it', async () => {
    smtpServer.refusedRecipients = ['casey@example.com']
    await runCommand(business.owner, business.id, 'saveConnection', smtpServer.settings)
    await sendTestRecovery(business, await createTestCart(business))
    await openCart()
    await screen.findByText(/No such user/)
    expect(screen.getByText('Active')).toBeOnTheScreen()

    smtpServer.refusedRecipients = []
    await pressControl('Retry')

    await screen.findByText('Sent')
    expect(smtpServer.deliveries).toHaveLength(1)
  })
})

it('says that the customer gave no marketing consent', async () => {
  await createTestCart(business, { hasMarketingConsent: false })

  await openCart()

  expect(
    await screen.findByText('The customer did not agree to marketing email.'),
  ).toBeOnTheScreen()
})

it('reopens a queued recovery email after a colleague has sent one', async () => {
  const cartId = await createTestCart(business)
  const agent = await createTestAgent(business)
  const phone = await openCart()
  await pressControl('Send recovery email')
  await phone.goOffline()
  await fillField('Subject', 'Ten percent off')
  await pressControl('Send')
  await screen.findByText('Sending')
  await sendTestRecovery({ ...business, owner: agent }, cartId)

  await phone.goOnline()
  await screen.findByRole('button', { name: /^Send anyway/ })
  await pressControl(/^Edit/)

  expect(await screen.findByDisplayValue('Ten percent off')).toBeOnTheScreen()
  expect((await readCart(cartId)).recoveryMail.subject).toBe('Your cart')
})
