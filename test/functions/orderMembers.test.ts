import { cartCollection } from '@domain/carts/records'
import { activityCollection, memberCollection } from '@domain/members/records'
import { orderCollection } from '@domain/orders/records'
import { deleteDocuments } from '@functions/core/database/deleteDocuments'
import { jobCollection } from '@functions/core/jobs/job'
import { buildCartEvent } from '../support/carts'
import { setUpIsolatedStorefronts } from '../support/isolatedStorefronts'
import { buildOrderEvent } from '../support/orders'
import { buildWooOrder } from '../support/storefronts'

const shop = setUpIsolatedStorefronts()

const LATER = { date_modified_gmt: '2026-03-12T08:00:00' }
const ACCOUNT = { id: 25, email: 'siobhan@example.com', date_created_gmt: '2026-03-01T08:00:00' }

it('does not recreate a deleted member or its timeline', async () => {
  await shop.sendWoo('customer.created', ACCOUNT)
  await shop.sendWoo('order.created', buildWooOrder())
  for (const name of ['members', 'memberEmails', 'activities']) {
    await deleteDocuments(shop.server.firestore.collection(name))
  }

  await shop.sendWoo('order.updated', buildWooOrder({ ...LATER, status: 'completed' }))
  await shop.sendWoo('customer.updated', { ...ACCOUNT, ...LATER })

  expect(await shop.listRecords(memberCollection)).toEqual([])
  expect(await shop.listRecords(activityCollection)).toEqual([])
})

it('keeps an order with its member after an address change', async () => {
  const { id: memberId } = await shop.sendWoo('customer.created', ACCOUNT)
  await shop.sendWoo('order.created', buildWooOrder())
  await shop.sendWoo('customer.updated', { ...ACCOUNT, ...LATER, email: 'moved@example.com' })

  await shop.sendWoo('order.updated', buildWooOrder({ ...LATER, status: 'completed' }))

  expect(await shop.listRecords(memberCollection)).toMatchObject([{ email: 'moved@example.com' }])
  expect(await shop.listRecords(orderCollection)).toMatchObject([{ memberId }])
})

it.each([
  ['IE', '+353851234567'],
  [undefined, '+49851234567'],
])('reads a national phone number of the country %s as %s', async (country, phone) => {
  const customer = { email: 'casey@example.com', phone: '085 123 4567', country }

  await shop.sendEvent(buildOrderEvent({ customer }))

  expect(await shop.listRecords(memberCollection)).toMatchObject([{ phone }])
})

it.each([
  ['shop_manager', 0],
  ['wholesale_customer', 1],
])('makes of a WordPress %s %d members', async (role, memberCount) => {
  await shop.sendWoo('customer.created', { ...ACCOUNT, role })

  expect(await shop.listRecords(memberCollection)).toHaveLength(memberCount)
})

it('keeps an erased order anonymous under a later event that names the customer', async () => {
  await shop.sendWoo('order.updated', buildWooOrder({ billing: { email: 'deleted@site.invalid' } }))

  await shop.sendWoo('order.updated', buildWooOrder(LATER))

  const records = await Promise.all(
    [orderCollection, activityCollection, memberCollection, jobCollection].map(shop.listRecords),
  )
  expect(JSON.stringify(records)).not.toMatch(/siobh|Quay/i)
  expect(await shop.readSales()).toEqual({ orderCount: 1, revenue: 3150 })
})

it('stores history without a push, a recovered cart or recent activity', async () => {
  await shop.sendEvent(buildCartEvent())

  await shop.sendEvent(buildOrderEvent({ isHistory: true }))

  expect(await shop.listRecords(jobCollection)).toEqual([])
  expect(await shop.listRecords(cartCollection)).toMatchObject([{ status: 'active' }])
  expect(await shop.listRecords(activityCollection)).toMatchObject([{ isImported: true }])
})
