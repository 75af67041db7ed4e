import { HOUR_MS } from '@domain/core/values/time'
import { getShopperId } from '@functions/carts/shoppers'
import { createCustomerShop } from '../support/isolatedCustomers'
import { setUpLoopbackServer } from '../support/isolatedShop'
import { INBOX_ADDRESS } from '../support/mail'

const HOME = { name: 'Ines Varga', email: 'ines@example.com', phone: '+12025550143' }
const WORK = { name: 'I. Varga', email: 'varga@work.example', phone: '+12025550178' }
const NAMED_COLLECTIONS = ['tickets', 'orders', 'carts', 'conversations', 'deals', 'activities']

const server = setUpLoopbackServer()
let shop

beforeEach(async () => {
  shop = await createCustomerShop(server)
  await shop.createMember('home', { ...HOME, tags: ['VIP'], notes: 'Likes blue' })
  await shop.createMember('work', {
    ...WORK,
    tags: ['Trade'],
    notes: 'Net 30',
    company: 'Varga Kft',
  })
})

async function createWorkRecords() {
  await shop.sendOrder({ id: 'order', customer: WORK })
  await shop.sendCart({ id: 'cart', customer: WORK })
  await shop.sendMail({ from: WORK.email })
  await shop.sendMail({ from: WORK.email, to: INBOX_ADDRESS })
  await shop.sendEvent({ type: 'chatMessage', customer: WORK, text: 'Hi' })
  await shop.sendSms(WORK.phone, 'text')
  await shop.runCommand('createDeal', {
    dealId: 'deal',
    title: 'Mugs',
    memberId: 'work',
    value: 1,
    stage: 'lead',
  })
  await shop.createInvoice('issued', 'work')
  await shop.runCommand('markInvoiceSent', { invoiceId: 'issued' })
  await shop.createInvoice('draft', 'work')
}

async function mergeMembers(memberId = 'work', targetMemberId = 'home') {
  await shop.runCommand('mergeMembers', { memberId, targetMemberId })
  await shop.runJobs('moveMemberRecords')
}

async function listDistinctValues(collectionNames, field) {
  const values = await Promise.all(collectionNames.map((name) => shop.listValues(name, field)))
  return [...new Set(values.flat())]
}

describe('a merge', () => {
  it('keeps the details of both members', async () => {
    await mergeMembers()

    expect(await shop.listRecords('members')).toMatchObject([
      {
        ...HOME,
        otherEmails: ['varga@work.example'],
        tags: ['VIP', 'Trade'],
        company: 'Varga Kft',
        notes: 'Likes blue\n\nNet 30\n\nOther name: I. Varga\nOther phone: +1 202 555 0178',
      },
    ])
  })

  it('moves every record, beyond one page', async () => {
    await createWorkRecords()
    await shop.duplicateFirstRecord('deals', 100)

    await mergeMembers()

    expect(
      await listDistinctValues([...NAMED_COLLECTIONS, 'invoices', 'emailThreads'], 'memberId'),
    ).toEqual(['home'])
    expect(await shop.listValues('invoices', 'customerName')).toEqual(['I. Varga', 'Ines Varga'])
    expect(await shop.listValues('tickets', 'customerEmail')).toEqual(['varga@work.example'])
    expect(await shop.listValues('conversations', 'isSecondNumber')).toEqual([false, true])
  })

  it('gives later events and commands of the merged member to the remaining one', async () => {
    await mergeMembers()

    await createWorkRecords()
    await shop.runCommand('createTask', {
      taskId: 'task',
      title: 'Call',
      status: 'todo',
      link: { kind: 'member', id: 'work' },
    })

    expect(await shop.listValues('members', 'id')).toEqual(['home'])
    expect(
      await listDistinctValues(
        ['tickets', 'orders', 'carts', 'deals', 'invoices', 'emailThreads'],
        'memberId',
      ),
    ).toEqual(['home'])
    expect(await shop.listValues('tickets', 'customerEmail')).toEqual(['varga@work.example'])
    expect(await shop.listValues('tasks', 'link')).toEqual([{ kind: 'member', id: 'home' }])
  })

  it('delivers a chat that was started offline with the merged member', async () => {
    await mergeMembers()

    await shop.runCommand('startMemberChat', { memberId: 'work' })
    await shop.runCommand('sendChatMessage', {
      conversationId: 'member.work',
      messageId: 'message',
      text: 'Hi',
      attachmentIds: [],
    })

    expect(await shop.listValues('messages', 'conversationId')).toEqual(['member.home'])
  })

  it('follows a second merge that precedes the job of the first', async () => {
    await shop.sendOrder({ customer: WORK })
    await shop.createMember('third', { name: 'Ines', email: 'third@example.com' })
    await shop.runCommand('mergeMembers', { memberId: 'work', targetMemberId: 'home' })

    await mergeMembers('home', 'third')

    expect(await shop.listValues('orders', 'memberId')).toEqual(['third'])
  })

  it('refuses the opposite merge', async () => {
    await mergeMembers()

    await expect(mergeMembers('home', 'work')).rejects.toThrow('These are already the same member.')
  })

  it('recovers a cart of one address by an order from the other', async () => {
    await shop.sendCart({
      customer: WORK,
      updatedAt: new Date(Date.now() - 2 * HOUR_MS).toISOString(),
    })
    await mergeMembers()

    await shop.sendOrder({ customer: HOME })

    expect(await shop.listValues('carts', 'status')).toEqual(['recovered'])
  })

  it('applies an opt-out to both addresses', async () => {
    await shop.sendOrder({ customer: WORK })
    await server.firestore
      .doc(`shoppers/${getShopperId(shop.id, WORK.email)}`)
      .update({ isUnsubscribed: true })
    await mergeMembers()

    await shop.sendCart({ customer: HOME })

    expect(await shop.listValues('carts', 'isUnsubscribed')).toEqual([true])
  })

  it('swaps the addresses when the other one becomes the main one', async () => {
    await mergeMembers()

    await shop.runCommand('updateMember', { memberId: 'home', changes: { email: WORK.email } })

    expect(await shop.listRecords('members')).toMatchObject([
      { email: WORK.email, otherEmails: [HOME.email] },
    ])
  })

  it.each(['deleteMember', 'removeMemberEmail'])('frees the other address on %s', async (type) => {
    await mergeMembers()

    await shop.runCommand(type, { memberId: 'home', email: WORK.email })

    await expect(shop.createMember('new', WORK)).resolves.toBeDefined()
  })
})

describe('a rename', () => {
  beforeEach(async () => {
    await createWorkRecords()
    await shop.runCommand('updateMember', { memberId: 'work', changes: { name: 'Ines Kovacs' } })
    await shop.runJobs('copyMemberDetails')
  })

  it('reaches every record but an issued invoice', async () => {
    expect(await listDistinctValues(NAMED_COLLECTIONS, 'customerName')).toEqual(['Ines Kovacs'])
    expect(await shop.listValues('invoices', 'customerName')).toEqual(['I. Varga', 'Ines Kovacs'])
  })

  it('survives later events of an order and a cart', async () => {
    await shop.sendOrder({ id: 'order', customer: WORK, refundedAmount: 100 })
    await shop.sendCart({ id: 'cart', customer: WORK })

    expect(await listDistinctValues(NAMED_COLLECTIONS, 'customerName')).toEqual(['Ines Kovacs'])
  })
})
