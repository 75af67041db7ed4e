/** Never contacted: each test that uses these payloads is refused first. */
const SERVER = { host: '127.0.0.1', port: 1, security: 'tls' }
const MAILBOX = { address: 'help@shop.example', username: 'help', imap: SERVER, smtp: null }
const CLIENT = { issuer: 'https://127.0.0.1:1', scopes: 'mail', clientId: 'id', clientSecret: 'x' }

export const FIELDS_BY_TYPE = {
  suggestMailServers: MAILBOX,
  connectMailbox: { ...MAILBOX, password: 'password' },
  startMailboxSignIn: { ...MAILBOX, client: CLIENT, appUrl: 'tilldesk://signed-in' },
  completeMailboxSignIn: { responseQuery: '' },
}

export const OWNER_TYPES = Object.keys(FIELDS_BY_TYPE)
