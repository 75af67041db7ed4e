import { getEventDays, listMonthDays } from './eventDays'

it.each([
  ['one day', '2027-03-10T09:00Z', '2027-03-10T10:00Z', '2027-03-10', '2027-03-10'],
  ['the end of a month', '2027-01-31T20:00Z', '2027-02-02T08:00Z', '2027-01-31', '2027-02-02'],
  ['an end at midnight', '2027-03-10T20:00Z', '2027-03-10T23:00Z', '2027-03-10', '2027-03-10'],
  ['zero length at midnight', '2027-03-10T23:00Z', '2027-03-10T23:00Z', '2027-03-11', '2027-03-11'],
  ['a day of 25 hours', '2027-10-30T22:00Z', '2027-10-31T23:00Z', '2027-10-31', '2027-10-31'],
])('finds the days in Berlin for %s', (_, start, end, firstDay, lastDay) => {
  const period = { start: Date.parse(start), end: Date.parse(end) }
  expect(getEventDays(period, 'Europe/Berlin')).toEqual({ firstDay, lastDay })
})

it('lists 29 days for February of a leap year', () => {
  expect(listMonthDays('2028-02')).toHaveLength(29)
})
