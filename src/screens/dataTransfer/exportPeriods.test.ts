import { getPeriodRange } from './exportPeriods'

it.each([
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-31', '2026-12-01', '2026-12-31'],
  ['lastYear', '2027-01-01', '2026-01-01', '2026-12-31'],
])('resolves %s on %s', (period, today, firstDay, lastDay) => {
  expect(getPeriodRange(period, today, { firstDay: today, lastDay: today })).toEqual({
    firstDay,
    lastDay,
  })
})
