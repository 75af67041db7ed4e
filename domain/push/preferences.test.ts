import { isPushAllowed } from './preferences'

function createPref(from, to, timeZone) {
  return { chat: true, quietHours: { from, to, timeZone } }
}

it.each([
  ['22:00', '07:00', 'UTC', '2027-01-07T21:59Z', true],
  ['22:00', '07:00', 'UTC', '2027-01-07T22:00Z', false],
  ['22:00', '07:00', 'UTC', '2027-01-08T00:10Z', false],
  ['22:00', '07:00', 'UTC', '2027-01-08T07:00Z', true],
  ['12:00', '13:00', 'UTC', '2027-01-08T12:30Z', false],
  ['12:00', '13:00', 'UTC', '2027-01-08T23:00Z', true],
  ['22:00', '07:00', 'Asia/Tokyo', '2027-01-07T14:00Z', false],
  ['22:00', '07:00', 'Europe/Berlin', '2027-01-07T20:30Z', true],
  ['22:00', '07:00', 'Europe/Berlin', '2027-07-07T20:30Z', false],
  ['22:00', '07:00', 'Not/AZone', '2027-01-07T23:00Z', true],
])(
  'with quiet hours %s to %s in %s, a push at %s is allowed: %s',
  (from, to, zone, time, expected) => {
    expect(isPushAllowed(createPref(from, to, zone), 'chat', Date.parse(time))).toBe(expected)
  },
)

it('allows every push without saved preferences', () => {
  expect(isPushAllowed(undefined, 'paidOrder', 0)).toBe(true)
})
