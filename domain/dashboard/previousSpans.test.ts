import { evaluateQuery } from '@domain/core/query/evaluateQuery'
import { createPartialDayQueries, sumEarlierDaysOfLastMonth } from './previousSpans'

const parseTokyoTime = (time) => Date.parse(`2027-${time}+09:00`)

const ORDERS = ['02-27T09:00', '02-28T09:00', '02-28T15:00'].map((id) => ({
  id,
  businessId: 'shop',
  placedAt: parseTokyoTime(id),
  countedDay: `2027-${id.slice(0, 5)}`,
}))

it.each([
  ['yesterday', '03-01T12:00', ['02-28T09:00']],
  ['dayOfLastMonth', '03-28T12:00', ['02-28T09:00']],
  ['dayOfLastMonth', '03-30T08:00', ['02-28T15:00', '02-28T09:00']],
])('selects the orders of %s at %s', (name, time, expectedIds) => {
  const query = createPartialDayQueries('shop', 'Asia/Tokyo', parseTokyoTime(time))[name]

  expect(evaluateQuery(query, ORDERS).map(({ id }) => id)).toEqual(expectedIds)
})

it('sums the last month’s days before today’s date', () => {
  const shards = ['2027-01-31', '2027-02-01', '2027-02-04', '2027-02-05'].map((day) => ({
    month: day.slice(0, 7),
    days: { [day]: { orderCount: 1, revenue: 100 } },
  }))

  expect(sumEarlierDaysOfLastMonth(shards, '2027-03-05')).toBe(200)
})
