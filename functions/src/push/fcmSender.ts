import type { Messaging } from 'firebase-admin/messaging'
import { ANDROID_CHANNEL_ID } from '@domain/push/payload'
import type { PushSender } from './PushSender'

/** Sends the data message from which expo-notifications builds a notification on Android. */
export function createFcmSender(loadClient: () => Promise<Pick<Messaging, 'send'>>): PushSender {
  return {
    async send(token, { title, body, payload }) {
      const client = await loadClient()
      const data = {
        title,
        message: body,
        channelId: ANDROID_CHANNEL_ID,
        body: JSON.stringify(payload),
      }
      try {
        await client.send({ token, data, android: { priority: 'high' } })
        return 'sent'
      } catch (error) {
        const { code }: { code?: unknown } = Object(error)
        if (code === 'messaging/registration-token-not-registered') return 'unregistered'
        throw error
      }
    },
  }
}
