import fc from 'fast-check'
import { Refusal } from '@domain/core/refusal'
import { addDays, DAY_MS, MINUTE_MS } from '@domain/core/values/time'
import { ticketCollection } from '@domain/tickets/records'
import { getCartId } from '@functions/carts/shoppers'
import { runTransaction } from '@functions/core/database/runTransaction'
import { storefrontsArea } from '@functions/storefronts'
import { createStorefrontSource } from '@functions/webhooks/storefrontSource'
import { buildCartEvent } from '../support/carts'
import { createIsolatedShop, setUpLoopbackServer } from '../support/isolatedShop'
import { buildOrderEvent } from '../support/orders'
import { rankProducts, sumRecords } from '../support/plainReport'
import { buildPeriod, readCurrentReport } from '../support/reports'

const server = setUpLoopbackServer()
const storefrontSource = createStorefrontSource(storefrontsArea.storefrontEventHandlers)

const RUN_COUNT = Number(process.env.REPORT_RUN_COUNT ?? 4)
const MONTH_START = `${new Date().toISOString().slice(0, 7)}-01`
const AGENT_IDS = [null, 'adam', 'owner']

/** Within 15 hours of the start of this month, where the time zone decides the month. */
const timeArbitrary = fc
  .integer({ min: -900, max: 900 })
  .map((minuteCount) => Date.parse(MONTH_START) + minuteCount * MINUTE_MS)
const idArbitrary = fc.constantFrom('a', 'b', 'c')
const agentArbitrary = fc.constantFrom(...AGENT_IDS)
const createRareArbitrary = (usualValue, rareValue) =>
  fc.oneof({ weight: 7, arbitrary: fc.constant(usualValue) }, fc.constant(rareValue))

const orderArbitrary = fc.record({
  id: idArbitrary,
  time: timeArbitrary,
  lines: fc.uniqueArray(
    fc.record({
      name: fc.constantFrom('Mug', 'Bowl', 'Vase'),
      qty: fc.integer({ min: 1, max: 3 }),
      unitPrice: fc.constantFrom(500, 1000),
    }),
    { minLength: 1, maxLength: 2, selector: ({ name }) => name },
  ),
  paymentStatus: fc.constantFrom('paid', 'paid', 'paid', 'unpaid', 'refunded'),
  hasRefund: fc.boolean(),
  fulfilment: createRareArbitrary('new', 'cancelled'),
  currency: createRareArbitrary('USD', 'EUR'),
  isTest: createRareArbitrary(false, true),
})

/** Changes one field, so that no other field's change marks the month in its place. */
const ticketArbitrary = fc.oneof(
  ...Object.entries({
    assigneeId: agentArbitrary,
    firstReplyAt: timeArbitrary,
    firstReplyAuthorId: agentArbitrary,
    resolvedAt: fc.option(timeArbitrary),
    isSpam: fc.boolean(),
    mergedInto: fc.constantFrom(null, { ticketId: 'other', messageOffset: 0 }),
  }).map(([field, value]) => fc.record({ id: idArbitrary, time: timeArbitrary, [field]: value })),
)

function sendEvent(shop, event) {
  return storefrontSource.ingest({ body: Buffer.from(JSON.stringify(event)) }, server, shop.id)
}

function saveOrder(shop, { time, hasRefund, ...fields }) {
  const [{ name, unitPrice }] = fields.lines
  const refund = { id: 'refund', amount: unitPrice, lines: [{ name, qty: 1 }] }
  const event = buildOrderEvent({
    ...fields,
    createdAt: new Date(time).toISOString(),
    customer: { email: `${fields.id}@example.com` },
    total: fields.lines.reduce((sum, line) => sum + line.qty * line.unitPrice, 0),
    refunds: hasRefund && fields.paymentStatus === 'paid' ? [refund] : [],
    isRestored: true,
  })
  return sendEvent(shop, event)
}

function saveCart(shop, id) {
  const updatedAt = new Date(Date.parse(MONTH_START) - DAY_MS).toISOString()
  return sendEvent(
    shop,
    buildCartEvent({ id, updatedAt, customer: { email: `${id}@example.com` } }),
  )
}

