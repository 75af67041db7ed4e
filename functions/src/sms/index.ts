import type { ServerArea } from '@functions/core/area'
import { smsCommandHandlers } from './commandHandlers'
import { registerSmsWebhooksJob, smsWebhookBackfill } from './registerWebhooks'
import { sendSmsJob } from './sendSmsJob'
import { smsConnectionTest } from './smsConnectionTest'
import { smsSource } from './smsSource'

export const smsArea: ServerArea = {
  commandHandlers: smsCommandHandlers,
  jobs: [sendSmsJob, registerSmsWebhooksJob],
  backfills: [smsWebhookBackfill],
  webhookSources: [smsSource],
  connectionTests: [smsConnectionTest],
}
