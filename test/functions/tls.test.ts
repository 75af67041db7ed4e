import { once } from 'node:events'
import { createServer } from 'node:https'
import tls from 'node:tls'
import hoodiecrow from 'hoodiecrow-imap'
import { generate } from 'selfsigned'
import { SMTPServer } from 'smtp-server'
import { LOOPBACK_HOST } from '@dev/addresses'
import { createGuardedFetch } from '@functions/core/network/guardedFetch'
import { testImapLogin, testSmtpLogin } from '@functions/mailbox/connectionTests'

const CERTIFIED_HOST = 'mail.shop.example'
const LOGIN = { username: 'testuser', password: 'testpass' }
const TEST_MESSAGE = {
  business: { id: 'shop', name: 'Shop' },
  from: 'help@shop.example',
  to: 'owner@example.com',
}
const TLS_FAILURE = 'No secure connection could be made'

/** The fake resolver maps every name to the test's own server. */
const hostPolicy = { resolveHost: async () => [LOOPBACK_HOST], isAllowedAddress: () => true }

let credentials
let server

beforeAll(async () => {
  const { cert, private: key } = await generate([{ name: 'commonName', value: CERTIFIED_HOST }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 2, value: CERTIFIED_HOST }] }],
  })
  credentials = { cert, key }
})

afterEach(() => {
  jest.restoreAllMocks()
  server.close()
})

function trustCertificate() {
  const { createSecureContext } = tls
  jest
    .spyOn(tls, 'createSecureContext')
    .mockImplementation((options) => createSecureContext({ ...options, ca: credentials.cert }))
}

/** Returns the port. */
async function startServer(netServer) {
  server = netServer
  await once(server.listen(0, LOOPBACK_HOST), 'listening')
  return server.address().port
}

function createSmtpServer(security) {
  return new SMTPServer({
    ...credentials,
    secure: security === 'tls',
    disabledCommands: security === 'none' ? ['STARTTLS'] : [],
    allowInsecureAuth: security === 'none',
    disableReverseLookup: true,
    onAuth: ({ username }, _, done) => done(null, { user: username }),
  }).on('error', () => undefined).server
}

function createImapServer(security) {
  return hoodiecrow({
    credentials: { ...credentials },
    secureConnection: security === 'tls',
    plugins: security === 'starttls' ? ['STARTTLS', 'LOGINDISABLED'] : [],
    storage: { INBOX: {}, '': { separator: '/' } },
  }).server
}

describe.each([
  ['SMTP', createSmtpServer, testSmtpLogin],
  ['IMAP', createImapServer, testImapLogin],
])('%s', (_, createMailServer, testLogin) => {
  function testConnection(settings) {
    return testLogin(hostPolicy, { host: CERTIFIED_HOST, ...LOGIN, ...settings }, TEST_MESSAGE)
  }

  describe.each(['tls', 'starttls'])('with %s', (security) => {
    let port

    beforeEach(async () => {
      port = await startServer(createMailServer(security))
    })

    it('signs in to a server with a trusted certificate', async () => {
      trustCertificate()

      expect(await testConnection({ port, security })).toContain('Connected to mail.shop.example')
    })

    it('refuses an untrusted certificate', async () => {
      await expect(testConnection({ port, security })).rejects.toThrow(TLS_FAILURE)
    })

    it('refuses the certificate of another host', async () => {
      trustCertificate()

      const host = 'other.example'
      await expect(testConnection({ host, port, security })).rejects.toThrow(TLS_FAILURE)
    })
  })

  it.each(['tls', 'starttls'])('with %s refuses a server without TLS', async (security) => {
    const port = await startServer(createMailServer('none'))

    await expect(testConnection({ port, security })).rejects.toThrow(TLS_FAILURE)
  })
})

describe('HTTPS', () => {
  let port

  beforeEach(async () => {
    port = await startServer(
      createServer(credentials, (_, response) =>
        response.setHeader('Connection', 'close').end('OK'),
      ),
    )
    trustCertificate()
  })

  it('checks the certificate against the typed name, not the resolved address', async () => {
    const response = await createGuardedFetch(hostPolicy)(`https://${CERTIFIED_HOST}:${port}`)

    expect(await response.text()).toBe('OK')
  })

  it('refuses the certificate of another host', async () => {
    await expect(
      createGuardedFetch(hostPolicy)(`https://other.example:${port}`),
    ).rejects.toMatchObject({ cause: { code: 'ERR_TLS_CERT_ALTNAME_INVALID' } })
  })
})
