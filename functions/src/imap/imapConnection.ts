import type { ImapFlow, ImapFlowError, MailboxObject } from 'imapflow'
import type { ConnectionSettings } from '@domain/connections/settings'
import { SECOND_MS } from '@domain/core/values/time'
import { defineConnectionTest } from '@functions/connections/connectionTest'
import { JobFailure } from '@functions/core/jobs/job'
import type { HostPolicy } from '@functions/core/network/hostPolicy'
import { MAX_MAIL_BYTES } from '@functions/inboundMail/ingestMail'
import {
  describeLoginFailure,
  describeTlsFailure,
  describeUnreachableServer,
  resolveSocketOptions,
} from '@functions/mail/mailServer'

const SESSION_TIMEOUT_MS = 120 * SECOND_MS
/** Some servers only estimate a message's size, so its source can exceed the reported one. */
const MAX_LITERAL_BYTES = 2 * MAX_MAIL_BYTES

/** Opens INBOX read-only, runs `task` and disconnects. A failure to open it is a `JobFailure`. */
export async function runImapSession<Result>(
  policy: HostPolicy,
  settings: ConnectionSettings<'imap'>,
  task: (client: ImapFlow, mailbox: MailboxObject) => Promise<Result>,
): Promise<Result> {
  const { ImapFlow: Client } = await import('imapflow')
  const client = new Client({
    ...(await resolveSocketOptions(policy, settings)),
    doSTARTTLS: settings.security === 'starttls',
    auth: { user: settings.username, pass: settings.password },
    maxLiteralSize: MAX_LITERAL_BYTES,
    disableAutoIdle: true,
    logger: false,
  })
  // Closing rejects the pending command. Without a listener, the event would end the process.
  client.on('error', () => client.close())
  const timer = setTimeout(() => client.close(), SESSION_TIMEOUT_MS)
  try {
    const result = await task(client, await openInbox(client, settings))
    await client.logout()
    return result
  } finally {
    clearTimeout(timer)
    client.close()
  }
}

async function openInbox(
  client: ImapFlow,
  settings: ConnectionSettings<'imap'>,
): Promise<MailboxObject> {
  try {
    await client.connect()
    return await client.mailboxOpen('INBOX', { readOnly: true })
  } catch (error) {
    throw new JobFailure(describeImapError(Object(error), settings), { isTemporary: true })
  }
}

function describeImapError(error: ImapFlowError, settings: ConnectionSettings<'imap'>): string {
  if (error.authenticationFailed) return describeLoginFailure(settings)
  const isTlsError = error.tlsFailed || /SSL|TLS|CERT|SIGNATURE/.test(error.code ?? '')
  return isTlsError ? describeTlsFailure(settings) : describeUnreachableServer(settings)
}

export const imapConnectionTest = defineConnectionTest('imap', (settings, server) =>
  runImapSession(
    server.hostPolicy,
    settings,
    async () => `Connected to ${settings.host}. New mail is fetched every minute.`,
  ),
)
