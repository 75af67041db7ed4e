import { isOptedOutAfter } from './optOut'

it.each(['STOP', ' stop. ', 'Stop all', 'opt-out', 'Unsubscribe!'])('opts out on %j', (text) => {
  expect(isOptedOutAfter(text, false)).toBe(true)
})

it.each(['Can I stop by at 5?', 'Cancel order 1042', 'START'])('stays opted in on %j', (text) => {
  expect(isOptedOutAfter(text, false)).toBe(false)
})

it.each(['START', 'unstop'])('opts in again on %j', (text) => {
  expect(isOptedOutAfter(text, true)).toBe(false)
})

it('stays opted out after any other message', () => {
  expect(isOptedOutAfter('Where is my order?', true)).toBe(true)
})
