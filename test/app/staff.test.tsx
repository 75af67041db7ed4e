import { screen, waitFor } from '@testing-library/react-native'
import { runCommand } from '@dev/client/callables'
import { listStoredRecords, readStoredRecord } from '@dev/client/database'
import { savedReplyCollection } from '@domain/savedReplies/records'
import { inviteCollection } from '@domain/staff/records'
import { createTestInvite, readStoredMembership } from '../support/accounts'
import { createTestAgent, createTestBusiness, createTestEmail } from '../support/builders'
import { pressAlertButton, fillField, pressControl } from '../support/interactions'
import { waitForMail } from '../support/mailCatcher'
import { openSetting } from '../support/settings'
import { launchIntoBusiness } from '../support/TestPhone'

let business
let agent

beforeEach(async () => {
  business = await createTestBusiness()
  agent = await createTestAgent(business)
})

async function openStaffAsOwner() {
  await launchIntoBusiness(business.owner)
  await openSetting('Staff')
}

async function submitInvite(email) {
  await pressControl('Invite someone')
  await fillField('Email', email)
  await pressControl('Invite')
}

it('invites someone by mail', async () => {
  const email = createTestEmail()
  await openStaffAsOwner()

  await submitInvite(email)

  expect(await screen.findByRole('button', { name: email })).toBeOnTheScreen()
  expect((await waitForMail(email)).subject).toBe('Join Test Shop on Tilldesk')
})

it('says at the field that someone is already on the team', async () => {
  await openStaffAsOwner()
  await screen.findByText('Adam Agent')

  await submitInvite(agent.email)

  expect(await screen.findByRole('alert')).toHaveTextContent(/is already on the team\.$/)
})

it('revokes an invite', async () => {
  const email = createTestEmail()
  const inviteId = await createTestInvite(business, email)
  await openStaffAsOwner()

  await pressControl(email)
  await pressControl('Revoke invite')
  await pressAlertButton('Revoke')

  await waitFor(async () =>
    expect(await readStoredRecord(inviteCollection, inviteId)).toBeUndefined(),
  )
})

it('removes an agent', async () => {
  await openStaffAsOwner()

  await pressControl('Adam Agent')
  await pressControl('Remove from the team')
  await pressAlertButton('Remove')

  await screen.findByText('Adam Agent has been removed')
  expect(await readStoredMembership(business, agent)).toBeUndefined()
})

it('takes the owner’s controls away after a transfer', async () => {
  await openStaffAsOwner()

  await pressControl('Adam Agent')
  await pressControl('Make owner')
  await pressAlertButton('Transfer')

  await screen.findByText('Adam Agent is now the owner')
  expect(screen.queryByRole('button', { name: 'Invite someone' })).toBeNull()
})

it('lets an agent leave', async () => {
  await launchIntoBusiness(agent)

  await openSetting('Leave business')
  await pressAlertButton('Leave')

  expect(await screen.findByText('No business yet')).toBeOnTheScreen()
})

it('refuses a change that an agent queued before their removal', async () => {
  const phone = await launchIntoBusiness(agent)
  await phone.goOffline()
  await openSetting('Saved replies')
  await pressControl('New saved reply')
  await fillField('Title', 'Goodbye')
  await fillField('Reply', 'Written offline')
  await pressControl('Save')

  await runCommand(business.owner, business.id, 'removeStaff', { userId: agent.id })
  await phone.goOnline()

  await screen.findByText('No business yet')
  expect(await screen.findByText('1 change not saved')).toBeOnTheScreen()
  expect(await listStoredRecords(savedReplyCollection, { businessId: business.id })).toEqual([])
})
