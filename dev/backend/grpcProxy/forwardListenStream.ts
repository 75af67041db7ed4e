import { hash } from 'node:crypto'
import type { Duplex } from 'node:stream'
import { frameMessage, GrpcMessageReader } from './GrpcMessageReader'
import {
  decodeListenRequest,
  encodeListenRequest,
  isListenResponse,
  isResultDelimiter,
} from './listenMessages'

/** The emulator writes a message at once, so one that stays incomplete has a wrong length. */
const INCOMPLETE_MESSAGE_TIMEOUT_MS = 2000
/** Longer than a query takes, and shorter than a test waits. */
const IDLE_TIMEOUT_MS = 15_000
/** Longer than a commit takes to notify its listeners. */
const CLOSE_DELAY_MS = 10_000

/**
 * Forwards the messages of a Listen stream around three defects of the emulator:
 *
 * - It sometimes interleaves two responses, after which the SDK backs off for a minute. The client's
 *   stream is ended instead, so the SDK resumes at once.
 * - The same race can drop a response, or all later ones of a target, without a trace. An idle
 *   stream is therefore ended too, and the SDK reads its targets again. A stream that only repeats
 *   results is idle, because any business's commit to a collection resends each query of it.
 * - A commit that notifies a stream while it closes is applied, but returns an error. The
 *   emulator's stream is therefore closed only after its targets have been removed.
 */
export function forwardListenStream(client: Duplex, upstream: Duplex): void {
  forwardRequests(client, upstream)
  forwardResponses(upstream, client)
}

function forwardRequests(client: Duplex, upstream: Duplex): void {
  const reader = new GrpcMessageReader()
  const removalsByTargetId = new Map<number, Uint8Array>()

  client.on('data', (chunk: Buffer) => {
    for (const message of reader.read(chunk)) {
      const { database, addTarget, removeTarget } = decodeListenRequest(message)
      if (addTarget) {
        const removal = encodeListenRequest({ database, removeTarget: addTarget.targetId })
        removalsByTargetId.set(addTarget.targetId, removal)
      }
      if (removeTarget) removalsByTargetId.delete(removeTarget)
      writeMessage(upstream, message)
    }
  })
  client.on('end', () => client.end())
  client.on('close', () => {
    for (const removal of removalsByTargetId.values()) writeMessage(upstream, removal)
    setTimeout(() => upstream.end(), CLOSE_DELAY_MS)
  })
}

function forwardResponses(upstream: Duplex, client: Duplex): void {
  const reader = new GrpcMessageReader()
  const responseHashes = new Set<string>()
  const idleTimer = setTimeout(() => client.end(), IDLE_TIMEOUT_MS)
  let incompleteMessageTimer: NodeJS.Timeout | undefined

  function forwardResponse(message: Buffer): void {
    writeMessage(client, message)
    const responseHash = hash('sha256', message)
    if (responseHashes.has(responseHash) || isResultDelimiter(message)) return
    responseHashes.add(responseHash)
    idleTimer.refresh()
  }

  upstream.on('data', (chunk: Buffer) => {
    clearTimeout(incompleteMessageTimer)
    for (const message of reader.read(chunk)) {
      if (isListenResponse(message)) forwardResponse(message)
      else client.end()
    }
    if (reader.hasIncompleteMessage())
      incompleteMessageTimer = setTimeout(() => client.end(), INCOMPLETE_MESSAGE_TIMEOUT_MS)
  })
}

function writeMessage(stream: Duplex, message: Uint8Array): void {
  if (stream.writable) stream.write(frameMessage(message))
}
