import isEqual from 'fast-deep-equal'
import { setLogLevel } from 'firebase/firestore'
import { listStoredRecords } from '@dev/client/database'
import { waitUntil } from '@dev/waitUntil'
import { evaluateQuery } from '@domain/core/query/evaluateQuery'
import { Refusal } from '@domain/core/refusal'
import { runSimulation } from './runSimulation'

const seed = Number(process.env.SIMULATION_SEED ?? 1)
const commandCount = Number(process.env.SIMULATION_COMMANDS ?? 200)

let simulation
let exchanges

beforeAll(
  async () => {
    setLogLevel('silent')
    simulation = await runSimulation({ seed, commandCount })
    exchanges = simulation.clients.flatMap((client) => [...client.exchanges.values()])
  },
  120_000 + commandCount * 500,
)

afterAll(() => simulation.stop())

function isRefused({ responses }) {
  return responses.every((response) => response instanceof Refusal)
}

/** The original outcome comes first. A repeat reads the record afresh, so it is newer or gone. */
function listOutcomes({ responses }) {
  const getVersion = ({ records }) => records[0]?.record.updatedAt ?? Number.MAX_SAFE_INTEGER
  return responses
    .filter((response) => !(response instanceof Refusal))
    .sort((first, second) => getVersion(first) - getVersion(second))
}

async function readServerRecords(query) {
  return evaluateQuery(
    query,
    await listStoredRecords(query.collection, { businessId: query.businessId }),
  )
}

/** Applies each accepted payload once, in the order in which the server first accepted them. */
function replayAcceptedCommands() {
  const accepted = exchanges
    .filter((exchange) => !isRefused(exchange))
    .map((exchange) => ({ ...exchange.request, ...listOutcomes(exchange)[0] }))
  const writes = accepted
    .flatMap(({ payload, records }) => records.map(({ record }) => ({ payload, record })))
    .sort((first, second) => first.record.updatedAt - second.record.updatedAt)
  const recordsById = new Map()
  for (const { payload, record } of writes) {
    const { savedReplyId, taskId, changes, ...fields } = payload
    const id = savedReplyId ?? taskId
    recordsById.set(id, {
      ...recordsById.get(id),
      ...fields,
      ...changes,
      updatedAt: record.updatedAt,
    })
  }
  for (const { id } of accepted.flatMap(({ deleted }) => deleted)) recordsById.delete(id)
  return recordsById
}

it('receives a response to every queued command', () => {
  const queuedIds = simulation.clients.flatMap((client) => client.queuedIds)

  expect(queuedIds).toHaveLength(commandCount)
  expect(exchanges.map(({ request }) => request.id).sort()).toEqual(queuedIds.sort())
})

it('responds to every repeat of an accepted command with the records of its first outcome', () => {
  // The agent is removed, after which a repeat returns no record.
  const outcomeLists = [...simulation.clients[0].exchanges.values()].map(listOutcomes)
  const deletedIds = new Set(
    exchanges.flatMap(listOutcomes).flatMap(({ deleted }) => deleted.map(({ id }) => id)),
  )
  const getKeys = ({ records, deleted }) => ({
    remainingIds: records.map(({ record }) => record.id).filter((id) => !deletedIds.has(id)),
    deleted,
  })

  const repeats = outcomeLists
    .filter(({ length }) => length > 1)
    .map((outcomes) => outcomes.map(getKeys))

  expect(repeats.length).toBeGreaterThan(0)
  expect(
    repeats.filter(([first, ...others]) => others.some((other) => !isEqual(first, other))),
  ).toEqual([])
})

it('applies every accepted command exactly once', async () => {
  const expected = replayAcceptedCommands()

  const stored = (await Promise.all(simulation.queries.map(readServerRecords))).flat()

  expect(stored).toHaveLength(expected.size)
  expect(stored).toMatchObject(stored.map(({ id }) => expected.get(id)))
})

it('shows every refused command, and no accepted one, as refused', () => {
  const refusedIds = exchanges.filter(isRefused).map(({ request }) => request.id)
  const shownIds = simulation.clients.flatMap((client) => [...client.shownRefusalIds])

  expect(refusedIds.length).toBeGreaterThan(0)
  expect(shownIds.sort()).toEqual(refusedIds.sort())
})

it('leaves the remaining client equal to the server', async () => {
  const {
    clients: [owner],
    queries,
  } = simulation
  const expected = await Promise.all(queries.map(readServerRecords))
  const listVisible = () => queries.map((query) => owner.listRecords(query))

  await waitUntil(() => isEqual(listVisible(), expected)).catch(() => undefined)

  expect(listVisible()).toEqual(expected)
})

it('leaves the removed client none of the business’s records', async () => {
  const {
    clients: [, agent],
    queries,
  } = simulation
  const listVisible = () => queries.flatMap((query) => agent.listRecords(query))

  await waitUntil(() => listVisible().length === 0).catch(() => undefined)

  expect(listVisible()).toEqual([])
})
