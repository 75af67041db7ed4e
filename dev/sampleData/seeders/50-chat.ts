import { randomUUID } from 'node:crypto'
import { getDirectChatId, getMemberChatId, getSmsThreadId } from '@domain/chat/conversationIds'
import { runCommand } from '../../client/callables'
import { createChatVisitor, sendVisitorMessage } from '../../client/chatPage'
import { buildReceivedSms, sendSmsEvent, UNDELIVERABLE_PHONE } from '../../client/sms'
import type { DevUser } from '../../client/users'
import { deliverWebhook } from '../../client/webhooks'
import { SAMPLE_CUSTOMERS } from '../sampleBusinesses'
import { getSampleMemberId, type SampleCustomerKey } from '../sampleMembers'
import type { SampleBusiness, Seeder } from '../seeder'

async function sendMessage(
  sender: DevUser,
  businessId: string,
  conversationId: string,
  text: string,
): Promise<void> {
  const payload = { conversationId, messageId: randomUUID(), text }
  await runCommand(sender, businessId, 'sendChatMessage', payload)
}

async function seedMemberChats({ id, owner, agent, products }: SampleBusiness): Promise<void> {
  function receiveMessage(key: SampleCustomerKey, text: string): Promise<string> {
    const customer = SAMPLE_CUSTOMERS[key]
    return deliverWebhook(id, 'storefront', {
      type: 'chatMessage',
      id: randomUUID(),
      customer,
      text,
    })
  }

  await receiveMessage('hotel', 'Could you split our next delivery between both of our buildings?')
  const visitor = await createChatVisitor(id, { name: 'Tom Becker', email: 'tom@example.net' })
  await sendVisitorMessage(visitor, 'Hi! Do you ship to Canada, and how long does it take?')

  const chatId = getMemberChatId(getSampleMemberId(id, 'amara'))
  await receiveMessage('amara', `Is the ${products[0].name.toLowerCase()} back in stock?`)
  await sendMessage(agent, id, chatId, 'Hi Amara! It came in this morning.')
  await receiveMessage('amara', 'Wonderful. It’s a birthday present, so I need it by Friday.')
  await sendMessage(owner, id, chatId, 'Order before 3 pm today and it arrives on Thursday.')
  const readPayload = { conversationId: chatId, readCount: 2 }
  await runCommand(owner, id, 'markConversationRead', readPayload)
  await receiveMessage('amara', 'Done! Could you gift wrap it?')
}

async function seedTeamChats({ id, owner, agent }: SampleBusiness): Promise<void> {
  const participantIds = [owner.id, agent.id]
  const group = { conversationId: randomUUID(), participantIds, title: 'Spring market' }
  await runCommand(owner, id, 'startGroupChat', group)
  await sendMessage(owner, id, group.conversationId, 'We have stall 14, right by the entrance.')

  const chatId = getDirectChatId(id, participantIds)
  await runCommand(owner, id, 'startDirectChat', { participantIds })
  await sendMessage(owner, id, chatId, 'Can you cover the inbox this afternoon?')
  await sendMessage(agent, id, chatId, 'Sure. We’re nearly out of small boxes, by the way.')
}

async function seedSmsThreads({ id, owner }: SampleBusiness): Promise<void> {
  async function sendText(phone: string, text: string): Promise<void> {
    await runCommand(owner, id, 'startSmsThread', { phone })
    await sendMessage(owner, id, getSmsThreadId(id, phone), text)
  }

  const { daniel, priya } = SAMPLE_CUSTOMERS
  await sendSmsEvent(id, buildReceivedSms(daniel.phone, 'STOP'))
  await sendText(UNDELIVERABLE_PHONE, 'You left your umbrella in the shop. We’ll keep it for you.')
  const mms = { messageId: 'mms-header:1', sender: '+12025550187' }
  await sendSmsEvent(id, { event: 'mms:received', payload: mms })
  await sendText(priya.phone, 'Hi Priya, your order is ready to collect.')
  await sendSmsEvent(id, buildReceivedSms(priya.phone, 'Thanks! Are you open until 6 today?'))
}

export const seed: Seeder = async (business) => {
  await Promise.all([seedMemberChats(business), seedTeamChats(business), seedSmsThreads(business)])
}
