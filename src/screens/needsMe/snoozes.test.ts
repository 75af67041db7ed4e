import { listSnoozeOptions } from './snoozes'

it.each([
  ['2027-01-08T00:48', '2027-01-08T09:00'],
  ['2027-01-08T04:59', '2027-01-08T09:00'],
  ['2027-01-08T05:00', '2027-01-09T09:00'],
  ['2027-01-31T23:30', '2027-02-01T09:00'],
])('at %s, snoozes "Until tomorrow" to %s', (now, expectedTime) => {
  const option = listSnoozeOptions(Date.parse(now)).find(({ label }) => label === 'Until tomorrow')

  expect(option.value).toBe(Date.parse(expectedTime))
})
