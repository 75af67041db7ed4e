import { randomUUID } from 'node:crypto'
import { join } from 'node:path'
import { ticketMessageCollection } from '@domain/tickets/records'
import { runCommand } from '../../client/callables'
import { readStoredRecord } from '../../client/database'
import { deliverMail, type RawMailOptions } from '../../client/mail'
import { deliverWebhook } from '../../client/webhooks'
import { SAMPLE_CUSTOMERS, type SampleCustomer } from '../sampleBusinesses'
import type { SampleBusiness, Seeder } from '../seeder'

const { amara, chloe, daniel, hotel, jonas, marcus, priya, yuki } = SAMPLE_CUSTOMERS

async function receiveMail(
  business: SampleBusiness,
  { name, email }: SampleCustomer,
  options: RawMailOptions,
): Promise<string> {
  const mail = { from: { name, address: email }, to: business.supportAddress, ...options }
  const messageId = await deliverMail(business.id, mail)
  const message = await readStoredRecord(ticketMessageCollection, messageId)
  if (!message) throw new Error(`The mail from ${email} did not open a ticket`)
  return message.ticketId
}

function receiveContactForm(
  business: SampleBusiness,
  customer: SampleCustomer,
  form: { subject: string; body: string },
): Promise<string> {
  const event = { type: 'ticket', id: randomUUID(), customer, ...form }
  return deliverWebhook(business.id, 'storefront', event)
}

async function sendReply(business: SampleBusiness, reply: object): Promise<void> {
  await runCommand(business.agent, business.id, 'replyToTicket', {
    messageId: randomUUID(),
    from: business.supportAddress,
    cc: [],
    bcc: [],
    attachmentIds: [],
    ...reply,
  })
}

async function seedRepliedTickets(business: SampleBusiness): Promise<void> {
  await sendReply(business, {
    ticketId: await receiveContactForm(business, jonas, {
      subject: 'Do you ship to Austria?',
      body: 'I’d like to send a present to my sister in Graz. Is that possible?',
    }),
    to: [jonas.email],
    body: 'Hi Jonas,\n\nWe do! Delivery to Austria takes about a week, and gift wrapping is free.',
    status: 'resolved',
  })
  await sendReply(business, {
    ticketId: await receiveMail(business, daniel, {
      subject: 'Change of delivery address',
      text: 'I’m moving on Friday. Can my order go to the new flat instead?',
    }),
    to: [daniel.email],
    body: 'Hi Daniel,\n\nOf course. Send me the new address and I’ll update the label.',
    status: 'pending',
  })
}

async function seedOpenTickets(business: SampleBusiness): Promise<void> {
  const { id, owner, agent, products } = business
  await receiveContactForm(business, priya, {
    subject: 'Discount code not accepted',
    body: 'WELCOME10 says it has expired, but I only got it yesterday.',
  })
  const urgentTicketId = await receiveMail(business, hotel, {
    subject: 'Purchase order 88213: delivery window for the reopening of our harbour restaurant',
    text: `Please confirm that 240 × ${products[0].name} can reach our loading dock by the 20th.`,
  })
  await runCommand(owner, id, 'updateTicket', {
    ticketId: urgentTicketId,
    changes: { priority: 'urgent', assigneeId: agent.id },
  })
  await runCommand(owner, id, 'createTask', {
    taskId: randomUUID(),
    title: 'Book a pallet delivery',
    status: 'todo',
    assigneeId: agent.id,
    link: { kind: 'ticket', id: urgentTicketId },
  })

  const ticketId = await receiveMail(business, amara, {
    subject: 'My order arrived cracked',
    text: 'Hello,\n\nThe parcel came today, but one piece is cracked. Could you send another?\n\nAmara',
    attachments: [{ path: join(__dirname, '../files/crack.jpg') }],
  })
  const changes = { priority: 'high', assigneeId: owner.id }
  await runCommand(agent, id, 'updateTicket', { ticketId, changes })
  await runCommand(agent, id, 'addTicketNote', {
    ticketId,
    messageId: randomUUID(),
    body: 'Second breakage with this courier. We have stock, so replace it today.',
    attachmentIds: [],
  })
}

async function seedFailedReply(business: SampleBusiness): Promise<void> {
  const messageId = randomUUID()
  await sendReply(business, {
    ticketId: await receiveContactForm(business, marcus, {
      subject: 'Receipt for my last order',
      body: 'Could you send me a receipt with my company’s name on it?',
    }),
    messageId,
    to: ['marcus.bel@example.net'],
    body: 'Hi Marcus,\n\nOf course. Which name and tax number should it show?',
  })
  const reply = await readStoredRecord(ticketMessageCollection, messageId)
  await deliverMail(business.id, {
    from: 'Mail Delivery System <mailer-daemon@example.net>',
    to: business.supportAddress,
    subject: 'Mail delivery failed',
    text: 'There is no such mailbox.',
    inReplyTo: reply?.internetMessageId ?? undefined,
    headers: { 'X-Failed-Recipients': 'marcus.bel@example.net' },
  })
}

async function seedShortTickets(business: SampleBusiness): Promise<void> {
  const sender = { name: 'Growth Team', email: 'offers@rank-first.example' }
  const ticketId = await receiveContactForm(business, sender, {
    subject: 'First page of every search, guaranteed',
    body: 'Reply today for a free audit.',
  })
  await runCommand(business.agent, business.id, 'markTicketsSpam', { ticketIds: [ticketId] })
  await receiveContactForm(business, chloe, {
    subject: 'How do I care for it?',
    body: 'The care card was missing from my parcel, and I don’t want to ruin it.',
  })
  await receiveContactForm(business, yuki, {
    subject: 'When will you restock?',
    body: 'The one I wanted has been sold out for two weeks.',
  })
  await receiveContactForm(business, amara, {
    subject: 'The box was dented',
    body: 'The courier left a dented box. I’ll write again once I’ve opened it.',
  })
}

export const seed: Seeder = async (business) => {
  const changes = { signature: '{{agent}}\n{{business}}' }
  await runCommand(business.owner, business.id, 'updateSignature', { changes })
  await seedRepliedTickets(business)
  await seedShortTickets(business)
  await seedFailedReply(business)
  await seedOpenTickets(business)
}
