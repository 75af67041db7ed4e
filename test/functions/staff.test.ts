import { randomUUID } from 'node:crypto'
import { runCommand } from '@dev/client/callables'
import {
  insertStoredRecords,
  listStoredRecords,
  readStoredRecord,
  updateStoredRecord,
} from '@dev/client/database'
import { waitUntil } from '@dev/waitUntil'
import { userCollection } from '@domain/accounts/records'
import { attachmentCollection } from '@domain/attachments/records'
import { conversationCollection } from '@domain/chat/records'
import { businessCollection } from '@domain/core/tenancy/business'
import { membershipCollection } from '@domain/core/tenancy/membership'
import { eventCollection } from '@domain/events/records'
import { notificationPrefCollection } from '@domain/push/records'
import { taskCollection } from '@domain/tasks/records'
import { ticketCollection } from '@domain/tickets/records'
import { jobCollection } from '@functions/core/jobs/job'
import { readStoredMembership } from '../support/accounts'
import { createTestAgent, createTestBusiness } from '../support/builders'

let business
let agent

async function createTeam() {
  business = await createTestBusiness()
  agent = await createTestAgent(business)
}

function runAsOwner(type, payload) {
  return runCommand(business.owner, business.id, type, payload)
}

function insertRecords(collection, fields, recordCount = 1) {
  const createRecord = () => ({ id: randomUUID(), businessId: business.id, ...fields })
  return insertStoredRecords(collection, Array.from({ length: recordCount }, createRecord))
}

function listRecords(collection, fields = {}) {
  return listStoredRecords(collection, { businessId: business.id, ...fields })
}

describe('after an agent is removed', () => {
  beforeAll(async () => {
    await createTeam()
    const userIds = [business.owner.id, agent.id]
    const task = { title: 'Pack', status: 'todo' }
    await insertRecords(taskCollection, { ...task, assigneeId: agent.id }, 65)
    await insertRecords(taskCollection, { ...task, assigneeId: business.owner.id })
    await insertRecords(ticketCollection, {
      number: 1,
      subject: 'Help',
      status: 'open',
      priority: 'normal',
      assigneeId: agent.id,
      lastMessageAt: 0,
      lastCustomerReplyAt: null,
    })
    await insertRecords(eventCollection, { title: 'Fair', start: 0, end: 1, attendeeIds: userIds })
    await insertRecords(conversationCollection, {
      kind: 'team',
      participantIds: userIds,
      lastMessageAt: 0,
      unreadCount: 0,
    })
    await insertRecords(attachmentCollection, {
      fileName: 'rota.txt',
      mime: 'text/plain',
      sizeBytes: 1,
      storagePath: `${business.id}/rota`,
      readerIds: userIds,
    })
    await insertRecords(notificationPrefCollection, { userId: agent.id })

    await runAsOwner('removeStaff', { userId: agent.id })
    await waitUntil(async () =>
      (await listRecords(jobCollection, { kind: 'unassignWork', status: 'done' })).at(0),
    )
  })

  it('refuses their commands', async () => {
    const command = runCommand(agent, business.id, 'deleteSavedReply', { savedReplyId: 'any' })

    await expect(command).rejects.toThrow('You do not have access to this business.')
  })

  it('has removed the business from their profile', async () => {
    expect((await readStoredRecord(userCollection, agent.id)).businessIds).toEqual([])
  })

  it('has unassigned all pages of their tasks, and no other task', async () => {
    expect(await listRecords(taskCollection, { assigneeId: null })).toHaveLength(65)
  })

  it('has unassigned their tickets', async () => {
    expect(await listRecords(ticketCollection)).toMatchObject([{ assigneeId: null }])
  })

  it.each([
    ['attendeeIds', eventCollection],
    ['participantIds', conversationCollection],
    ['readerIds', attachmentCollection],
  ])('has removed them from %s', async (field, collection) => {
    expect(await listRecords(collection)).toMatchObject([{ [field]: [business.owner.id] }])
  })

  it('has deleted their notification preferences', async () => {
    expect(await listRecords(notificationPrefCollection)).toEqual([])
  })
})

describe('a team of an owner and an agent', () => {
  beforeEach(createTeam)

  it('removes an agent who has set the last possible time in their profile', async () => {
    await updateStoredRecord(userCollection, agent.id, { updatedAt: 253_402_300_799_999 })

    await runAsOwner('removeStaff', { userId: agent.id })

    expect(await readStoredMembership(business, agent)).toBeUndefined()
  })

  it('unassigns the tasks of an agent who leaves', async () => {
    await insertRecords(taskCollection, { title: 'Pack', status: 'todo', assigneeId: agent.id })

    await runCommand(agent, business.id, 'leaveBusiness', {})

    await waitUntil(async () => (await listRecords(taskCollection, { assigneeId: null })).at(0))
    expect(await listRecords(taskCollection)).toMatchObject([{ title: 'Pack', assigneeId: null }])
  })

  it('deletes the membership of an agent who leaves', async () => {
    await runCommand(agent, business.id, 'leaveBusiness', {})

    expect(await readStoredMembership(business, agent)).toBeUndefined()
  })

  it.each(['removeStaff', 'leaveBusiness'])('keeps its owner through %s', async (type) => {
    await expect(runAsOwner(type, { userId: business.owner.id })).rejects.toThrow(
      'A business needs its owner.',
    )
  })

  it('swaps the roles when ownership is transferred', async () => {
    await runAsOwner('transferOwnership', { userId: agent.id })

    expect((await readStoredRecord(businessCollection, business.id)).ownerId).toBe(agent.id)
    expect((await readStoredMembership(business, agent)).role).toBe('owner')
    expect((await readStoredMembership(business, business.owner)).role).toBe('agent')
  })

  it('refuses a transfer to someone who is not on the team', async () => {
    await expect(runAsOwner('transferOwnership', { userId: 'unknown-user' })).rejects.toThrow(
      'That person is no longer on the team.',
    )
  })

  it('has one owner after two concurrent transfers', async () => {
    const agents = [agent, await createTestAgent(business)]

    await Promise.allSettled(
      agents.map(({ id }) => runAsOwner('transferOwnership', { userId: id })),
    )

    expect(await listRecords(membershipCollection, { role: 'owner' })).toHaveLength(1)
  })
})
