import { randomUUID } from 'node:crypto'
import { screen, waitFor } from '@testing-library/react-native'
import { insertStoredRecords } from '@dev/client/database'
import { eventCollection } from '@domain/events/records'
import { createTestBusiness } from '../support/builders'
import { createTestEvent, getTimeInMonth } from '../support/events'
import { openSection, pressControl } from '../support/interactions'
import { getRelativeDay } from '../support/tasks'
import { launchIntoBusiness } from '../support/TestPhone'

async function openCalendar(business) {
  await launchIntoBusiness(business.owner)
  await openSection('Work', 'Events')
}

function waitForMarkedDays(expectedDays) {
  return waitFor(() => {
    const cells = screen.queryAllByLabelText(/has events$/)
    const days = cells.map((cell) => Number(/\d+/.exec(cell.props.accessibilityLabel)))
    expect(days).toEqual(expectedDays)
  })
}

it('shows an event across the end of a month in both months', async () => {
  const business = await createTestBusiness()
  const start = getTimeInMonth(0, 18)
  await createTestEvent(business, { start, end: getTimeInMonth(2, 9) })
  await openCalendar(business)

  await waitForMarkedDays([1, 2])
  await pressControl('Previous month')
  await waitForMarkedDays([new Date(start).getUTCDate()])
  await pressControl(/has events$/)

  expect(await screen.findByText('From 6:00 PM · Day 1 of 3')).toBeOnTheScreen()
})

it('does not show an event that ends at midnight on the next day', async () => {
  const business = await createTestBusiness()
  await createTestEvent(business, { start: getTimeInMonth(10, 20), end: getTimeInMonth(11, 0) })
  await openCalendar(business)

  await waitForMarkedDays([10])
  await pressControl(/day, \w+ 11\b/)

  expect(await screen.findByText('No events on this day')).toBeOnTheScreen()
})

it('finds the events that follow the first page of a month', async () => {
  const business = await createTestBusiness()
  const fields = { businessId: business.id, title: 'Interview', attendeeIds: [] }
  const period = { start: getTimeInMonth(2, 9), end: getTimeInMonth(2, 10) }
  const events = Array.from({ length: 61 }, () => ({ id: randomUUID(), ...fields, ...period }))
  await insertStoredRecords(eventCollection, events)
  await createTestEvent(business, { title: 'Breakfast', start: getTimeInMonth(27, 8) })
  await createTestEvent(business, { title: 'Late shift', start: getTimeInMonth(27, 23) })
  await openCalendar(business)

  await waitForMarkedDays([2, 27])
  await pressControl(/day, \w+ 27\b/)

  expect(await screen.findByText('Breakfast')).toBeOnTheScreen()
  expect(screen.getByText('Late shift')).toBeOnTheScreen()
})

it('shows times in the business’s time zone and says so', async () => {
  const business = await createTestBusiness({ timeZone: 'Asia/Tokyo' })
  const start = Date.parse(`${getRelativeDay(business, 0)}T07:00+09:00`)
  await createTestEvent(business, { start })
  await openCalendar(business)

  expect(await screen.findByText('7:00 AM – 8:00 AM')).toBeOnTheScreen()
  expect(screen.getByText('Times are in Tokyo time')).toBeOnTheScreen()
})
