import { isIP } from 'node:net'
import type { MailServer } from '@domain/connections/settings'
import { Refusal } from '@domain/core/refusal'
import { collapseWhitespace, truncateText } from '@domain/core/values/text'
import { SECOND_MS } from '@domain/core/values/time'
import { JobFailure } from '@functions/core/jobs/job'
import { resolveAllowedAddress, type HostPolicy } from '@functions/core/network/hostPolicy'

const MAX_QUOTE_LENGTH = 200

/** The options that nodemailer and imapflow share. */
interface SocketOptions {
  host: string
  port: number
  servername: string | undefined
  secure: boolean
  connectionTimeout: number
  greetingTimeout: number
  socketTimeout: number
}

/** Pins the connection to the address that `policy` allows. `host` is only the TLS server name. */
export async function resolveSocketOptions(
  policy: HostPolicy,
  { host, port, security }: MailServer,
): Promise<SocketOptions> {
  const address = await resolveAllowedAddress(policy, host).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error
    throw new JobFailure(error.message, { isTemporary: error.code === 'not-found' })
  })
  return {
    host: address,
    port,
    servername: isIP(host) ? undefined : host,
    secure: security === 'tls',
    connectionTimeout: 15 * SECOND_MS,
    greetingTimeout: 15 * SECOND_MS,
    socketTimeout: 60 * SECOND_MS,
  }
}

export function describeUnreachableServer({ host, port }: MailServer): string {
  return `The mail server ${host} could not be reached on port ${port}.`
}

export function describeTlsFailure({ host }: MailServer): string {
  return `No secure connection could be made to ${host}. Check the port and the security setting.`
}

/** A sentence to append to a reason. Empty if there is no text. */
export function quoteServerText(serverText = ''): string {
  const text = truncateText(collapseWhitespace(serverText), MAX_QUOTE_LENGTH)
  return text === '' ? '' : ` The server said: “${text}”`
}
