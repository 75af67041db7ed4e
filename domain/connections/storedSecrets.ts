import { parseOrRefuse, Refusal } from '@domain/core/refusal'
import { connectionSettingsSchema, SECRET_SETTINGS, type ConnectionSettings } from './settings'

/** As the value of a secret setting in `saveConnection`, it keeps the stored value. */
export const STORED_SECRET = '<stored secret>'

/** These decide who receives a secret, and whether it is encrypted in transit. */
const DESTINATION_SETTINGS = ['host', 'port', 'security', 'baseUrl', 'username']

type SettingValues = Record<string, unknown>

export function isSameDestination(first: SettingValues, second: SettingValues): boolean {
  if (first.kind === 'ai') return getOrigin(first.baseUrl) === getOrigin(second.baseUrl)
  return DESTINATION_SETTINGS.every((name) => first[name] === second[name])
}

function getOrigin(url: unknown): string {
  return /^https?:\/\/[^/]+/.exec(String(url).toLowerCase())?.[0] ?? String(url)
}

/**
 * Replaces each `STORED_SECRET` in `settings` with its value in `stored`. It refuses if the
 * destination has changed, so that a stored secret is never sent to another server.
 */
export function resolveStoredSecrets(
  settings: ConnectionSettings,
  stored: SettingValues | undefined,
): ConnectionSettings {
  const keptNames = SECRET_SETTINGS.filter((name) => Reflect.get(settings, name) === STORED_SECRET)
  if (keptNames.length === 0) return settings
  if (!stored || !isSameDestination(settings, stored)) {
    throw new Refusal(
      'failed-precondition',
      'The server or username has changed, so enter the password or key again.',
    )
  }
  const keptValues = Object.fromEntries(keptNames.map((name) => [name, stored[name]]))
  return parseOrRefuse(connectionSettingsSchema, { ...settings, ...keptValues })
}
