import type { Collection } from '@domain/core/records/collection'
import type { ActionHandler, CommandHandler } from './commands/handlers'
import type { Backfill } from './jobs/backfill'
import type { Job } from './jobs/job'
import type { Schedule } from './jobs/schedule'
import type { ServerAdapters } from './server'

/**
 * What one area of the product adds to the server. An area that others extend adds its own lists by
 * declaration merging, as `webhookSource.ts` does.
 */
export interface ServerArea {
  /** The area's server-only collections. */
  collections?: Collection[]
  commandHandlers?: CommandHandler[]
  actionHandlers?: ActionHandler[]
  jobs?: Job[]
  schedules?: Schedule[]
  backfills?: Backfill[]
  /** Further Cloud Functions, by deployed name. */
  createFunctions?(server: ServerAdapters): Record<string, unknown>
}
