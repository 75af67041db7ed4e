import fc from 'fast-check'
import { listStoredRecords } from '@dev/client/database'
import { sendWebhook } from '@dev/client/webhooks'
import { sumSales } from '@domain/dashboard/sales'
import { activityCollection } from '@domain/members/records'
import { orderCollection } from '@domain/orders/records'
import { createTestBusiness } from '../support/builders'
import { buildOrderEvent, readSalesByDay } from '../support/orders'
import { buildShopifyOrder, buildShopifyRefund, sendShopifyWebhook } from '../support/storefronts'

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 6, endOnFailure: true }

/** The fields that depend on the business or on the time of ingestion. */
const VOLATILE_FIELDS = ['id', 'businessId', 'memberId', 'refId', 'createdAt', 'updatedAt']

// The value sets are small, so that events often share an order and a time.
const updatedAt = fc.constantFrom('2026-04-02T10:00:00Z', '2026-04-02T10:00:01Z')
const createdAt = fc.constantFrom('2026-03-31T23:59:00Z', '2026-04-01T00:01:00Z')

const storefrontEvent = fc
  .record({
    id: fc.constantFrom(1, 2),
    createdAt,
    updatedAt,
    currency: fc.constantFrom('USD', 'USD', 'EUR'),
    total: fc.constantFrom(1000, 2500),
    refundedAmount: fc.constantFrom(0, 400),
    paymentStatus: fc.constantFrom('unpaid', 'paid', 'paid', 'refunded'),
  })
  .map((fields) => buildOrderEvent({ ...fields, number: fields.id }))

const SHOPIFY_REFUNDS = [
  buildShopifyRefund(),
  { ...buildShopifyRefund({ amount: '6.95' }), id: 7002 },
]
const shopifyEvent = fc.oneof(
  fc.constantFrom(...SHOPIFY_REFUNDS),
  fc
    .record({
      created_at: createdAt,
      updated_at: updatedAt,
      financial_status: fc.constantFrom('pending', 'paid', 'partially_refunded', 'refunded'),
      fulfillment_status: fc.constantFrom(null, 'fulfilled'),
      refunds: fc.subarray(SHOPIFY_REFUNDS),
    })
    .map(buildShopifyOrder),
)

/** A list of events, and a permutation of it in which some are repeated. */
function createDeliveryArbitrary(event) {
  return fc.array(event, { minLength: 4, maxLength: 6 }).chain((events) =>
    fc.subarray(events).chain((repeatedEvents) => {
      const allEvents = [...events, ...repeatedEvents]
      const permutation = fc.shuffledSubarray(allEvents, { minLength: allEvents.length })
      return fc.tuple(fc.constant(events), permutation)
    }),
  )
}

function sendEvent(business, event) {
  if (event.type === 'order') return sendWebhook(business.id, 'storefront', event)
  return sendShopifyWebhook(business, event.order_id ? 'refunds/create' : 'orders/updated', event)
}

async function listComparableRecords(business, collection, sortField) {
  const records = await listStoredRecords(collection, { businessId: business.id })
  return records
    .map((record) => Object.entries(record).filter(([field]) => !VOLATILE_FIELDS.includes(field)))
    .map((entries) => Object.fromEntries(entries))
    .sort((first, second) => first[sortField].localeCompare(second[sortField]))
}

async function ingestIntoNewBusiness(events) {
  const business = await createTestBusiness()
  for (const event of events) expect((await sendEvent(business, event)).status).toBe(200)
  return {
    orders: await listComparableRecords(business, orderCollection, 'reference'),
    activities: await listComparableRecords(business, activityCollection, 'summary'),
    salesByDay: await readSalesByDay(business),
  }
}

it.each([
  ['storefront', storefrontEvent],
  ['Shopify', shopifyEvent],
])('gives the same records and totals for any order and repetition of %s events', (_, event) =>
  fc.assert(
    fc.asyncProperty(createDeliveryArbitrary(event), async (deliveries) => {
      const [expected, actual] = await Promise.all(deliveries.map(ingestIntoNewBusiness))

      expect(actual).toEqual(expected)
      expect(sumSales(Object.values(actual.salesByDay))).toEqual(
        sumSales(actual.orders.map(({ revenue }) => ({ orderCount: 1, revenue }))),
      )
    }),
    PROPERTY_OPTIONS,
  ),
)
