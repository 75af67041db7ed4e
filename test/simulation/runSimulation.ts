import { randomUUID } from 'node:crypto'
import fc from 'fast-check'
import { runCommand } from '@dev/client/callables'
import { defineQuery } from '@domain/core/query/defineQuery'
import { findCommand } from '@domain/registry/commands'
import { savedReplyCollection } from '@domain/savedReplies/records'
import { taskCollection } from '@domain/tasks/records'
import { createTestAgent, createTestBusiness } from '../support/builders'
import { connectBackend } from '../support/connectBackend'
import { chooseWeighted, eventArbitrary, sampleFaults } from './arbitraries'
import { SimulatedClient } from './SimulatedClient'

/** With few records, the two clients often edit and delete the same ones. */
const MAX_RECORD_COUNT = 12
const MAX_PENDING_COUNT = 12

const RECORD_TYPES = [
  {
    name: 'SavedReply',
    idField: 'savedReplyId',
    collection: savedReplyCollection,
    initialFields: { body: 'Text', channels: ['chat'] },
    listEdits: (text) => [{ title: text }, { body: text }, { channels: ['sms'] }],
  },
  {
    name: 'Task',
    idField: 'taskId',
    collection: taskCollection,
    initialFields: { status: 'todo' },
    listEdits: (text) => [{ title: text }, { status: 'done' }, { status: 'todo' }],
  },
]

const stepArbitrary = fc.record({
  clientIndex: fc.nat(1),
  typeIndex: fc.nat(RECORD_TYPES.length - 1),
  operation: chooseWeighted({ create: 3, update: 10, delete: 1 }),
  recordIndex: fc.nat(MAX_RECORD_COUNT),
  editIndex: fc.nat(2),
  event: eventArbitrary,
})

function queueRandomCommand(client, step, text) {
  const { name, idField, initialFields, listEdits } = RECORD_TYPES[step.typeIndex]
  const query = client.queries[step.typeIndex]
  const records = client.listRecords(query)
  const id = records[step.recordIndex % records.length]?.id
  const isFull = step.operation === 'create' && records.length >= MAX_RECORD_COUNT
  const operation = (id === undefined && 'create') || (isFull && 'delete') || step.operation
  const payloads = {
    create: { [idField]: randomUUID(), title: text, ...initialFields },
    update: { [idField]: id, changes: listEdits(text)[step.editIndex] },
    delete: { [idField]: id },
  }
  return client.session.outbox.enqueue(
    query.businessId,
    findCommand(operation + name),
    payloads[operation],
  )
}

/** Runs random commands from an owner and an agent, who is removed after nine tenths of them. */
export async function runSimulation({ seed, commandCount }) {
  const business = await createTestBusiness()
  const users = [business.owner, await createTestAgent(business)]
  const connections = await Promise.all(users.map((user) => connectBackend(user)))
  const queries = RECORD_TYPES.map(({ collection }) =>
    defineQuery(collection, { orderBy: ['createdAt', 'asc'] })({
      businessId: business.id,
      limit: 60,
    }),
  )
  const faults = sampleFaults(seed, commandCount)
  const clients = users.map(
    (user, index) => new SimulatedClient(user, connections[index].backend, queries, faults),
  )
  for (const client of clients) await client.start()

  const steps = fc.sample(fc.noBias(stepArbitrary), { seed, numRuns: commandCount })
  for (const [stepIndex, step] of steps.entries()) {
    const client = clients[step.clientIndex]
    await queueRandomCommand(client, step, `Step ${stepIndex}`)
    if (stepIndex === Math.floor(commandCount * 0.9)) {
      await runCommand(business.owner, business.id, 'removeStaff', { userId: users[1].id })
    }
    await client.applyEvent(step.event, MAX_PENDING_COUNT)
  }

  for (const client of clients) await client.finishCommands()
  async function stop() {
    for (const client of clients) await client.kill()
    for (const { disconnect } of connections) await disconnect()
  }
  return { businessId: business.id, clients, queries, stop }
}
