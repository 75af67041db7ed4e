import { runCommand } from '@dev/client/callables'
import { listStoredRecords, readStoredRecord, updateStoredRecord } from '@dev/client/database'
import { businessCollection } from '@domain/core/tenancy/business'
import { invoiceCollection } from '@domain/invoices/records'
import { activityCollection } from '@domain/members/records'
import { createTestAgent, createTestBusiness } from '../support/builders'
import { buildLines, createTestInvoice, readInvoice, runInvoiceCommand } from '../support/invoices'
import { createTestMember } from '../support/members'

let business

beforeEach(async () => {
  business = await createTestBusiness()
})

describe('createInvoice', () => {
  it('stores a numbered draft with the member’s name', async () => {
    const invoiceId = await createTestInvoice(business)

    expect(await readInvoice(invoiceId)).toMatchObject({
      number: 'INV-0001',
      status: 'draft',
      customerName: 'Maria Member',
    })
  })

  it('ignores a number and a total in the payload', async () => {
    const invoiceId = await createTestInvoice(business, { total: 1, number: 'INV-9999' })

    expect(await readInvoice(invoiceId)).toMatchObject({
      number: 'INV-0001',
      subtotal: 2500,
      tax: 500,
      total: 3000,
    })
  })

  it.each([
    ['quantity 0', { lines: [{ name: 'Mug', qty: 0, unitPrice: 1 }] }],
    ['a negative price', { lines: [{ name: 'Mug', qty: 1, unitPrice: -1 }] }],
    ['tax over 100', { taxPercent: 100.5 }],
    ['a total past the maximum', { lines: [{ name: 'Mug', qty: 1, unitPrice: 900_000_000_000 }] }],
    ['no lines', { lines: [] }],
    ['201 lines', { lines: buildLines(201) }],
    ['a due date that does not exist', { dueDate: '2027-02-30' }],
  ])('refuses %s', async (_, overrides) => {
    await expect(createTestInvoice(business, overrides)).rejects.toMatchObject({
      code: 'invalid-argument',
    })
  })

  it('refuses a member of another business', async () => {
    const member = await createTestMember(await createTestBusiness({ owner: business.owner }))

    await expect(createTestInvoice(business, { memberId: member.id })).rejects.toMatchObject({
      code: 'permission-denied',
    })
  })

  it('refuses a member that does not exist', async () => {
    const fields = { memberId: 'unknown-member', customerName: 'Maria Member' }

    await expect(createTestInvoice(business, fields)).rejects.toMatchObject({ code: 'not-found' })
  })

  it('gives concurrent invoices consecutive numbers', async () => {
    const { id: memberId } = await createTestMember(business)

    const invoiceIds = await Promise.all(
      Array.from({ length: 5 }, () => createTestInvoice(business, { memberId })),
    )

    const numbers = (await Promise.all(invoiceIds.map(readInvoice))).map(({ number }) => number)
    expect(numbers.sort()).toEqual(['INV-0001', 'INV-0002', 'INV-0003', 'INV-0004', 'INV-0005'])
  })

  it('does not reuse the number of a deleted invoice', async () => {
    await runInvoiceCommand(business, 'deleteInvoice', await createTestInvoice(business))

    expect((await readInvoice(await createTestInvoice(business))).number).toBe('INV-0002')
  })

  it('locks the currency of the business', async () => {
    await createTestInvoice(business)

    expect((await readStoredRecord(businessCollection, business.id)).isCurrencyLocked).toBe(true)
  })
})

describe('numbering', () => {
  function updateSettings(changes) {
    return runCommand(business.owner, business.id, 'updateSellerDetails', { changes })
  }

  async function createNumber() {
    return (await readInvoice(await createTestInvoice(business))).number
  }

  it('continues from the owner’s prefix and next number', async () => {
    await updateSettings({ prefix: '2027/', nextNumber: 480 })

    expect([await createNumber(), await createNumber()]).toEqual(['2027/0480', '2027/0481'])
  })

  it('starts again at 1 under a new prefix', async () => {
    await createNumber()

    await updateSettings({ prefix: 'W-', nextNumber: 1 })

    expect(await createNumber()).toBe('W-0001')
  })

  it('refuses a next number that its prefix has used', async () => {
    await createNumber()
    await updateSettings({ prefix: 'W-', nextNumber: 1 })

    await expect(updateSettings({ prefix: 'inv-', nextNumber: 1 })).rejects.toThrow(
      'inv-0001 has been used, so the next number must be 2 or higher.',
    )
  })
})

