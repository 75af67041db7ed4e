import '../support/mockLogger'
import { createCustomerShop } from '../support/isolatedCustomers'
import { setUpLoopbackServer } from '../support/isolatedShop'
import { SUPPORT_ADDRESS } from '../support/mail'
import {
  BILLING,
  createShopWithPerson,
  MAIL,
  OTHER,
  PAST,
  PERSON,
  receiveEverything,
  SENDER,
  WOO_ORDER,
} from '../support/personalData'

const DETAILS = /ottilie|quarrington|oq77|555.?0143|larkspur|peanut/i

const server = setUpLoopbackServer()
let shop

beforeEach(async () => {
  shop = await createShopWithPerson(server)
})

function insertRecord(collectionName, fields) {
  const time = new Date(PAST)
  return server.firestore.collection(collectionName).add({
    businessId: shop.id,
    userId: 'owner',
    createdAt: time,
    updatedAt: time,
    at: time,
    ...fields,
  })
}

function createTask(taskId, title, link) {
  return shop.runCommand('createTask', { taskId, title, link, status: 'todo' })
}

async function runErasureJobs() {
  for (const kind of ['push', 'erasePersonalData', 'rebuildMessageIndex', 'deleteFiles'])
    await shop.runJobs(kind)
}

async function erasePerson(memberId = 'person') {
  await shop.runCommand('eraseMember', { memberId })
  await runErasureJobs()
}

/** The path of each document and file that holds one of `DETAILS`. */
async function listTraces() {
  const snapshots = await Promise.all(
    (await server.firestore.listCollections()).map((collection) => collection.get()),
  )
  const documents = snapshots
    .flatMap(({ docs }) => docs)
    .map((document) => [document.ref.path, JSON.stringify(document.data())])
  return [...documents, ...server.attachmentStore.files]
    .filter((entry) => DETAILS.test(entry.join(' ')))
    .map(([path]) => path)
}

