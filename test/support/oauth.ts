import { runInThisContext } from 'node:vm'
import { fetchLocal } from '@dev/client/fetchLocal'
import { getSignInReturnAddress } from '@domain/connections/signInReturnAddress'
import { requireNatively } from './requireNatively'

/** oidc-provider recognises an options object only by Node's own `Object`, which Jest replaces. */
function copyToNodeRealm(value) {
  if (Array.isArray(value)) return value.map(copyToNodeRealm)
  if (value?.constructor !== Object) return value
  const entries = Object.entries(value).map(([name, item]) => [name, copyToNodeRealm(item)])
  return runInThisContext('Object').fromEntries(entries)
}

jest.doMock('oidc-provider', () => {
  const { default: Provider } = requireNatively('oidc-provider')
  return class extends Provider {
    constructor(origin, configuration) {
      super(origin, copyToNodeRealm(configuration))
    }
  }
})
jest.doMock('openid-client', () => requireNatively('openid-client'))

export function startTestIssuer(functionsOrigin, port) {
  // Not an import, which would load oidc-provider before the mock above has taken effect.
  const { startIssuer } = jest.requireActual('@dev/standIns/mailbox/startIssuer')
  return startIssuer(getSignInReturnAddress(functionsOrigin), port)
}

/** Follows the stand-in issuer's redirects as a browser does, and returns the first that leaves it. */
export async function approveSignIn(authorizationUrl) {
  const cookies = []
  let url = new URL(authorizationUrl)
  const { origin } = url
  while (url.origin === origin) {
    const headers = { Cookie: cookies.join('; ') }
    const response = await fetchLocal(url.href, { redirect: 'manual', headers })
    const location = response.headers.get('Location')
    if (!location) throw new Error(`${url} did not redirect: ${await response.text()}`)
    cookies.push(...response.headers.getSetCookie().map((cookie) => cookie.split(';')[0]))
    url = new URL(location, url)
  }
  return url
}

/** Starts and approves a sign-in, and returns the payload of `completeMailboxSignIn`. */
export async function authorizeMailbox(shop, mailbox, client) {
  const payload = { ...mailbox.settings, client, appUrl: 'tilldesk://signed-in' }
  const { url } = await shop.runAction('startMailboxSignIn', payload)
  return { responseQuery: (await approveSignIn(url)).search }
}

export async function signInToMailbox(shop, mailbox, client) {
  return shop.runAction('completeMailboxSignIn', await authorizeMailbox(shop, mailbox, client))
}
