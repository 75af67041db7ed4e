import { frameMessage, GrpcMessageReader } from './GrpcMessageReader'

const PREFIX = Buffer.from([0, 0, 0, 0, 4])
const MESSAGE = Buffer.from([0x12, 2, 8, 1])

it('buffers a message until it is complete', () => {
  const reader = new GrpcMessageReader()

  expect(reader.read(PREFIX)).toEqual([])
  expect(reader.read(MESSAGE)).toEqual([MESSAGE])
})

it('splits a chunk that contains two messages', () => {
  const chunk = Buffer.concat([frameMessage(MESSAGE), frameMessage(MESSAGE)])

  expect(new GrpcMessageReader().read(chunk)).toEqual([MESSAGE, MESSAGE])
})
