import { z } from 'zod'
import { connectionCollection } from '@domain/connections/records'
import { readConnectionSettings } from '@functions/connections/connectionSettings'
import { deriveId } from '@functions/core/database/deriveId'
import { defineBackfill } from '@functions/core/jobs/backfill'
import { defineJob, queueJob } from '@functions/core/jobs/job'
import type { ServerAdapters } from '@functions/core/server'
import { ignorePermanentFailure, SmsGateway } from './gateway'
import { MMS_EVENT_NAMES, SMS_EVENT_NAMES } from './smsEvents'

export async function registerWebhooks(
  gateway: SmsGateway,
  server: ServerAdapters,
  businessId: string,
): Promise<void> {
  const url = `${server.getFunctionsOrigin()}/webhooks/${businessId}/sms`
  for (const event of SMS_EVENT_NAMES) {
    const id = deriveId(businessId, 'smsWebhook', event)
    const registration = gateway.registerWebhook({ id, url, event })
    // An older gateway does not know the MMS events.
    await (MMS_EVENT_NAMES.includes(event)
      ? registration.catch(ignorePermanentFailure)
      : registration)
  }
}

export const registerSmsWebhooksJob = defineJob({
  kind: 'registerSmsWebhooks',
  payloadSchema: z.object({}),
  isIdempotent: true,
  async run(_, { server, businessId }) {
    const settings = await readConnectionSettings(server, businessId, 'sms')
    if (!settings) return
    await registerWebhooks(new SmsGateway(settings, server.hostPolicy), server, businessId)
  },
})

/** An earlier release did not register the MMS events. */
export const smsWebhookBackfill = defineBackfill({
  name: 'mmsWebhooks',
  collection: connectionCollection,
  migrate({ kind }, transaction) {
    if (kind === 'sms') queueJob(transaction, registerSmsWebhooksJob, {})
    return undefined
  },
})
