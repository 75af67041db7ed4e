import { randomUUID } from 'node:crypto'
import { runCommand } from '@dev/client/callables'
import { listStoredRecords } from '@dev/client/database'
import { conversationCollection } from '@domain/chat/records'
import { activityCollection } from '@domain/members/records'
import { requestAttachment, uploadTestFile } from '../support/attachments'
import { createTestAgent, createTestBusiness, createTestUser } from '../support/builders'
import { sendStaffMessage, startTestGroup } from '../support/chat'
import { listPushesAfterJobs, registerTestDevice } from '../support/push'

let business
let agent

beforeEach(async () => {
  business = await createTestBusiness()
  agent = await createTestAgent(business)
})

it('gives two people one direct chat, whoever starts it', async () => {
  const { owner, id: businessId } = business
  await Promise.all([
    runCommand(owner, businessId, 'startDirectChat', { participantIds: [owner.id, agent.id] }),
    runCommand(agent, businessId, 'startDirectChat', { participantIds: [agent.id, owner.id] }),
  ])

  expect(await listStoredRecords(conversationCollection, { businessId })).toHaveLength(1)
})

it.each([
  'sendChatMessage',
  'retrySms',
  'markConversationRead',
  'markConversationUnread',
  'renameGroupChat',
  'leaveGroupChat',
  'deleteConversation',
  'startDirectChat',
])('refuses %s from a colleague who is not a participant', async (type) => {
  const conversationId = await startTestGroup(business, [agent])
  const nonParticipant = await createTestAgent(business)
  const payload = {
    conversationId,
    messageId: randomUUID(),
    text: 'Hello',
    title: 'Mine',
    readCount: 0,
    participantIds: [business.owner.id, agent.id],
  }

  await expect(runCommand(nonParticipant, business.id, type, payload)).rejects.toMatchObject({
    code: 'permission-denied',
    message: 'You are not in this team chat.',
  })
})

it('does not let a colleague join a group by starting it again', async () => {
  const conversationId = await startTestGroup(business, [agent])
  const nonParticipant = await createTestAgent(business)
  const payload = { conversationId, participantIds: [nonParticipant.id, agent.id] }

  await expect(
    runCommand(nonParticipant, business.id, 'startGroupChat', payload),
  ).rejects.toMatchObject({
    code: 'already-exists',
  })
})

it('refuses a participant who is not on the staff', async () => {
  await expect(startTestGroup(business, [await createTestUser()])).rejects.toThrow(
    'That person is no longer on the team.',
  )
})

it('refuses a message from someone who has left the group', async () => {
  const conversationId = await startTestGroup(business, [agent])
  await runCommand(agent, business.id, 'leaveGroupChat', { conversationId })

  await expect(sendStaffMessage(business, conversationId, 'Hi', { sender: agent })).rejects.toThrow(
    'You are not in this team chat.',
  )
})

it('pushes to the other participants only', async () => {
  const users = [business.owner, agent, await createTestAgent(business)]
  const tokens = await Promise.all(users.map((user) => registerTestDevice(user)))
  await sendStaffMessage(business, await startTestGroup(business, [agent]), 'Tape is out')

  expect(
    await Promise.all(tokens.map((token) => listPushesAfterJobs(business.id, token))),
  ).toMatchObject([[], [{ title: 'Olive Owner in Packing · Test Shop', body: 'Tape is out' }], []])
})

it('serves an attachment to participants only', async () => {
  const nonParticipant = await createTestAgent(business)
  const { id } = await uploadTestFile(business.owner, business.id)
  const conversationId = await startTestGroup(business, [agent])
  await sendStaffMessage(business, conversationId, '', { attachmentIds: [id] })

  expect((await requestAttachment(agent, business.id, id)).ok).toBe(true)
  expect((await requestAttachment(nonParticipant, business.id, id)).ok).toBe(false)
})

it('writes no activity', async () => {
  await sendStaffMessage(business, await startTestGroup(business, [agent]), 'Tape is out')

  expect(await listStoredRecords(activityCollection, { businessId: business.id })).toEqual([])
})
