import { runAction, runCommand } from '@dev/client/callables'
import { listStoredRecords, readStoredRecord } from '@dev/client/database'
import { aiRunCollection } from '@domain/ai/records'
import { connectionCollection, getConnectionId } from '@domain/connections/records'
import { ticketCollection } from '@domain/tickets/records'
import {
  createAiBusiness,
  insertThread,
  listAiRequests,
  runAiTool,
  scriptAiResponse,
} from '../support/ai'
import { createTestAgent, createTestBusiness } from '../support/builders'

const MESSAGES = [{ text: 'My mug is broken.' }]

let business

function readConnection() {
  return readStoredRecord(connectionCollection, getConnectionId(business.id, 'ai'))
}

beforeEach(async () => {
  business = await createAiBusiness()
})

it('stores the run for its author', async () => {
  const link = await insertThread(business, 'ticket', MESSAGES)
  await scriptAiResponse(business, { content: 'Sorry about the mug.' })

  const { id } = await runAiTool(business, 'draftReply', link)

  expect(await readStoredRecord(aiRunCollection, id)).toMatchObject({
    tool: 'draftReply',
    inputRef: `tickets/${link.id}`,
    inputTitle: 'Broken mug',
    output: 'Sorry about the mug.',
    userId: business.owner.id,
  })
})

it('parses a fenced priority suggestion', async () => {
  const link = await insertThread(business, 'ticket', MESSAGES)
  await scriptAiResponse(business, {
    content: '```json\n{"priority":"High","reason":"Damaged."}\n```',
  })

  const run = await runAiTool(business, 'suggestPriority', link)

  expect(run).toMatchObject({ suggestedPriority: 'high', output: 'Damaged.' })
})

it('does not apply a suggested priority to the ticket', async () => {
  const link = await insertThread(business, 'ticket', MESSAGES)
  await scriptAiResponse(business, { content: '{"priority":"High","reason":"Damaged."}' })

  await runAiTool(business, 'suggestPriority', link)

  expect((await readStoredRecord(ticketCollection, link.id)).priority).toBe('normal')
})

it('stores no run for a priority that does not exist', async () => {
  const link = await insertThread(business, 'ticket', MESSAGES)
  await scriptAiResponse(business, { content: '{"priority":"critical","reason":"Damaged."}' })

  await expect(runAiTool(business, 'suggestPriority', link)).rejects.toThrow('could not be read')
  expect(await listStoredRecords(aiRunCollection, { businessId: business.id })).toEqual([])
})

it('summarises a team chat for its participants only', async () => {
  const agent = await createTestAgent(business)
  const link = await insertThread(business, 'chat', MESSAGES, {
    kind: 'team',
    participantIds: [agent.id],
  })

  await expect(runAiTool(business, 'summarize', link)).rejects.toMatchObject({
    code: 'permission-denied',
  })
  await expect(runAiTool(business, 'summarize', link, agent)).resolves.toMatchObject({ link })
})

it('sends nothing of another business’s ticket', async () => {
  const link = await insertThread(await createTestBusiness(), 'ticket', MESSAGES)

  await expect(runAiTool(business, 'summarize', link)).rejects.toMatchObject({ code: 'not-found' })
  expect(await listAiRequests(business)).toEqual([])
})

it('refuses a tool for a record that it cannot read', async () => {
  const link = await insertThread(business, 'chat', MESSAGES)

  await expect(runAiTool(business, 'suggestPriority', link)).rejects.toMatchObject({
    code: 'invalid-argument',
  })
})

it('refuses a thread without messages', async () => {
  const link = await insertThread(business, 'chat', [])

  await expect(runAiTool(business, 'summarize', link)).rejects.toThrow('There are no messages')
})

it('refuses without a connection', async () => {
  await runCommand(business.owner, business.id, 'removeConnection', { kind: 'ai' })

  await expect(runAiTool(business, 'dailyDigest')).rejects.toThrow('AI is not connected.')
})

it('limits each user to 30 runs in 10 minutes', async () => {
  const agent = await createTestAgent(business)
  const link = await insertThread(business, 'chat', MESSAGES)
  for (let runCount = 0; runCount < 30; runCount++) await runAiTool(business, 'summarize', link)

  await expect(runAiTool(business, 'summarize', link)).rejects.toMatchObject({
    code: 'resource-exhausted',
  })
  await expect(runAiTool(business, 'summarize', link, agent)).resolves.toMatchObject({ link })
})

it('shows the owner a failed run as the connection’s last error', async () => {
  await scriptAiResponse(business, { status: 401 })

  await runAiTool(business, 'dailyDigest').catch(() => undefined)

  expect((await readConnection()).lastError).toBe('The AI server did not accept the API key.')
})

it('tests the connection with a real completion', async () => {
  const result = await runAction(business.owner, business.id, 'testConnection', { kind: 'ai' })

  expect(result).toEqual({ message: `The model ${business.id} answered.` })
  expect(await listAiRequests(business)).toHaveLength(1)
})

it('lets nobody but its author delete a run', async () => {
  const agent = await createTestAgent(business)
  const { id: aiRunId } = await runAiTool(business, 'dailyDigest', null, agent)

  await expect(
    runCommand(business.owner, business.id, 'deleteAiRun', { aiRunId }),
  ).rejects.toMatchObject({ code: 'permission-denied' })
})
