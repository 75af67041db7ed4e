import type { ImapFlow, ImapFlowError } from 'imapflow'
import { SECOND_MS } from '@domain/core/values/time'
import { JobFailure } from '@functions/core/jobs/job'
import type { HostPolicy } from '@functions/core/network/hostPolicy'
import { LoginFailure, type MailLogin } from './mailLogin'
import {
  describeTlsFailure,
  describeUnreachableServer,
  quoteServerText,
  resolveSocketOptions,
} from './mailServer'

const SESSION_TIMEOUT_MS = 120 * SECOND_MS
/** Twice the largest mail that is fetched, because some servers only estimate a message's size. */
const MAX_LITERAL_BYTES = 60 * 1024 * 1024
/** RFC 5530 codes with which a server refuses a login that may be correct. */
const TEMPORARY_LOGIN_CODES = ['UNAVAILABLE', 'LIMIT', 'INUSE', 'SERVERBUG']

/** Signs in, runs `task` and disconnects. A failure to sign in is a `JobFailure`. */
export async function runImapSession<Result>(
  policy: HostPolicy,
  login: MailLogin,
  task: (client: ImapFlow) => Promise<Result>,
): Promise<Result> {
  const { ImapFlow: Client } = await import('imapflow')
  const client = new Client({
    ...(await resolveSocketOptions(policy, login)),
    doSTARTTLS: login.security === 'starttls',
    auth: { user: login.username, pass: login.password, accessToken: login.accessToken },
    maxLiteralSize: MAX_LITERAL_BYTES,
    disableAutoIdle: true,
    logger: false,
  })
  // Closing rejects the pending command. Without a listener, the event would end the process.
  client.on('error', () => client.close())
  const timer = setTimeout(() => client.close(), SESSION_TIMEOUT_MS)
  try {
    await client.connect().catch((error: unknown) => {
      throw createConnectFailure(Object(error), login).setCause(error)
    })
    const result = await task(client)
    await client.logout()
    return result
  } catch (error) {
    const { responseStatus, responseText }: ImapFlowError = Object(error)
    if (responseStatus === undefined) throw error
    const reason = `The mail server ${login.host} refused a request.${quoteServerText(responseText)}`
    throw new JobFailure(reason, { isTemporary: true }).setCause(error)
  } finally {
    clearTimeout(timer)
    client.close()
  }
}

function createConnectFailure(error: ImapFlowError, login: MailLogin): JobFailure {
  if (
    error.authenticationFailed &&
    !TEMPORARY_LOGIN_CODES.includes(error.serverResponseCode ?? '')
  ) {
    return new LoginFailure(login)
  }
  const isTlsError = error.tlsFailed || /SSL|TLS|CERT|SIGNATURE/.test(error.code ?? '')
  const reason = isTlsError ? describeTlsFailure(login) : describeUnreachableServer(login)
  return new JobFailure(reason, { isTemporary: true })
}
