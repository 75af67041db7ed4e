import { createAppErrorHandler } from './createAppErrorHandler'

const REPORT = { description: 'A screen crashed', causes: [{ name: 'TypeError', frames: [] }] }

const writeLog = jest.spyOn(require('firebase-functions/logger'), 'write').mockImplementation()

let handleRequest

beforeEach(() => {
  handleRequest = createAppErrorHandler()
  writeLog.mockClear()
})

async function postReport(report, clientAddress = 'phone') {
  const setStatus = jest.fn().mockReturnThis()
  await handleRequest(
    { rawBody: Buffer.from(JSON.stringify(report)), get: () => clientAddress },
    { status: setStatus, sendStatus: setStatus, set: jest.fn(), json: jest.fn() },
  )
  return setStatus.mock.lastCall[0]
}

it('logs the known fields of a report', async () => {
  await postReport({ ...REPORT, platform: 'ios', severity: 'INFO', password: 'hunter2' })

  expect(writeLog).toHaveBeenCalledWith({
    severity: 'ERROR',
    message: 'App: A screen crashed',
    platform: 'ios',
    causes: [{ name: 'TypeError', frames: [] }],
  })
})

it.each([
  [400, { description: 'No causes' }],
  [413, { ...REPORT, description: 'x'.repeat(20_000) }],
])('responds with %d to an invalid report', async (expectedStatus, report) => {
  expect(await postReport(report)).toBe(expectedStatus)
})

it.each([
  [10, 'one address', () => 'phone'],
  [120, 'all addresses', (index) => `phone-${index}`],
])('logs %d reports a minute from %s', async (expectedCount, _, getAddress) => {
  for (let index = 0; index < 130; index++) await postReport(REPORT, getAddress(index))

  expect(writeLog).toHaveBeenCalledTimes(expectedCount)
})
