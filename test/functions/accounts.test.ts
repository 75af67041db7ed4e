import { randomUUID } from 'node:crypto'
import { runAction } from '@dev/client/callables'
import {
  insertStoredRecords,
  listStoredRecords,
  readStoredRecord,
  updateStoredRecord,
} from '@dev/client/database'
import { signInUser } from '@dev/client/users'
import { waitUntil } from '@dev/waitUntil'
import { userCollection } from '@domain/accounts/records'
import { membershipCollection } from '@domain/core/tenancy/membership'
import { MINUTE_MS } from '@domain/core/values/time'
import { deviceTokenCollection } from '@domain/push/records'
import { deleteAccountHandler } from '@functions/accounts/deleteAccount'
import { readStoredMembership } from '../support/accounts'
import { createTestAgent, createTestBusiness } from '../support/builders'

it('copies a new profile name to each membership', async () => {
  const { owner } = await createTestBusiness()
  await createTestBusiness({ owner })

  await updateStoredRecord(userCollection, owner.id, { displayName: 'Olive Newname' })

  const fields = { userId: owner.id, displayName: 'Olive Newname' }
  await waitUntil(async () => (await listStoredRecords(membershipCollection, fields)).length === 2)
  expect(await listStoredRecords(membershipCollection, { userId: owner.id })).toMatchObject([
    { displayName: 'Olive Newname' },
    { displayName: 'Olive Newname' },
  ])
})

it('deletes an agent’s sign-in, profile, membership and device tokens', async () => {
  const business = await createTestBusiness()
  const agent = await createTestAgent(business)
  await insertStoredRecords(deviceTokenCollection, [
    { id: `phone_${agent.id}`, userId: agent.id, token: randomUUID(), platform: 'ios' },
  ])

  await runAction(agent, null, 'deleteAccount', {})

  await expect(signInUser(agent)).rejects.toThrow('EMAIL_NOT_FOUND')
  expect(await readStoredRecord(userCollection, agent.id)).toBeUndefined()
  expect(await readStoredMembership(business, agent)).toBeUndefined()
  expect(await listStoredRecords(deviceTokenCollection, { userId: agent.id })).toEqual([])
})

it('refuses to delete an owner’s account, and keeps their other memberships', async () => {
  const employer = await createTestBusiness()
  const user = await createTestAgent(employer)
  await createTestBusiness({ owner: user })

  await expect(runAction(user, null, 'deleteAccount', {})).rejects.toThrow(
    'You still own a business.',
  )
  expect((await readStoredMembership(employer, user)).role).toBe('agent')
})

it('refuses to delete an account whose password was entered six minutes ago', async () => {
  const caller = { userId: 'user', authenticatedAt: Date.now() - 6 * MINUTE_MS }

  await expect(deleteAccountHandler.handle({}, { caller, server: {} })).rejects.toThrow(
    'Enter your password again to delete your account.',
  )
})
