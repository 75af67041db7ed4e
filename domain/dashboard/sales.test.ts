import { evaluateQuery } from '@domain/core/query/evaluateQuery'
import { createDashboardQueries } from './dashboardQueries'
import { summarizeSales } from './sales'

function buildShard(day, revenue) {
  return { businessId: 'shop', month: day.slice(0, 7), days: { [day]: { orderCount: 1, revenue } } }
}

it('adds up the shards of a day', () => {
  const shards = [buildShard('2027-03-05', 100), buildShard('2027-03-05', 250)]

  expect(summarizeSales(shards, '2027-03-05').today).toEqual({ orderCount: 2, revenue: 350 })
})

it('counts the first of the month on the 31st, when the chart no longer shows it', () => {
  const shards = [buildShard('2027-02-28', 900), buildShard('2027-03-01', 100)]

  expect(summarizeSales(shards, '2027-03-31').month).toEqual({ orderCount: 1, revenue: 100 })
})

it('charts 30 days over three months on 1 March', () => {
  const now = Date.parse('2027-03-01T12:00:00Z')
  const { orderTotals } = createDashboardQueries({ id: 'shop', timeZone: 'UTC' }, now)
  const days = ['2027-01-30', '2027-01-31', '2027-02-14', '2027-03-01']
  const shards = evaluateQuery(
    orderTotals,
    days.map((day) => buildShard(day, 100)),
  )

  const chartedDays = summarizeSales(shards, '2027-03-01').days.filter(({ revenue }) => revenue > 0)

  expect(chartedDays.map(({ day }) => day)).toEqual(['2027-01-31', '2027-02-14', '2027-03-01'])
})
