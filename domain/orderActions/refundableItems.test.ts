import fc from 'fast-check'
import { sumLines } from '@domain/core/values/lines'
import { buildOrder } from '@test/support/orderRecords'
import { calculateLineRefund, listRefundableLines } from './refundableItems'

const MUG = { name: 'Mug', qty: 2, unitPrice: 1500 }
const BOWL = { name: 'Bowl', qty: 1, unitPrice: 1000 }

it.each([
  ['split from the order’s', { lines: [MUG, BOWL], discount: 400, tax: 360 }, [2970, 990]],
  [
    'as each line states them',
    { lines: [{ ...MUG, discount: 400, tax: 520 }, BOWL], discount: 400, tax: 520 },
    [3120, 1000],
  ],
  [
    'without tax that the prices include',
    { lines: [MUG, BOWL], tax: 640, isTaxIncluded: true },
    [3000, 1000],
  ],
])('prices lines with discount and tax %s', (_, fields, expectedAmounts) => {
  expect(listRefundableLines(buildOrder(fields)).map(({ paidAmount }) => paidAmount)).toEqual(
    expectedAmounts,
  )
})

it('counts an item once when both the action and the shop’s refund name it', () => {
  const lines = [{ name: 'Mug', qty: 1 }]
  const order = buildOrder({
    refunds: [{ id: '7', amount: 1250, refundedAt: 0, actionId: 'refund-1', lines }],
  })
  const actions = [{ id: 'refund-1', type: 'refund', status: 'confirmed', lines }]

  expect(listRefundableLines({ ...order, actions })[0].remainingQty).toBe(1)
})

it('refunds exactly what was paid when every unit is refunded by itself', () => {
  const lineArbitrary = fc.record({
    name: fc.string(),
    qty: fc.integer({ min: 1, max: 9 }),
    unitPrice: fc.integer({ min: 500, max: 99_999 }),
  })
  const property = fc.property(
    fc.array(lineArbitrary, { minLength: 1 }),
    fc.nat(400),
    fc.nat(9999),
    (lines, discount, tax) => {
      const amounts = listRefundableLines(buildOrder({ lines, discount, tax })).flatMap((line) =>
        Array.from({ length: line.qty }, (_, index) =>
          calculateLineRefund({ ...line, remainingQty: line.qty - index }, 1),
        ),
      )
      return amounts.reduce((sum, amount) => sum + amount) === sumLines(lines) - discount + tax
    },
  )

  expect(fc.check(property, { seed: 1 }).counterexample).toBeNull()
})
