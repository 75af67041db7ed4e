import { randomUUID } from 'node:crypto'
import { deleteApp, initializeApp } from 'firebase-admin/app'
import { getFirestore } from 'firebase-admin/firestore'
import { listDeclaredQueries } from '@dev/indexes/listRequiredIndexes'
import { decodeRecord } from '@domain/core/document'
import { defineSearchQuery } from '@domain/core/query/defineSearchQuery'
import { CLIENT_COLLECTIONS, getCollection } from '@domain/registry/collections'
import { readPage } from '@functions/core/database/readRecords'
import { listAreaItems, setUpLoopbackServer } from '../support/isolatedShop'
import { buildPeriod, readCurrentReport } from '../support/reports'
import {
  BUSINESS_ID,
  DOCUMENTS,
  EARLIER_REQUESTS,
  replayRequests,
  restoreDocuments,
  runBackfills,
  serializeWithoutUuids,
} from './recording'

const COLLECTIONS = [...CLIENT_COLLECTIONS, ...listAreaItems('collections')]
/** Bookkeeping that the backfills calculate again or store in another form. */
const REPLACED_FIELDS = ['searchTerms', 'updatedAt', 'countedValue', 'isFulfilmentManual']
const QUERIES = listDeclaredQueries()

const newServer = setUpLoopbackServer()
/** No test changes the migrated documents, so all share one project. */
const app = initializeApp({ projectId: `demo-${randomUUID().slice(0, 8)}` }, 'migrated')
const server = { ...newServer, firestore: getFirestore(app) }

let shop

beforeAll(async () => {
  shop = await restoreDocuments(server)
  await runBackfills(server)
})
afterAll(() => deleteApp(app))

/** The stored values that some query filters, sorts or sums, with times in whole seconds. */
async function readQueriedValues({ firestore }, collectionName) {
  const fields = QUERIES.filter(({ collection }) => collection.name === collectionName).flatMap(
    ({ filters, orderBy, sumField }) => [
      ...filters.map(({ field }) => field),
      orderBy,
      sumField ?? orderBy,
    ],
  )
  if (fields.length === 0) return []
  const { docs } = await firestore.collection(collectionName).get()
  return docs.map((snapshot) => {
    const entries = fields.map((field) => [
      field,
      snapshot.get(field)?.seconds ?? snapshot.get(field),
    ])
    return `${collectionName} ${serializeWithoutUuids(Object.fromEntries(entries))}`
  })
}

async function readAllQueriedValues(source) {
  // The recording keeps a sample of the jobs, and the shards of `orderTotals` are random.
  const names = [...new Set(DOCUMENTS.map(([path]) => path.split('/')[0]))].filter(
    (name) => !['jobs', 'orderTotals'].includes(name),
  )
  return (await Promise.all(names.map((name) => readQueriedValues(source, name)))).flat().sort()
}

describe('the documents of version 1.0, after the backfills', () => {
  it('all match their schema', async () => {
    const snapshots = await server.firestore.getAll(
      ...DOCUMENTS.map(([path]) => server.firestore.doc(path)),
    )

    const records = snapshots.map((snapshot) =>
      decodeRecord(
        COLLECTIONS.find(({ name }) => name === snapshot.ref.parent.id),
        snapshot,
      ),
    )

    expect(records).toHaveLength(107)
  })

  it('keep their values', async () => {
    const expected = {}
    const records = {}
    for (const [path, fields] of DOCUMENTS) {
      const collection = CLIENT_COLLECTIONS.find(({ name }) => path.startsWith(`${name}/`))
      if (!collection) continue
      records[path] = decodeRecord(collection, await server.firestore.doc(path).get())
      expected[path] = Object.fromEntries(
        Object.entries(fields)
          .filter(([field]) => !REPLACED_FIELDS.includes(field))
          .map(([field, value]) => [field, value?.getTime?.() ?? value]),
      )
    }

    expect(records).toMatchObject(expected)
  })

  it('match every query as the documents of the same requests do today', async () => {
    await replayRequests(newServer, EARLIER_REQUESTS)

    expect(await readAllQueriedValues(server)).toEqual(await readAllQueriedValues(newServer))
  })

  it('hold only jobs that can still run', async () => {
    const jobs = listAreaItems('jobs')

    const unreadableJobs = (await shop.listRecords('jobs')).filter(
      ({ kind, payload }) =>
        !jobs.find((job) => job.kind === kind)?.payloadSchema.safeParse(payload).success,
    )

    expect(unreadableJobs).toEqual([])
  })

  it.each([
    ['orders', 'jd0146', { reference: '#2002' }],
    ['members', '太郎', { email: 'taro@example.com' }],
  ])('are found in %s by the term %s', async (collectionName, term, expected) => {
    const query = defineSearchQuery(getCollection(collectionName))({
      businessId: BUSINESS_ID,
      term,
    })

    expect(await readPage(server.firestore, query)).toMatchObject([expected])
  })

  it.each([
    ['tickets', 'cracked', { subject: 'Broken mug' }],
    ['emailThreads', 'catalogue', { subject: 'Wholesale' }],
    ['conversations', 'teapot', { customerName: 'Ana Lima' }],
  ])('are found in %s by the word %s of a message', async (collectionName, text, expected) => {
    const { matches } = await shop.runAction('searchMessages', { collectionName, text })

    expect(matches).toMatchObject([{ thread: expected }])
  })

  it('are counted in a report', async () => {
    const report = await readCurrentReport(server, BUSINESS_ID, {
      period: buildPeriod('2026-03-10', '2026-03-11'),
      comparisonPeriod: buildPeriod('2026-03-08', '2026-03-09'),
    })

    expect(report.current.totals).toMatchObject({
      revenue: 12_893,
      orderCount: 4,
      refundedAmount: 2000,
      newTicketCount: 2,
      resolvedTicketCount: 1,
      firstReplyCount: 1,
    })
    expect(report.soldProducts.map(({ name }) => name).sort()).toEqual([
      'Mug - Blue',
      'Salt & pepper',
      'Stoneware mug',
    ])
    expect(report.unpaidInvoices.filter(({ count }) => count > 0)).toMatchObject([
      { count: 1, sum: 6160 },
    ])
  })
})
