import { addDays, getDay } from './time'

it.each([
  ['2027-01-08T04:30:00Z', 'America/New_York', '2027-01-07'],
  ['2027-01-07T11:30:00Z', 'Pacific/Auckland', '2027-01-08'],
  ['2027-01-07T18:29:00Z', 'Asia/Kolkata', '2027-01-07'],
  ['2027-03-28T22:30:00Z', 'Europe/Berlin', '2027-03-29'],
])('puts %s in %s on %s', (time, timeZone, expected) => {
  expect(getDay(Date.parse(time), timeZone)).toBe(expected)
})

it.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('adds to %s %i days', (day, dayCount, expected) => {
  expect(addDays(day, dayCount)).toBe(expected)
})
