import { formatEventTime, getTimeZoneNotice } from './eventFormat'

const PERIOD = { start: Date.parse('2027-01-31T09:00Z'), end: Date.parse('2027-02-02T17:00Z') }

it.each([
  ['2027-01-31', /^From 9:00\sAM · Day 1 of 3$/],
  ['2027-02-01', /^All day · Day 2 of 3$/],
  ['2027-02-02', /^Until 5:00\sPM · Day 3 of 3$/],
])('describes the part of a three-day event on %s', (day, expectedText) => {
  expect(formatEventTime(PERIOD, day, 'UTC')).toMatch(expectedText)
})

it('names a time zone whose clock differs from the phone’s', () => {
  expect(getTimeZoneNotice(PERIOD.start, 'America/New_York')).toBe('Times are in New York time')
})

it('does not name another time zone with the same clock', () => {
  expect(getTimeZoneNotice(PERIOD.start, 'Europe/London')).toBeUndefined()
})
