import { randomUUID } from 'node:crypto'
import { doc, writeBatch } from 'firebase/firestore/lite'
import { runAction, runCommand } from '@dev/client/callables'
import { adminFirestore } from '@dev/client/database'
import { sendWebhook, SIGNATURE_HEADERS } from '@dev/client/webhooks'
import { createBusiness } from '@domain/businesses/commands'
import { testConnection } from '@domain/connections/commands'
import { hasPermission } from '@domain/core/tenancy/permissions'
import { COMMANDS } from '@domain/registry/commands'
import { AREAS } from '@functions/areas'
import { readStoredMembership } from '../support/accounts'
import { createTestAgent, createTestBusiness } from '../support/builders'
import { CLIENT_COLLECTION_NAMES } from '../support/collectionNames'
import {
  createIdField,
  createValidPayload,
  OWNER_TYPES,
  RECORD_ID_FIELDS,
} from '../support/commandPayloads'

const ACTIONS = [
  testConnection,
  ...AREAS.flatMap((area) => area.actionHandlers ?? []).map(({ action }) => action),
]
const STAFF_REQUESTS = [
  ...COMMANDS.map((command) => ({ ...command, send: runCommand })),
  ...ACTIONS.map((action) => ({ ...action, send: runAction })),
].filter(({ permission }) => permission !== null)
const OWNER_REQUESTS = STAFF_REQUESTS.filter(
  ({ permission }) => !hasPermission('agent', permission),
)

let business
let otherBusiness
let agent
/** A record of `business` has this id in every collection. */
const recordId = randomUUID()

beforeAll(async () => {
  business = await createTestBusiness()
  otherBusiness = await createTestBusiness()
  agent = await createTestAgent(business)
  const batch = writeBatch(adminFirestore)
  for (const name of CLIENT_COLLECTION_NAMES) {
    batch.set(doc(adminFirestore, name, recordId), { businessId: business.id })
  }
  await batch.commit()
})

it('requires a membership for all but the requests about an account or joining a business', () => {
  const openRequests = [...COMMANDS, ...ACTIONS].filter(({ permission }) => permission === null)

  expect(openRequests.map(({ type }) => type)).toEqual([
    'createBusiness',
    'acceptInvite',
    'declineInvite',
    'deleteAccount',
    'signOutOtherDevices',
    'syncSessions',
  ])
})

it('reserves settings, staff, deletions and data transfer for the owner', () => {
  expect(OWNER_REQUESTS.map(({ type }) => type).sort()).toEqual(OWNER_TYPES)
})

it.each(STAFF_REQUESTS)('refuses $type from the owner of another business', async (request) => {
  const payload = createValidPayload(request)

  await expect(
    request.send(otherBusiness.owner, business.id, request.type, payload),
  ).rejects.toThrow('You do not have access to this business.')
})

it.each(OWNER_REQUESTS)('refuses $type from an agent', async (request) => {
  const payload = createValidPayload(request)

  await expect(request.send(agent, business.id, request.type, payload)).rejects.toThrow(
    'Only the owner can do this.',
  )
})

it.each(
  COMMANDS.flatMap((command) => {
    const payload = createValidPayload(command)
    const fields = RECORD_ID_FIELDS.filter((field) => field in payload)
    return fields.map((field) => [command.type, field, payload])
  }),
)('refuses %s whose %s belongs to another business', async (type, field, validPayload) => {
  const payload = { ...validPayload, ...createIdField(field, recordId) }

  await expect(
    runCommand(otherBusiness.owner, otherBusiness.id, type, payload),
  ).rejects.toMatchObject({ code: 'permission-denied' })
})

it('gives no role to someone who creates a business with an existing id', async () => {
  const payload = createValidPayload(createBusiness)

  await expect(
    runCommand(otherBusiness.owner, business.id, 'createBusiness', payload),
  ).rejects.toMatchObject({ code: 'already-exists' })
  expect(await readStoredMembership(business, otherBusiness.owner)).toBeUndefined()
})

it.each(Object.keys(SIGNATURE_HEADERS))(
  'responds to another business’s %s signature as to an unknown business',
  async (source) => {
    const responses = [
      await sendWebhook(business.id, source, { id: 1 }, { secret: 'secret-of-another-business' }),
      await sendWebhook(randomUUID(), source, { id: 1 }),
    ]

    const unauthorized = { status: 401, body: { error: 'Unauthorized' } }
    expect(responses).toEqual([unauthorized, unauthorized])
  },
)
