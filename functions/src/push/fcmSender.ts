import type { Messaging } from 'firebase-admin/messaging'
import { ANDROID_CHANNEL_ID } from '@domain/push/payload'
import type { PushSender } from './PushSender'

/**
 * Sends a notification whose `data.body` expo-notifications exposes as the notification's data.
 * That library shows no data-only message while the app is open.
 */
export function createFcmSender(loadClient: () => Promise<Pick<Messaging, 'send'>>): PushSender {
  return {
    async send(token, { title, body, payload }) {
      const client = await loadClient()
      try {
        await client.send({
          token,
          notification: { title, body },
          data: { body: JSON.stringify(payload) },
          android: { priority: 'high', notification: { channelId: ANDROID_CHANNEL_ID } },
        })
        return 'sent'
      } catch (error) {
        const { code }: { code?: unknown } = Object(error)
        if (code === 'messaging/registration-token-not-registered') return 'unregistered'
        throw error
      }
    },
  }
}