/** A command may be refused, because the cart can be in any state. */
async function markCart(shop, [type, id]) {
  const cartId = getCartId(shop.id, 'storefront', id)
  await shop.runCommand(type, { cartId }).catch((error) => {
    if (!(error instanceof Refusal)) throw error
  })
}

/** Bypasses the commands, which would take every time from the clock. */
function saveTicket(shop, { id, time, ...fields }) {
  const ticketId = `${shop.id}-${id}`
  const defaults = {
    number: 1,
    subject: 'Help',
    status: 'open',
    priority: 'normal',
    lastMessageAt: time,
    lastCustomerReplyAt: null,
    firstReplyAt: time + 90 * MINUTE_MS,
  }
  return runTransaction(server.firestore, shop.id, async (transaction) =>
    (await transaction.load(ticketCollection, ticketId))
      ? transaction.update(ticketCollection, ticketId, fields)
      : transaction.create(ticketCollection, ticketId, { ...defaults, ...fields }, time),
  )
}

const deleteOrder = (shop, id) => sendEvent(shop, { type: 'orderDeleted', id })
const deleteTicket = (shop, id) => shop.runCommand('deleteTicket', { ticketId: `${shop.id}-${id}` })
const setTimeZone = (shop, timeZone) => shop.runCommand('updateBusiness', { changes: { timeZone } })

const changeArbitrary = fc.oneof(
  ...[
    [5, saveOrder, orderArbitrary],
    [1, deleteOrder, idArbitrary],
    [2, saveCart, idArbitrary],
    [1, markCart, fc.tuple(fc.constantFrom('markCartRecovered', 'reopenCart'), idArbitrary)],
    [7, saveTicket, ticketArbitrary],
    [1, deleteTicket, idArbitrary],
    [1, setTimeZone, fc.constantFrom('Pacific/Kiritimati', 'Asia/Kathmandu', 'Pacific/Pago_Pago')],
  ].map(([weight, applyChange, argument]) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(applyChange), argument),
  })),
)

const requestArbitrary = fc
  .tuple(fc.constantFrom(0, 30), fc.constantFrom(1, 20))
  .map(([daysAfter, daysBefore]) => ({
    period: buildPeriod(MONTH_START, addDays(MONTH_START, daysAfter)),
    comparisonPeriod: buildPeriod(addDays(MONTH_START, -daysBefore), addDays(MONTH_START, -1)),
  }))

async function expectPlainSums(shop, request) {
  const report = await readCurrentReport(server, shop.id, request)
  const [orders, carts, tickets, [{ timeZone }]] = await Promise.all(
    ['orders', 'carts', 'tickets', 'businesses'].map(shop.listRecords),
  )
  const records = { orders, carts, tickets, timeZone }
  for (const { period, totals, points, agents } of [report.current, report.comparison]) {
    expect(totals).toEqual(sumRecords(records, period))
    const orderRecords = { ...records, carts: [], tickets: [] }
    for (const point of points) expect(point.revenue).toBe(sumRecords(orderRecords, point).revenue)
    for (const agentId of AGENT_IDS) {
      const agent = agents.find((entry) => entry.agentId === agentId)
      for (const [name, sum] of Object.entries(sumRecords(records, period, agentId))) {
        expect(agent?.[name] ?? 0).toBe(sum)
      }
    }
  }
  expect(report).toMatchObject({ ...rankProducts(records, request.period), pendingMonths: [] })
}

it(
  'equals a plain sum over the records after every change',
  async () => {
    const property = fc.asyncProperty(
      requestArbitrary,
      fc.array(changeArbitrary, { minLength: 25, maxLength: 25 }),
      async (request, changes) => {
        const shop = await createIsolatedShop(server)
        for (const [applyChange, argument] of changes) {
          await applyChange(shop, argument)
          await expectPlainSums(shop, request)
        }
      },
    )

    const parameters = { seed: 17, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true }
    await fc.assert(property, parameters)
  },
  RUN_COUNT * MINUTE_MS,
)
