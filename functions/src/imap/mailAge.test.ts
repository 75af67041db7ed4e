import { isOldMessage } from './mailAge'

const CURSOR = { startedAt: Date.UTC(2027, 0, 10), polledAt: Date.UTC(2027, 0, 20) }

function createMessage({ internalDate = '2027-01-20', received = [], date }) {
  const lines = received.map((time) => `Received: from a.example by b.example;\r\n\t${time}\r\n`)
  return {
    internalDate: new Date(internalDate),
    headers: Buffer.from(lines.join('')),
    envelope: { date: date && new Date(date) },
  }
}

it.each([
  ['moved in from before the connection', { internalDate: '2025-12-01' }],
  ['restored with an old Received header', { received: ['Fri, 8 Jan 2027 10:00:00 +0100 (CET)'] }],
  ['restored with only an old Date header', { date: '2025-12-01' }],
])('counts a mail that was %s as old', (_, fields) => {
  expect(isOldMessage(createMessage(fields), CURSOR)).toBe(true)
})

it.each([
  ['has no dates', {}],
  ['has a wrong Date header', { date: '2001-01-01', received: ['20 Jan 2027 10:00:00 +0000'] }],
  ['was long in transit', { received: ['20 Jan 2027 10:00 +0000', '5 Jan 2027 10:00 +0000'] }],
  ['has an unreadable Received header', { received: ['soon'], date: '2027-01-20' }],
  ['was rescued from Junk after a week', { internalDate: '2027-01-13' }],
])('counts a mail that %s as new', (_, fields) => {
  expect(isOldMessage(createMessage(fields), CURSOR)).toBe(false)
})

it('counts a 400-day-old mail as old in an older connection', () => {
  const cursor = { ...CURSOR, startedAt: Date.UTC(2024, 0, 1) }

  expect(isOldMessage(createMessage({ internalDate: '2025-12-16' }), cursor)).toBe(true)
})
