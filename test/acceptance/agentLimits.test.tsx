import { screen } from '@testing-library/react-native'
import { runCommand } from '@dev/client/callables'
import { readStoredRecord } from '@dev/client/database'
import { memberCollection } from '@domain/members/records'
import { createTestAgent, createTestBusiness } from '../support/builders'
import { openSection, pressControl } from '../support/interactions'
import { createTestMember } from '../support/members'
import { launchIntoBusiness } from '../support/TestPhone'

let business
let agent
let member

beforeEach(async () => {
  business = await createTestBusiness()
  agent = await createTestAgent(business)
  member = await createTestMember(business)
})

it('shows an agent no Delete option on a member', async () => {
  await launchIntoBusiness(agent)
  await openSection('Members')

  await pressControl(member.name)

  expect(await screen.findByRole('button', { name: 'Edit member' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /delete/i })).toBeNull()
})

it('shows an agent no import or export', async () => {
  await launchIntoBusiness(agent)

  await openSection('Members')

  expect(await screen.findByRole('button', { name: member.name })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Import or export' })).toBeNull()
})

it('refuses an agent’s deletion of a member on the server', async () => {
  const deletion = runCommand(agent, business.id, 'deleteMember', { memberId: member.id })

  await expect(deletion).rejects.toMatchObject({ code: 'permission-denied' })
  expect(await readStoredRecord(memberCollection, member.id)).toEqual(member)
})
