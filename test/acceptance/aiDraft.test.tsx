import { screen } from '@testing-library/react-native'
import { listStoredRecords } from '@dev/client/database'
import { deliverWebhook } from '@dev/client/webhooks'
import { ticketMessageCollection } from '@domain/tickets/records'
import { createAiBusiness, scriptAiResponse } from '../support/ai'
import { createTestEmail } from '../support/builders'
import { fillField, openSection, pressControl } from '../support/interactions'
import { listCaughtMail, waitForMail } from '../support/mailCatcher'
import { launchIntoBusiness } from '../support/TestPhone'

it('puts an editable draft into the composer, and sends nothing before Send', async () => {
  const business = await createAiBusiness()
  const email = createTestEmail()
  const event = {
    type: 'ticket',
    id: '1',
    customer: { email },
    subject: 'Broken mug',
    body: 'Help',
  }
  await deliverWebhook(business.id, 'storefront', event)
  await scriptAiResponse(business, { content: 'Sorry about the mug.' })
  await launchIntoBusiness(business.owner)
  await openSection('Support', 'Tickets')
  await pressControl('Ticket #1: Broken mug')

  await pressControl('Draft with AI')
  await pressControl('Use in reply')

  expect(await screen.findByDisplayValue('Sorry about the mug.')).toHaveAccessibleName('Message')
  expect(
    await listStoredRecords(ticketMessageCollection, { businessId: business.id, direction: 'out' }),
  ).toEqual([])
  expect(await listCaughtMail(email)).toEqual([])

  await fillField('Message', 'Sorry about the mug. A new one ships today.')
  await pressControl('Send')

  expect((await waitForMail(email)).text).toContain('Sorry about the mug. A new one ships today.')
})
