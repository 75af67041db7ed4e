import { randomBytes } from 'node:crypto'
import { z } from 'zod'
import { STORED_SECRET } from '@domain/connections/storedSecrets'
import { Refusal } from '@domain/core/refusal'
import { completeMailboxSignIn, startMailboxSignIn } from '@domain/mailbox/commands'
import { mailboxSchema, oauthClientSchema, type OAuthClient } from '@domain/mailbox/settings'
import { requireVerifiedEmail } from '@functions/connections/connectionLimits'
import { readConnectionSettings } from '@functions/connections/connectionSettings'
import { consumeTestQuota } from '@functions/connections/connectionTest'
import {
  consumeSignInState,
  createSignInState,
  getSignInReturnUrl,
} from '@functions/connections/signInState'
import { handleAction } from '@functions/core/commands/handlers'
import { readRecord } from '@functions/core/database/readRecords'
import { runTransaction } from '@functions/core/database/runTransaction'
import { decryptGrant, mailboxGrantCollection } from '@functions/mailServers/mailboxGrant'
import {
  buildAuthorizationUrl,
  exchangeAuthorizationCode,
} from '@functions/mailServers/oauthClient'
import { saveMailbox, throwAsRefusal } from './saveMailbox'

const CODE_VERIFIER_BYTES = 32

const pendingSignInSchema = z.object({
  mailbox: mailboxSchema,
  client: oauthClientSchema,
  codeVerifier: z.string(),
})

export const startSignInHandler = handleAction(
  startMailboxSignIn,
  async ({ client: typedClient, appUrl, ...mailbox }, { server, businessId, caller }) => {
    requireVerifiedEmail(caller)
    await consumeTestQuota(server, businessId)
    const [grant, smtp] = await Promise.all([
      readRecord(server.firestore, businessId, mailboxGrantCollection, businessId),
      readConnectionSettings(server, businessId, 'smtp'),
    ])
    if (!mailbox.smtp && smtp && smtp.version === grant?.settingsVersions.smtp) {
      throw new Refusal(
        'failed-precondition',
        'Outgoing mail uses the current sign-in. Send through this mailbox too, or remove that connection first.',
      )
    }
    const client = resolveClientSecret(typedClient, grant && decryptGrant(server, grant)?.client)
    const codeVerifier = randomBytes(CODE_VERIFIER_BYTES).toString('base64url')
    const data = { mailbox, client, codeVerifier }
    const state = await runTransaction(server.firestore, businessId, (transaction) =>
      createSignInState(transaction, server, { kind: 'imap', userId: caller.userId, appUrl, data }),
    )
    const request = { redirectUri: getSignInReturnUrl(server), state, codeVerifier }
    const url = buildAuthorizationUrl(server.hostPolicy, client, request, mailbox.username)
    return { url: await url.catch(throwAsRefusal) }
  },
)

export const completeSignInHandler = handleAction(
  completeMailboxSignIn,
  async ({ responseQuery }, context) => {
    const { server, businessId, caller } = context
    const query = new URLSearchParams(responseQuery)
    const state = query.get('state') ?? ''
    const signIn = await consumeSignInState(server, 'imap', state, pendingSignInSchema)
    if (signIn?.businessId !== businessId || signIn.userId !== caller.userId) {
      throw new Refusal('failed-precondition', 'This sign-in has expired. Start it again.')
    }
    const { mailbox, client, codeVerifier } = signIn.data
    const request = { redirectUri: getSignInReturnUrl(server), state, codeVerifier }
    const tokens = await exchangeAuthorizationCode(server.hostPolicy, client, request, query).catch(
      throwAsRefusal,
    )
    await saveMailbox(context, mailbox, { grant: { client, tokens } })
    return {}
  },
)

/** A stored secret is never sent to another issuer. */
function resolveClientSecret(client: OAuthClient, stored: OAuthClient | undefined): OAuthClient {
  if (client.clientSecret !== STORED_SECRET) return client
  if (stored?.issuer !== client.issuer || stored.clientId !== client.clientId) {
    throw new Refusal(
      'failed-precondition',
      'The issuer or client ID has changed, so enter the client secret again.',
    )
  }
  return { ...client, clientSecret: stored.clientSecret }
}
