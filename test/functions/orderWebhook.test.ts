import { runCommand } from '@dev/client/callables'
import { listStoredRecords, readStoredRecord, updateStoredRecord } from '@dev/client/database'
import { deliverWebhook, sendWebhook } from '@dev/client/webhooks'
import { businessCollection } from '@domain/core/tenancy/business'
import { activityCollection, memberCollection } from '@domain/members/records'
import { orderCollection } from '@domain/orders/records'
import { jobCollection } from '@functions/core/jobs/job'
import { createTestBusiness } from '../support/builders'
import { buildOrderEvent, createTestOrder, readOrder, readSalesByDay } from '../support/orders'

const FIRST_VERSION = {
  id: 'A-1',
  createdAt: '2026-03-10T23:30:00Z',
  updatedAt: '2026-03-10T23:30:00Z',
}
const SECOND_VERSION = { ...FIRST_VERSION, updatedAt: '2026-03-12T08:00:00Z' }

let business

describe('ingestion', () => {
  beforeEach(async () => {
    business = await createTestBusiness()
  })

  it('stores an order with a new member', async () => {
    const orderId = await createTestOrder(business, { customer: { email: ' New@Example.com ' } })

    const [member] = await listStoredRecords(memberCollection, { businessId: business.id })
    expect(await readOrder(orderId)).toMatchObject({
      reference: '#1001',
      memberId: member.id,
      customerEmail: 'new@example.com',
      total: 2500,
      fulfilment: 'new',
    })
  })

  it('adds an order to its member’s timeline', async () => {
    const orderId = await createTestOrder(business, { customer: { email: ' New@Example.com ' } })

    const [member] = await listStoredRecords(memberCollection, { businessId: business.id })
    expect(await listStoredRecords(activityCollection, { memberId: member.id })).toMatchObject([
      { kind: 'order', refId: orderId, summary: 'Order #1001 for $25.00' },
    ])
  })

  it('stores an order without a customer', async () => {
    const orderId = await createTestOrder(business, { customer: undefined })

    expect(await readOrder(orderId)).toMatchObject({ memberId: null, customerEmail: null })
  })

  it('locks the currency', async () => {
    await createTestOrder(business)

    expect((await readStoredRecord(businessCollection, business.id)).isCurrencyLocked).toBe(true)
  })

  it('leaves the record untouched when an older version is received', async () => {
    const orderId = await createTestOrder(business, SECOND_VERSION)
    const order = await readOrder(orderId)

    await createTestOrder(business, { ...FIRST_VERSION, paymentStatus: 'unpaid', total: 1 })

    expect(await readOrder(orderId)).toEqual(order)
  })

  it('ranks refunded above paid and unpaid at the same time', async () => {
    const orderId = await createTestOrder(business, { ...FIRST_VERSION, paymentStatus: 'paid' })
    await createTestOrder(business, { ...FIRST_VERSION, paymentStatus: 'refunded' })
    await createTestOrder(business, { ...FIRST_VERSION, paymentStatus: 'unpaid' })

    expect((await readOrder(orderId)).paymentStatus).toBe('refunded')
  })

  it('counts an order in another currency without revenue', async () => {
    await createTestOrder(business, { ...FIRST_VERSION, currency: 'EUR' })

    expect(await readSalesByDay(business)).toEqual({ '2026-03-10': { orderCount: 1, revenue: 0 } })
  })

  it('takes a refund off the day on which the order was counted before a time zone change', async () => {
    await createTestOrder(business, FIRST_VERSION)
    await updateStoredRecord(businessCollection, business.id, { timeZone: 'Asia/Tokyo' })

    await createTestOrder(business, { ...SECOND_VERSION, refundedAmount: 1000 })

    expect(await readSalesByDay(business)).toEqual({
      '2026-03-10': { orderCount: 1, revenue: 1500 },
    })
  })

  it('queues one push however often a paid order is delivered or updated', async () => {
    const event = buildOrderEvent(FIRST_VERSION)
    await Promise.all([1, 2, 3].map(() => deliverWebhook(business.id, 'storefront', event)))
    const orderId = await createTestOrder(business, SECOND_VERSION)

    expect(await listStoredRecords(jobCollection, { businessId: business.id })).toMatchObject([
      { payload: { type: 'paidOrder', refId: orderId } },
    ])
  })

  it('queues no push for an unpaid order', async () => {
    await createTestOrder(business, { paymentStatus: 'unpaid' })

    expect(await listStoredRecords(jobCollection, { businessId: business.id })).toEqual([])
  })

  it('keeps a fulfilment that was set in the app', async () => {
    const orderId = await createTestOrder(business, FIRST_VERSION)
    const shipment = { fulfilment: 'shipped', trackingNumber: '1Z999' }
    await runCommand(business.owner, business.id, 'setOrderFulfilment', { orderId, ...shipment })

    await createTestOrder(business, { ...SECOND_VERSION, total: 3000 })

    expect(await readOrder(orderId)).toMatchObject({ ...shipment, total: 3000 })
  })

  it('shows the storefront’s cancellation of an order that staff are processing', async () => {
    const orderId = await createTestOrder(business, FIRST_VERSION)
    const payload = { orderId, fulfilment: 'processing' }
    await runCommand(business.owner, business.id, 'setOrderFulfilment', payload)

    await createTestOrder(business, { ...SECOND_VERSION, fulfilment: 'cancelled' })

    expect(await readOrder(orderId)).toMatchObject({ fulfilment: 'cancelled', revenue: 0 })
  })

  it('refuses to set the fulfilment of another business’s order', async () => {
    const orderId = await createTestOrder(await createTestBusiness())
    const payload = { orderId, fulfilment: 'cancelled' }

    await expect(
      runCommand(business.owner, business.id, 'setOrderFulfilment', payload),
    ).rejects.toMatchObject({ code: 'permission-denied' })
  })
})

describe('validation', () => {
  beforeAll(async () => {
    business = await createTestBusiness()
  })

  it.each([
    [{ total: -1 }, 'total: The amount cannot be negative (received -1)'],
    [{ total: 12.5 }, 'total: Enter a whole number of minor units (received 12.5)'],
    [{ currency: 'ZZZ' }, 'currency: Choose a currency such as USD (received "ZZZ")'],
    [
      { refundedAmount: 2501 },
      'refundedAmount: Expected at most the total of 2500 (received 2501)',
    ],
    [
      { createdAt: '2026-03-10 10:00' },
      'createdAt: Expected a time like 2027-01-31T09:30:00Z (received "2026-03-10 10:00")',
    ],
    [
      { lines: [{ name: 'Mug', qty: 0, unitPrice: 1 }] },
      'lines.0.qty: Too small: expected number to be >=1 (received 0)',
    ],
  ])('responds to %j with 400 and stores nothing', async (overrides, expectedError) => {
    const response = await sendWebhook(business.id, 'storefront', buildOrderEvent(overrides))

    expect(response).toMatchObject({ status: 400, body: { error: expectedError } })
    expect(await listStoredRecords(orderCollection, { businessId: business.id })).toEqual([])
  })
})
