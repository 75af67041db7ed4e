import { setTimeout as sleep } from 'node:timers/promises'
import { MINUTE_MS } from '@domain/core/values/time'
import type { StoredSettings } from '@functions/connections/connectionSettings'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { ServerAdapters } from '@functions/core/server'
import {
  decryptGrant,
  encryptGrant,
  mailboxGrantCollection,
  type GrantSecrets,
  type MailboxGrant,
  type MailKind,
} from './mailboxGrant'
import { OAUTH_TIMEOUT_MS, refreshTokens } from './oauthClient'

const EXPIRY_MARGIN_MS = MINUTE_MS
/** A refresh is two requests, and then a write. */
const CLAIM_DURATION_MS = 3 * OAUTH_TIMEOUT_MS
const CLAIM_POLL_INTERVAL_MS = 250

/**
 * Returns an unexpired access token other than `rejectedToken`, or undefined if `settings` have no
 * grant. An issuer may revoke the grant when a refresh token is used twice, so of concurrent
 * callers one refreshes it and the others wait for the result.
 */
export async function getAccessToken(
  server: ServerAdapters,
  { businessId, kind, version }: StoredSettings<MailKind>,
  rejectedToken?: string,
): Promise<string | undefined> {
  for (;;) {
    const state = await runTransaction(server.firestore, businessId, async (transaction) => {
      const { now } = transaction
      const grant = await transaction.load(mailboxGrantCollection, businessId)
      const secrets = grant?.settingsVersions[kind] === version && decryptGrant(server, grant)
      if (!grant || !secrets) return undefined
      const { accessToken, accessTokenExpiresAt } = secrets.tokens
      if (accessToken !== rejectedToken && accessTokenExpiresAt > now + EXPIRY_MARGIN_MS) {
        return { accessToken }
      }
      if (grant.claimExpiresAt !== null && grant.claimExpiresAt > now) return {}
      const claimExpiresAt = now + CLAIM_DURATION_MS
      const claim = transaction.update(mailboxGrantCollection, grant.id, { claimExpiresAt })
      return { claim, secrets }
    })
    if (!state || state.accessToken) return state?.accessToken
    if (state.claim) return refreshGrant(server, state.claim, state.secrets)
    await sleep(CLAIM_POLL_INTERVAL_MS)
  }
}

async function refreshGrant(
  server: ServerAdapters,
  { businessId, signInId }: MailboxGrant,
  { client, tokens: { refreshToken } }: GrantSecrets,
): Promise<string> {
  let ciphertext: string | undefined
  try {
    const tokens = await refreshTokens(server.hostPolicy, client, refreshToken)
    ciphertext = encryptGrant(server, businessId, { client, tokens })
    return tokens.accessToken
  } finally {
    await runTransaction(server.firestore, businessId, async (transaction) => {
      const grant = await transaction.load(mailboxGrantCollection, businessId)
      // The owner has signed in again, or removed the mailbox, in the meantime.
      if (grant?.signInId !== signInId) return
      transaction.update(mailboxGrantCollection, grant.id, { ciphertext, claimExpiresAt: null })
    })
  }
}
