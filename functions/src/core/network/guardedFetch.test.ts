import { once } from 'node:events'
import { createServer } from 'node:http'
import { createGuardedFetch } from './guardedFetch'
import { isPublicAddress } from './hostPolicy'

let server
let requestedPaths

beforeEach(async () => {
  requestedPaths = []
  server = createServer((request, response) => {
    requestedPaths.push(request.url)
    response.writeHead(request.url === '/redirect' ? 302 : 200, {
      Location: '/target',
      Connection: 'close',
    })
    response.end(request.headers.host.split(':')[0])
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
})

afterEach(() => server.close())

/** The fake resolver maps every name to the test's own server. */
function fetchPath(path, isAllowedAddress) {
  const guardedFetch = createGuardedFetch({
    resolveHost: async () => ['127.0.0.1'],
    isAllowedAddress,
  })
  return guardedFetch(`http://gateway.invalid:${server.address().port}${path}`)
}

it('connects to the checked address under the typed name', async () => {
  const response = await fetchPath('/', () => true)

  expect(await response.text()).toBe('gateway.invalid')
})

it('sends nothing to an address that the policy refuses', async () => {
  await expect(fetchPath('/', isPublicAddress)).rejects.toThrow()

  expect(requestedPaths).toEqual([])
})

it('follows no redirect', async () => {
  await expect(fetchPath('/redirect', () => true)).rejects.toThrow('fetch failed')

  expect(requestedPaths).toEqual(['/redirect'])
})
