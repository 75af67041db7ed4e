import { createAttachmentHandler } from '@functions/attachments/createAttachmentHandler'
import { createDownloadLinkHandler } from '@functions/attachments/downloadLinks'
import { createUnsubscribeHandler } from '@functions/carts/createUnsubscribeHandler'
import { createChatHandler } from '@functions/chat/createChatHandler'
import { createCallable } from '@functions/core/commands/createCallable'
import { createRevocationHandler } from '@functions/push/deviceTokens'
import { createWebhookHandler } from '@functions/webhooks/createWebhookHandler'

// The handlers run in this process, because the emulator spreads requests over several instances.
// Fake timers keep the rate limit's window from expiring during a test.
jest.useFakeTimers()

const SERVER = {
  // An empty database, in which no session is revoked.
  firestore: {
    collection: () => ({
      doc: () => ({ get: async () => ({ exists: false, get: () => undefined }) }),
    }),
  },
  getMasterKey: () => 'test-key',
  getFunctionsOrigin: () => 'https://functions.example',
  loadAuth: async () => ({ verifyIdToken: async (idToken) => ({ uid: JSON.parse(idToken) }) }),
}
const PING_SOURCE = { kind: 'storefront', maxBodyBytes: 100, isPing: () => true }
const SIGNED_IN = { Authorization: 'Bearer "user"' }

const HANDLER_FACTORIES = {
  webhooks: () => createWebhookHandler(SERVER, [PING_SOURCE]),
  chat: () => createChatHandler(SERVER),
  attachments: () => createAttachmentHandler(SERVER),
  sharedFiles: () => createDownloadLinkHandler(SERVER),
  unsubscribe: () => createUnsubscribeHandler(SERVER),
  tokenRevocation: () => createRevocationHandler(),
}

/** Returns the status of the response. */
async function sendRequest(handleRequest, { method = 'GET', path = '/', headers = {} }) {
  let status = 200
  const ignore = () => response
  const response = {
    ...{ set: ignore, type: ignore, send: ignore, json: ignore },
    status(code) {
      status = code
      return response
    },
  }
  await handleRequest({ method, path, get: (name) => headers[name] }, response)
  return status
}

async function countAllowedRequests(handleRequest, createRequest) {
  for (let index = 0; index < 50_000; index++) {
    if ((await sendRequest(handleRequest, createRequest(index))) === 429) return index
  }
  return Infinity
}

it.each([
  ['webhooks', 12_000, { method: 'POST', path: '/shop/storefront' }],
  ['chat', 300, { path: '/shop/messages' }],
  ['attachments', 1200, {}],
  ['attachments', 300, { headers: SIGNED_IN }],
  ['attachments', 60, { method: 'PUT', headers: SIGNED_IN }],
  ['sharedFiles', 60, {}],
  ['unsubscribe', 120, {}],
  ['tokenRevocation', 120, { method: 'POST' }],
])('limits %s to %d requests a minute like %j', async (name, expectedCount, request) => {
  expect(await countAllowedRequests(HANDLER_FACTORIES[name](), () => request)).toBe(expectedCount)
})

it.each([
  ['webhooks', 30_000, (index) => ({ method: 'POST', path: `/shop${index}/storefront` })],
  ['chat', 3000, (index) => ({ path: `/shop${index}/messages` })],
])(
  'limits %s to %d requests that vary the business',
  async (name, expectedCount, createRequest) => {
    expect(await countAllowedRequests(HANDLER_FACTORIES[name](), createRequest)).toBe(expectedCount)
  },
)

it('ignores the addresses that a client adds to X-Forwarded-For', async () => {
  const createRequest = (index) => ({ headers: { 'X-Forwarded-For': `${index}, 192.0.2.1` } })

  expect(await countAllowedRequests(HANDLER_FACTORIES.sharedFiles(), createRequest)).toBe(60)
})

it('serves another client while one is past its limit', async () => {
  const handleRequest = HANDLER_FACTORIES.webhooks()
  const request = { method: 'POST', path: '/shop/storefront' }
  await countAllowedRequests(handleRequest, () => request)

  const headers = { 'X-Forwarded-For': '192.0.2.2' }
  expect(await sendRequest(handleRequest, { ...request, headers })).toBe(200)
})

it('limits a callable to 6,000 calls a minute for each user', async () => {
  const callable = createCallable(SERVER.firestore, {}, async () => null)
  const request = { auth: { uid: 'user', token: {} }, rawRequest: { rawBody: Buffer.alloc(0) } }
  for (let index = 0; index < 6000; index++) await callable.run(request)

  await expect(callable.run(request)).rejects.toMatchObject({ code: 'resource-exhausted' })
})
