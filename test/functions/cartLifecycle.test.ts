import { runSchedule } from '@dev/backend/schedules'
import { runCommand } from '@dev/client/callables'
import { insertStoredRecords, listStoredRecords } from '@dev/client/database'
import { sendWebhook } from '@dev/client/webhooks'
import { cartCollection } from '@domain/carts/records'
import { DAY_MS } from '@domain/core/values/time'
import { createTestBusiness } from '../support/builders'
import { buildCartEvent, createTestCart, getPastTime, readCart } from '../support/carts'
import { createTestOrder } from '../support/orders'

let business

beforeEach(async () => {
  business = await createTestBusiness()
})

describe.each([
  ['three hours after', 2, 'recovered'],
  ['half an hour after', 4.5, 'closed'],
  ['an hour before', 6, 'active'],
])('an order placed %s the last activity', (_, orderAgeHours, expectedStatus) => {
  const deliverCart = () => createTestCart(business, { updatedAt: getPastTime(5) })
  const deliverOrder = () =>
    createTestOrder(business, {
      createdAt: getPastTime(orderAgeHours),
      customer: { email: 'CASEY@example.com' },
    })

  it(`leaves the cart ${expectedStatus} when it is received second`, async () => {
    const cartId = await deliverCart()
    await deliverOrder()

    expect((await readCart(cartId)).status).toBe(expectedStatus)
  })

  it(`leaves the cart ${expectedStatus} when it is received first`, async () => {
    await deliverOrder()
    const cartId = await deliverCart()

    expect((await readCart(cartId)).status).toBe(expectedStatus)
  })
})

it('recovers carts that are received concurrently with their orders', async () => {
  const customers = ['a', 'b', 'c'].map((name) => ({ email: `${name}@example.com` }))

  await Promise.all(
    customers.flatMap((customer) => [
      createTestCart(business, { customer }),
      createTestOrder(business, { customer }),
    ]),
  )

  const carts = await listStoredRecords(cartCollection, { businessId: business.id })
  expect(carts.map(({ status }) => status)).toEqual(['recovered', 'recovered', 'recovered'])
})

it('recovers a cart to which the customer returns just before ordering', async () => {
  const cartId = await createTestCart(business, { id: 'c1', updatedAt: getPastTime(24) })
  await createTestCart(business, { id: 'c1', updatedAt: getPastTime(0.1) })

  const orderId = await createTestOrder(business)

  expect(await readCart(cartId)).toMatchObject({ status: 'recovered', orderId })
})

it('leaves a cart active when another customer orders', async () => {
  const cartId = await createTestCart(business)

  await createTestOrder(business, { customer: { email: 'other@example.com' } })

  expect((await readCart(cartId)).status).toBe('active')
})

it('closes a cart that is emptied', async () => {
  const cartId = await createTestCart(business, { id: 'c1', updatedAt: getPastTime(3) })

  await createTestCart(business, { id: 'c1', lines: [] })

  expect((await readCart(cartId)).status).toBe('closed')
})

it('ignores an older version of a cart', async () => {
  const cartId = await createTestCart(business, { id: 'c1' })

  await createTestCart(business, { id: 'c1', updatedAt: getPastTime(3), lines: [] })

  expect(await readCart(cartId)).toMatchObject({ status: 'active', value: 6400 })
})

it('refuses a recovery URL that is not http or https', async () => {
  const event = buildCartEvent({ recoveryUrl: 'javascript:alert(1)' })

  expect(await sendWebhook(business.id, 'storefront', event)).toMatchObject({
    status: 400,
    body: { error: 'recoveryUrl: Expected an http or https URL (received "javascript:alert(1)")' },
  })
})

it('refuses to reopen a cart that an order recovered', async () => {
  const cartId = await createTestCart(business)
  await createTestOrder(business)

  await expect(runCommand(business.owner, business.id, 'reopenCart', { cartId })).rejects.toThrow(
    'An order recovered this cart.',
  )
})

it('expires more than a page of old carts when the schedule runs twice at once', async () => {
  const recentCart = await readCart(await createTestCart(business))
  const oldCarts = Array.from({ length: 31 }, (_, index) => ({
    ...recentCart,
    id: `${business.id}-${index}`,
    abandonedAt: Date.now() - 31 * DAY_MS,
  }))
  await insertStoredRecords(cartCollection, oldCarts)

  await Promise.all([runSchedule('expireCarts'), runSchedule('expireCarts')])

  const carts = await listStoredRecords(cartCollection, { businessId: business.id })
  expect(carts.filter(({ status }) => status !== 'expired')).toEqual([recentCart])
})
