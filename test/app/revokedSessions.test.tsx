import { screen, waitFor } from '@testing-library/react-native'
import { runAction, runCommand } from '@dev/client/callables'
import { listStoredRecords } from '@dev/client/database'
import { signInUser } from '@dev/client/users'
import { TEST_PASSWORD } from '@dev/testLogins'
import { deviceTokenCollection } from '@domain/push/records'
import { waitForNextSecond } from '../support/accounts'
import { createTestAgent, createTestBusiness } from '../support/builders'
import { fillField, openSection, pressControl } from '../support/interactions'
import { registerTestDevice, waitForDeviceToken } from '../support/push'
import { openSetting } from '../support/settings'
import { createTestTask } from '../support/tasks'
import { launchIntoBusiness } from '../support/TestPhone'

let business

beforeEach(async () => {
  business = await createTestBusiness()
})

async function launchWithDraft(user) {
  const phone = await launchIntoBusiness(user)
  await openSection('Work', 'Tasks')
  await pressControl('Add a task')
  await fillField('Title', 'Half a thought')
  phone.pushGateway.deliveredPayloads.push({ type: 'newTicket', businessId: business.id })
  await waitFor(() => expect(countStoredKeys(phone, 'cache')).toBeGreaterThan(0))
  return phone
}

function countStoredKeys({ storage }, namespace) {
  return [...storage.entries.keys()].filter((key) => key.includes(`/${namespace}/`)).length
}

it('signs out a revoked phone, and keeps only its drafts', async () => {
  const phone = await launchWithDraft(business.owner)
  await waitForNextSecond()

  await runAction(await signInUser(business.owner), null, 'signOutOtherDevices', {})

  await screen.findByRole('button', { name: 'Sign in' })
  await waitFor(() => expect(countStoredKeys(phone, 'cache')).toBe(0))
  expect(phone.pushGateway.deliveredPayloads).toEqual([])
  expect(countStoredKeys(phone, 'drafts')).toBe(1)
})

it('erases the drafts and notifications of a lost business', async () => {
  const agent = await createTestAgent(business)
  const phone = await launchWithDraft(agent)

  await runCommand(business.owner, business.id, 'removeStaff', { userId: agent.id })

  await waitFor(() => expect(countStoredKeys(phone, 'drafts')).toBe(0))
  expect(phone.pushGateway.deliveredPayloads).toEqual([])
})

it.each([
  [
    'Change password',
    { 'Current password': TEST_PASSWORD, 'New password': 'a-new-password' },
    'Save new password',
  ],
  ['Sign out other devices', { Password: TEST_PASSWORD }, 'Sign them out'],
])(
  'leaves only this phone with access and pushes after %s',
  async (setting, fields, submitLabel) => {
    const { owner } = business
    await registerTestDevice(owner)
    const token = await waitForDeviceToken(await launchIntoBusiness(owner))
    await waitForNextSecond()

    await openSetting(setting)
    for (const [label, text] of Object.entries(fields)) await fillField(label, text)
    await pressControl(submitLabel)

    await waitFor(async () =>
      expect(await listStoredRecords(deviceTokenCollection, { userId: owner.id })).toMatchObject([
        { token },
      ]),
    )
    await expect(createTestTask(business)).rejects.toMatchObject({ code: 'unauthenticated' })
  },
)
