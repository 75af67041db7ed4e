import { decodeListenRequest, isListenResponse } from './listenMessages'

it('accepts a target change as a response', () => {
  expect(isListenResponse(Buffer.from([0x12, 2, 8, 1]))).toBe(true)
})

it.each([
  ['the prefix of another message', [0, 0, 0, 0]],
  ['a truncated response', [0x12, 4, 8, 1]],
  ['a response followed by other bytes', [0x12, 2, 8, 1, 0x12, 0]],
  ['an empty message', []],
])('rejects %s', (_, bytes) => {
  expect(isListenResponse(Buffer.from(bytes))).toBe(false)
})

it('reads the id of an added target', () => {
  expect(decodeListenRequest(Buffer.from([0x12, 2, 0x28, 6]))).toEqual({
    addTarget: { targetId: 6 },
  })
})
