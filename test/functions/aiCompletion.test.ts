import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:net'
import { LOOPBACK_HOST } from '@dev/addresses'
import { requestCompletion } from '@functions/ai/requestCompletion'
import { publicHostPolicy } from '@functions/core/network/hostPolicy'
import { buildAiSettings, listAiRequests, scriptAiResponse } from '../support/ai'

const PROMPT = { instructions: 'Answer.', data: {} }
const LOOPBACK_POLICY = {
  ...publicHostPolicy,
  isAllowedAddress: (address) => address === LOOPBACK_HOST,
}

let business

function requestTestCompletion(settings = {}, timeoutMs = undefined) {
  return requestCompletion(buildAiSettings(business, settings), LOOPBACK_POLICY, PROMPT, timeoutMs)
}

beforeEach(() => {
  business = { id: randomUUID() }
})

afterEach(() => jest.restoreAllMocks())

it.each([
  [{ status: 401 }, 'The AI server did not accept the API key.'],
  [{ status: 404 }, 'The AI server does not know this model or address.'],
  [{ status: 429 }, 'The AI server is getting too many requests. Try again in a minute.'],
  [{ status: 500 }, 'The AI server ran into a problem. Try again.'],
  [{ content: ' \n' }, 'The AI server gave an empty answer. Try again.'],
  [{ content: '<think>Cut off' }, 'The AI server gave an empty answer. Try again.'],
  [{ body: '{"choices":[]}' }, 'The AI server gave an empty answer. Try again.'],
  [{ body: '<html>' }, 'The AI server gave an answer that could not be read. Try again.'],
  [{ body: '{"text":"Hi"}' }, 'The AI server gave an answer that could not be read. Try again.'],
])('refuses the response %j with "%s"', async (script, message) => {
  await scriptAiResponse(business, script)

  await expect(requestTestCompletion()).rejects.toMatchObject({ name: 'Refusal', message })
})

it.each(['headers', 'body'])(
  'times out if the server stalls before the %s',
  async (stallsBefore) => {
    await scriptAiResponse(business, { stallsBefore })

    await expect(requestTestCompletion({}, 300)).rejects.toThrow(
      'The AI server took too long to answer.',
    )
  },
)

it('reports a server that closes the connection', async () => {
  const server = createServer((socket) => socket.once('data', () => socket.destroy()))
  await once(server.listen(0, LOOPBACK_HOST), 'listening')
  const baseUrl = `http://${LOOPBACK_HOST}:${server.address().port}`

  const attempt = requestTestCompletion({ baseUrl }).finally(() => server.close())

  await expect(attempt).rejects.toThrow('The AI server could not be reached.')
})

it('does not retry a failed request', async () => {
  await scriptAiResponse(business, { status: 429 })

  await requestTestCompletion().catch(() => undefined)

  expect(await listAiRequests(business)).toHaveLength(1)
})

it('removes the reasoning that precedes a completion', async () => {
  await scriptAiResponse(business, { content: '<think>They want a refund.</think>\n\nHello' })

  expect(await requestTestCompletion()).toBe('Hello')
})

it.each([
  ['owner-key', 'Bearer owner-key'],
  ['', null],
])('authorises with the saved key %p, not the environment’s', async (apiKey, authorization) => {
  jest.replaceProperty(process, 'env', { ...process.env, OPENAI_API_KEY: 'environment-key' })

  await requestTestCompletion({ apiKey })

  expect(await listAiRequests(business)).toMatchObject([{ authorization }])
})

it('sends nothing to an address that the host policy refuses', async () => {
  const attempt = requestCompletion(buildAiSettings(business), publicHostPolicy, PROMPT)

  await expect(attempt).rejects.toMatchObject({ name: 'Refusal' })
  expect(await listAiRequests(business)).toEqual([])
})
