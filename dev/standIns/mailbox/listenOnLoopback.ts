import { once } from 'node:events'
import type { Server, Socket } from 'node:net'
import { LOOPBACK_HOST } from '../../addresses'

export interface LoopbackListener {
  port: number
  /** Also ends the open connections. */
  close(): void
}

export async function listenOnLoopback(server: Server, port = 0): Promise<LoopbackListener> {
  const sockets = new Set<Socket>()
  server.on('connection', (socket) => {
    sockets.add(socket)
    socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket))
  })
  await once(server.listen(port, LOOPBACK_HOST), 'listening')
  const address = server.address()
  return {
    port: typeof address === 'object' && address ? address.port : port,
    close() {
      server.close()
      for (const socket of sockets) socket.destroy()
    },
  }
}
