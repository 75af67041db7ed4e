import { getTimeOfDay, timeZoneSchema } from './time'
import { formatDate } from './timeFormat'

const { DateTimeFormat } = Intl
const NEWER_TIME_ZONES = [
  'Europe/Kyiv',
  'America/Ciudad_Juarez',
  'America/Coyhaique',
  'Asia/Kolkata',
]
const SUMMER_EVENING = Date.parse('2027-07-01T22:00:00Z')

// The time zone database of an older phone.
jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
  if (NEWER_TIME_ZONES.includes(options?.timeZone)) throw new RangeError('Invalid timezone name!')
  return new DateTimeFormat(locale ?? 'en-US', options)
})

it.each([
  ['Europe/Kyiv', '01:00'],
  ['America/Ciudad_Juarez', '16:00'],
  ['America/Coyhaique', '19:00'],
  ['Asia/Kolkata', '03:30'],
])('calculates the time in %s on a phone that lacks the name', (timeZone, expected) => {
  expect(getTimeOfDay(SUMMER_EVENING, timeZone)).toBe(expected)
})

it('formats a date in a zone whose name the phone lacks', () => {
  expect(formatDate(SUMMER_EVENING, 'Europe/Kyiv')).toBe('Jul 2, 2027')
})

it('accepts such a zone in a form, under its own name', () => {
  expect(timeZoneSchema.parse('Europe/Kyiv')).toBe('Europe/Kyiv')
})

it('falls back to the device’s zone for a zone without an equivalent', () => {
  expect(getTimeOfDay(SUMMER_EVENING, 'Europe/Future_City')).toBe('22:00')
})
