import { runCommand } from '@dev/client/callables'
import { createTestAgent, createTestBusiness, createTestEmail } from '../support/builders'
import {
  createTestInvoice,
  readInvoice,
  recordTestPayment,
  runInvoiceCommand,
  waitForInvoice,
} from '../support/invoices'
import { listCaughtMail } from '../support/mailCatcher'
import { createTestMember } from '../support/members'

const CONFLICT = { code: 'failed-precondition' }

let business
let agent
let member

function runAgentCommand(type, payload) {
  return runCommand(agent, business.id, type, payload)
}

function waitForSentMail(invoiceId, number) {
  return waitForInvoice(
    invoiceId,
    ({ delivery }) => delivery.number === number && delivery.status === 'sent',
  )
}

beforeAll(async () => {
  business = await createTestBusiness()
  agent = await createTestAgent(business)
})

beforeEach(async () => {
  member = await createTestMember(business)
})

it.each(['sendInvoice', 'markInvoiceSent'])(
  'refuses %s of a draft whose total has changed',
  async (type) => {
    const invoiceId = await createTestInvoice(business, { memberId: member.id })
    await runAgentCommand('updateInvoice', { invoiceId, changes: { taxPercent: 50 } })

    await expect(
      runInvoiceCommand(business, type, invoiceId, { expectedTotal: 3000 }),
    ).rejects.toMatchObject(CONFLICT)
    expect(await readInvoice(invoiceId)).toMatchObject({ status: 'draft', delivery: null })
  },
)

it.each([
  ['sendInvoice', 'draft'],
  ['sendInvoiceReminder', 'sent'],
  ['resendInvoice', 'sent'],
])('refuses %s to an address that its author did not see', async (type, status) => {
  const invoiceId = await createTestInvoice(business, { memberId: member.id, status })
  await runAgentCommand('updateMember', {
    memberId: member.id,
    changes: { email: createTestEmail() },
  })

  await expect(
    runInvoiceCommand(business, type, invoiceId, { expectedRecipient: member.email }),
  ).rejects.toMatchObject(CONFLICT)
})

it('refuses an invoice that was written in another currency', async () => {
  await expect(
    createTestInvoice(business, { memberId: member.id, currency: 'JPY' }),
  ).rejects.toMatchObject(CONFLICT)
})

it.each([[{}], [{ lastSeenMailCount: 0 }]])(
  'sends one of two concurrent reminders with %j',
  async (fields) => {
    const invoiceId = await createTestInvoice(business, { memberId: member.id, status: 'sent' })

    const results = await Promise.allSettled([
      runInvoiceCommand(business, 'sendInvoiceReminder', invoiceId, fields),
      runAgentCommand('sendInvoiceReminder', { invoiceId, ...fields }),
    ])

    expect(results.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
      'Someone else has already emailed the member about this invoice.',
    ])
  },
)

it.each([
  ['whose author has seen the first', () => agent, 1],
  ['by the author of the first', () => business.owner, 0],
])('sends a second reminder %s', async (_, getAuthor, lastSeenMailCount) => {
  const invoiceId = await createTestInvoice(business, { memberId: member.id, status: 'sent' })
  await runInvoiceCommand(business, 'sendInvoiceReminder', invoiceId)
  await waitForSentMail(invoiceId, 1)

  await runCommand(getAuthor(), business.id, 'sendInvoiceReminder', {
    invoiceId,
    lastSeenMailCount,
  })

  await waitForSentMail(invoiceId, 2)
  expect(await listCaughtMail(member.email)).toHaveLength(2)
})

it('accepts only one of two concurrent payments that together exceed the total', async () => {
  const invoiceId = await createTestInvoice(business, { memberId: member.id, status: 'sent' })

  await Promise.allSettled(
    [2000, 2000].map((amount) => recordTestPayment(business, invoiceId, amount)),
  )

  expect(await readInvoice(invoiceId)).toMatchObject({ status: 'sent', amountDue: 1000 })
})

it('refuses an edit of a member’s field that a colleague has changed', async () => {
  await runAgentCommand('updateMember', { memberId: member.id, changes: { name: 'Maria Lopez' } })
  const edit = { memberId: member.id, changes: { name: 'Mary' }, previous: { name: member.name } }

  await expect(runCommand(business.owner, business.id, 'updateMember', edit)).rejects.toMatchObject(
    CONFLICT,
  )
})

it('refuses an edit of seller details that have changed on another phone', async () => {
  await runCommand(business.owner, business.id, 'updateSellerDetails', {
    changes: { taxId: 'NEW' },
  })
  const edit = { changes: { taxId: 'OLD' }, previous: { taxId: '' } }

  await expect(
    runCommand(business.owner, business.id, 'updateSellerDetails', edit),
  ).rejects.toMatchObject(CONFLICT)
})
