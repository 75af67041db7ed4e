import { randomUUID } from 'node:crypto'
import { createSignature } from '@functions/core/security/signature'
import { getEmulatedFunctionsOrigin } from '../addresses'
import { DEV_WEBHOOK_SECRET } from '../defaultConnections'
import { fetchLocal } from './fetchLocal'
import type { WebhookResponse } from './webhooks'

/** The stand-in gateway refuses every message to this number. */
export const UNDELIVERABLE_PHONE = '+12025550199'

interface SmsEvent {
  event: string
  payload: object
  id?: string
}

/** Signs and posts an event as the gateway's phone does. */
export async function sendSmsEvent(
  businessId: string,
  event: SmsEvent,
  secret = DEV_WEBHOOK_SECRET,
): Promise<WebhookResponse> {
  const envelope = { id: randomUUID(), deviceId: 'stand-in-device', webhookId: 'stand-in' }
  const body = JSON.stringify({ ...envelope, ...event })
  const timestamp = String(Math.floor(Date.now() / 1000))
  const response = await fetchLocal(`${getEmulatedFunctionsOrigin()}/webhooks/${businessId}/sms`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Timestamp': timestamp,
      'X-Signature': createSignature(secret, body + timestamp, 'hex'),
    },
    body,
  })
  return { status: response.status, body: JSON.parse(await response.text()) }
}

export function buildReceivedSms(sender: string, message: string): SmsEvent {
  const details = { recipient: null, simNumber: 1, receivedAt: new Date().toISOString() }
  return {
    id: randomUUID(),
    event: 'sms:received',
    payload: { messageId: randomUUID(), sender, message, ...details },
  }
}
