import { randomUUID } from 'node:crypto'
import fc from 'fast-check'
import { insertStoredRecords, listStoredRecords } from '@dev/client/database'
import { defineQuery } from '@domain/core/query/defineQuery'
import { evaluateQuery } from '@domain/core/query/evaluateQuery'
import { getCursor } from '@domain/core/query/query'
import { taskCollection } from '@domain/tasks/records'
import { createTestBusiness } from '../support/builders'
import { connectBackend } from '../support/connectBackend'

const dayArbitrary = fc.constantFrom('2027-01-01', '2027-01-02', '2027-02-01')
const taskArbitrary = fc.record({
  title: fc.constantFrom('a', 'B', 'é'),
  status: fc.constantFrom('todo', 'doing', 'done'),
  assigneeId: fc.constantFrom(null, 'user'),
  dueDate: fc.option(dayArbitrary),
  createdAt: fc.integer({ min: 1, max: 5 }),
})
const queryArbitrary = fc.record({
  orderBy: fc.tuple(
    fc.constantFrom('dueDate', 'title', 'createdAt'),
    fc.constantFrom('asc', 'desc'),
  ),
  rangeOperator: fc.constantFrom('<', '<=', '>', '>='),
  values: fc.record(
    {
      status: fc.subarray(['todo', 'doing'], { minLength: 1 }),
      assigneeId: fc.constantFrom(null, 'user'),
      dueDate: dayArbitrary,
    },
    { requiredKeys: [] },
  ),
})

it('selects from the cache what Firestore returns, page by page', async () => {
  const { id: businessId, owner } = await createTestBusiness()
  const samples = fc.sample(taskArbitrary, { seed: 1, numRuns: 30 })
  await insertStoredRecords(
    taskCollection,
    samples.map((task) => ({ ...task, id: randomUUID(), businessId })),
  )
  const tasks = await listStoredRecords(taskCollection, { businessId })
  const { backend, disconnect } = await connectBackend(owner)

  const property = fc.asyncProperty(queryArbitrary, async ({ orderBy, rangeOperator, values }) => {
    const optional = { status: 'in', assigneeId: '==', dueDate: rangeOperator }
    const query = defineQuery(taskCollection, { optional, orderBy })({
      businessId,
      ...values,
      limit: 5,
    })
    const { records: firstPage } = await backend.fetchQuery(query)
    const startAfter = firstPage.length > 0 && getCursor(query, firstPage.at(-1))
    const secondPage = startAfter
      ? (await backend.fetchQuery({ ...query, startAfter })).records
      : []

    expect([...firstPage, ...secondPage]).toEqual(evaluateQuery(query, tasks).slice(0, 10))
  })
  await fc.assert(property, { seed: 1, numRuns: 40 }).finally(disconnect)
})
