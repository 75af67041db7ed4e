import { randomUUID } from 'node:crypto'
import { z } from 'zod'
import { getSignInReturnAddress } from '@domain/connections/signInReturnAddress'
import { Refusal } from '@domain/core/refusal'
import type { ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { MINUTE_MS } from '@domain/core/values/time'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { Transaction } from '@functions/core/database/Transaction'
import { decryptJson, encryptJson } from '@functions/core/security/encryption'
import type { ServerAdapters } from '@functions/core/server'
import { signInStateCollection } from './records'

const LIFETIME_MS = 30 * MINUTE_MS
const TOKEN_PURPOSE = 'sign-in state'

const tokenSchema = z.object({ businessId: z.string(), id: z.string(), appUrl: z.string() })

declare module '@functions/core/server' {
  interface ServerAdapters {
    /** Whether `url` opens the app, so that the result of a sign-in may be forwarded to it. */
    isAppUrl(url: string): boolean
  }
}

interface SignIn<Data> {
  kind: ConnectionKind
  /** The user who started it. */
  userId: string
  /** Where the return page sends the browser. */
  appUrl: string
  /** Stored encrypted, and never sent to the browser. */
  data: Data
}

export function getSignInReturnUrl(server: ServerAdapters): string {
  return getSignInReturnAddress(server.getFunctionsOrigin())
}

/** Returns a URL-safe token for a sign-in in the browser. It works once, within 30 minutes. */
export function createSignInState(
  transaction: Transaction,
  server: ServerAdapters,
  { kind, userId, appUrl, data }: SignIn<unknown>,
): string {
  if (!server.isAppUrl(appUrl)) {
    throw new Refusal('invalid-argument', `appUrl does not open Tilldesk: ${appUrl}`)
  }
  const id = randomUUID()
  const { businessId, now } = transaction
  const ciphertext = encryptJson(server.getMasterKey(), `sign-in ${id}`, data)
  const expiresAt = now + LIFETIME_MS
  transaction.create(signInStateCollection, id, { kind, userId, ciphertext, expiresAt })
  return encryptJson(server.getMasterKey(), TOKEN_PURPOSE, { businessId, id, appUrl })
}

export function readSignInToken(
  server: ServerAdapters,
  token: string,
): z.infer<typeof tokenSchema> | undefined {
  return decryptJson(server.getMasterKey(), TOKEN_PURPOSE, token, tokenSchema)
}

/** Returns undefined if `token` is forged, used, expired, or for another kind of connection. */
export async function consumeSignInState<Data>(
  server: ServerAdapters,
  kind: ConnectionKind,
  token: string,
  dataSchema: z.ZodType<Data>,
): Promise<{ businessId: string; userId: string; data: Data } | undefined> {
  const reference = readSignInToken(server, token)
  if (!reference) return undefined
  const { businessId, id } = reference
  return runTransaction(server.firestore, businessId, async (transaction) => {
    const state = await transaction.load(signInStateCollection, id)
    if (state?.kind !== kind || state.expiresAt <= transaction.now) return undefined
    transaction.delete(signInStateCollection, id)
    const data = decryptJson(server.getMasterKey(), `sign-in ${id}`, state.ciphertext, dataSchema)
    return data === undefined ? undefined : { businessId, userId: state.userId, data }
  })
}