describe('updateInvoice', () => {
  it('recomputes the totals', async () => {
    const invoiceId = await createTestInvoice(business)

    await runInvoiceCommand(business, 'updateInvoice', invoiceId, { changes: { taxPercent: 4.1 } })

    expect(await readInvoice(invoiceId)).toMatchObject({ tax: 103, total: 2603 })
  })

  it('keeps the fields that the update omits', async () => {
    const invoiceId = await createTestInvoice(business, { notes: 'PO 4471' })

    await runInvoiceCommand(business, 'updateInvoice', invoiceId, { changes: { taxPercent: 4.1 } })

    expect((await readInvoice(invoiceId)).notes).toBe('PO 4471')
  })

  it('moves the timeline entry to the new member', async () => {
    const invoiceId = await createTestInvoice(business)
    const { id: memberId } = await createTestMember(business)

    await runInvoiceCommand(business, 'updateInvoice', invoiceId, { changes: { memberId } })

    expect(await listStoredRecords(activityCollection, { refId: invoiceId })).toMatchObject([
      { memberId, summary: 'Invoice INV-0001 drafted · $30.00' },
    ])
  })
})

describe('status changes', () => {
  describe.each([
    ['draft', ['markInvoicePaid', 'sendInvoiceReminder', 'retryInvoiceDelivery']],
    ['sent', ['updateInvoice', 'sendInvoice', 'markInvoiceSent']],
    ['paid', ['updateInvoice', 'voidInvoice', 'deleteInvoice', 'sendInvoiceReminder']],
    ['void', ['updateInvoice', 'sendInvoice', 'markInvoicePaid', 'sendInvoiceReminder']],
  ])('a %s invoice', (status, types) => {
    it.each(types)('refuses %s', async (type) => {
      const invoiceId = await createTestInvoice(business, { status })

      const attempt = runInvoiceCommand(business, type, invoiceId, { changes: { taxPercent: 0 } })

      await expect(attempt).rejects.toMatchObject({ code: 'failed-precondition' })
    })
  })

  it.each([
    ['markInvoicePaid', 'paid'],
    ['voidInvoice', 'void'],
  ])('accepts %s for an overdue invoice', async (type, expectedStatus) => {
    const invoiceId = await createTestInvoice(business, { status: 'sent', dueDate: '2020-01-01' })
    await updateStoredRecord(invoiceCollection, invoiceId, { status: 'overdue' })

    await runInvoiceCommand(business, type, invoiceId)

    expect((await readInvoice(invoiceId)).status).toBe(expectedStatus)
  })

  it('copies the member’s billing details on issuing', async () => {
    const billing = { company: 'Quay Hotels', billingAddress: '1 Quayside', taxId: 'GB123' }
    const { id: memberId } = await createTestMember(business, billing)

    const invoiceId = await createTestInvoice(business, { memberId, status: 'sent' })

    expect((await readInvoice(invoiceId)).billingAddress).toBe(
      'Quay Hotels\n1 Quayside\nTax ID: GB123',
    )
  })

  it('deletes the timeline entry with the invoice', async () => {
    const invoiceId = await createTestInvoice(business)

    await runInvoiceCommand(business, 'deleteInvoice', invoiceId)

    expect(await listStoredRecords(activityCollection, { refId: invoiceId })).toEqual([])
  })
})

it.each(['deleteInvoice', 'updateSellerDetails'])('refuses %s from an agent', async (type) => {
  const agent = await createTestAgent(business)
  const payload = { invoiceId: await createTestInvoice(business), changes: { taxId: 'X' } }

  await expect(runCommand(agent, business.id, type, payload)).rejects.toMatchObject({
    code: 'permission-denied',
  })
})
