import { decodeListenRequest, isListenResponse } from './listenMessages'

it('accepts a target change as a response', () => {
  expect(isListenResponse(Buffer.from([0x12, 6, 8, 1, 0x12, 2, 0xea, 7]))).toBe(true)
})

it('accepts a document whose field is null', () => {
  const field = [0x12, 7, 0x0a, 1, 0x61, 0x12, 2, 0x58, 0]

  expect(isListenResponse(Buffer.from([0x1a, 11, 0x0a, 9, ...field]))).toBe(true)
})

it.each([
  ['the prefix of another message', [0, 0, 0, 0]],
  ['a truncated response', [0x12, 4, 8, 1]],
  ['a response followed by other bytes', [0x12, 2, 8, 1, 0x12, 0]],
  ['an empty message', []],
  ['a document name with bytes of a timestamp', [0x22, 5, 0x0a, 3, 0x61, 0x08, 0xc5]],
  ['a document with an unknown field', [0x1a, 4, 0x0a, 2, 0x78, 1]],
])('rejects %s', (_, bytes) => {
  expect(isListenResponse(Buffer.from(bytes))).toBe(false)
})

it('reads the id of an added target', () => {
  expect(decodeListenRequest(Buffer.from([0x12, 2, 0x28, 6]))).toEqual({
    addTarget: { targetId: 6 },
  })
})
