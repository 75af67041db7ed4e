import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { createServer } from 'node:http'
import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { compileFunction } from 'node:vm'
import { LOOPBACK_HOST } from '@dev/addresses'
import { DEV_WEBHOOK_SECRET } from '@dev/defaultConnections'
import { requireNatively } from './requireNatively'

function loadDocumentedHandler() {
  const [, source] = /```js\n(.*?)```/s.exec(
    readFileSync('docs/reference/order-actions.md', 'utf8'),
  )
  const { code } = requireNatively('esbuild').transformSync(source, { format: 'cjs' })
  const handlerModule = { exports: undefined }
  compileFunction(code, ['module', 'require'])(handlerModule, require)
  return handlerModule.exports.createActionHandler
}

const createActionHandler = loadDocumentedHandler()

/** A storefront in Tilldesk's own format that runs the handler printed in the docs. */
export class TestStorefront {
  /** `order` events by id. */
  orders = new Map()
  /** The body of each request, oldest first. */
  actions = []
  /** Decides what happens to a request. `handle` passes it to the documented handler. */
  intercept = (_response, handle, _action) => handle()
  actionUrl = ''
  #server

  static async start() {
    const storefront = new TestStorefront()
    const handler = createActionHandler(DEV_WEBHOOK_SECRET, storefront.orders, new Set())
    const server = createServer(async (request, response) => {
      const body = await buffer(request)
      const action = JSON.parse(body.toString())
      const replay = Object.assign(Readable.from([body]), { headers: request.headers })
      storefront.actions.push(action)
      await storefront.intercept(response, () => handler(replay, response), action)
    }).listen(0, LOOPBACK_HOST)
    await once(server, 'listening')
    storefront.#server = server
    storefront.actionUrl = `http://${LOOPBACK_HOST}:${storefront.#server.address().port}/actions`
    return storefront
  }

  respondWith(status, body = {}) {
    this.intercept = (response) => response.writeHead(status).end(JSON.stringify(body))
  }

  /** Applies each action, and closes the connection without a response. */
  dropResponses() {
    this.intercept = (response, handle) => {
      response.destroy()
      return handle()
    }
  }

  /** Holds each request until the returned function is called. */
  holdRequests() {
    let releaseRequests
    const promise = new Promise((resolve) => (releaseRequests = resolve))
    this.intercept = (_response, handle) => promise.then(handle)
    return releaseRequests
  }

  acceptRequests() {
    this.intercept = (_response, handle) => handle()
  }

  stop() {
    this.#server.closeAllConnections()
    this.#server.close()
  }
}
