import { randomUUID } from 'node:crypto'
import { runSchedule } from '@dev/backend/schedules'
import { runCommand } from '@dev/client/callables'
import { listStoredRecords, updateStoredRecord } from '@dev/client/database'
import { deliverWebhook } from '@dev/client/webhooks'
import { DEV_WEBHOOK_SECRET } from '@dev/defaultConnections'
import { waitUntil } from '@dev/waitUntil'
import { failureCollection } from '@domain/failures/records'
import { jobCollection } from '@functions/core/jobs/job'
import { createTestBusiness, createTestEmail } from './builders'
import { buildOrderEvent, readOrder } from './orders'
import { TestStorefront } from './TestStorefront'

/** Gives each test a business whose storefront takes actions, and the address of its customer. */
export function setUpWritableShop() {
  const shop = { business: undefined, storefront: undefined, customerEmail: undefined }
  beforeEach(async () => {
    shop.business = await createTestBusiness()
    shop.storefront = await TestStorefront.start()
    shop.customerEmail = createTestEmail()
    const { actionUrl } = shop.storefront
    await runShopCommand(shop, 'saveConnection', {
      kind: 'storefront',
      secret: DEV_WEBHOOK_SECRET,
      actionUrl,
    })
  })
  afterEach(() => shop.storefront.stop())
  return shop
}

export function runShopCommand({ business }, type, payload, user = business.owner) {
  return runCommand(user, business.id, type, payload)
}

/** Places the order in the storefront, delivers its webhook, and returns the id of its record. */
export function placeShopOrder({ business, storefront, customerEmail }, overrides = {}) {
  const event = buildOrderEvent({
    customer: { email: customerEmail, name: 'Casey Customer' },
    ...overrides,
  })
  storefront.orders.set(event.id, event)
  return deliverWebhook(business.id, 'storefront', event)
}

export function requestRefund(shop, orderId, overrides = {}, user = undefined) {
  const payload = { orderId, refundId: randomUUID(), amount: 1000, ...overrides }
  return runShopCommand(shop, 'refundOrder', payload, user)
}

/** Returns the order once it has at least `actionCount` actions and none is requested. */
export function waitForSettledOrder(orderId, actionCount = 1) {
  return waitUntil(async () => {
    const order = await readOrder(orderId)
    const isSettled = order.actions.every(({ status }) => status !== 'requested')
    return isSettled && order.actions.length >= actionCount && order
  })
}

/** Waits for a failed attempt of the order's action, and runs the next one without its backoff. */
export async function retryOrderAction({ business }, orderId, jobChanges = {}) {
  await waitUntil(async () => (await readOrder(orderId)).actions.at(-1).failureReason)
  const conditions = { businessId: business.id, kind: 'sendOrderAction', status: 'pending' }
  const [job] = await listStoredRecords(jobCollection, conditions)
  await updateStoredRecord(jobCollection, job.id, { dueAt: 0, ...jobChanges })
  await runSchedule('retryJobs')
}

export function listOrderFailures(orderId) {
  return listStoredRecords(failureCollection, { refId: orderId })
}
