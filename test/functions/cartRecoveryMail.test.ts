import { getEmulatedFunctionsOrigin, MAIL_CATCHER_ORIGIN } from '@dev/addresses'
import { fetchLocal } from '@dev/client/fetchLocal'
import { waitUntil } from '@dev/waitUntil'
import { createTestBusiness, createTestEmail } from '../support/builders'
import { createTestCart, getPastTime, readCart, sendTestRecovery } from '../support/carts'
import { waitForMail } from '../support/mailCatcher'

let business
let customer
let cartId

beforeEach(async () => {
  business = await createTestBusiness()
  customer = { email: createTestEmail() }
  cartId = await createTestCart(business, { customer })
})

async function receiveUnsubscribeUrl() {
  await sendTestRecovery(business, cartId)
  return (await waitForMail(customer.email)).text.match(/\S+\/unsubscribe\/\S+/)[0]
}

it('appends the cart’s link to a body that lacks it', async () => {
  await sendTestRecovery(business, cartId)

  expect((await waitForMail(customer.email)).text).toContain(
    'We saved it for you.\n\nYour cart:\nhttps://shop.example/cart/42',
  )
})

it('sends the one-click unsubscribe headers', async () => {
  const unsubscribeUrl = await receiveUnsubscribeUrl()

  const { id } = await waitForMail(customer.email)
  const response = await fetchLocal(`${MAIL_CATCHER_ORIGIN}/api/email/${id}/source`)
  const unfoldedSource = (await response.text()).replace(/\r\n /g, ' ')
  expect(unfoldedSource).toContain(`List-Unsubscribe: <${unsubscribeUrl}>`)
  expect(unfoldedSource).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click')
})

it('marks the mail as sent once the mail server has accepted it', async () => {
  await sendTestRecovery(business, cartId)

  await waitUntil(async () => (await readCart(cartId)).contactedAt)
  expect(await readCart(cartId)).toMatchObject({
    status: 'contacted',
    recoveryMail: { deliveryStatus: 'sent' },
  })
})

it('does not unsubscribe on GET', async () => {
  const response = await fetchLocal(await receiveUnsubscribeUrl())

  expect(await response.text()).toContain('<form method="post">')
  expect((await readCart(cartId)).isUnsubscribed).toBe(false)
})

it('refuses mail for the same and for later carts after a POST unsubscribes', async () => {
  await fetchLocal(await receiveUnsubscribeUrl(), { method: 'POST' })
  const laterCartId = await createTestCart(business, { customer })

  const expectedMessage = 'The customer has unsubscribed from cart reminders.'
  await expect(sendTestRecovery(business, cartId)).rejects.toThrow(expectedMessage)
  await expect(sendTestRecovery(business, laterCartId)).rejects.toThrow(expectedMessage)
})

it('responds to an invalid unsubscribe token with 404', async () => {
  const url = `${getEmulatedFunctionsOrigin()}/unsubscribe/not-a-token`

  expect((await fetchLocal(url, { method: 'POST' })).status).toBe(404)
})

it('refuses a From address that is not a sender address', async () => {
  await expect(sendTestRecovery(business, cartId, { from: 'ceo@other.example' })).rejects.toThrow(
    'ceo@other.example is not a sender address of Test Shop.',
  )
})

it('refuses a cart that is not abandoned yet', async () => {
  const recentCartId = await createTestCart(business, { customer, updatedAt: getPastTime(0.5) })

  await expect(sendTestRecovery(business, recentCartId)).rejects.toThrow(
    'The customer used this cart less than an hour ago.',
  )
})
