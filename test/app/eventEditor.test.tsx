import { screen, waitFor } from '@testing-library/react-native'
import { listStoredRecords } from '@dev/client/database'
import { eventCollection } from '@domain/events/records'
import { createTestAgent, createTestBusiness } from '../support/builders'
import { createTestEvent, getTimeToday } from '../support/events'
import {
  pressAlertButton,
  fillField,
  openSection,
  pickDate,
  pressControl,
} from '../support/interactions'
import { runOwnerCommand } from '../support/mail'
import { launchIntoBusiness } from '../support/TestPhone'

const CALENDAR_SWITCH = 'Add to my phone’s calendar'

let business
let phone

function expectStoredEvents(expectedEvents) {
  return waitFor(async () => {
    const events = await listStoredRecords(eventCollection, { businessId: business.id })
    expect(events).toMatchObject(expectedEvents)
  })
}

function expectCalendarEntries(expectedEntries) {
  return waitFor(() => expect(phone.deviceCalendar.listEntries()).toMatchObject(expectedEntries))
}

async function openEventWithCalendarEntry() {
  const eventId = await createTestEvent(business)
  await pressControl('Planning')
  await pressControl(CALENDAR_SWITCH, 'switch')
  await pressControl('Save')
  await expectCalendarEntries([{ title: 'Planning' }])
  await pressControl('Planning')
  await screen.findByRole('switch', { name: CALENDAR_SWITCH, checked: true })
  return eventId
}

beforeEach(async () => {
  business = await createTestBusiness()
  phone = await launchIntoBusiness(business.owner)
  await openSection('Work', 'Events')
})

it('creates an event offline, with attendees and a location', async () => {
  const agent = await createTestAgent(business)
  await pressControl('Add an event')
  await pressControl('Attendees')
  await pressControl('Adam Agent', 'checkbox')
  await pressControl('Close')

  await phone.goOffline()
  await fillField('Title', 'Photo shoot')
  await fillField('Location', 'Studio')
  await pressControl('Save')
  await screen.findByRole('button', { name: 'Photo shoot' })
  await phone.goOnline()

  await expectStoredEvents([
    { title: 'Photo shoot', location: 'Studio', attendeeIds: [business.owner.id, agent.id] },
  ])
})

it('refuses an end before the start', async () => {
  await createTestEvent(business)
  await pressControl('Planning')

  await pickDate('End time', new Date(getTimeToday(9)))

  expect(await screen.findByText('The event cannot end before it starts.')).toBeOnTheScreen()
})

it('updates the phone’s calendar entry when the event is saved again', async () => {
  await openEventWithCalendarEntry()

  await fillField('Title', 'Review')
  await pressControl('Save')

  await expectCalendarEntries([{ title: 'Review' }])
})

it('deletes an event together with its calendar entry', async () => {
  await openEventWithCalendarEntry()

  await pressControl('Delete event')
  await pressAlertButton('Delete')

  await expectStoredEvents([])
  await expectCalendarEntries([])
})

it.each([
  ['updateEvent', { changes: { title: 'Review' } }, [{ title: 'Review' }]],
  ['deleteEvent', {}, []],
])(
  'applies another phone’s %s to the calendar entry at the next start',
  async (type, fields, expectedEntries) => {
    const eventId = await openEventWithCalendarEntry()
    await runOwnerCommand(business, type, { eventId, ...fields })

    await phone.restart()

    await expectCalendarEntries(expectedEntries)
  },
)

it('explains a denied calendar permission', async () => {
  phone.deviceCalendar.isPermissionGranted = false
  await pressControl('New event')

  await pressControl(CALENDAR_SWITCH, 'switch')

  expect(await screen.findByText(/not allowed to use your calendar/)).toBeOnTheScreen()
  expect(screen.getByRole('switch', { name: CALENDAR_SWITCH })).not.toBeChecked()
})
