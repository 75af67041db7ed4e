import { once } from 'node:events'
import { promisify } from 'node:util'
import type SMTPConnection from 'nodemailer/lib/smtp-connection'
import type { ConnectionSettings } from '@domain/connections/settings'
import { SECOND_MS } from '@domain/core/values/time'
import { defineConnectionTest } from '@functions/connections/connectionTest'
import type { HostPolicy } from '@functions/core/network/hostPolicy'
import { resolveSocketOptions } from './mailServer'
import { createSmtpFailure } from './smtpFailure'

/** Bounds a server that responds too slowly to finish, but too often for the socket timeout. */
const SESSION_TIMEOUT_MS = 150 * SECOND_MS

/** Connects, signs in, runs `task` and disconnects. It rejects with nodemailer's own errors. */
export async function runSmtpSession<Result>(
  policy: HostPolicy,
  settings: ConnectionSettings<'smtp'>,
  task: (connection: SMTPConnection) => Promise<Result>,
): Promise<Result> {
  const { default: Connection } = await import('nodemailer/lib/smtp-connection')
  const connection = new Connection({
    ...(await resolveSocketOptions(policy, settings)),
    requireTLS: settings.security === 'starttls',
    ignoreTLS: settings.security === 'none',
  })

  async function runTask(): Promise<Result> {
    await promisify(connection.connect).call(connection)
    if (settings.username !== '') {
      const credentials = { user: settings.username, pass: settings.password }
      await promisify(connection.login).call(connection, credentials)
    }
    const result = await task(connection)
    connection.quit()
    return result
  }

  async function rejectOnError(): Promise<never> {
    const signal = AbortSignal.timeout(SESSION_TIMEOUT_MS)
    const [error] = await once(connection, 'error', { signal })
    throw error
  }

  return Promise.race([rejectOnError(), runTask()]).finally(() => connection.close())
}

export const smtpConnectionTest = defineConnectionTest('smtp', (settings, server) =>
  runSmtpSession(
    server.hostPolicy,
    settings,
    async () => `Connected to ${settings.host}. Mail can be sent.`,
  ).catch((error: unknown) => {
    throw createSmtpFailure(error, settings, { isTransmitted: false })
  }),
)
