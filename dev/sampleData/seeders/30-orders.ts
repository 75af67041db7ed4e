import { DAY_MS, MINUTE_MS } from '@domain/core/values/time'
import { deliverWebhook } from '../../client/webhooks'
import { SAMPLE_CUSTOMERS } from '../sampleBusinesses'
import { buildSampleOrder, selectCyclically } from '../sampleEvents'
import type { SampleBusiness, Seeder } from '../seeder'

const CONCURRENCY = 4
const LATEST_ORDER_NUMBER = 1052
const MIN_HISTORY_AGE_MS = 30 * DAY_MS
const ORDER_INTERVAL_MS = 47 * MINUTE_MS

/** One digit a day, from today backwards. */
const DAILY_ORDER_COUNTS = [...'322131221112011211101211011101102101110210110120101102011011'].map(
  Number,
)

const { hotel, ...regularCustomers } = SAMPLE_CUSTOMERS

/** Overrides of the default paid and shipped order, by index from the newest. */
function listExceptions({ products }: SampleBusiness): Record<number, object> {
  return {
    0: {
      fulfilment: 'new',
      shipments: [],
      customerNote: 'It’s a gift, so please leave out the receipt.',
    },
    1: { fulfilment: 'processing', shipments: [] },
    3: {
      customer: hotel,
      currency: 'HUF',
      lines: [{ name: products[0].name, qty: 100, unitPrice: 972_101 }],
      discount: 0,
      shipping: 0,
      tax: 26_246_689,
      total: 123_456_789,
      paymentStatus: 'unpaid',
      fulfilment: 'new',
      shipments: [],
      shippingAddress: [hotel.name, 'Loading bay 2, Váci utca 14', '1052 Budapest', 'Hungary'],
    },
    5: { refundedAmount: products[0].unitPrice },
    9: { paymentStatus: 'refunded', fulfilment: 'cancelled', shipments: [] },
  }
}

export const seed: Seeder = async (business) => {
  const latestTime = Date.now() - 6 * MINUTE_MS
  const exceptions = listExceptions(business)
  const events = DAILY_ORDER_COUNTS.flatMap((orderCount, dayIndex) =>
    Array.from(
      { length: orderCount },
      (_, orderIndex) => latestTime - dayIndex * DAY_MS - orderIndex * ORDER_INTERVAL_MS,
    ),
  ).map((placedAt, index) => {
    const number = LATEST_ORDER_NUMBER - index
    const customer = selectCyclically(Object.values(regularCustomers), index)
    return {
      ...buildSampleOrder(business, customer, number, placedAt),
      isHistory: latestTime - placedAt >= MIN_HISTORY_AGE_MS,
      fulfilment: 'shipped',
      shippingMethod: 'Standard parcel',
      shipments: [{ carrier: 'UPS', trackingNumber: `1Z84F2W903${number * 7919}` }],
      ...exceptions[index],
    }
  })

  while (events.length > 0) {
    const batch = events.splice(0, CONCURRENCY)
    await Promise.all(batch.map((event) => deliverWebhook(business.id, 'storefront', event)))
  }
}
