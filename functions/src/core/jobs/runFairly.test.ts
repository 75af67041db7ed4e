import { runFairly } from './runFairly'

const SILENCE_MS = 15_000

beforeEach(() => jest.useFakeTimers({ now: 0 }))
afterEach(() => jest.useRealTimers())

function createItems(count, fields) {
  return Array.from({ length: count }, (_, index) => ({
    group: `silent ${index}`,
    durationMs: SILENCE_MS,
    isSlow: false,
    ...fields,
  }))
}

/** The time at which each item started, on the fake clock. */
async function listStartTimes(items) {
  const startTimes = new Map()
  const completion = runFairly([items], {
    getGroup: ({ group }) => group,
    maxGroupConcurrency: 2,
    run(item) {
      startTimes.set(item, Date.now())
      return new Promise((resolve) => setTimeout(resolve, item.durationMs))
    },
  })
  await jest.runAllTimersAsync()
  await completion
  return items.map((item) => startTimes.get(item))
}

it.each([
  ['of one silent group', { group: 'silent' }],
  ['that were slow last time', { isSlow: true }],
])('starts an item at once behind 240 items %s', async (_, fields) => {
  const items = [...createItems(240, fields), ...createItems(1, { group: 'healthy' })]

  expect((await listStartTimes(items)).at(-1)).toBe(0)
})

it('starts 240 newly silent groups without waiting for any to end', async () => {
  expect((await listStartTimes(createItems(240))).at(-1)).toBe(2900)
})

it('limits the concurrency within a group', async () => {
  expect(await listStartTimes(createItems(3, { group: 'silent' }))).toEqual([0, 100, SILENCE_MS])
})
