import { Refusal } from '@domain/core/refusal'
import { formatCount } from '@domain/core/values/text'
import { defineConnectionTest } from '@functions/connections/connectionTest'
import { deriveId } from '@functions/core/database/deriveId'
import { SmsGateway } from './gateway'
import { SMS_EVENT_NAMES } from './smsEvents'

/** It also registers the webhooks, for which the gateway's app has no screen. */
export const smsConnectionTest = defineConnectionTest(
  'sms',
  async (settings, server, businessId) => {
    const gateway = new SmsGateway(settings, server.hostPolicy)
    const deviceCount = await gateway.countDevices()
    if (deviceCount === 0) {
      throw new Refusal('failed-precondition', 'No phone is registered with the SMS gateway.')
    }
    const url = `${server.getFunctionsOrigin()}/webhooks/${businessId}/sms`
    for (const event of SMS_EVENT_NAMES) {
      await gateway.registerWebhook({ id: deriveId(businessId, 'smsWebhook', event), url, event })
    }
    return `The gateway has ${formatCount(deviceCount, 'phone')}, and forwards incoming texts to Tilldesk.`
  },
)
