import { once } from 'node:events'
import { connect } from 'node:net'
import { Readable } from 'node:stream'
import { domainToASCII } from 'node:url'
import { promisify } from 'node:util'
import type SMTPConnection from 'nodemailer/lib/smtp-connection'
import type { SMTPConnectionAuth, SMTPConnectionSendInfo } from 'nodemailer/lib/smtp-connection'
import { SECOND_MS } from '@domain/core/values/time'
import type { HostPolicy } from '@functions/core/network/hostPolicy'
import type { MailLogin } from './mailLogin'
import { resolveSocketOptions } from './mailServer'
import { createSmtpFailure } from './smtpFailure'

/** Bounds a server that responds too slowly to finish, but too often for the socket timeout. */
const SESSION_TIMEOUT_MS = 150 * SECOND_MS
const CHUNK_BYTES = 64 * 1024

export interface ComposedMail {
  envelope: { from: string; to: string[] }
  source: Buffer
}

export function getAsciiDomain(address: string): string {
  return domainToASCII(address.slice(address.lastIndexOf('@') + 1))
}

/** Connects, signs in, sends one mail and disconnects. It rejects with a `JobFailure`. */
export async function submitMail(
  policy: HostPolicy,
  login: MailLogin,
  { envelope, source }: ComposedMail,
): Promise<SMTPConnectionSendInfo> {
  const stream = Readable.from(splitIntoChunks(source), { objectMode: false })
  return runSmtpSession(policy, login, getAsciiDomain(envelope.from), (connection) =>
    promisify(connection.send).call(connection, envelope, stream),
  ).catch((error: unknown) => {
    throw createSmtpFailure(error, login, { isTransmitted: stream.readableEnded }).setCause(error)
  })
}

/** In one piece, a mail would count as transmitted as soon as its upload starts. */
function* splitIntoChunks(source: Buffer): Generator<Buffer> {
  for (let offset = 0; offset < source.length; offset += CHUNK_BYTES) {
    yield source.subarray(offset, offset + CHUNK_BYTES)
  }
}

async function runSmtpSession<Result>(
  policy: HostPolicy,
  login: MailLogin,
  ehloName: string,
  task: (connection: SMTPConnection) => Promise<Result>,
): Promise<Result> {
  const { default: Connection } = await import('nodemailer/lib/smtp-connection')
  const options = await resolveSocketOptions(policy, login)
  // nodemailer derives Amazon SES's Message-ID from `host`, so the socket is pinned here instead.
  const socket = connect(options.port, options.host)
  const connection = new Connection({
    ...options,
    host: login.host,
    connection: socket,
    name: ehloName,
    requireTLS: login.security === 'starttls',
    ignoreTLS: login.security === 'none',
  })

  async function runTask(): Promise<Result> {
    await once(socket, 'connect', { signal: AbortSignal.timeout(options.connectionTimeout) })
    await promisify(connection.connect).call(connection)
    if (login.username !== '') {
      await promisify(connection.login).call(connection, await createAuth(login))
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

  return Promise.race([rejectOnError(), runTask()]).finally(() => {
    connection.close()
    if (socket.connecting) socket.destroy()
  })
}

async function createAuth(login: MailLogin): Promise<SMTPConnectionAuth> {
  const { username: user, password: pass, accessToken } = login
  if (accessToken === undefined) return { user, pass }
  const { default: XOAuth2 } = await import('nodemailer/lib/xoauth2')
  return { user, oauth2: new XOAuth2({ user, accessToken }) }
}
