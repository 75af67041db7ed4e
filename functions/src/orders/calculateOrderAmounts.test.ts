import { calculateOrderAmounts } from './calculateOrderAmounts'

const NO_REFUNDS = { refundedAmount: 0, refunds: [], presentmentTotal: 0 }

it.each([
  ['paid', 'USD', 0, 5000],
  ['paid', 'USD', 1200, 3800],
  ['paid', 'USD', 6000, 0],
  ['paid', 'EUR', 0, 0],
  ['unpaid', 'USD', 0, 0],
  ['refunded', 'USD', 0, 0],
])(
  'gives a %s order of 5000 %s with %d refunded the revenue %d',
  (paymentStatus, currency, refundedAmount, expectedRevenue) => {
    const order = { paymentStatus, currency, total: 5000 }

    const { revenue } = calculateOrderAmounts(order, { ...NO_REFUNDS, refundedAmount }, 'USD')

    expect(revenue).toBe(expectedRevenue)
  },
)

it('treats a refunded order without a stated amount as refunded in full', () => {
  const order = { paymentStatus: 'refunded', currency: 'USD', total: 5000 }

  expect(calculateOrderAmounts(order, NO_REFUNDS, 'USD').refundedAmount).toBe(5000)
})

it('converts a refund in the customer’s currency at the order’s rate', () => {
  const order = { paymentStatus: 'paid', currency: 'USD', total: 10_000 }
  const refunds = [{ id: '1', amount: 3000, currency: 'JPY', lines: [] }]
  const state = { ...NO_REFUNDS, refunds, presentmentTotal: 15_000 }

  expect(calculateOrderAmounts(order, state, 'USD').refundedAmount).toBe(2000)
})
