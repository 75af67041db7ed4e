import { isWritableStorefront } from '@domain/connections/isWritableStorefront'
import { connectionCollection, getConnectionId, type Connection } from '@domain/connections/records'
import {
  connectionSettingsSchema,
  SECRET_SETTINGS,
  type ConnectionSettings,
} from '@domain/connections/settings'
import type { RecordOf, RecordReference } from '@domain/core/records/collection'
import { businessCollection } from '@domain/core/tenancy/business'
import { type ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { readRecord } from '@functions/core/database/readRecords'
import type { Transaction } from '@functions/core/database/Transaction'
import { decryptJson, encryptJson } from '@functions/core/security/encryption'
import type { ServerAdapters } from '@functions/core/server'
import { clearFailure } from '@functions/failures/failures'
import { requirePollingCapacity } from './connectionLimits'
import { connectionScheduleCollection, connectionSecretCollection } from './records'

/** Identifies one save of a connection's settings. */
export type SettingsVersion = {
  businessId: string
  kind: ConnectionKind
  version: number
}

export type StoredSettings<Kind extends ConnectionKind = ConnectionKind> =
  ConnectionSettings<Kind> & SettingsVersion

/** Returns the decrypted settings, or undefined if the business has no such connection. */
export async function readConnectionSettings<Kind extends ConnectionKind>(
  server: ServerAdapters,
  businessId: string,
  kind: Kind,
): Promise<StoredSettings<Kind> | undefined> {
  const id = getConnectionId(businessId, kind)
  const secret = await readRecord(server.firestore, businessId, connectionSecretCollection, id)
  return secret && decryptSettings(server, secret, kind)
}

/** The documents that `loadSettingsWithStatus` reads. */
export function listSettingsReferences(
  businessId: string,
  kind: ConnectionKind,
): RecordReference[] {
  const id = getConnectionId(businessId, kind)
  return [
    [connectionSecretCollection, id],
    [connectionCollection, id],
  ]
}

export async function loadSettingsWithStatus<Kind extends ConnectionKind>(
  server: ServerAdapters,
  transaction: Transaction,
  kind: Kind,
): Promise<{ settings?: StoredSettings<Kind>; connection?: Connection }> {
  const id = getConnectionId(transaction.businessId, kind)
  await transaction.loadAll(listSettingsReferences(transaction.businessId, kind))
  const secret = transaction.find(connectionSecretCollection, id)
  return {
    settings: secret && decryptSettings(server, secret, kind),
    connection: transaction.find(connectionCollection, id),
  }
}

function decryptSettings<Kind extends ConnectionKind>(
  server: ServerAdapters,
  { id, businessId, ciphertext, updatedAt }: RecordOf<typeof connectionSecretCollection>,
  kind: Kind,
): StoredSettings<Kind> | undefined {
  const purpose = `connection ${id}`
  const settings = decryptJson(server.getMasterKey(), purpose, ciphertext, connectionSettingsSchema)
  if (!settings || !hasKind(settings, kind)) return undefined
  return { ...settings, businessId, version: updatedAt }
}

function hasKind<Kind extends ConnectionKind>(
  settings: ConnectionSettings,
  kind: Kind,
): settings is ConnectionSettings<Kind> {
  return settings.kind === kind
}

export async function storeConnection(
  transaction: Transaction,
  masterKey: string,
  settings: ConnectionSettings,
): Promise<void> {
  const { kind, ...values } = settings
  const id = await loadConnection(transaction, kind)
  await requirePollingCapacity(transaction, settings)
  await clearConnectionFailure(transaction, transaction.find(connectionCollection, id))
  const publicEntries = Object.entries(values).filter(([name]) => !SECRET_SETTINGS.includes(name))
  transaction.upsert(connectionCollection, id, {
    kind,
    publicSettings: Object.fromEntries(publicEntries),
    lastSuccessAt: null,
    lastErrorAt: null,
    lastError: null,
    firstErrorAt: null,
    isBroken: false,
    lastRejectedAt: null,
  })
  transaction.upsert(connectionSecretCollection, id, {
    ciphertext: encryptJson(masterKey, `connection ${id}`, settings),
  })
  updateBusinessKinds(transaction, kind, settings)
}

export async function deleteConnection(
  transaction: Transaction,
  kind: ConnectionKind,
): Promise<void> {
  await deleteConnectionRecords(transaction, kind)
  updateBusinessKinds(transaction, kind, undefined)
}

function updateBusinessKinds(
  transaction: Transaction,
  kind: ConnectionKind,
  settings: ConnectionSettings | undefined,
): void {
  const { id, connectedKinds, writableKinds } = transaction.getBusiness()
  const updateKinds = (kinds: ConnectionKind[], isIncluded: boolean): ConnectionKind[] =>
    isIncluded ? [...new Set([...kinds, kind])] : kinds.filter((other) => other !== kind)
  transaction.update(businessCollection, id, {
    connectedKinds: updateKinds(connectedKinds, settings !== undefined),
    writableKinds: updateKinds(
      writableKinds,
      settings !== undefined && isWritableStorefront(settings),
    ),
  })
}

/** Deletes the connection and its secrets, without updating the business. */
export async function deleteConnectionRecords(
  transaction: Transaction,
  kind: ConnectionKind,
): Promise<void> {
  const id = await loadConnection(transaction, kind)
  await clearConnectionFailure(transaction, transaction.find(connectionCollection, id))
  transaction.delete(connectionCollection, id)
  transaction.delete(connectionSecretCollection, id)
  transaction.delete(connectionScheduleCollection, id)
}

export async function clearConnectionFailure(
  transaction: Transaction,
  connection: Connection | undefined,
): Promise<void> {
  if (!connection?.isBroken) return
  await clearFailure(transaction, { link: { kind: 'connection', id: connection.kind } })
}

/** Loads the documents of the connection, and returns their common id. */
async function loadConnection(transaction: Transaction, kind: ConnectionKind): Promise<string> {
  const id = getConnectionId(transaction.businessId, kind)
  await transaction.loadAll([
    ...listSettingsReferences(transaction.businessId, kind),
    [connectionScheduleCollection, id],
  ])
  return id
}
