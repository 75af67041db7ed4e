import { setTimeout as sleep } from 'node:timers/promises'

const POLL_INTERVAL_MS = 100

type Falsy = false | 0 | '' | null | undefined

/** Polls `check` until it gives a truthy value, and returns that value. */
export async function waitUntil<Value>(
  check: () => Promise<Value | Falsy> | Value | Falsy,
  timeoutMs = 45_000,
): Promise<Value> {
  const timeoutError = new Error(`Timed out after ${timeoutMs} ms waiting for: ${check.toString()}`)
  const timeout = AbortSignal.timeout(timeoutMs)
  for (;;) {
    const value = await check()
    if (value) return value
    if (timeout.aborted) throw timeoutError
    await sleep(POLL_INTERVAL_MS)
  }
}
