import { randomUUID } from 'node:crypto'
import { getDayStart } from '@domain/core/values/dayRange'
import { addDays, getDay, HOUR_MS } from '@domain/core/values/time'
import { runCommand } from '../../client/callables'
import { SAMPLE_CUSTOMERS } from '../sampleBusinesses'
import type { Seeder } from '../seeder'

type SampleEvent = [
  title: string,
  daysFromToday: number,
  startHour: number,
  durationHours: number,
  location?: string,
]

const EVENTS: SampleEvent[] = [
  ['Supplier delivery', -3, 8, 1, 'Loading bay'],
  ['Weekly planning', 0, 9.5, 0.5, 'Studio'],
  ['Show samples to the hotel’s purchasing team', 0, 14, 1.5, SAMPLE_CUSTOMERS.hotel.name],
  ['Product photo shoot', 5, 10, 4, 'Studio'],
  ['Makers’ trade fair', 12, 9, 56, 'Exhibition hall, stand 42'],
  ['Call with the accountant', 20, 11, 1],
]

export const seed: Seeder = async ({ id, owner, agent, details: { timeZone } }) => {
  const today = getDay(Date.now(), timeZone)
  for (const [title, daysFromToday, startHour, durationHours, location] of EVENTS) {
    const start = getDayStart(addDays(today, daysFromToday), timeZone) + startHour * HOUR_MS
    await runCommand(owner, id, 'createEvent', {
      eventId: randomUUID(),
      title,
      start,
      end: start + durationHours * HOUR_MS,
      attendeeIds: [owner.id, agent.id],
      location,
    })
  }
}
