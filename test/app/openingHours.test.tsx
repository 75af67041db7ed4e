import { screen, waitFor } from '@testing-library/react-native'
import { readStoredRecord } from '@dev/client/database'
import { businessCollection } from '@domain/core/tenancy/business'
import { createTestBusiness } from '../support/builders'
import { fillField, pickDate, pressControl } from '../support/interactions'
import { openSetting } from '../support/settings'
import { launchIntoBusiness } from '../support/TestPhone'

let business

beforeEach(async () => {
  business = await createTestBusiness()
  await launchIntoBusiness(business.owner)
  await openSetting('Opening hours')
})

it('saves the hours and the automatic reply', async () => {
  await pressControl('Send an automatic reply', 'switch')
  await fillField('Message', 'Back soon.')
  await pressControl('Saturday', 'switch')
  await pickDate('Sat until', new Date('2000-01-01T13:30Z'))
  await pressControl('Save')

  await waitFor(async () => {
    const { away } = await readStoredRecord(businessCollection, business.id)
    expect(away).toMatchObject({ isReplyEnabled: true, replyText: 'Back soon.' })
    expect(away.openingHours[5]).toEqual({ isOpen: true, from: '09:00', to: '13:30' })
  })
})

it('asks for the text of the reply', async () => {
  await fillField('Message', ' ')
  await pressControl('Save')

  expect(await screen.findByText('Write the message that customers get')).toBeOnTheScreen()
})
