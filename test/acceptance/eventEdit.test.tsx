import { act, screen } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'
import { readStoredRecord } from '@dev/client/database'
import { waitUntil } from '@dev/waitUntil'
import { eventCollection } from '@domain/events/records'
import { createTestAgent, createTestBusiness } from '../support/builders'
import { createTestEvent, getTimeToday } from '../support/events'
import { openSection, pickDate, pressControl } from '../support/interactions'
import { launchIntoBusiness } from '../support/TestPhone'

it('shows an event’s new time to other staff after a refresh', async () => {
  const business = await createTestBusiness()
  const agent = await createTestAgent(business)
  const eventId = await createTestEvent(business, { start: getTimeToday(10) })
  const agentPhone = await launchIntoBusiness(agent)
  await openSection('Work', 'Events')
  await screen.findByText('10:00 AM – 11:00 AM')
  await agentPhone.quit()

  const ownerPhone = await launchIntoBusiness(business.owner)
  const newStart = getTimeToday(15)
  await openSection('Work', 'Events')
  await pressControl('Planning')
  await pickDate('Start time', new Date(newStart))
  await pressControl('Save')
  await waitUntil(async () => (await readStoredRecord(eventCollection, eventId)).start === newStart)
  await ownerPhone.quit()

  await agentPhone.launch()
  await openSection('Work', 'Events')
  await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh())

  expect(await screen.findByText('3:00 PM – 4:00 PM')).toBeOnTheScreen()
})
