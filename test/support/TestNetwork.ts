import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { setTimeout } from 'node:timers'
import { LOOPBACK_HOST, NODE_CLIENT_PORTS } from '@dev/addresses'

/** One phone's network: a `NetworkMonitor`, and a TCP proxy in front of each emulator. */
export class TestNetwork {
  ports = {}
  isConnected = true
  roundTripMs = 0
  /** The device stays connected, but no request reaches Firestore. */
  isFirestoreStalled = false
  #listeners = new Set()
  #servers = []
  #sockets = new Set()

  async start() {
    for (const service of ['auth', 'firestore', 'functions']) {
      const server = createServer((client) => this.#forward(client, NODE_CLIENT_PORTS[service]))
      await once(server.listen(0, LOOPBACK_HOST), 'listening')
      this.#servers.push(server)
      this.ports[service] = server.address().port
    }
  }

  stop() {
    for (const server of this.#servers) server.close()
    for (const socket of this.#sockets) socket.destroy()
  }

  subscribe(listener) {
    this.#listeners.add(listener)
    listener(this.isConnected)
    return () => this.#listeners.delete(listener)
  }

  setConnected(isConnected) {
    this.isConnected = isConnected
    if (!isConnected) for (const socket of this.#sockets) socket.destroy()
    for (const listener of this.#listeners) listener(isConnected)
  }

  #forward(client, port) {
    if (!this.isConnected) return client.destroy()
    const upstream = connect(port, LOOPBACK_HOST)
    this.#pipe(client, upstream)
    this.#pipe(upstream, client)
  }

  #pipe(source, destination) {
    const runDelayed = (task) =>
      this.roundTripMs ? setTimeout(task, this.roundTripMs / 2) : task()
    this.#sockets.add(source)
    source.setNoDelay(true)
    source.on('data', (chunk) => {
      const isDropped = this.isFirestoreStalled && source.localPort === this.ports.firestore
      if (!isDropped) runDelayed(() => destination.write(chunk))
    })
    source.on('error', () => destination.destroy())
    source.on('close', () => {
      this.#sockets.delete(source)
      runDelayed(() => destination.end())
    })
  }
}