describe('erasure', () => {
  it('leaves the person in no collection and no file but an issued invoice', async () => {
    await receiveEverything(shop)
    await shop.sendWoo('order.updated', { ...WOO_ORDER, id: 816 })
    await shop.sendWoo('order.deleted', { id: 816 })
    await shop.createInvoice('draft', 'person')
    await shop.createInvoice('issued', 'person')
    await shop.runCommand('markInvoiceSent', { invoiceId: 'issued' })
    await shop.runCommand('createDeal', {
      dealId: 'deal',
      title: 'Ottilie’s café',
      memberId: 'person',
      value: 1,
      stage: 'won',
    })
    await shop.runCommand('blockSender', { blockedSenderId: 'blocked', email: PERSON.email })
    await shop.createMember('duplicate', PERSON).catch(() => undefined)
    const link = { kind: 'chat', id: `sms.${shop.id}.12025550143` }
    await createTask('linked', 'Call Ottilie', link)
    await createTask('unlinked', 'Visit ottilie quarrington, 12 Larkspur Lane, (202) 555-0143')
    await insertRecord('aiRuns', { tool: 'summarize', inputRef: '', link, output: 'Peanuts' })
    await insertRecord('aiRuns', { tool: 'dailyDigest', inputRef: 'dashboard', output: 'Peanuts' })
    await insertRecord('failures', {
      refKind: 'chat',
      refId: link.id,
      title: 'Failed',
      reason: 'Peanuts',
    })
    server.attachmentStore.files.set('copy', Buffer.from(`To: ${PERSON.email}`))
    const job = { status: 'pending', attemptCount: 0, dueAt: new Date(), expiresAt: new Date() }
    await insertRecord('jobs', {
      ...job,
      kind: 'saveSentCopy',
      payload: { storagePath: 'copy', messageId: '', sentAt: 0 },
    })
    await insertRecord('jobs', { ...job, kind: 'cartRecoveryMail', payload: { to: PERSON.email } })
    const totals = await shop.listValues('orderTotals', 'days')

    await erasePerson()

    expect(await listTraces()).toEqual(['invoices/issued'])
    expect(await shop.listValues('orderTotals', 'days')).toEqual(totals)
    expect(await shop.listValues('orders', 'revenue')).toEqual([3050])
    expect(await shop.listValues('tasks', 'title')).toEqual([
      'Call [erased]',
      'Visit [erased], [erased], [erased]',
    ])
  })

  it('finishes more than a page of each kind of record after a crash', async () => {
    await receiveEverything(shop)
    for (const name of ['tickets', 'ticketMessages', 'messages', 'orders', 'carts', 'activities']) {
      await shop.duplicateFirstRecord(name, 100)
    }
    await shop.runJobs('push')
    await shop.runCommand('eraseMember', { memberId: 'person' })
    const getAll = server.firestore.getAll.bind(server.firestore)

    const fault = jest
      .spyOn(server.firestore, 'getAll')
      .mockImplementation((...documents) =>
        documents[0].id === 'orders-99'
          ? Promise.reject(new Error('Simulated crash'))
          : getAll(...documents),
      )
    await shop.runJobs('erasePersonalData')
    fault.mockRestore()

    expect(await listTraces()).toContain('orders/orders-99')

    await runErasureJobs()

    expect(await listTraces()).toEqual([])
  }, 120_000)

  it('is not undone by redelivered events, older records or an import', async () => {
    await receiveEverything(shop)
    await erasePerson()

    await receiveEverything(shop)
    await shop.sendWoo('order.updated', {
      ...WOO_ORDER,
      status: 'completed',
      date_modified_gmt: '2099-01-01T00:00:00',
    })
    await shop.sendWoo('order.updated', { ...WOO_ORDER, id: 900 })
    await shop.sendWoo('customer.created', {
      ...BILLING,
      id: 7,
      date_created_gmt: '2026-01-05T10:00:00',
    })
    await shop.sendCart({ customer: PERSON, updatedAt: PAST })
    await shop.sendMail(
      { from: SENDER },
      { folder: 'inbox', receivedAt: Date.parse(PAST), isOld: true },
    )
    await shop.runAction('importMembers', {
      rows: [{ lineNumber: 2, ...PERSON }],
      isPreview: false,
    })

    expect(await listTraces()).toEqual([])
    expect(await shop.listValues('orders', 'revenue')).toEqual([3050, 3050])
  })

  it('makes a new member of a person who orders again while it runs', async () => {
    await shop.sendWoo('order.updated', WOO_ORDER)
    await shop.runCommand('eraseMember', { memberId: 'person' })

    await shop.sendOrder({ customer: PERSON })
    await runErasureJobs()

    expect(await shop.listRecords('members')).toMatchObject([{ ...PERSON, notes: '' }])
    expect(await shop.listValues('orders', 'customerName')).toEqual(['', PERSON.name])
  })

  it.each([
    [
      'staff start a thread',
      () => shop.runCommand('startSmsThread', { phone: PERSON.phone }),
      true,
    ],
    ['the person texts again', () => shop.sendSms(PERSON.phone, 'later'), true],
    ['the person texts START', () => shop.sendSms(PERSON.phone, 'later', 'START'), false],
  ])('applies an earlier STOP when %s', async (_, startThread, isOptedOut) => {
    await shop.sendSms(PERSON.phone, 'stop', 'STOP')
    await erasePerson()
    expect(await listTraces()).toEqual([])

    await startThread()

    expect(await shop.listValues('conversations', 'isOptedOut')).toEqual([isOptedOut])
  })

  it('removes a record that was in flight, in a second run', async () => {
    await erasePerson()
    await insertRecord('activities', {
      memberId: 'person',
      kind: 'chat',
      refId: 'late',
      summary: 'Peanuts',
    })

    await runErasureJobs()

    expect(await listTraces()).toEqual([])
    expect(await shop.listValues('businesses', 'erasureCount')).toEqual([2])
  })

  it('covers the records of an earlier address and of a deleted member', async () => {
    await receiveEverything(shop)
    await shop.runCommand('deleteMember', { memberId: 'person' })
    await shop.createMember('again', PERSON)
    await shop.sendOrder({ customer: PERSON })
    await shop.runCommand('updateMember', {
      memberId: 'again',
      changes: { email: 'new@example.com' },
    })

    await erasePerson('again')

    expect(await listTraces()).toEqual([])
  })

  it('removes the person from another customer’s ticket', async () => {
    await shop.sendMail({
      from: OTHER.email,
      cc: SENDER,
      text: `A gift for ${PERSON.name}`,
      html: `<p>A gift for ${PERSON.name}</p>`,
      messageId: '<gift@example.com>',
    })
    await shop.sendMail({ ...MAIL, inReplyTo: '<gift@example.com>' })

    await erasePerson()

    expect(await listTraces()).toEqual([])
    expect(await shop.listValues('ticketMessages', 'replyText')).toEqual([
      'A gift for [erased]',
      'This message was erased.',
    ])
  })

  it('leaves a member with the same name and phone number alone', async () => {
    const namesake = { ...PERSON, email: OTHER.email }
    await shop.createMember('namesake', namesake)
    await shop.runCommand('startSmsThread', { phone: PERSON.phone, memberId: 'namesake' })
    await shop.sendOrder({ customer: namesake })
    await createTask('task', `Call ${PERSON.name}`)

    await erasePerson()

    expect(await shop.listValues('conversations', 'memberId')).toEqual(['namesake'])
    expect(await shop.listValues('orders', 'customerName')).toEqual([PERSON.name])
    expect(await shop.listValues('tasks', 'title')).toEqual(['Call Ottilie Quarrington'])
  })

  it('leaves other mail alone if the member has one of the business’s addresses', async () => {
    await shop.createMember('self', { name: 'Test Shop', email: SUPPORT_ADDRESS })
    await shop.sendMail({ from: OTHER.email })
    const messages = await shop.listRecords('ticketMessages')

    await erasePerson('self')

    expect(await shop.listRecords('ticketMessages')).toEqual(messages)
  })

  it('leaves the same person in another business alone', async () => {
    const otherShop = await createCustomerShop(server)
    await otherShop.sendOrder({ customer: PERSON })

    await erasePerson()
    await otherShop.sendWoo('order.updated', WOO_ORDER)

    expect(await otherShop.listValues('orders', 'customerName')).toEqual([PERSON.name, PERSON.name])
  })
})
