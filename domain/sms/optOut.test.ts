import { getOptOutState } from './optOut'

const OPTED_IN = { isOptedOut: false, optOutKeywordAt: 1000 }
const OPTED_OUT = { isOptedOut: true, optOutKeywordAt: 1000 }

it.each(['STOP', ' stop. ', 'Stop all', 'opt-out', 'Unsubscribe!'])('opts out on %j', (text) => {
  expect(getOptOutState(OPTED_IN, text, 2000).isOptedOut).toBe(true)
})

it.each(['Can I stop by at 5?', 'Cancel order 1042', 'START'])('stays opted in on %j', (text) => {
  expect(getOptOutState(OPTED_IN, text, 2000).isOptedOut).toBe(false)
})

it.each(['START', 'unstop'])('opts in again on %j', (text) => {
  expect(getOptOutState(OPTED_OUT, text, 2000).isOptedOut).toBe(false)
})

it('stays opted out after any other message', () => {
  expect(getOptOutState(OPTED_OUT, 'Where is my order?', 2000).isOptedOut).toBe(true)
})

it.each([
  ['an older START', OPTED_OUT, 'START', 999, true],
  ['a START of the same time', OPTED_OUT, 'START', 1000, true],
  ['an older STOP', OPTED_IN, 'STOP', 999, false],
  ['a STOP of the same time', OPTED_IN, 'STOP', 1000, true],
])('orders %s by when the phone received it', (_name, state, text, receivedAt, expected) => {
  expect(getOptOutState(state, text, receivedAt).isOptedOut).toBe(expected)
})
