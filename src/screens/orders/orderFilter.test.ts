import { parsePeriod } from './orderFilter'

it.each([
  ['today', 'today'],
  ['2026-12-01/2026-12-31', ['2026-12-01', '2026-12-31']],
  ['2026-12-31/2026-12-01', undefined],
  ['2026-02-30/2026-03-01', undefined],
  [undefined, undefined],
])('reads the link filter %p as %p', (linkFilter, expectedPeriod) => {
  expect(parsePeriod(linkFilter)).toEqual(expectedPeriod)
})
