import { z } from 'zod'
import { DAY_MS } from '@domain/core/values/time'
import { decryptJson, encryptJson } from '@functions/core/security/encryption'
import type { ServerAdapters } from '@functions/core/server'

const TOKEN_LIFETIME_MS = 90 * DAY_MS

const visitorSchema = z.discriminatedUnion('kind', [
  /** Typed `name` and `email` into the chat page. Neither is verified. */
  z.object({
    kind: z.literal('guest'),
    conversationId: z.string(),
    name: z.string(),
    email: z.string().nullable(),
  }),
  /** Followed a link that was mailed to `email`. */
  z.object({ kind: z.literal('member'), conversationId: z.string(), email: z.string() }),
])
export type Visitor = z.infer<typeof visitorSchema>

const tokenSchema = z.object({ visitor: visitorSchema, expiresAt: z.number() })

function getPurpose(businessId: string): string {
  return `chat visitor ${businessId}`
}

/** A token that opens `visitor.conversationId` of one business, and nothing else. */
export function createVisitorToken(
  server: ServerAdapters,
  businessId: string,
  visitor: Visitor,
): string {
  const expiresAt = Date.now() + TOKEN_LIFETIME_MS
  return encryptJson(server.getMasterKey(), getPurpose(businessId), { visitor, expiresAt })
}

/** Returns undefined if `token` is altered, expired or another business's. */
export function parseVisitorToken(
  server: ServerAdapters,
  businessId: string,
  token: string,
): Visitor | undefined {
  const content = decryptJson(server.getMasterKey(), getPurpose(businessId), token, tokenSchema)
  return content && content.expiresAt > Date.now() ? content.visitor : undefined
}
