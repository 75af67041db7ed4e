import type { ActionHandler, CommandHandler } from './commands/handlers'
import type { ConnectionTest } from './connections/connectionTest'
import type { Job } from './jobs/job'
import type { Schedule } from './jobs/schedule'
import type { ServerAdapters } from './server'
import type { StorefrontEventHandler } from './webhooks/storefrontSource'
import type { WebhookSource } from './webhooks/webhookSource'

/** What one area of the product adds to the server. */
export interface ServerArea {
  commandHandlers?: CommandHandler[]
  actionHandlers?: ActionHandler[]
  jobs?: Job[]
  schedules?: Schedule[]
  webhookSources?: WebhookSource[]
  storefrontEventHandlers?: StorefrontEventHandler[]
  connectionTests?: ConnectionTest[]
  /** Further Cloud Functions, by deployed name. */
  createFunctions?(server: ServerAdapters): Record<string, unknown>
}
