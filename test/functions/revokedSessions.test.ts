import { randomUUID } from 'node:crypto'
import { runSchedule } from '@dev/backend/schedules'
import { runAction, runCommand } from '@dev/client/callables'
import { listStoredRecords, readStoredRecord } from '@dev/client/database'
import { callAuthEmulator, signInUser } from '@dev/client/users'
import { TEST_PASSWORD } from '@dev/testLogins'
import { userCollection } from '@domain/accounts/records'
import { deviceTokenCollection } from '@domain/push/records'
import { waitForAuthLink, waitForNextSecond } from '../support/accounts'
import { uploadTestFile } from '../support/attachments'
import { createTestBusiness, createTestUser } from '../support/builders'
import { registerTestDevice } from '../support/push'

const REVOKED = { code: 'unauthenticated', details: { isRevoked: true } }

async function resetPasswordByMail({ email }) {
  await callAuthEmulator('sendOobCode', { requestType: 'PASSWORD_RESET', email })
  const oobCode = new URL(await waitForAuthLink(email, 'PASSWORD_RESET')).searchParams.get(
    'oobCode',
  )
  await callAuthEmulator('resetPassword', { oobCode, newPassword: TEST_PASSWORD })
}

function createTask(user, business) {
  return runCommand(user, business.id, 'createTask', {
    taskId: randomUUID(),
    title: 'Pack',
    status: 'todo',
  })
}

describe.each([
  [
    'Sign out other devices',
    async (user) => runAction(await signInUser(user), null, 'signOutOtherDevices', {}),
  ],
  [
    'a reset by mail and a sign-in',
    async (user) => {
      await resetPasswordByMail(user)
      await runAction(await signInUser(user), null, 'syncSessions', {})
    },
  ],
  [
    'a reset by mail alone',
    async (user) => {
      await resetPasswordByMail(user)
      await runSchedule('syncRevokedSessions')
    },
  ],
])('after %s', (_, revokeSessions) => {
  let business

  beforeAll(async () => {
    business = await createTestBusiness()
    await registerTestDevice(business.owner)
    // A revocation within a second of the account's creation does not count.
    await waitForNextSecond().then(waitForNextSecond)
    await revokeSessions(business.owner)
  })

  it('refuses a command of the old session', async () => {
    await expect(createTask(business.owner, business)).rejects.toMatchObject(REVOKED)
  })

  it('refuses an upload of the old session', async () => {
    expect((await uploadTestFile(business.owner, business.id)).status).toBe(401)
  })

  it('has deleted the old device token', async () => {
    expect(await listStoredRecords(deviceTokenCollection, { userId: business.owner.id })).toEqual(
      [],
    )
  })

  it('accepts a command of a new session', async () => {
    const { records } = await createTask(await signInUser(business.owner), business)

    expect(records).toHaveLength(1)
  })
})

it('keeps the other device’s token at an ordinary sign-in', async () => {
  const user = await createTestUser()
  await registerTestDevice(user)
  await waitForNextSecond()

  await runAction(await signInUser(user), null, 'syncSessions', {})

  expect(await listStoredRecords(deviceTokenCollection, { userId: user.id })).toHaveLength(1)
})

it('lets a deleted account’s session create neither a business nor its profile', async () => {
  const user = await createTestUser()
  await runAction(user, null, 'deleteAccount', {})

  await expect(createTestBusiness({ owner: user })).rejects.toMatchObject(REVOKED)
  expect(await readStoredRecord(userCollection, user.id)).toBeUndefined()
})
