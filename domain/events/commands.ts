import { z } from 'zod'
import { defineCommand, type Command } from '@domain/core/commands/command'
import { previousValuesSchema, requireUnchangedFields } from '@domain/core/commands/expectations'
import { Refusal } from '@domain/core/refusal'
import { businessCollection } from '@domain/core/tenancy/business'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import { createLineSchema, MAX_NAME_LENGTH, MAX_SUBJECT_LENGTH } from '@domain/core/values/text'
import { formatDateTime } from '@domain/core/values/timeFormat'
import { MAX_MEMBERSHIP_COUNT } from '@domain/staff/queries'
import { listStaffReferences, requireStaff } from '@domain/staff/staffReferences'
import { findPeriodError, type EventPeriod } from './eventPeriod'
import { eventCollection } from './records'

const YEAR_RANGE_MESSAGE = 'Choose a date between 2000 and 2199'

const eventTimeSchema = z
  .int()
  .gte(Date.UTC(2000, 0), YEAR_RANGE_MESSAGE)
  .lt(Date.UTC(2200, 0), YEAR_RANGE_MESSAGE)

export const eventFieldsSchema = z.object({
  title: createLineSchema(MAX_NAME_LENGTH, 'Enter a title'),
  start: eventTimeSchema,
  end: eventTimeSchema,
  attendeeIds: z
    .array(idSchema)
    .max(MAX_MEMBERSHIP_COUNT, `Choose at most ${MAX_MEMBERSHIP_COUNT} attendees`)
    .overwrite((userIds) => [...new Set(userIds)]),
  location: createLineSchema(MAX_SUBJECT_LENGTH)
    .transform((location) => location || null)
    .nullish(),
})

function requireValidPeriod(period: EventPeriod): void {
  const message = findPeriodError(period)
  if (message) throw new Refusal('invalid-argument', message)
}

export const createEvent = defineCommand({
  type: 'createEvent',
  permission: 'editRecords',
  payloadSchema: eventFieldsSchema.extend({ eventId: newIdSchema }),
  describe: ({ title }) => ({ title: 'Add event', text: title }),
  listTargets: ({ eventId }) => [[eventCollection, eventId]],
  listReads: ({ attendeeIds }, businessId) => listStaffReferences(businessId, attendeeIds),
  apply({ eventId, ...fields }, { records }) {
    requireValidPeriod(fields)
    requireStaff(records, fields.attendeeIds)
    records.create(eventCollection, eventId, fields)
  },
})

export const updateEvent = defineCommand({
  type: 'updateEvent',
  permission: 'editRecords',
  payloadSchema: z.object({
    eventId: idSchema,
    changes: eventFieldsSchema.partial(),
    previous: previousValuesSchema,
  }),
  describe: ({ changes }) => ({
    title: 'Edit event',
    text: changes.title ?? changes.location ?? undefined,
  }),
  listTargets: ({ eventId }) => [[eventCollection, eventId]],
  listReads: ({ changes }, businessId) => [
    [businessCollection, businessId],
    ...listStaffReferences(businessId, changes.attendeeIds ?? []),
  ],
  apply({ eventId, changes, previous }, { records }) {
    const event = records.get(eventCollection, eventId)
    const { timeZone } = records.getBusiness()
    requireUnchangedFields(event, { changes, previous }, () => ({
      title: { label: 'Title', text: event.title },
      start: { label: 'Starts', text: formatDateTime(event.start, timeZone) },
      end: { label: 'Ends', text: formatDateTime(event.end, timeZone) },
      attendeeIds: { label: 'Attendees', text: '', userIds: event.attendeeIds },
      location: { label: 'Location', text: event.location ?? '' },
    }))
    const { start = event.start, end = event.end, attendeeIds = [] } = changes
    requireValidPeriod({ start, end })
    // An attendee who has since left the team may stay on the event.
    const addedAttendeeIds = attendeeIds.filter((userId) => !event.attendeeIds.includes(userId))
    requireStaff(records, addedAttendeeIds)
    records.update(eventCollection, eventId, changes)
  },
})

export const deleteEvent = defineCommand({
  type: 'deleteEvent',
  permission: 'editRecords',
  payloadSchema: z.object({ eventId: idSchema }),
  describe: () => ({ title: 'Delete event' }),
  listTargets: ({ eventId }) => [[eventCollection, eventId]],
  apply({ eventId }, { records }) {
    records.delete(eventCollection, eventId)
  },
})

export const eventCommands: Command[] = [createEvent, updateEvent, deleteEvent]
