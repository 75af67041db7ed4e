import { screen } from '@testing-library/react-native'
import { waitUntil } from '@dev/waitUntil'
import { createTestBusiness } from '../support/builders'
import { waitForDeviceToken, waitForPush } from '../support/push'
import { launchIntoBusiness } from '../support/TestPhone'
import { createTestTicket, deliverCustomerReply, readTicket } from '../support/tickets'
import { chooseProperty, openTicket } from '../support/ticketScreens'

it('reopens a resolved ticket and sends a push when the customer replies', async () => {
  const business = await createTestBusiness()
  const ticket = await createTestTicket(business)
  const token = await waitForDeviceToken(await launchIntoBusiness(business.owner))
  await openTicket()
  await chooseProperty('Status', 'Resolved')
  await waitUntil(async () => (await readTicket(ticket.id)).status === 'resolved')

  await deliverCustomerReply(business, ticket, { text: 'It broke again.' })

  await screen.findByRole('button', { name: 'Status', value: { text: 'Open' } })
  expect((await waitForPush(token, 'customerReply')).payload).toEqual({
    type: 'customerReply',
    businessId: business.id,
    refId: ticket.id,
  })
})
