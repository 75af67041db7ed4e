import { once } from 'node:events'
import { createServer } from 'node:http'
import { deleteApp, initializeApp } from 'firebase/app'
import { getFunctions, httpsCallableFromURL } from 'firebase/functions'
import { translateBackendError } from './backendErrors'

/** The translated error with which the real SDK rejects when `respond` handles its request. */
async function captureError(respond) {
  const server = createServer((_, response) => respond(response)).listen(0, '127.0.0.1')
  await once(server, 'listening')
  const app = initializeApp({ projectId: 'demo-errors' })
  const call = httpsCallableFromURL(getFunctions(app), `http://127.0.0.1:${server.address().port}`)
  const error = await call({}).catch(translateBackendError)
  server.close()
  server.closeAllConnections()
  await deleteApp(app)
  return error
}

function formatError(status, details) {
  return JSON.stringify({ error: { status, message: 'Message', details } })
}

it('treats a dropped connection as unreachable', async () => {
  const error = await captureError((response) => response.destroy())

  expect(error.name).toBe('UnreachableError')
})

it.each([
  [500, formatError('INTERNAL'), 'FirebaseError'],
  [500, '<html>Server error</html>', 'FirebaseError'],
  [503, '', 'UnreachableError'],
  [429, formatError('RESOURCE_EXHAUSTED'), 'UnreachableError'],
  [200, '<html>Sign in to this Wi-Fi network</html>', 'UnreachableError'],
  [404, '<html>Not found</html>', 'FirebaseError'],
  [404, formatError('NOT_FOUND', { code: 'not-found', message: 'Deleted' }), 'Refusal'],
])('translates status %d with body %s to a %s', async (status, body, expectedName) => {
  const error = await captureError((response) => response.writeHead(status).end(body))

  expect(error.name).toBe(expectedName)
})
