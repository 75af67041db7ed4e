import { Refusal } from '@domain/core/refusal'
import { HOUR_MS } from '@domain/core/values/time'
import { showError } from './notices'
import { reportError } from './reportError'
import { startErrorReporting } from './startErrorReporting'

jest.useFakeTimers()
jest.spyOn(console, 'error').mockImplementation()

const ERROR = new RangeError('Dear Ana')
const crashApp = jest.fn()
const setGlobalHandler = jest.fn()
const enablePromiseRejectionTracker = jest.fn()

beforeEach(() => {
  crashApp.mockClear()
  globalThis.fetch = jest.fn().mockResolvedValue({})
  globalThis.ErrorUtils = { getGlobalHandler: () => crashApp, setGlobalHandler }
  globalThis.HermesInternal = { enablePromiseRejectionTracker }
  startErrorReporting('https://functions.example')
})

function listReports() {
  return fetch.mock.calls.map(([, { body }]) => JSON.parse(body))
}

it('posts an error without its message', () => {
  reportError('A screen crashed', ERROR)

  expect(fetch.mock.lastCall[0]).toBe('https://functions.example/reportAppError')
  expect(listReports()).toMatchObject([{ description: 'A screen crashed', platform: 'ios' }])
  expect(listReports()[0].causes).toEqual([{ name: 'RangeError', frames: expect.any(Array) }])
})

it('posts a repeated error once an hour', () => {
  reportError('A screen crashed', ERROR)
  reportError('A screen crashed', ERROR)
  jest.advanceTimersByTime(HOUR_MS)
  reportError('A screen crashed', ERROR)

  expect(listReports()).toHaveLength(2)
})

it('posts at most 10 errors an hour', () => {
  for (let index = 0; index < 15; index++) reportError(`Fault ${index}`, ERROR)

  expect(listReports()).toHaveLength(10)
})

it('posts an uncaught error before the app crashes', async () => {
  setGlobalHandler.mock.lastCall[0](ERROR, true)

  expect(listReports()).toMatchObject([{ description: 'An error was not caught' }])
  expect(crashApp).not.toHaveBeenCalled()
})

it('lets the app crash when the report gets no response', async () => {
  fetch.mockReturnValue(new Promise(() => undefined))

  setGlobalHandler.mock.lastCall[0](ERROR, true)
  await jest.advanceTimersByTimeAsync(2000)

  expect(crashApp).toHaveBeenCalledWith(ERROR, true)
})

it('posts an unhandled rejection', () => {
  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, ERROR)

  expect(listReports()).toMatchObject([{ description: 'A rejection was not handled' }])
})

it('posts the error behind "Something went wrong", but no refusal', () => {
  showError(new Refusal('not-found', 'This order no longer exists.'))
  showError(ERROR)

  expect(listReports()).toMatchObject([{ causes: [{ name: 'RangeError' }] }])
})
