import { Semaphore } from 'async-mutex'
import { MINUTE_MS, SECOND_MS } from '@domain/core/values/time'

/** A task that takes longer is waiting for an outside server, so the next one starts beside it. */
const START_INTERVAL_MS = 100
const CONCURRENT_START_COUNT = 8
/** Tasks that were slow last time wait for the others to end, but no longer than this. */
const SLOW_TASK_DELAY_MS = 3 * SECOND_MS
/** What has not started by then is left to the schedule's next run. */
const START_TIMEOUT_MS = 2 * MINUTE_MS
const MAX_GROUP_SIZE = START_TIMEOUT_MS / START_INTERVAL_MS

/** A run that takes at least this long makes its task count as slow. */
export const SLOW_RUN_MS = 5 * SECOND_MS

interface FairRun<Item> {
  /** Items of one group share a cause of delay, such as a server. */
  getGroup(item: Item): string
  maxGroupConcurrency: number
  /** Must not reject. */
  run(item: Item): Promise<void>
}

/** Runs a task for each item. Groups take turns, and no task waits for another group's to end. */
export async function runFairly<Item extends { isSlow: boolean }>(
  pages: AsyncIterable<Item[]> | Item[][],
  { getGroup, maxGroupConcurrency, run }: FairRun<Item>,
): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS
  const startSlots = new Semaphore(CONCURRENT_START_COUNT)

  async function runGroup(items: Item[]): Promise<void> {
    const groupSlots = new Semaphore(maxGroupConcurrency)
    const runs: Promise<void>[] = []
    for (const item of items) {
      const [, releaseGroupSlot] = await groupSlots.acquire()
      const [, releaseStartSlot] = await startSlots.acquire()
      const itemRun = Date.now() < deadline ? run(item) : Promise.resolve()
      runs.push(itemRun.finally(releaseGroupSlot))
      await waitAtMost(itemRun, START_INTERVAL_MS).finally(releaseStartSlot)
    }
    await Promise.all(runs)
  }

  const fastGroups = new Map<string, Item[]>()
  const slowGroups = new Map<string, Item[]>()
  for await (const page of pages) {
    for (const item of page) {
      const groups = item.isSlow ? slowGroups : fastGroups
      const items = groups.get(getGroup(item)) ?? []
      if (items.length < MAX_GROUP_SIZE) items.push(item)
      groups.set(getGroup(item), items)
    }
  }
  const fastRuns = Promise.all([...fastGroups.values()].map(runGroup))
  await waitAtMost(fastRuns, SLOW_TASK_DELAY_MS)
  await Promise.all([fastRuns, ...[...slowGroups.values()].map(runGroup)])
}

async function waitAtMost(promise: Promise<unknown>, timeoutMs: number): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined
  const timeout = new Promise((resolve) => (timer = setTimeout(resolve, timeoutMs)))
  await Promise.race([promise, timeout]).finally(() => clearTimeout(timer))
}
