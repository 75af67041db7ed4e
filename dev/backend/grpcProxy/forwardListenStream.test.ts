import { EventEmitter } from 'node:events'
import { forwardListenStream } from './forwardListenStream'
import { frameMessage, GrpcMessageReader } from './GrpcMessageReader'
import { decodeListenRequest, encodeListenRequest } from './listenMessages'

const RESPONSE = frameMessage(Buffer.from([0x12, 2, 8, 1]))

let client
let upstream

function createStream() {
  return Object.assign(new EventEmitter(), { writable: true, write: jest.fn(), end: jest.fn() })
}

function sendRequest(request) {
  client.emit('data', frameMessage(encodeListenRequest({ database: 'default', ...request })))
}

beforeEach(() => {
  jest.useFakeTimers()
  client = createStream()
  upstream = createStream()
  forwardListenStream(client, upstream)
})

it('removes the remaining targets of a client that disconnects', () => {
  sendRequest({ addTarget: { targetId: 2 } })
  sendRequest({ addTarget: { targetId: 4 } })
  sendRequest({ removeTarget: 2 })
  upstream.write.mockClear()

  client.emit('close')

  const messages = new GrpcMessageReader().read(Buffer.concat(upstream.write.mock.calls.flat()))
  expect(messages.map(decodeListenRequest)).toEqual([{ database: 'default', removeTarget: 4 }])
})

it("ends the emulator's stream only after a delay", () => {
  client.emit('close')
  expect(upstream.end).not.toHaveBeenCalled()

  jest.runAllTimers()
  expect(upstream.end).toHaveBeenCalled()
})

it("ends the client's stream when the client half-closes it", () => {
  client.emit('end')

  expect(client.end).toHaveBeenCalled()
})

it('forwards a response unchanged', () => {
  upstream.emit('data', RESPONSE)

  expect(client.write.mock.calls).toEqual([[RESPONSE]])
})

it("ends the client's stream when two responses are interleaved", () => {
  upstream.emit('data', Buffer.concat([RESPONSE.subarray(0, 5), RESPONSE]))

  expect(client.write).not.toHaveBeenCalled()
  expect(client.end).toHaveBeenCalled()
})

it("ends the client's stream when a response stays incomplete", () => {
  upstream.emit('data', RESPONSE.subarray(0, 7))

  jest.runAllTimers()

  expect(client.end).toHaveBeenCalled()
})

it("ends the client's stream after 15 seconds without a response", () => {
  jest.advanceTimersByTime(10_000)
  upstream.emit('data', RESPONSE)
  jest.advanceTimersByTime(14_999)
  expect(client.end).not.toHaveBeenCalled()

  jest.advanceTimersByTime(1)

  expect(client.end).toHaveBeenCalled()
})

it("ends the client's stream after 15 seconds in which a result was only repeated", () => {
  const documentChange = frameMessage(Buffer.from([0x1a, 5, 0x0a, 3, 0x0a, 1, 0x61]))
  const reset = frameMessage(Buffer.from([0x12, 2, 8, 4]))
  upstream.emit('data', documentChange)
  jest.advanceTimersByTime(10_000)
  upstream.emit('data', Buffer.concat([reset, documentChange]))
  expect(client.end).not.toHaveBeenCalled()

  jest.advanceTimersByTime(5000)

  expect(client.end).toHaveBeenCalled()
})
