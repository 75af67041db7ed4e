import { runCommand } from '@dev/client/callables'
import { createTestAgent, createTestBusiness, createTestEmail } from '../support/builders'
import {
  listMessageTexts,
  readConversation,
  receiveChatMessage,
  sendStaffMessage,
  startTestGroup,
} from '../support/chat'
import { runOwnerCommand } from '../support/mail'

let business
let agent

beforeAll(async () => {
  business = await createTestBusiness()
  agent = await createTestAgent(business)
})

async function readConflict(request) {
  return (await request.catch((error) => error)).details.conflict
}

describe('a customer chat', () => {
  let customer
  let conversationId
  let lastSeenSentAt

  beforeEach(async () => {
    customer = { name: 'Maria Member', email: createTestEmail() }
    conversationId = await receiveChatMessage(business, 'Is it in stock?', customer)
    lastSeenSentAt = (await readConversation(conversationId)).lastMessageAt
  })

  it('counts the wait from the first unanswered message', async () => {
    await receiveChatMessage(business, 'Hello?', customer)

    expect((await readConversation(conversationId)).firstUnansweredAt).toBe(lastSeenSentAt)
  })

  it('ends the wait when it is marked as done', async () => {
    await runOwnerCommand(business, 'resolveConversation', { conversationId, lastSeenSentAt })

    expect((await readConversation(conversationId)).firstUnansweredAt).toBeNull()
  })

  it.each(['sendChatMessage', 'resolveConversation', 'deleteConversation'])(
    'refuses %s, and quotes the message that its author has not seen',
    async (type) => {
      await receiveChatMessage(business, 'Cancel my order', customer)
      const payload = { conversationId, lastSeenSentAt, messageId: 'reply', text: 'Yes' }

      expect((await readConflict(runOwnerCommand(business, type, payload))).details).toEqual([
        { label: 'Maria Member wrote', text: 'Cancel my order' },
      ])
    },
  )

  it('sends a reply after a colleague’s only once its author insists', async () => {
    await sendStaffMessage(business, conversationId, 'Yes', { sender: agent })
    const { override } = await readConflict(
      sendStaffMessage(business, conversationId, 'No', { lastSeenSentAt }),
    )
    await sendStaffMessage(business, conversationId, 'No', override)

    expect(await listMessageTexts(conversationId)).toEqual(['Is it in stock?', 'Yes', 'No'])
  })

  it('does not count the author’s own message as a conflict', async () => {
    await sendStaffMessage(business, conversationId, 'One', { lastSeenSentAt })
    await sendStaffMessage(business, conversationId, 'Two', { lastSeenSentAt })

    expect(await listMessageTexts(conversationId)).toEqual(['Is it in stock?', 'One', 'Two'])
  })

  it('refuses a reply that would be mailed to an address that its author has not seen', async () => {
    const options = { expectedRecipient: 'old@example.com' }
    const conflict = await readConflict(sendStaffMessage(business, conversationId, 'Yes', options))

    expect(conflict.override).toEqual({ expectedRecipient: customer.email })
  })

  it('asks before a deletion cancels a reply that has not been mailed', async () => {
    await sendStaffMessage(business, conversationId, 'One')
    await sendStaffMessage(business, conversationId, 'Two')

    await expect(
      runOwnerCommand(business, 'deleteConversation', { conversationId }),
    ).rejects.toThrow('A reply in this conversation has not reached the customer yet.')
  })
})

it('does not overwrite a colleague’s new name of a group', async () => {
  const conversationId = await startTestGroup(business, [agent], 'Packing')
  await runCommand(agent, business.id, 'renameGroupChat', { conversationId, title: 'Shipping' })
  const payload = { conversationId, title: 'Boxes', expectedTitle: 'Packing' }

  expect(await readConflict(runOwnerCommand(business, 'renameGroupChat', payload))).toEqual({
    details: [{ label: 'Group name', text: 'Shipping' }],
    override: { expectedTitle: 'Shipping' },
  })
})
