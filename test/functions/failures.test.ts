import { runCommand } from '@dev/client/callables'
import { listStoredRecords, readStoredRecord, updateStoredRecord } from '@dev/client/database'
import { waitUntil } from '@dev/waitUntil'
import { failureCollection } from '@domain/failures/records'
import { inviteCollection } from '@domain/staff/records'
import { createTestInvite } from '../support/accounts'
import { createTestAgent, createTestBusiness } from '../support/builders'
import { registerTestDevice, waitForPush } from '../support/push'
import { TestSmtpServer } from '../support/TestSmtpServer'

const UNKNOWN_ADDRESS = 'nobody@example.com'

const smtpServer = new TestSmtpServer()
let business
let deviceToken
let inviteId
let failure

beforeAll(() => {
  smtpServer.refusedRecipients = [UNKNOWN_ADDRESS]
  return smtpServer.start()
})

afterAll(() => smtpServer.stop())

beforeEach(async () => {
  business = await createTestBusiness()
  deviceToken = await registerTestDevice(business.owner)
  await runCommand(business.owner, business.id, 'saveConnection', smtpServer.settings)
  inviteId = await createTestInvite(business, UNKNOWN_ADDRESS)
  failure = await waitUntil(async () => (await listFailures())[0])
})

function listFailures() {
  return listStoredRecords(failureCollection, { businessId: business.id, refKind: 'invite' })
}

it('marks an invite whose mail was refused', async () => {
  const { deliveryError } = await readStoredRecord(inviteCollection, inviteId)

  expect(deliveryError).toContain('No such user')
})

it('pushes the failure to the owner', async () => {
  const { title } = await waitForPush(deviceToken, 'deliveryFailure')

  expect(title).toContain('The invite to nobody@example.com was not delivered')
})

it('removes the notice when the invite is revoked', async () => {
  await runCommand(business.owner, business.id, 'revokeInvite', { inviteId })

  expect(await listFailures()).toEqual([])
})

it('removes a notice that its recipient dismisses', async () => {
  await runCommand(business.owner, business.id, 'dismissFailure', { failureId: failure.id })

  expect(await listFailures()).toEqual([])
})

it('lets nobody else dismiss a notice', async () => {
  const agent = await createTestAgent(business)

  const dismissal = runCommand(agent, business.id, 'dismissFailure', { failureId: failure.id })

  await expect(dismissal).rejects.toMatchObject({ code: 'permission-denied' })
})

it('gives the owner the notices of an agent who is removed', async () => {
  const { id: userId } = await createTestAgent(business)
  await updateStoredRecord(failureCollection, failure.id, { userId })

  await runCommand(business.owner, business.id, 'removeStaff', { userId })

  const transferred = await waitUntil(async () =>
    (await listFailures()).find((notice) => notice.userId !== userId),
  )
  expect(transferred.userId).toBe(business.owner.id)
})
