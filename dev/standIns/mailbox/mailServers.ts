import hoodiecrow from 'hoodiecrow-imap'
import { SMTPServer, type SMTPServerOptions } from 'smtp-server'
import { listenOnLoopback, type LoopbackListener } from './listenOnLoopback'

export const DEV_MAILBOX_PASSWORD = 'dev-mailbox-password'

export interface StandInAccount {
  /** They share one mailbox. */
  usernames: string[]
  /** Holds the token that XOAUTH2 accepts. */
  issuer: { accessToken?: string }
}

export function startImapStandIn(
  { usernames, issuer }: StandInAccount,
  port = 0,
): Promise<LoopbackListener> {
  const login = { password: DEV_MAILBOX_PASSWORD, xoauth2: issuer }
  const folders = ['Archive', 'Drafts', 'Junk', 'Sent', 'Trash'].map((name) => [
    name,
    { 'special-use': `\\${name}` },
  ])
  const { server } = hoodiecrow({
    plugins: ['SASL-IR', 'XOAUTH2', 'SPECIAL-USE', 'MOVE', 'UNSELECT', 'NAMESPACE'],
    users: Object.fromEntries(usernames.map((username) => [username, login])),
    storage: { INBOX: {}, '': { separator: '/', folders: Object.fromEntries(folders) } },
  })
  return listenOnLoopback(server, port)
}

export function startSmtpStandIn(
  { usernames, issuer }: StandInAccount,
  options: SMTPServerOptions = {},
  port = 0,
): Promise<LoopbackListener> {
  const { server } = new SMTPServer({
    authMethods: ['PLAIN', 'XOAUTH2'],
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ method, username = '', password, accessToken }, _, done) {
      const isValid =
        method === 'XOAUTH2'
          ? accessToken === issuer.accessToken
          : password === DEV_MAILBOX_PASSWORD
      done(null, isValid && usernames.includes(username) ? { user: username } : {})
    },
    ...options,
  }).on('error', () => undefined)
  return listenOnLoopback(server, port)
}
