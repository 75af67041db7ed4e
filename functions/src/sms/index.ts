import type { ServerArea } from '@functions/core/area'
import { smsCommandHandlers } from './commandHandlers'
import { registerSmsWebhooksJob, smsWebhookBackfill } from './registerWebhooks'
import { retainedOptOutCollection } from './retainedOptOuts'
import { sendSmsJob } from './sendSmsJob'
import { smsConnectionTest } from './smsConnectionTest'
import { smsSource } from './smsSource'

export const smsArea: ServerArea = {
  collections: [retainedOptOutCollection],
  commandHandlers: smsCommandHandlers,
  jobs: [sendSmsJob, registerSmsWebhooksJob],
  backfills: [smsWebhookBackfill],
  webhookSources: [smsSource],
  connectionTests: [smsConnectionTest],
}
