import { encodeRecord } from '@domain/core/document'
import { addDays, getDay } from '@domain/core/values/time'
import { invoiceCollection } from '@domain/invoices/records'
import { Transaction } from '@functions/core/database/Transaction'
import { createBackfillSchedule } from '@functions/core/jobs/backfill'
import { cartBackfill, orderBackfill } from '@functions/orders/backfills'
import { MonthScan } from '@functions/reports/sources'
import { summarizeMonthJob } from '@functions/reports/summarizeMonthJob'
import { ticketBackfill } from '@functions/tickets/ticketBackfill'
import { buildCartEvent } from '../support/carts'
import { buildInvoice } from '../support/invoices'
import { setUpIsolatedStorefronts } from '../support/isolatedStorefronts'
import { buildOrderEvent } from '../support/orders'
import { buildPeriod, readCurrentReport, requestReport, runSummaryJobs } from '../support/reports'

const shop = setUpIsolatedStorefronts()
const { server } = shop

const PLACED_AT = '2026-03-10T12:00:00Z'
const REQUEST = {
  period: buildPeriod('2026-03-01', '2026-03-31'),
  comparisonPeriod: buildPeriod('2026-02-01', '2026-02-28'),
}

const readReport = () => readCurrentReport(server, shop.id, REQUEST)
const sendRequest = (fields) => requestReport(server, shop.id, { ...REQUEST, ...fields })
const sendOrder = (fields) => shop.sendEvent(buildOrderEvent({ createdAt: PLACED_AT, ...fields }))
const runMarchJob = () =>
  summarizeMonthJob.run({ month: '2026-03' }, { server, businessId: shop.id })

/** Runs `interfere` once, after the next scan has read its records. */
function interruptNextScan(interfere) {
  const { readRecords } = MonthScan.prototype
  jest.spyOn(MonthScan.prototype, 'readRecords').mockImplementationOnce(async function* (query) {
    yield* readRecords.call(this, query)
    await interfere()
  })
}

afterEach(() => jest.restoreAllMocks())

it('names only the month that changed as pending', async () => {
  await readReport()
  await sendOrder()

  expect((await sendRequest()).pendingMonths).toEqual(['2026-03'])
})

it('says that months are missing until their first summary', async () => {
  const reports = [await sendRequest(), await readReport()]

  expect(reports.map(({ hasAllMonths }) => hasAllMonths)).toEqual([false, true])
})

it('queues one job a month for concurrent requests', async () => {
  await Promise.all([sendRequest(), sendRequest(), sendRequest()])

  expect(await runSummaryJobs(server, shop.id)).toBe(2)
})

it('ends polling although another order has arrived', async () => {
  const { generatedAt } = await sendRequest()
  await runSummaryJobs(server, shop.id)
  await sendOrder()

  expect((await sendRequest({ openedAt: generatedAt })).pendingMonths).toEqual([])
})

it('counts an order that arrives while its month is being summarised', async () => {
  interruptNextScan(sendOrder)
  await runMarchJob()

  expect((await readReport()).current.totals.revenue).toBe(2500)
})

it('keeps the result of a later run that ends first', async () => {
  interruptNextScan(() => sendOrder().then(runMarchJob))
  await runMarchJob()

  expect((await readReport()).current.totals.revenue).toBe(2500)
})

it('summarises a month again after a run has failed', async () => {
  await readReport()
  await sendOrder()
  interruptNextScan(() => Promise.reject(new Error('Simulated failure')))
  await runMarchJob().catch(() => undefined)

  expect((await readReport()).current.totals.revenue).toBe(2500)
})

it('finds a stale month behind a full page of marks', async () => {
  const request = { ...REQUEST, period: buildPeriod('2025-12-01', '2026-03-31') }
  await readCurrentReport(server, shop.id, request)
  const batch = server.firestore.batch()
  for (const month of ['2025-12', '2026-01', '2026-02']) {
    const times = { createdAt: new Date(month), updatedAt: new Date(month) }
    const shard = { ...times, businessId: shop.id, month, days: {}, isSummaryStale: true }
    for (let index = 0; index < 10; index++)
      batch.set(server.firestore.doc(`orderTotals/shop_${month}_${index}`), shard)
  }
  await batch.commit()
  await sendOrder()

  expect((await readCurrentReport(server, shop.id, request)).current.totals.revenue).toBe(2500)
})

it('writes eight documents for a new order', async () => {
  await sendOrder({ customer: { email: 'first@example.com' } })
  const listWrites = jest.spyOn(Transaction.prototype, 'listWrites')

  await sendOrder()

  expect(listWrites.mock.results.map(({ value }) => value.length)).toEqual([8])
})

