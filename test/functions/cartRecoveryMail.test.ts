import { getEmulatedFunctionsOrigin, MAIL_CATCHER_ORIGIN } from '@dev/addresses'
import { runCommand } from '@dev/client/callables'
import { listStoredRecords } from '@dev/client/database'
import { fetchLocal } from '@dev/client/fetchLocal'
import { sendWebhook } from '@dev/client/webhooks'
import { waitUntil } from '@dev/waitUntil'
import { failureCollection } from '@domain/failures/records'
import { createTestAgent, createTestBusiness, createTestEmail } from '../support/builders'
import { createTestCart, getPastTime, readCart, sendTestRecovery } from '../support/carts'
import { buildBounce } from '../support/mail'
import { waitForMail } from '../support/mailCatcher'
import { createTestOrder } from '../support/orders'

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

async function receiveMailSource() {
  const { id } = await waitForMail(customer.email)
  const response = await fetchLocal(`${MAIL_CATCHER_ORIGIN}/api/email/${id}/source`)
  return (await response.text()).replace(/\r\n /g, ' ')
}

it('appends the cart’s link to a body that lacks it', async () => {
  await sendTestRecovery(business, cartId)

  expect((await waitForMail(customer.email)).text).toContain(
    'We saved it for you.\n\nYour cart:\nhttps://shop.example/cart/42',
  )
})

it('sends the one-click unsubscribe headers', async () => {
  const unsubscribeUrl = await receiveUnsubscribeUrl()

  const unfoldedSource = await receiveMailSource()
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

it('marks a bounced mail on the cart and reports it to its author', async () => {
  const agent = await createTestAgent(business)
  await sendTestRecovery({ ...business, owner: agent }, cartId)
  const [returnedHeaders] = (await receiveMailSource()).match(/^Message-ID: .*/im)

  await sendWebhook(
    business.id,
    'email',
    buildBounce({ recipient: customer.email, returnedHeaders }),
  )

  expect(await readCart(cartId)).toMatchObject({
    status: 'active',
    recoveryMail: { deliveryStatus: 'failed' },
  })
  expect(await listStoredRecords(failureCollection, { refId: cartId })).toMatchObject([
    { userId: agent.id },
  ])
})

describe('after a colleague’s mail', () => {
  beforeEach(async () => {
    await sendTestRecovery({ ...business, owner: await createTestAgent(business) }, cartId)
  })

  it.each([{}, { lastSeenMailAt: null }])('refuses a mail with %j', async (overrides) => {
    await expect(sendTestRecovery(business, cartId, overrides)).rejects.toThrow(
      'Someone else has already emailed this customer about the cart.',
    )
  })

  it('accepts a mail whose author has seen it', async () => {
    const lastSeenMailAt = (await readCart(cartId)).recoveryMail.queuedAt

    await sendTestRecovery(business, cartId, { lastSeenMailAt, subject: 'Last call' })

    expect((await readCart(cartId)).recoveryMail.subject).toBe('Last call')
  })
})

describe('after the member’s address is corrected', () => {
  let email

  beforeEach(async () => {
    email = createTestEmail()
    const { memberId } = await readCart(cartId)
    await runCommand(business.owner, business.id, 'updateMember', { memberId, changes: { email } })
  })

  it('mails the new address', async () => {
    await sendTestRecovery(business, cartId)

    expect((await waitForMail(email)).subject).toBe('Your cart')
  })

  it('refuses a mail whose author saw the old address', async () => {
    await expect(
      sendTestRecovery(business, cartId, { expectedRecipient: customer.email }),
    ).rejects.toMatchObject({ code: 'failed-precondition' })
  })

  it('recovers the cart by an order from the new address', async () => {
    await createTestOrder(business, { customer: { email } })

    expect((await readCart(cartId)).status).toBe('recovered')
  })
})
