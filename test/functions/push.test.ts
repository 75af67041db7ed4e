import { randomUUID } from 'node:crypto'
import { getEmulatedFunctionsOrigin } from '@dev/addresses'
import { runCommand } from '@dev/client/callables'
import { insertStoredRecords, listStoredRecords } from '@dev/client/database'
import { fetchLocal } from '@dev/client/fetchLocal'
import { waitUntil } from '@dev/waitUntil'
import { getTimeOfDay, HOUR_MS } from '@domain/core/values/time'
import { deviceTokenCollection, notificationPrefCollection } from '@domain/push/records'
import { createTestAgent, createTestBusiness } from '../support/builders'
import { createTestOrder } from '../support/orders'
import { listPushesAfterJobs, registerTestDevice } from '../support/push'

let business
let agent
let ownerToken
let agentToken

beforeEach(async () => {
  business = await createTestBusiness()
  agent = await createTestAgent(business)
  ownerToken = await registerTestDevice(business.owner)
  agentToken = await registerTestDevice(agent)
})

async function listPushTypes() {
  const listTypes = async (token) =>
    (await listPushesAfterJobs(business.id, token)).map(({ payload }) => payload.type)
  return { owner: await listTypes(ownerToken), agent: await listTypes(agentToken) }
}

function receivePaidOrder() {
  return createTestOrder(business, { paymentStatus: 'paid' })
}

function saveAgentPref(fields, businessId = business.id) {
  const pref = { id: `${businessId}_${agent.id}`, businessId, userId: agent.id, ...fields }
  return insertStoredRecords(notificationPrefCollection, [pref])
}

it('sends all staff one push', async () => {
  await receivePaidOrder()

  expect(await listPushTypes()).toEqual({ owner: ['paidOrder'], agent: ['paidOrder'] })
})

it('identifies the record in the payload of a push', async () => {
  const orderId = await receivePaidOrder()

  const [{ payload }] = await listPushesAfterJobs(business.id, agentToken)
  expect(payload).toEqual({ type: 'paidOrder', businessId: business.id, refId: orderId })
})

it('does not notify the person who acted', async () => {
  const task = { taskId: randomUUID(), title: 'Call back', status: 'todo', assigneeId: agent.id }

  await runCommand(agent, business.id, 'createTask', task)

  expect(await listPushTypes()).toEqual({ owner: [], agent: [] })
})

it('applies a preference to its own user only', async () => {
  await saveAgentPref({ paidOrder: false })

  await receivePaidOrder()

  expect(await listPushTypes()).toEqual({ owner: ['paidOrder'], agent: [] })
})

it('applies a preference to its own business only', async () => {
  await saveAgentPref({ paidOrder: false }, randomUUID())

  await receivePaidOrder()

  expect((await listPushTypes()).agent).toEqual(['paidOrder'])
})

it('sends nothing during quiet hours in the user’s own time zone', async () => {
  const timeZone = 'Asia/Tokyo'
  const [from, to] = [-HOUR_MS, HOUR_MS].map((offset) =>
    getTimeOfDay(Date.now() + offset, timeZone),
  )
  await saveAgentPref({ quietHours: { from, to, timeZone } })

  await receivePaidOrder()

  expect(await listPushTypes()).toEqual({ owner: ['paidOrder'], agent: [] })
})

it('sends nothing to a removed agent', async () => {
  await runCommand(business.owner, business.id, 'removeStaff', { userId: agent.id })

  await receivePaidOrder()

  expect(await listPushTypes()).toEqual({ owner: ['paidOrder'], agent: [] })
})

it('removes an unregistered token', async () => {
  await registerTestDevice(agent, `dead-${randomUUID()}`)

  await receivePaidOrder()
  await listPushTypes()

  expect(await listStoredRecords(deviceTokenCollection, { userId: agent.id })).toMatchObject([
    { token: agentToken },
  ])
})

it('takes a token from its previous user when another user saves it', async () => {
  const listRegistrations = () => listStoredRecords(deviceTokenCollection, { token: ownerToken })

  await registerTestDevice(agent, ownerToken)
  await waitUntil(async () => (await listRegistrations()).length === 1)

  expect(await listRegistrations()).toMatchObject([{ userId: agent.id }])
})

it('revokes no registration without its token', async () => {
  const [{ id }] = await listStoredRecords(deviceTokenCollection, { token: ownerToken })

  await fetchLocal(`${getEmulatedFunctionsOrigin()}/revokeDeviceToken`, {
    method: 'POST',
    body: JSON.stringify({ id, token: agentToken }),
  })

  expect(await listStoredRecords(deviceTokenCollection, { token: ownerToken })).toHaveLength(1)
})
