import { ListenResponseReader } from './ListenResponseReader'

const PREFIX = Buffer.from([0, 0, 0, 0, 4])
const PAYLOAD = Buffer.from([0x12, 2, 8, 1])

it('holds a message back until it is complete', () => {
  const reader = new ListenResponseReader()

  expect(reader.read(PREFIX)).toHaveLength(0)
  expect(reader.read(PAYLOAD)).toEqual(Buffer.concat([PREFIX, PAYLOAD]))
})

it('recognises two interleaved messages', () => {
  expect(new ListenResponseReader().read(Buffer.concat([PREFIX, PREFIX, PAYLOAD, PAYLOAD]))).toBe(
    'malformed',
  )
})
