import { generateKeyPairSync } from 'node:crypto'
import { createServer } from 'node:http'
import express from 'express'
import Provider, { type Configuration } from 'oidc-provider'
import type { OAuthClient } from '@domain/mailbox/settings'
import { LOOPBACK_HOST } from '../../addresses'
import { createIssuerStore } from './createIssuerStore'
import { listenOnLoopback, type LoopbackListener } from './listenOnLoopback'

const SCOPES = ['openid', 'offline_access', 'mail']
const CLIENT_CREDENTIALS = { clientId: 'tilldesk-dev', clientSecret: 'dev-client-secret' }
const DAY_SECONDS = 86_400

export interface StandInIssuer extends LoopbackListener {
  client: OAuthClient
  accessTokenSeconds: number
  refreshCount: number
  /** The one access token that the mail servers accept. */
  accessToken: string | undefined
  revokeGrants(): Promise<void>
}

/**
 * Runs oidc-provider, which approves each sign-in as the account in `login_hint`. It rotates refresh
 * tokens, and revokes the grant when one is used twice.
 */
export async function startIssuer(redirectUri: string, port = 0): Promise<StandInIssuer> {
  const app = express()
  const listener = await listenOnLoopback(createServer(app), port)
  const origin = `http://${LOOPBACK_HOST}:${listener.port}`
  const grantIds: string[] = []
  const issuer: StandInIssuer = {
    ...listener,
    client: { issuer: origin, scopes: SCOPES.join(' '), ...CLIENT_CREDENTIALS },
    accessTokenSeconds: 3600,
    refreshCount: 0,
    accessToken: undefined,
    async revokeGrants() {
      issuer.accessToken = undefined
      for (const id of grantIds) await (await provider.Grant.find(id))?.destroy()
    },
  }
  const provider = new Provider(origin, createConfiguration(redirectUri, issuer))
  provider.on('access_token.saved', ({ jti }) => (issuer.accessToken = jti))
  provider.on('refresh_token.consumed', () => issuer.refreshCount++)

  app.get('/interaction/:uid', async (request, response) => {
    const { params } = await provider.interactionDetails(request, response)
    const accountId = String(params.login_hint)
    const grant = new provider.Grant({ accountId, clientId: CLIENT_CREDENTIALS.clientId })
    grant.addOIDCScope(String(params.scope))
    const grantId = await grant.save()
    grantIds.push(grantId)
    const result = { login: { accountId }, consent: { grantId } }
    await provider.interactionFinished(request, response, result)
  })
  // For a real mail server that validates these tokens, such as Dovecot with `tokeninfo_url`.
  app.get('/tokeninfo/:token', async ({ params: { token } }, response) => {
    const record = token === issuer.accessToken && (await provider.AccessToken.find(token))
    if (record) response.json({ email: record.accountId })
    else response.status(401).json({ error: 'invalid_token' })
  })
  const handleRequest = provider.callback()
  app.use((request, response) => void handleRequest(request, response))
  return issuer
}

function createConfiguration(redirectUri: string, issuer: StandInIssuer): Configuration {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  return {
    adapter: createIssuerStore,
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    clients: [
      {
        client_id: CLIENT_CREDENTIALS.clientId,
        client_secret: CLIENT_CREDENTIALS.clientSecret,
        token_endpoint_auth_method: 'client_secret_post',
        id_token_signed_response_alg: 'ES256',
        grant_types: ['authorization_code', 'refresh_token'],
        redirect_uris: [redirectUri],
      },
    ],
    scopes: SCOPES,
    cookies: { keys: ['dev-cookie-key'] },
    features: { devInteractions: { enabled: false } },
    pkce: { required: () => true },
    findAccount: (_, accountId) => ({ accountId, claims: () => ({ sub: accountId }) }),
    issueRefreshToken: () => true,
    expiresWithSession: () => false,
    rotateRefreshToken: true,
    ttl: {
      AccessToken: () => issuer.accessTokenSeconds,
      Grant: DAY_SECONDS,
      IdToken: DAY_SECONDS,
      Interaction: DAY_SECONDS,
      RefreshToken: DAY_SECONDS,
      Session: DAY_SECONDS,
    },
  }
}
