import { STORED_SECRET } from '@domain/connections/storedSecrets'
import { readConnectionSettings } from '@functions/connections/connectionSettings'
import { getAccessToken } from '@functions/mailServers/accessToken'
import { createIsolatedShop, FUNCTIONS_ORIGIN, setUpLoopbackServer } from '../support/isolatedShop'
import { authorizeMailbox, signInToMailbox, startTestIssuer } from '../support/oauth'
import { startTestMailbox } from '../support/testMailbox'

const server = setUpLoopbackServer()
let issuer
let mailbox
let shop

beforeEach(async () => {
  issuer = await startTestIssuer(FUNCTIONS_ORIGIN)
  mailbox = await startTestMailbox({ issuer })
  shop = await createIsolatedShop(server)
})

afterEach(() => {
  jest.restoreAllMocks()
  issuer.close()
  mailbox.close()
})

function startSignIn(clientChanges, appUrl = 'tilldesk://signed-in') {
  const client = { ...issuer.client, ...clientChanges }
  return shop.runAction('startMailboxSignIn', { ...mailbox.settings, client, appUrl })
}

async function requestToken(rejectedToken, kind = 'imap') {
  return getAccessToken(server, await readConnectionSettings(server, shop.id, kind), rejectedToken)
}

describe('the start of a sign-in', () => {
  it.each([
    ['mail', ['S256', 'offline', 'consent']],
    ['mail offline_access', ['S256', null, null]],
  ])('asks for a refresh token with PKCE for the scopes "%s"', async (scopes, expectedValues) => {
    const { searchParams } = new URL((await startSignIn({ scopes })).url)

    const names = ['code_challenge_method', 'access_type', 'prompt']
    expect(names.map((name) => searchParams.get(name))).toEqual(expectedValues)
  })

  it('explains an address that is no issuer', async () => {
    await expect(startSignIn({ issuer: `${issuer.client.issuer}/typo` })).rejects.toThrow(
      'Check the issuer address.',
    )
  })

  it('reaches the issuer only through the host policy', async () => {
    jest.spyOn(server.hostPolicy, 'resolveHost').mockResolvedValue([])

    await expect(startSignIn()).rejects.toMatchObject({ code: 'failed-precondition' })
  })

  it('refuses a return address that does not open the app', async () => {
    await expect(startSignIn({}, 'https://other.example')).rejects.toThrow('does not open Tilldesk')
  })

  it('keeps the stored client secret from another issuer', async () => {
    await signInToMailbox(shop, mailbox, issuer.client)

    await expect(
      startSignIn({ issuer: `${issuer.client.issuer}/other`, clientSecret: STORED_SECRET }),
    ).rejects.toThrow('enter the client secret again')
  })
})

describe('the end of a sign-in', () => {
  it.each([
    ['a second time', (response) => shop.runAction('completeMailboxSignIn', response)],
    ['after its expiry', () => shop.setTimes('signInStates', 'expiresAt', Date.now())],
    ['in another business', async () => (shop = await createIsolatedShop(server))],
  ])('is refused %s', async (_, prepare) => {
    const response = await authorizeMailbox(shop, mailbox, issuer.client)
    await prepare(response)

    await expect(shop.runAction('completeMailboxSignIn', response)).rejects.toThrow(
      'This sign-in has expired. Start it again.',
    )
  })

  it('explains a wrong client secret', async () => {
    await expect(
      signInToMailbox(shop, mailbox, { ...issuer.client, clientSecret: 'wrong' }),
    ).rejects.toThrow('did not accept the client ID and secret.')
  })

  it('quotes the reason for a denial', async () => {
    const state = new URL((await startSignIn()).url).searchParams.get('state')
    const denial = { error: 'access_denied', error_description: 'Ask your admin' }
    const responseQuery = `${new URLSearchParams({ ...denial, state, iss: issuer.client.issuer })}`

    await expect(shop.runAction('completeMailboxSignIn', { responseQuery })).rejects.toThrow(
      'refused the sign-in. The server said: “Ask your admin”',
    )
  })

  it('stores no secret or token in plain text', async () => {
    await signInToMailbox(shop, mailbox, issuer.client)
    await startSignIn()

    const names = ['connections', 'connectionSecrets', 'mailboxGrants', 'signInStates']
    const storedText = JSON.stringify(await Promise.all(names.map(shop.listRecords)))
    expect(storedText).not.toMatch(new RegExp(`dev-client-secret|${issuer.accessToken}`))
  })
})

describe('the tokens', () => {
  it('are refreshed once for ten concurrent jobs', async () => {
    issuer.accessTokenSeconds = 50
    await signInToMailbox(shop, mailbox, issuer.client)
    issuer.accessTokenSeconds = 3600

    const tokens = await Promise.all(Array.from({ length: 10 }, () => requestToken()))

    expect(issuer.refreshCount).toBe(1)
    expect([...new Set(tokens)]).toEqual([issuer.accessToken])
  })

  it('rotate with each refresh', async () => {
    await signInToMailbox(shop, mailbox, issuer.client)

    await requestToken(await requestToken(await requestToken(issuer.accessToken)))

    expect(issuer.refreshCount).toBe(3)
  })

  it('are refreshed after the instance that claimed them has crashed', async () => {
    await signInToMailbox(shop, mailbox, issuer.client)
    await shop.setTimes('mailboxGrants', 'claimExpiresAt', Date.now() + 500)

    await requestToken(issuer.accessToken)

    expect(issuer.refreshCount).toBe(1)
  })

  it('fail only temporarily while the issuer is down', async () => {
    await signInToMailbox(shop, mailbox, issuer.client)
    issuer.close()

    await expect(requestToken(issuer.accessToken)).rejects.toMatchObject({ isTemporary: true })
  })

  it('are not sent to a server that is saved later', async () => {
    await signInToMailbox(shop, mailbox, issuer.client)

    const settings = { ...mailbox.smtpSettings, host: 'other.example', password: '' }
    await shop.runCommand('saveConnection', settings)

    expect(await requestToken(undefined, 'smtp')).toBeUndefined()
  })

  it('are deleted with the last of their connections', async () => {
    await signInToMailbox(shop, mailbox, issuer.client)
    await shop.runCommand('removeConnection', { kind: 'smtp' })
    expect(await shop.listRecords('mailboxGrants')).toHaveLength(1)

    await shop.runCommand('removeConnection', { kind: 'imap' })

    expect(await shop.listRecords('mailboxGrants')).toEqual([])
  })
})
