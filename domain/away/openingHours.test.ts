import { isOpenAt } from './openingHours'

const CLOSED = { isOpen: false, from: '09:00', to: '17:00' }
const OPENING_HOURS = [
  { isOpen: true, from: '09:00', to: '17:00' },
  CLOSED,
  { isOpen: true, from: '00:00', to: '00:00' },
  CLOSED,
  CLOSED,
  CLOSED,
  { isOpen: true, from: '20:00', to: '02:00' },
]

it.each([
  ['Monday before opening', '2027-01-04T08:59+01:00', false],
  ['Monday at opening', '2027-01-04T09:00+01:00', true],
  ['Monday at closing', '2027-01-04T17:00+01:00', false],
  ['Monday at opening, in summer time', '2027-07-05T07:00Z', true],
  ['a closed Tuesday', '2027-01-05T12:00+01:00', false],
  ['the last minute of a whole open day', '2027-01-06T23:59+01:00', true],
  ['the minute after a whole open day', '2027-01-07T00:00+01:00', false],
  ['Sunday morning, before a period that spans midnight', '2027-01-10T01:00+01:00', false],
  ['Monday morning, within Sunday’s period', '2027-01-11T01:59+01:00', true],
])('tells whether the business is open on %s', (_, time, expectedResult) => {
  expect(isOpenAt(OPENING_HOURS, 'Europe/Berlin', Date.parse(time))).toBe(expectedResult)
})
