import { once } from 'node:events'
import {
  connect,
  createServer,
  type ClientHttp2Stream,
  type IncomingHttpHeaders,
  type ServerHttp2Stream,
} from 'node:http2'
import { BACKEND_PORTS, LOOPBACK_HOST } from '../addresses'
import { ListenResponseReader } from './ListenResponseReader'

/** The emulator writes a message at once, so one that stays incomplete has a wrong length. */
const INCOMPLETE_MESSAGE_TIMEOUT_MS = 2000
const UNAVAILABLE_TRAILERS = { 'grpc-status': '14' }

/**
 * Forwards gRPC, which the Firebase SDK uses under Node, to the Firestore emulator. The emulator
 * sometimes interleaves two messages of a Listen stream, after which the SDK backs off for a minute.
 * This proxy ends such a stream as unavailable instead, so the SDK resumes at once.
 */
export async function startGrpcProxy(): Promise<void> {
  const server = createServer().on('session', (session) => {
    const emulator = connect(`http://${LOOPBACK_HOST}:${BACKEND_PORTS.firestore}`)
    emulator.on('error', () => session.destroy()).on('close', () => session.destroy())
    session.on('close', () => emulator.destroy())
    session.on('stream', (stream, headers) => {
      const isListen = headers[':path']?.endsWith('/Listen') === true
      forwardStream(stream, emulator.request(headers), isListen)
    })
  })
  await once(server.listen(BACKEND_PORTS.grpcProxy, LOOPBACK_HOST), 'listening')
}

function forwardStream(
  client: ServerHttp2Stream,
  upstream: ClientHttp2Stream,
  isListen: boolean,
): void {
  const reader = new ListenResponseReader()
  let trailers: IncomingHttpHeaders = UNAVAILABLE_TRAILERS
  let timer: NodeJS.Timeout | undefined

  function closeStreams(): void {
    upstream.close()
    client.end()
  }

  function forwardData(chunk: Buffer): void {
    const data = isListen ? reader.read(chunk) : chunk
    clearTimeout(timer)
    if (data === 'malformed' || !client.writable) return closeStreams()
    if (data.length > 0) client.write(data)
    if (reader.hasIncompleteMessage())
      timer = setTimeout(closeStreams, INCOMPLETE_MESSAGE_TIMEOUT_MS)
  }

  client.pipe(upstream)
  client.on('wantTrailers', () => client.sendTrailers(trailers))
  client.on('error', closeStreams).on('close', closeStreams)
  upstream.on('response', (headers) => {
    const hasBody = headers['grpc-status'] === undefined
    if (client.writable) client.respond(headers, { waitForTrailers: hasBody, endStream: !hasBody })
  })
  upstream.on('data', forwardData).on('trailers', (received) => (trailers = received))
  upstream.on('error', closeStreams).on('end', closeStreams)
}
