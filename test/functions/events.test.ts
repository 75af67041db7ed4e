import { runCommand } from '@dev/client/callables'
import { readStoredRecord } from '@dev/client/database'
import { DAY_MS, HOUR_MS } from '@domain/core/values/time'
import { eventCollection } from '@domain/events/records'
import { createTestBusiness } from '../support/builders'
import { createTestEvent } from '../support/events'

const START = Date.parse('2027-03-10T09:00Z')

let business

function updateEvent(eventId, changes) {
  return runCommand(business.owner, business.id, 'updateEvent', { eventId, changes })
}

beforeEach(async () => {
  business = await createTestBusiness()
})

it.each([
  ['an end before the start', { end: START - 1 }, 'The event cannot end before it starts.'],
  ['more than 366 days', { end: START + 367 * DAY_MS }, 'An event can last at most 366 days.'],
  ['an attendee who is not staff', { attendeeIds: ['unknown-user'] }, 'no longer on the team'],
])('refuses %s', async (_, overrides, expectedMessage) => {
  await expect(createTestEvent(business, { start: START, ...overrides })).rejects.toThrow(
    expectedMessage,
  )
})

it('refuses one of two concurrent edits that together would end before the start', async () => {
  const eventId = await createTestEvent(business, { start: START, end: START + 4 * HOUR_MS })

  const results = await Promise.allSettled([
    updateEvent(eventId, { start: START + 3 * HOUR_MS }),
    updateEvent(eventId, { end: START + HOUR_MS }),
  ])

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected'])
})

it.each([
  ['keeps the location if the update leaves it out', { title: 'Review' }, 'Studio'],
  ['stores a blank location as null', { location: ' ' }, null],
])('%s', async (_, changes, expectedLocation) => {
  const eventId = await createTestEvent(business, { location: 'Studio' })

  await updateEvent(eventId, changes)

  expect((await readStoredRecord(eventCollection, eventId)).location).toBe(expectedLocation)
})
