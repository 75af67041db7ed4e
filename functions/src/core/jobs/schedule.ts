import type { ServerAdapters } from '../server'

/** A periodic task. It must be safe to run twice, and concurrently with itself. */
export interface Schedule {
  /** The name of the deployed function. */
  name: string
  /** A Cloud Scheduler expression, such as `every 5 minutes`. */
  interval: string
  run: (server: ServerAdapters) => Promise<void>
}
