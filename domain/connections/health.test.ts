import { DAY_MS, HOUR_MS } from '@domain/core/values/time'
import { calculateUsualGap, listConnectionWarnings } from './health'
import { connectionCollection } from './records'

function buildConnection(fields = {}) {
  const record = { id: 'shop_shopify', businessId: 'shop', createdAt: 0, updatedAt: 0 }
  return connectionCollection.schema.parse({
    ...record,
    kind: 'shopify',
    publicSettings: {},
    ...fields,
  })
}

/** Records 60 days of deliveries whose gaps repeat `gapHours`. */
function simulateDeliveries(gapHours) {
  const connection = buildConnection({ lastSuccessAt: 0 })
  while (connection.lastSuccessAt < 60 * DAY_MS) {
    for (const hours of gapHours) {
      const now = connection.lastSuccessAt + hours * HOUR_MS
      connection.usualGapMs = calculateUsualGap(connection, now)
      connection.lastSuccessAt = now
    }
  }
  return connection
}

it.each([
  { gapHours: [1], silentHours: 23, expected: [] },
  { gapHours: [1], silentHours: 25, expected: ['silence'] },
  { gapHours: [72, 24, 24, 24, 24], silentHours: 96, expected: [] },
  { gapHours: [168], silentHours: 400, expected: [] },
  { gapHours: [168], silentHours: 505, expected: ['silence'] },
])('warns of $expected after $silentHours h where gaps are $gapHours h', (row) => {
  const connection = simulateDeliveries(row.gapHours)

  const now = connection.lastSuccessAt + row.silentHours * HOUR_MS
  expect(listConnectionWarnings(connection, now)).toEqual(row.expected)
})

it.each([
  ['shopify', ['silence']],
  ['woocommerce', ['silence']],
  ['storefront', ['silence']],
  ['smtp', []],
])('judges a %s connection without data for a week', (kind, expected) => {
  expect(listConnectionWarnings(buildConnection({ kind }), 7 * DAY_MS)).toEqual(expected)
})

it.each([
  { lastSuccessAt: null, now: 30 * DAY_MS, expected: ['wrongSignature'] },
  { lastSuccessAt: 2 * HOUR_MS, now: 3 * HOUR_MS, expected: ['wrongSignature'] },
  { lastSuccessAt: 2 * HOUR_MS, now: 26 * HOUR_MS, expected: [] },
])(
  'keeps a wrong signature for a day and until a success: %j',
  ({ lastSuccessAt, now, expected }) => {
    const connection = buildConnection({ lastRejectedAt: HOUR_MS, lastSuccessAt })

    expect(listConnectionWarnings(connection, now)).toEqual(expected)
  },
)
