import { MINUTE_MS } from '@domain/core/values/time'
import { getEmulatedFunctionsOrigin } from '../addresses'
import { fetchLocal } from '../client/fetchLocal'
import { addCleanup } from './runScript'

/** Runs the schedule called `name`, or all of them, and resolves when it has finished. */
export async function runSchedule(name = ''): Promise<void> {
  const url = `${getEmulatedFunctionsOrigin()}/runSchedule/${name}`
  const response = await fetchLocal(url, { method: 'POST' })
  if (!response.ok) throw new Error(`POST ${url} responded with status ${response.status}`)
}

/** Stands in for Cloud Scheduler. */
export function startScheduleTimer(): void {
  const timer = setInterval(
    () => runSchedule().catch((error) => console.error(String(error))),
    MINUTE_MS,
  )
  addCleanup(() => clearInterval(timer))
}
