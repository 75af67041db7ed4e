import { randomUUID } from 'node:crypto'
import { ImapFlow } from 'imapflow'
import { LOOPBACK_HOST } from '@dev/addresses'
import {
  DEV_MAILBOX_PASSWORD,
  startImapStandIn,
  startSmtpStandIn,
} from '@dev/standIns/mailbox/mailServers'
import { buildTestMail, SUPPORT_ADDRESS } from './mail'

/**
 * Returns an empty mailbox, and a second mail client on it. It is a stand-in, unless `realServers`
 * has the URLs of servers that accept any username at shop.example with the dev password.
 */
export async function startTestMailbox({ issuer = {}, smtpOptions, realServers } = {}) {
  const username = `${randomUUID()}@shop.example`
  const account = { usernames: [username], issuer }
  const standIns = realServers
    ? []
    : [await startImapStandIn(account), await startSmtpStandIn(account, smtpOptions)]
  const [imap, smtp] = (realServers ?? standIns).map(({ hostname = LOOPBACK_HOST, port }) => ({
    host: hostname,
    port: Number(port),
    security: 'none',
  }))
  const login = { username, password: DEV_MAILBOX_PASSWORD }

  async function runClient(task) {
    const auth = { user: username, pass: login.password }
    const client = new ImapFlow({ ...imap, auth, secure: false, doSTARTTLS: false, logger: false })
    await client.connect()
    return task(client).finally(() => client.logout())
  }

  const appendSource = (path, source, receivedAt = Date.now()) =>
    runClient((client) => client.append(path, source, [], new Date(receivedAt)))

  return {
    /** The payload of `connectMailbox`. */
    settings: { address: SUPPORT_ADDRESS, imap, smtp, ...login },
    /** The payloads of `saveConnection`. */
    imapSettings: { kind: 'imap', ...imap, ...login },
    smtpSettings: { kind: 'smtp', ...smtp, ...login },
    runClient,
    appendSource,
    /** Appends a mail from Ana to support, unless `fields` say otherwise. */
    appendMail: async (path, fields, receivedAt) =>
      appendSource(path, await buildTestMail({ to: SUPPORT_ADDRESS, ...fields }), receivedAt),
    moveMessages: (from, to) =>
      runClient(async (client) => {
        await client.mailboxOpen(from)
        await client.messageMove('1:*', to)
      }),
    listMessages: (path) =>
      runClient(async (client) => {
        const { exists } = await client.mailboxOpen(path, { readOnly: true })
        return exists ? client.fetchAll('1:*', { flags: true, source: true }) : []
      }),
    close: () => standIns.forEach((standIn) => standIn.close()),
  }
}
