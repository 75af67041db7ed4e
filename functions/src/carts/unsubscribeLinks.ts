import { z } from 'zod'
import { decryptJson, encryptJson } from '@functions/core/security/encryption'
import type { ServerAdapters } from '@functions/core/server'

const TOKEN_PURPOSE = 'unsubscribe'

const subscriberSchema = z.object({ businessId: z.string(), email: z.string() })
export type Subscriber = z.infer<typeof subscriberSchema>

export function createUnsubscribeUrl(server: ServerAdapters, subscriber: Subscriber): string {
  const token = encryptJson(server.getMasterKey(), TOKEN_PURPOSE, subscriber)
  return `${server.getFunctionsOrigin()}/unsubscribe/${token}`
}

export function readUnsubscribeToken(
  server: ServerAdapters,
  token: string,
): Subscriber | undefined {
  return decryptJson(server.getMasterKey(), TOKEN_PURPOSE, token, subscriberSchema)
}
