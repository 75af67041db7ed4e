import type { Configuration, TokenEndpointResponse } from 'openid-client'
import { z } from 'zod'
import { Refusal } from '@domain/core/refusal'
import { HOUR_MS, SECOND_MS } from '@domain/core/values/time'
import type { OAuthClient } from '@domain/mailbox/settings'
import { JobFailure } from '@functions/core/jobs/job'
import { createGuardedFetch } from '@functions/core/network/guardedFetch'
import { requireAllowedScheme, type HostPolicy } from '@functions/core/network/hostPolicy'
import { quoteServerText } from './mailServer'

export const OAUTH_TIMEOUT_MS = 10 * SECOND_MS
const TEMPORARY_ERROR_CODES = ['server_error', 'temporarily_unavailable', 'slow_down']

export const tokensSchema = z.object({
  refreshToken: z.string(),
  accessToken: z.string(),
  accessTokenExpiresAt: z.number(),
})
export type Tokens = z.infer<typeof tokensSchema>

/** The issuer no longer accepts the authorization code or refresh token. */
export class InvalidGrantFailure extends JobFailure {
  constructor() {
    super('The mailbox sign-in has expired or was revoked. Sign in again.', { isTemporary: false })
  }
}

interface AuthorizationRequest {
  redirectUri: string
  state: string
  codeVerifier: string
}

export function buildAuthorizationUrl(
  policy: HostPolicy,
  client: OAuthClient,
  { redirectUri, state, codeVerifier }: AuthorizationRequest,
  username: string,
): Promise<string> {
  const hasOfflineScope = client.scopes.split(' ').includes('offline_access')
  return callIssuer(policy, client, async (openid, configuration) => {
    const url = openid.buildAuthorizationUrl(configuration, {
      redirect_uri: redirectUri,
      scope: client.scopes,
      state,
      code_challenge: await openid.calculatePKCECodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
      login_hint: username,
      // An issuer without that scope returns a refresh token only with these, and only on consent.
      ...(!hasOfflineScope && { access_type: 'offline', prompt: 'consent' }),
    })
    return url.href
  })
}

export async function exchangeAuthorizationCode(
  policy: HostPolicy,
  client: OAuthClient,
  { redirectUri, state, codeVerifier }: AuthorizationRequest,
  responseQuery: URLSearchParams,
): Promise<Tokens> {
  const response = await callIssuer(policy, client, (openid, configuration) =>
    openid.authorizationCodeGrant(configuration, new URL(`${redirectUri}?${responseQuery}`), {
      pkceCodeVerifier: codeVerifier,
      expectedState: state,
    }),
  )
  if (response.refresh_token) return createTokens(response, response.refresh_token)
  throw new JobFailure('The provider gave no lasting access. Add offline_access to the scopes.', {
    isTemporary: false,
  })
}

export async function refreshTokens(
  policy: HostPolicy,
  client: OAuthClient,
  refreshToken: string,
): Promise<Tokens> {
  const response = await callIssuer(policy, client, (openid, configuration) =>
    openid.refreshTokenGrant(configuration, refreshToken),
  )
  return createTokens(response, response.refresh_token ?? refreshToken)
}

function createTokens(response: TokenEndpointResponse, refreshToken: string): Tokens {
  const lifetimeMs = response.expires_in === undefined ? HOUR_MS : response.expires_in * SECOND_MS
  const accessTokenExpiresAt = Date.now() + lifetimeMs
  return { refreshToken, accessToken: response.access_token, accessTokenExpiresAt }
}

/** Discovers the issuer's endpoints and runs `request`. Every error becomes a `JobFailure`. */
async function callIssuer<Result>(
  policy: HostPolicy,
  { issuer, clientId, clientSecret }: OAuthClient,
  request: (
    openid: typeof import('openid-client'),
    configuration: Configuration,
  ) => Promise<Result>,
): Promise<Result> {
  requireAllowedScheme(policy, issuer)
  const openid = await import('openid-client')
  const issuerUrl = new URL(issuer)
  try {
    const configuration = await openid.discovery(issuerUrl, clientId, clientSecret, undefined, {
      // Each body is a form.
      [openid.customFetch]: (url, init) =>
        createGuardedFetch(policy)(url, { ...init, body: init.body?.toString() }),
      timeout: OAUTH_TIMEOUT_MS / SECOND_MS,
      execute: issuerUrl.protocol === 'http:' ? [openid.allowInsecureRequests] : [],
    })
    return await request(openid, configuration)
  } catch (error) {
    throw createOAuthFailure(Object(error), issuerUrl.host).setCause(error)
  }
}

interface OAuthError {
  error?: string
  error_description?: string
  status?: number
  cause?: unknown
}

function createOAuthFailure(oauthError: OAuthError, host: string): JobFailure {
  const { error: code, error_description: description, status, cause } = oauthError
  if (code === 'invalid_grant') return new InvalidGrantFailure()
  if (cause instanceof Refusal) {
    return new JobFailure(cause.message, { isTemporary: cause.code === 'not-found' })
  }
  if (code === 'invalid_client' || status === 401) {
    const reason = `${host} did not accept the client ID and secret. The secret may have expired.`
    return new JobFailure(reason, { isTemporary: false })
  }
  if (code !== undefined) {
    const isTemporary = status === 429 || TEMPORARY_ERROR_CODES.includes(code)
    const reason = `${host} refused the sign-in.${quoteServerText(description)}`
    return new JobFailure(reason, { isTemporary })
  }
  const reason = `No sign-in service answered securely at ${host}. Check the issuer address.`
  return new JobFailure(reason, { isTemporary: true })
}
