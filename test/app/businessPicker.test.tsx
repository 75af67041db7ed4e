import { randomUUID } from 'node:crypto'
import { screen, waitFor } from '@testing-library/react-native'
import { insertStoredRecords, listStoredRecords } from '@dev/client/database'
import { fetchLocal } from '@dev/client/fetchLocal'
import { conversationCollection } from '@domain/chat/records'
import { businessCollection } from '@domain/core/tenancy/business'
import { inviteCollection } from '@domain/staff/records'
import { createTestInvite, waitForAuthLink } from '../support/accounts'
import { createTestBusiness, createTestUser } from '../support/builders'
import { pressAlertButton, fillField, pressControl } from '../support/interactions'
import { launchApp, launchIntoBusiness } from '../support/TestPhone'

async function fillNewBusiness() {
  await pressControl('Create a business')
  await fillField('Business name', 'Corner Shop')
  await fillField('Sender address 1', 'Help@Corner.example')
}

/** Lets the next command reach the server, and fails it on the phone as a network error. */
function dropNextCommandResponse() {
  const { fetch } = globalThis
  const spy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, request) => {
    const response = await fetch(url, request)
    if (!String(url).endsWith('/runCommand')) return response
    spy.mockRestore()
    throw new TypeError('Network request failed')
  })
}

it('creates a business with the phone’s region, and opens it', async () => {
  const user = await createTestUser()
  await launchApp(user)

  await fillNewBusiness()
  await pressControl('Add another address')
  await fillField('Sender address 2', 'hello@corner.example')
  await pressControl('Create')

  await screen.findByLabelText('Corner Shop, switch business')
  expect(await listStoredRecords(businessCollection, { ownerId: user.id })).toMatchObject([
    {
      currency: 'USD',
      timeZone: 'America/New_York',
      country: 'US',
      senderAddresses: ['help@corner.example', 'hello@corner.example'],
      ticketAddresses: ['help@corner.example'],
    },
  ])
})

it('creates one business when the first response is lost', async () => {
  const { owner } = await createTestBusiness()
  await launchIntoBusiness(owner)
  await pressControl('Test Shop, switch business')
  await fillNewBusiness()
  dropNextCommandResponse()

  await pressControl('Create')
  await screen.findByText(/^No connection\./)
  await pressControl('Create')

  await screen.findByLabelText('Corner Shop, switch business')
  const fields = { ownerId: owner.id, name: 'Corner Shop' }
  expect(await listStoredRecords(businessCollection, fields)).toHaveLength(1)
})

it('lists several businesses with role and unread count', async () => {
  const { owner } = await createTestBusiness()
  const { id: businessId } = await createTestBusiness({ owner, name: 'Second Shop' })
  const chat = { businessId, kind: 'member', participantIds: [], lastMessageAt: 0, unreadCount: 4 }
  await insertStoredRecords(conversationCollection, [{ ...chat, id: randomUUID() }])

  await launchApp(owner)

  const card = { name: 'Second Shop', value: { text: 'Owner, 1 unread' } }
  expect(await screen.findByRole('button', card)).toBeOnTheScreen()
})

it('goes back when the open business is chosen', async () => {
  await launchIntoBusiness((await createTestBusiness()).owner)
  await pressControl('Test Shop, switch business')

  await pressControl('Test Shop')

  expect(await screen.findByLabelText('Test Shop, switch business')).toBeOnTheScreen()
})

it('shows an invite once the address is verified, and opens the business on acceptance', async () => {
  const user = await createTestUser({ isEmailVerified: false })
  await createTestInvite(await createTestBusiness(), user.email)
  await launchApp(user)

  await pressControl('Resend link')
  await fetchLocal(await waitForAuthLink(user.email, 'VERIFY_EMAIL'))
  await pressControl('Check again')
  await pressControl('Accept invite to Test Shop')

  expect(await screen.findByLabelText('Test Shop, switch business')).toBeOnTheScreen()
})

it('shows an invite after the address was verified while the app was closed', async () => {
  const user = await createTestUser({ isEmailVerified: false })
  await createTestInvite(await createTestBusiness(), user.email)
  const phone = await launchApp(user)
  await pressControl('Resend link')
  const link = await waitForAuthLink(user.email, 'VERIFY_EMAIL')

  await phone.quit()
  await fetchLocal(link)
  await phone.launch()

  expect(await screen.findByText('Olive Owner invited you to the team')).toBeOnTheScreen()
})

it('declines an invite', async () => {
  const user = await createTestUser()
  await createTestInvite(await createTestBusiness(), user.email)
  await launchApp(user)

  await pressControl('Decline invite to Test Shop')
  await pressAlertButton('Decline')

  await waitFor(async () =>
    expect(await listStoredRecords(inviteCollection, { email: user.email })).toEqual([]),
  )
})
