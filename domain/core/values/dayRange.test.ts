import { getDayRange, getDayStart, getMonthBounds } from './dayRange'

it.each([
  ['UTC', '2027-01-07', '2027-01-07T00:00:00.000Z'],
  ['Asia/Kathmandu', '2027-01-07', '2027-01-06T18:15:00.000Z'],
  ['Pacific/Kiritimati', '2027-01-07', '2027-01-06T10:00:00.000Z'],
  ['Pacific/Pago_Pago', '2027-01-07', '2027-01-07T11:00:00.000Z'],
])('finds the start of a day in %s', (timeZone, day, expectedStart) => {
  expect(new Date(getDayStart(day, timeZone)).toISOString()).toBe(expectedStart)
})

it('starts a day whose midnight is skipped at 01:00', () => {
  expect(getDayStart('2024-09-08', 'America/Santiago')).toBe(Date.parse('2024-09-08T01:00-03:00'))
})

it('starts a day whose midnight is repeated at the first one', () => {
  expect(getDayStart('2024-11-03', 'America/Havana')).toBe(Date.parse('2024-11-03T00:00-04:00'))
})

it('covers all 25 hours of the day on which daylight saving ends', () => {
  expect(getDayRange('2026-11-01', '2026-11-01', 'America/New_York')).toEqual([
    Date.parse('2026-11-01T04:00:00.000Z'),
    Date.parse('2026-11-02T04:59:59.999Z'),
  ])
})

it.each([
  ['2027-02', '2027-02-28'],
  ['2028-02', '2028-02-29'],
  ['2027-12', '2027-12-31'],
])('ends the month %s on %s', (month, expectedLastDay) => {
  expect(getMonthBounds(month)).toEqual([`${month}-01`, expectedLastDay])
})
