import { unzipSync } from 'fflate'
import { runAction } from '@dev/client/callables'
import { insertStoredRecords } from '@dev/client/database'
import { invoiceCollection } from '@domain/invoices/records'
import { writeMonthEndArchive } from '@/services/dataTransfer/writeMonthEndArchive'
import { createTestBusiness } from '../support/builders'
import { createTransfer } from '../support/dataTransfer'
import {
  buildInvoice,
  createTestCreditNote,
  getRelativeDay,
  recordTestPayment,
  runInvoiceCommand,
} from '../support/invoices'
import { insertMonthRecords, MARCH } from '../support/monthEnd'
import { createTestOrder } from '../support/orders'

const ORDER = { id: 'order', createdAt: '2025-03-31T23:00:00Z', updatedAt: '2025-03-31T23:00:00Z' }
const LINES = [
  { name: 'Mug', qty: 2, unitPrice: 1000, taxPercent: 7 },
  { name: 'Coaster', qty: 1, unitPrice: 500 },
]

async function exportFiles(business, range) {
  const chunks = []
  await writeMonthEndArchive(createTransfer(business), range, (bytes) =>
    chunks.push(Buffer.from(bytes)),
  )
  return unzipSync(Buffer.concat(chunks))
}

function listRows(bytes) {
  return new TextDecoder().decode(bytes).trimEnd().split('\r\n')
}

describe('with a refund, a payment, a credit note, a void and a repayment after March', () => {
  let marchFiles
  let repeatedMarchFiles
  let laterFiles
  let today

  beforeAll(async () => {
    const business = await createTestBusiness()
    const orderId = await createTestOrder(business, ORDER)
    await createTestOrder(business, { ...ORDER, id: 'late', number: 1002, paymentStatus: 'unpaid' })
    const invoice = buildInvoice({
      businessId: business.id,
      issueDate: '2025-03-10',
      lines: LINES,
      orderId,
    })
    await insertStoredRecords(invoiceCollection, [invoice])
    await recordTestPayment(business, invoice.id, 100, '2025-02-28')
    await recordTestPayment(business, invoice.id, 250, '2025-03-31')
    marchFiles = await exportFiles(business, MARCH)

    const updatedAt = '2025-04-02T09:00:00Z'
    await createTestOrder(business, { ...ORDER, updatedAt, refundedAmount: 1250 })
    await createTestOrder(business, { ...ORDER, id: 'late', number: 1002, updatedAt })
    await recordTestPayment(business, invoice.id, 400, '2025-04-01')
    await createTestCreditNote(business, invoice.id)
    await runInvoiceCommand(business, 'voidInvoice', invoice.id)
    today = getRelativeDay(0)
    const repayment = { paymentId: 'repayment', amount: 750, date: today }
    await runInvoiceCommand(business, 'recordInvoiceRepayment', invoice.id, repayment)
    repeatedMarchFiles = await exportFiles(business, MARCH)
    laterFiles = await exportFiles(business, { firstDay: '2025-04-01', lastDay: today })
  })

  it('lists March’s transactions', () => {
    expect(listRows(marchFiles['transactions.csv'])).toEqual([
      'Date,Type,Number,Relates to,Customer,Currency,Net,Tax,Total',
      '2025-03-31,Sale,#1001,,Casey Customer,USD,25,0,25',
      '2025-03-10,Invoice,INV-0001,#1001,Maria Member,USD,25,2.4,27.4',
      '2025-03-31,Payment,INV-0001,,Maria Member,USD,,,2.5',
    ])
  })

  it('lists March’s invoice tax by rate', () => {
    expect(listRows(marchFiles['invoice-tax.csv'])).toEqual([
      'Date,Type,Number,Tax %,Currency,Net,Tax,Total',
      '2025-03-10,Invoice,INV-0001,7,USD,20,1.4,21.4',
      '2025-03-10,Invoice,INV-0001,20,USD,5,1,6',
    ])
  })

  it('exports the same rows and PDFs for March again', () => {
    expect(Object.keys(marchFiles)).toContain('invoices/INV-0001.pdf')
    expect(repeatedMarchFiles).toEqual(marchFiles)
  })

  it('lists each later event on its own date', () => {
    expect(listRows(laterFiles['transactions.csv']).slice(1)).toEqual([
      '2025-04-02,Sale,#1002,,Casey Customer,USD,25,0,25',
      '2025-04-02,Refund,#1001,,Casey Customer,USD,-12.5,0,-12.5',
      '2025-04-01,Payment,INV-0001,,Maria Member,USD,,,4',
      `${today},Repayment,INV-0001,,Maria Member,USD,,,-7.5`,
      `${today},Credit note,CN-0001,INV-0001,Maria Member,USD,-5,-1,-6`,
      `${today},Void,INV-0001,,Maria Member,USD,-20,-1.4,-21.4`,
    ])
  })

  it('subtracts credit notes and voids from the tax of their period', () => {
    expect(listRows(laterFiles['invoice-tax-summary.csv']).slice(1)).toEqual([
      '7,USD,-20,-1.4,-21.4',
      '20,USD,-5,-1,-6',
    ])
  })

  it('includes the credit note’s PDF in its own period', () => {
    expect(Object.keys(laterFiles).filter((path) => path.endsWith('.pdf'))).toEqual([
      'credit-notes/CN-0001.pdf',
    ])
  })
})

it('exports each record once across pages', async () => {
  const business = await createTestBusiness()
  await insertMonthRecords(business.id, { orderCount: 251, invoiceCount: 21, refundInterval: 1 })

  const files = await exportFiles(business, MARCH)

  const rows = listRows(files['transactions.csv']).slice(1)
  expect([rows.length, new Set(rows).size]).toEqual([544, 544])
  expect(Object.keys(files).filter((path) => path.endsWith('.pdf'))).toHaveLength(21)
})

it.each([
  { partIndex: 99, startAfter: null },
  { partIndex: 1, startAfter: [0, 0, 'order'] },
])('refuses the cursor %j', async (cursor) => {
  const { id, owner } = await createTestBusiness()

  await expect(
    runAction(owner, id, 'exportMonthEnd', { range: MARCH, cursor }),
  ).rejects.toMatchObject({ code: 'invalid-argument' })
})
