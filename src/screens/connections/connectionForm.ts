import { z } from 'zod'
import type { Connection } from '@domain/connections/records'
import {
  connectionSettingsSchema,
  SECRET_SETTINGS,
  type ConnectionSettings,
} from '@domain/connections/settings'
import { isSameDestination, STORED_SECRET } from '@domain/connections/storedSecrets'
import type { ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { createId } from '@/services/createId'
import { SETTING_FIELDS } from './settingFields'

/** The text of each field, by setting name. */
export type ConnectionFormValues = Record<string, string>

/** 122 bits from the system's secure generator, without characters that a form might escape. */
function generateSecret(): string {
  return createId().replaceAll('-', '')
}

export function createConnectionFormValues(
  kind: ConnectionKind,
  connection: Connection | undefined,
  shouldKeepSecret = false,
): ConnectionFormValues {
  const entries = SETTING_FIELDS[kind].map(({ name, initialValue = '', isGenerated }) => [
    name,
    isGenerated && !shouldKeepSecret
      ? generateSecret()
      : String(connection?.publicSettings[name] ?? initialValue),
  ])
  return Object.fromEntries(entries)
}

export function createConnectionFormSchema(
  kind: ConnectionKind,
  connection: Connection | undefined,
  { needsNoKey = false } = {},
): z.ZodType<ConnectionSettings, ConnectionFormValues> {
  /** An empty secret field keeps the stored secret, unless the destination has changed. */
  function buildSettings(values: ConnectionFormValues): unknown {
    const typedSettings = { ...values, kind, port: Number(values.port) }
    if (needsNoKey) return { ...typedSettings, apiKey: '' }
    if (!connection) return typedSettings
    const emptyNames = SECRET_SETTINGS.filter((name) => values[name] === '')
    const keptSecrets = Object.fromEntries(emptyNames.map((name) => [name, STORED_SECRET]))
    const mergedSettings = { ...typedSettings, ...keptSecrets }
    const { data } = connectionSettingsSchema.safeParse(mergedSettings)
    const hasNewDestination = data && !isSameDestination(data, connection.publicSettings)
    return hasNewDestination ? typedSettings : mergedSettings
  }

  return z
    .record(z.string(), z.string())
    .transform(buildSettings)
    .pipe(connectionSettingsSchema)
    .refine(
      (settings) => !('username' in settings) || !settings.username || settings.password !== '',
      { path: ['password'], error: 'Enter the password for this server and username' },
    )
    .refine((settings) => settings.kind !== 'ai' || !connection || needsNoKey || settings.apiKey, {
      path: ['apiKey'],
      error: 'Enter the key for this server',
    })
}
