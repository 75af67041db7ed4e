import { splitPeriod } from './periods'

it.each([
  ['day', '2026-02-01', ['01-31/01-31', '02-01/02-01']],
  ['week', '2026-02-08', ['01-31/02-06', '02-07/02-08']],
  ['month', '2026-04-02', ['01-31/02-27', '02-28/03-30', '03-31/04-02']],
])('splits a period by %s without a gap', (interval, lastDay, expectedIntervals) => {
  const intervals = splitPeriod({ firstDay: '2026-01-31', lastDay }, interval)

  expect(intervals.map((entry) => `${entry.firstDay.slice(5)}/${entry.lastDay.slice(5)}`)).toEqual(
    expectedIntervals,
  )
})
