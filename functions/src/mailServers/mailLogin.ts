import type { ConnectionSettings } from '@domain/connections/settings'
import type { StoredSettings } from '@functions/connections/connectionSettings'
import { JobFailure } from '@functions/core/jobs/job'
import type { ServerAdapters } from '@functions/core/server'
import { getAccessToken } from './accessToken'
import type { MailKind } from './mailboxGrant'

/** A server and its credentials. With `accessToken`, the password is not used. */
export type MailLogin = Omit<ConnectionSettings<MailKind>, 'kind'> & { accessToken?: string }

/** The server refused the credentials. */
export class LoginFailure extends JobFailure {
  constructor({ host, username, accessToken }: MailLogin, { isTemporary = false } = {}) {
    const credentials =
      accessToken === undefined
        ? 'the username and password.'
        : `the sign-in for ${username}. Check the scopes, and that this account may use IMAP and SMTP.`
    super(`The mail server ${host} did not accept ${credentials}`, { isTemporary })
  }
}

/** Runs a session with the credentials of `settings`. A refused access token is refreshed once. */
export async function runWithLogin<Result>(
  server: ServerAdapters,
  settings: StoredSettings<MailKind>,
  runSession: (login: MailLogin) => Promise<Result>,
): Promise<Result> {
  if (settings.username === '' || settings.password !== '') return runSession(settings)
  const accessToken = await getAccessToken(server, settings)
  try {
    return await runSession({ ...settings, accessToken })
  } catch (error) {
    if (accessToken === undefined || !(error instanceof LoginFailure)) throw error
    const newToken = await getAccessToken(server, settings, accessToken)
    return runSession({ ...settings, accessToken: newToken })
  }
}
