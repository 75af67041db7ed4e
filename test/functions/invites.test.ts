import { randomUUID } from 'node:crypto'
import { updateDoc } from 'firebase/firestore/lite'
import { runCommand } from '@dev/client/callables'
import {
  insertStoredRecords,
  listStoredRecords,
  readStoredRecord,
  updateStoredRecord,
} from '@dev/client/database'
import { userCollection } from '@domain/accounts/records'
import { inviteCollection } from '@domain/staff/records'
import { createTestInvite, listBusinessDocuments, readStoredMembership } from '../support/accounts'
import { createTestBusiness, createTestEmail, createTestUser } from '../support/builders'
import { waitForMail } from '../support/mailCatcher'

let business
let invitee

beforeEach(async () => {
  business = await createTestBusiness()
  invitee = await createTestUser({ displayName: 'Ines Invitee' })
})

function acceptInvite(user, inviteId) {
  return runCommand(user, business.id, 'acceptInvite', { inviteId })
}

async function createExpiredInvite() {
  const inviteId = await createTestInvite(business, invitee.email)
  await updateStoredRecord(inviteCollection, inviteId, { expiresAt: Date.now() - 1 })
  return inviteId
}

function listInvites() {
  return listStoredRecords(inviteCollection, { businessId: business.id })
}

it('mails the invite from the first sender address', async () => {
  await createTestInvite(business, invitee.email)

  expect(await waitForMail(invitee.email)).toMatchObject({
    subject: 'Join Test Shop on Tilldesk',
    from: [{ address: 'support@shop.example' }],
    text: expect.stringContaining('Olive Owner has invited you'),
  })
})

it('stores the invite and queues no mail without SMTP', async () => {
  await runCommand(business.owner, business.id, 'removeConnection', { kind: 'smtp' })

  await createTestInvite(business, invitee.email)

  expect(await listInvites()).toHaveLength(1)
  expect(await listBusinessDocuments('jobs', business.id)).toHaveLength(0)
})

it('makes the invitee an agent, whatever role the payload asks for', async () => {
  const inviteId = await createTestInvite(business, invitee.email.toUpperCase())

  await runCommand(invitee, business.id, 'acceptInvite', { inviteId, role: 'owner' })

  expect(await readStoredMembership(business, invitee)).toMatchObject({
    role: 'agent',
    displayName: 'Ines Invitee',
  })
})

it('adds the business to the profile of an invitee who accepts', async () => {
  const inviteId = await createTestInvite(business, invitee.email)

  await acceptInvite(invitee, inviteId)

  expect((await readStoredRecord(userCollection, invitee.id)).businessIds).toEqual([business.id])
})

it('deletes an accepted invite', async () => {
  const inviteId = await createTestInvite(business, invitee.email)

  await acceptInvite(invitee, inviteId)

  expect(await listInvites()).toEqual([])
})

it.each(['acceptInvite', 'declineInvite'])('refuses %s from another address', async (type) => {
  const inviteId = await createTestInvite(business, createTestEmail())

  await expect(runCommand(invitee, business.id, type, { inviteId })).rejects.toMatchObject({
    code: 'permission-denied',
  })
})

it('refuses an invitee whose address is not verified', async () => {
  const user = await createTestUser({ isEmailVerified: false })
  const inviteId = await createTestInvite(business, user.email)

  await expect(acceptInvite(user, inviteId)).rejects.toMatchObject({ code: 'permission-denied' })
})

it('refuses an invite that belongs to another business', async () => {
  const inviteId = await createTestInvite(await createTestBusiness(), invitee.email)

  await expect(acceptInvite(invitee, inviteId)).rejects.toMatchObject({ code: 'permission-denied' })
})

it('refuses an expired invite', async () => {
  const inviteId = await createExpiredInvite()

  await expect(acceptInvite(invitee, inviteId)).rejects.toThrow('This invite has expired.')
})

it('accepts an expired invite that was renewed', async () => {
  const inviteId = await createExpiredInvite()

  await runCommand(business.owner, business.id, 'renewInvite', { inviteId })
  await acceptInvite(invitee, inviteId)

  expect((await readStoredMembership(business, invitee)).role).toBe('agent')
})

it('replaces an expired invite to the same address', async () => {
  await createExpiredInvite()

  const inviteId = await createTestInvite(business, invitee.email)

  expect(await listInvites()).toMatchObject([{ id: inviteId }])
})

it('refuses a revoked invite', async () => {
  const inviteId = await createTestInvite(business, invitee.email)

  await runCommand(business.owner, business.id, 'revokeInvite', { inviteId })

  await expect(acceptInvite(invitee, inviteId)).rejects.toThrow('This invite no longer exists.')
})

it('tells the owner that a revocation came too late', async () => {
  const inviteId = await createTestInvite(business, invitee.email)
  await acceptInvite(invitee, inviteId)

  const revocation = runCommand(business.owner, business.id, 'revokeInvite', { inviteId })

  await expect(revocation).rejects.toThrow('This invite was already accepted, declined or revoked.')
})

it('refuses to invite someone who is on the team', async () => {
  await expect(createTestInvite(business, business.owner.email)).rejects.toThrow(
    'is already on the team.',
  )
})

it('stores one of three concurrent invites to the same address', async () => {
  const results = await Promise.allSettled(
    [1, 2, 3].map(() => createTestInvite(business, invitee.email)),
  )

  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
    'already-exists',
    'already-exists',
  ])
})

it('refuses an invite once staff and invites add up to 50', async () => {
  const invites = Array.from({ length: 49 }, () => ({
    id: randomUUID(),
    businessId: business.id,
    businessName: business.name,
    email: createTestEmail(),
    expiresAt: Date.now(),
  }))
  await insertStoredRecords(inviteCollection, invites)

  await expect(createTestInvite(business, invitee.email)).rejects.toThrow(
    'A team has at most 50 people',
  )
})

it('refuses the 61st invite of a day', async () => {
  const inviteId = await createTestInvite(business, invitee.email)
  const [quota] = await listBusinessDocuments('quotas', business.id)
  await updateDoc(quota.ref, { usedCount: 60 })

  const renewal = runCommand(business.owner, business.id, 'renewInvite', { inviteId })

  await expect(renewal).rejects.toThrow('You can send at most 60 invites a day.')
})

it('shows a new business name in open invites', async () => {
  await createTestInvite(business, invitee.email)

  await runCommand(business.owner, business.id, 'updateBusiness', { changes: { name: 'Renamed' } })

  expect(await listInvites()).toMatchObject([{ businessName: 'Renamed' }])
})
