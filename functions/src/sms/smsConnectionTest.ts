import { Refusal } from '@domain/core/refusal'
import { createPreview, formatCount } from '@domain/core/values/text'
import { defineConnectionTest } from '@functions/connections/connectionTest'
import { SmsGateway } from './gateway'
import { registerWebhooks } from './registerWebhooks'
import { listActiveDevices } from './selectSender'

/** It also registers the webhooks, for which the gateway's app has no screen. */
export const smsConnectionTest = defineConnectionTest(
  'sms',
  async (settings, server, businessId) => {
    const gateway = new SmsGateway(settings, server.hostPolicy)
    const devices = await gateway.listDevices()
    const [defaultDevice] = listActiveDevices(devices)
    if (!defaultDevice) {
      throw new Refusal('failed-precondition', 'No phone is registered with the SMS gateway.')
    }
    await registerWebhooks(gateway, server, businessId)
    const summary = `The gateway has ${formatCount(devices.length, 'phone')}, and forwards incoming texts to Tilldesk.`
    if (devices.length === 1) return summary
    return `${summary} Replies leave from the phone that the customer wrote to, and other texts from “${createPreview(defaultDevice.name)}”.`
  },
)
