import type { ApnsClient } from 'apns2'
import { z } from 'zod'
import { memoize } from '@domain/core/values/memoize'
import type { PushSender } from './PushSender'

const credentialsSchema = z.object({
  teamId: z.string(),
  keyId: z.string(),
  signingKey: z.string(),
  bundleId: z.string(),
  isSandbox: z.boolean().default(false),
})

export const loadApnsClient = memoize(async (credentialsJson: string): Promise<ApnsClient> => {
  const { ApnsClient, Host } = await import('apns2')
  const { teamId, keyId, signingKey, bundleId, isSandbox } = credentialsSchema.parse(
    JSON.parse(credentialsJson),
  )
  const host = isSandbox ? Host.development : Host.production
  // An idle function instance gets no processor time with which to keep a connection alive.
  return new ApnsClient({
    team: teamId,
    keyId,
    signingKey,
    defaultTopic: bundleId,
    host,
    keepAlive: false,
  })
})

/** Sends an alert whose `body` key expo-notifications exposes as the notification's data. */
export function createApnsSender(loadClient: () => Promise<Pick<ApnsClient, 'send'>>): PushSender {
  return {
    async send(token, { title, body, payload }) {
      const [client, { Notification }] = await Promise.all([loadClient(), import('apns2')])
      const options = { alert: { title, body }, sound: 'default', threadId: payload.businessId }
      try {
        await client.send(new Notification(token, { ...options, data: { body: payload } }))
        return 'sent'
      } catch (error) {
        const { statusCode }: { statusCode?: unknown } = Object(error)
        if (statusCode === 410) return 'unregistered'
        throw error
      }
    },
  }
}
