import { randomUUID } from 'node:crypto'
import { businessCollection } from '@domain/core/tenancy/business'
import { getMembershipId, membershipCollection } from '@domain/core/tenancy/membership'
import { memberCollection } from '@domain/members/records'
import { orderCollection } from '@domain/orders/records'
import { COMMANDS, findCommand } from '@domain/registry/commands'
import { taskCollection } from '@domain/tasks/records'
import { AREAS } from '@functions/areas'
import { runCommand } from '@functions/core/commands/runCommand'
import { readRecord } from '@functions/core/database/readRecords'
import { runTransaction } from '@functions/core/database/runTransaction'
import { createStorefrontSource } from '@functions/webhooks/storefrontSource'
import { setUpIsolatedServer } from '../support/isolatedServer'
import { buildOrderEvent } from '../support/orders'

const HANDLERS = AREAS.flatMap((area) => area.commandHandlers ?? [])
const STOREFRONT = createStorefrontSource(
  AREAS.flatMap((area) => area.storefrontEventHandlers ?? []),
)

const server = setUpIsolatedServer()

beforeEach(() =>
  runTransaction(server.firestore, 'shop', (transaction) => {
    transaction.create(businessCollection, 'shop', {
      name: 'Shop',
      currency: 'USD',
      timeZone: 'UTC',
      senderAddresses: [],
      ticketAddresses: [],
      ownerId: 'owner',
    })
    for (const role of ['owner', 'agent']) {
      const membership = { userId: role, role, displayName: role }
      transaction.create(membershipCollection, getMembershipId('shop', role), membership)
    }
  }),
)

/** `interleave` runs once, after the command's reads and before its commit. */
function sendAsOwner(type, payload, interleave = async () => undefined) {
  const pause = { command: findCommand(type), handle: jest.fn().mockImplementationOnce(interleave) }
  const registry = { commands: COMMANDS, handlers: [...HANDLERS, pause] }
  const request = { id: randomUUID(), businessId: 'shop', type, payload }
  return runCommand(server, registry, { userId: 'owner' }, request)
}

async function ingestEvent(event) {
  const request = { body: Buffer.from(JSON.stringify(event)) }
  return (await STOREFRONT.ingest(request, server, 'shop')).id
}

function readShopRecord(collection, id) {
  return readRecord(server.firestore, 'shop', collection, id)
}

it('does not assign a task to someone who is removed before the commit', async () => {
  const task = { taskId: 'task', title: 'Pack', status: 'todo', assigneeId: 'agent' }

  const assignment = sendAsOwner('createTask', task, () =>
    sendAsOwner('removeStaff', { userId: 'agent' }),
  )

  await expect(assignment).rejects.toThrow('That person is no longer on the team.')
  expect(await readShopRecord(taskCollection, 'task')).toBeUndefined()
})

it('does not delete a member for an owner who loses that role before the commit', async () => {
  const member = { memberId: 'ana', name: 'Ana', email: 'ana@example.com', tags: [], notes: '' }
  await sendAsOwner('createMember', member)

  const deletion = sendAsOwner('deleteMember', { memberId: 'ana' }, () =>
    sendAsOwner('transferOwnership', { userId: 'agent' }),
  )

  await expect(deletion).rejects.toThrow('Only the owner can do this.')
  expect(await readShopRecord(memberCollection, 'ana')).toMatchObject({ name: 'Ana' })
})

it('keeps both changes when a webhook writes an order before a command on it commits', async () => {
  const event = buildOrderEvent({ updatedAt: '2027-01-01T10:00:00Z' })
  const orderId = await ingestEvent(event)

  await sendAsOwner('setOrderFulfilment', { orderId, fulfilment: 'shipped' }, () =>
    ingestEvent({ ...event, updatedAt: '2027-01-01T11:00:00Z', refundedAmount: 100 }),
  )

  expect(await readShopRecord(orderCollection, orderId)).toMatchObject({
    fulfilment: 'shipped',
    refundedAmount: 100,
  })
})

it('does not change the currency when the first order arrives before the commit', async () => {
  const change = sendAsOwner('updateBusiness', { changes: { currency: 'JPY' } }, () =>
    ingestEvent(buildOrderEvent()),
  )

  await expect(change).rejects.toThrow('there are already amounts in USD')
})

it.each(['find', 'delete'])('throws from %s for a record that was not loaded', async (method) => {
  const result = runTransaction(server.firestore, 'shop', (transaction) =>
    transaction[method](businessCollection, 'shop'),
  )

  await expect(result).rejects.toThrow('The transaction has not loaded businesses/shop')
})

it('responds with the new record to a duplicate that read it before the first copy committed', async () => {
  await sendAsOwner('createTask', { taskId: 'task', title: 'Old', status: 'todo' })
  const payload = { taskId: 'task', changes: { title: 'New' } }
  const request = { id: randomUUID(), businessId: 'shop', type: 'updateTask', payload }
  const registry = { commands: COMMANDS, collections: [taskCollection], handlers: HANDLERS }
  const sendCopy = () => runCommand(server, registry, { userId: 'owner' }, request)
  const getAll = server.firestore.getAll.bind(server.firestore)
  let targetsLoaded
  jest
    .spyOn(server.firestore, 'getAll')
    .mockImplementationOnce((...targets) => (targetsLoaded = getAll(...targets)))
    .mockImplementationOnce((...receiptAndAccess) =>
      targetsLoaded.then(sendCopy).then(() => getAll(...receiptAndAccess)),
    )

  const { records } = await sendCopy()

  expect(records).toMatchObject([{ record: { title: 'New' } }])
})