it('counts a cart that an order recovers without a write to the summary', async () => {
  await shop.sendEvent(buildCartEvent({ updatedAt: '2026-03-09T12:00:00Z' }))
  await readReport()

  await sendOrder()

  const summary = await server.firestore.doc('monthSummaries/shop_2026-03').get()
  expect(summary.get('staleSources')).toEqual([])
  expect((await readReport()).current.totals.recoveredValue).toBe(2500)
})

it('counts a renamed product once, under its latest name', async () => {
  const line = { sku: 'MUG', qty: 2, unitPrice: 1250 }
  await sendOrder({ createdAt: '2026-03-20T12:00:00Z', lines: [{ ...line, name: 'Big mug' }] })
  await sendOrder({ lines: [{ ...line, name: 'Mug', discount: 500 }] })

  expect((await readReport()).soldProducts).toEqual([
    { key: 'sku:MUG', name: 'Big mug', qty: 4, amount: 4500 },
  ])
})

it('follows an edit that exchanges a product at the same price', async () => {
  await sendOrder({ id: 'order' })
  await readReport()

  await sendOrder({ id: 'order', lines: [{ name: 'Vase', qty: 1, unitPrice: 2500 }] })

  expect((await readReport()).soldProducts).toMatchObject([{ name: 'Vase' }])
})

it('groups the amounts due by days overdue', async () => {
  const today = getDay(Date.now(), 'UTC')
  const invoices = [0, 1, 30, 31, 60, 61, 90, 91].map((dayCount) =>
    buildInvoice({
      dueDate: addDays(today, -dayCount),
      lines: [{ name: 'Mug', qty: 1, unitPrice: 1000 + dayCount }],
      taxPercent: 0,
    }),
  )
  for (const invoice of [...invoices, buildInvoice({ status: 'draft' })]) {
    await server.firestore
      .doc(`invoices/${invoice.id}`)
      .set(encodeRecord(invoiceCollection, invoice))
  }

  expect((await sendRequest()).unpaidInvoices).toEqual([
    { age: 'notDue', count: 1, sum: 1000 },
    { age: 'upTo30', count: 2, sum: 2031 },
    { age: 'upTo60', count: 2, sum: 2091 },
    { age: 'upTo90', count: 2, sum: 2151 },
    { age: 'over90', count: 1, sum: 1091 },
  ])
})

it.each([
  ['2023-01-01', '2026-01-01', 'Choose at most three years.'],
  ['2026-02-01', '2026-01-01', 'The last day is before the first.'],
  ['9999-01-01', '9999-12-31', 'Choose dates from 2000 to 2099.'],
])('refuses the period from %s to %s', async (firstDay, lastDay, expectedMessage) => {
  await expect(sendRequest({ period: { firstDay, lastDay } })).rejects.toThrow(expectedMessage)
})

describe('with records of version 1.0', () => {
  const time = new Date(PLACED_AT)
  const lines = [{ name: 'Mug', qty: 2, unitPrice: 1250 }]
  const OLD_DOCUMENTS = {
    'orders/a': {
      number: 1,
      reference: '#1',
      placedAt: time,
      countedDay: '2026-03-10',
      currency: 'USD',
      lines,
      total: 2500,
      refundedAmount: 500,
      revenue: 2000,
      paymentStatus: 'paid',
      fulfilment: 'new',
    },
    'carts/a': {
      email: null,
      lines,
      currency: 'USD',
      value: 2500,
      countedValue: 2500,
      abandonedAt: time,
      status: 'recovered',
    },
    'tickets/a': {
      number: 1,
      subject: 'Help',
      status: 'resolved',
      priority: 'normal',
      lastMessageAt: time,
      lastCustomerReplyAt: null,
    },
  }
  const runBackfills = () =>
    createBackfillSchedule([orderBackfill, cartBackfill, ticketBackfill]).run(server)

  beforeEach(async () => {
    for (const [path, fields] of Object.entries(OLD_DOCUMENTS)) {
      await server.firestore
        .doc(path)
        .set({ businessId: shop.id, createdAt: time, updatedAt: time, ...fields })
    }
  })

  it('reports them before any backfill has run', async () => {
    expect((await readReport()).current.totals).toMatchObject({
      revenue: 2000,
      refundedAmount: 500,
      newTicketCount: 1,
    })
  })

  it('follows backfills that run after the month was summarised', async () => {
    await readReport()
    await runBackfills()

    expect((await readReport()).current.totals).toMatchObject({
      recoveredValue: 2500,
      resolvedTicketCount: 1,
    })
  })

  it('gives an order the keys of its products', async () => {
    await runBackfills()

    const order = await server.firestore.doc('orders/a').get()
    expect(order.get('soldProductKeys')).toEqual(['name:Mug'])
  })
})
