import { once } from 'node:events'
import {
  connect,
  createServer,
  type ClientHttp2Stream,
  type IncomingHttpHeaders,
  type ServerHttp2Stream,
} from 'node:http2'
import { BACKEND_PORTS, LOOPBACK_HOST } from '../../addresses'
import { forwardListenStream } from './forwardListenStream'

const GRPC_HEADERS = { 'content-type': 'application/grpc' }
const UNAVAILABLE_TRAILERS = { 'grpc-status': '14' }

/** Forwards gRPC, which the Firebase SDK uses under Node, to the Firestore emulator. */
export async function startGrpcProxy(): Promise<void> {
  const server = createServer().on('session', (session) => {
    const emulator = connect(`http://${LOOPBACK_HOST}:${BACKEND_PORTS.firestore}`)
    emulator.on('error', () => session.destroy()).on('close', () => session.destroy())
    session.on('close', () => emulator.close())
    session.on('stream', (client, headers) => {
      const upstream = emulator.request(headers)
      forwardStatus(upstream, client)
      if (!headers[':path']?.endsWith('/Listen')) return forwardBytes(client, upstream)
      // The emulator sends no headers before a first target, and without them a stream cannot end.
      client.on('end', () => {
        if (client.writable && !client.headersSent)
          client.respond(GRPC_HEADERS, { waitForTrailers: true })
      })
      forwardListenStream(client, upstream)
    })
  })
  await once(server.listen(BACKEND_PORTS.grpcProxy, LOOPBACK_HOST), 'listening')
}

/** Forwards headers and trailers. A stream that ends without trailers ends as unavailable. */
function forwardStatus(upstream: ClientHttp2Stream, client: ServerHttp2Stream): void {
  let trailers: IncomingHttpHeaders = UNAVAILABLE_TRAILERS
  upstream.on('response', (headers) => {
    const hasBody = headers['grpc-status'] === undefined
    if (client.writable) client.respond(headers, { waitForTrailers: hasBody, endStream: !hasBody })
  })
  upstream.on('trailers', (received) => (trailers = received))
  upstream.on('error', () => client.end()).on('end', () => client.end())
  client.on('wantTrailers', () => client.sendTrailers(trailers))
  client.on('error', () => client.destroy())
}

function forwardBytes(client: ServerHttp2Stream, upstream: ClientHttp2Stream): void {
  client.pipe(upstream).pipe(client, { end: false })
  client.on('close', () => upstream.resume().close())
}
