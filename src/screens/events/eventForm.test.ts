import { createDefaultPeriod, createEventEdit, eventFormSchema } from './eventForm'

const VALUES = {
  title: 'Planning',
  period: { start: 1_800_000_000_000, end: 1_800_003_600_000 },
  attendeeIds: [],
  location: '',
}

it.each([
  ['the next full hour today', '2027-03-10', 'Asia/Kolkata', '2027-03-10T18:00+05:30'],
  ['9:00 on another day', '2027-03-12', 'Europe/Berlin', '2027-03-12T09:00+01:00'],
  ['9:00 on a day of 23 hours', '2027-03-28', 'Europe/Berlin', '2027-03-28T09:00+02:00'],
])('starts a new event at %s', (_, day, timeZone, expectedStart) => {
  const now = Date.parse('2027-03-10T12:10Z')
  expect(createDefaultPeriod(day, timeZone, now).start).toBe(Date.parse(expectedStart))
})

it('sends no time with a changed title', () => {
  const values = eventFormSchema.parse({ ...VALUES, title: 'Review' })
  expect(createEventEdit(VALUES, values).changes).toEqual({ title: 'Review' })
})

it('sends the start with a changed end', () => {
  const period = { start: 1_800_000_000_000, end: 1_800_007_200_000 }
  expect(createEventEdit(VALUES, eventFormSchema.parse({ ...VALUES, period })).changes).toEqual(
    period,
  )
})
