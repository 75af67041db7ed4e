import { calculateUsualGap } from '@domain/connections/health'
import { connectionCollection, getConnectionId, type Connection } from '@domain/connections/records'
import { type ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { truncateText } from '@domain/core/values/text'
import { MINUTE_MS } from '@domain/core/values/time'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { Transaction } from '@functions/core/database/Transaction'
import { logError } from '@functions/core/logError'
import type { ServerAdapters } from '@functions/core/server'
import { reportFailure } from '@functions/failures/failures'
import { clearConnectionFailure, type SettingsVersion } from './connectionSettings'
import { connectionSecretCollection } from './records'

const MAX_ERROR_LENGTH = 500
/** A shorter outage is not worth a notification. */
const TOLERATED_OUTAGE_MS = 5 * MINUTE_MS

const FAILURE_TITLES: Record<ConnectionKind, string> = {
  storefront: 'Your storefront connection is not working',
  shopify: 'Your Shopify connection is not working',
  woocommerce: 'Your WooCommerce connection is not working',
  email: 'Your mail webhook is not working',
  smtp: 'Mail cannot be sent',
  imap: 'New mail is not arriving',
  sms: 'Your SMS gateway is not working',
  ai: 'Your AI model is not working',
}

/** A `JobFailure` or a `Refusal`. `isTemporary` is false if only the owner can repair it. */
export interface ConnectionError {
  message: string
  isTemporary?: boolean
}

/**
 * Stores the success (`error` is null) or error of a request that used `settings`, unless newer
 * ones have been saved. It tells the owner when the connection is broken. It never rejects, so a
 * delivery that succeeded cannot be repeated because of its status.
 */
export async function recordConnectionStatus(
  server: ServerAdapters,
  { businessId, kind, version }: SettingsVersion,
  error: ConnectionError | null,
): Promise<void> {
  const id = getConnectionId(businessId, kind)
  await runTransaction(server.firestore, businessId, async (transaction) => {
    const connection = await transaction.load(connectionCollection, id)
    if (!connection || (!error && hasRecentSuccess(connection, transaction.now))) return
    // A webhook that still arrives does not repair a failed sync.
    if (!error && connection.sync?.hasFailed) return
    // A later save also writes the connection, and so makes this commit conflict.
    if ((await transaction.load(connectionSecretCollection, id))?.updatedAt !== version) return
    await (error ? saveError(transaction, connection, error) : saveSuccess(transaction, connection))
  }).catch((cause: unknown) => logError(`The status of connection ${id} was not stored`, cause))
}

/** Anyone can send a wrong signature, so it is not an error and notifies nobody. It never rejects. */
export async function recordWrongSignature(
  server: ServerAdapters,
  { businessId, kind, version }: SettingsVersion,
): Promise<void> {
  const id = getConnectionId(businessId, kind)
  await runTransaction(server.firestore, businessId, async (transaction) => {
    const connection = await transaction.load(connectionCollection, id)
    if (!connection || (connection.lastRejectedAt ?? 0) > transaction.now - MINUTE_MS) return
    if ((await transaction.load(connectionSecretCollection, id))?.updatedAt !== version) return
    transaction.update(connectionCollection, id, { lastRejectedAt: transaction.now })
  }).catch((cause: unknown) => logError(`The rejection by connection ${id} was not stored`, cause))
}

/** Successes are written once a minute, so that busy webhooks do not contend for the document. */
export function hasRecentSuccess({ lastSuccessAt, lastErrorAt }: Connection, now: number): boolean {
  return lastSuccessAt !== null && lastSuccessAt > Math.max(now - MINUTE_MS, lastErrorAt ?? 0)
}

async function saveSuccess(transaction: Transaction, connection: Connection): Promise<void> {
  await clearConnectionFailure(transaction, connection)
  const changes = {
    lastSuccessAt: transaction.now,
    usualGapMs: calculateUsualGap(connection, transaction.now),
    firstErrorAt: null,
    isBroken: false,
  }
  transaction.update(connectionCollection, connection.id, changes)
}

async function saveError(
  transaction: Transaction,
  connection: Connection,
  { message, isTemporary = true }: ConnectionError,
): Promise<void> {
  const { now } = transaction
  const { id, kind } = connection
  const lastError = truncateText(message, MAX_ERROR_LENGTH)
  const firstErrorAt = connection.firstErrorAt ?? now
  const isBroken = connection.isBroken || !isTemporary || now - firstErrorAt >= TOLERATED_OUTAGE_MS
  const changes = { lastError, lastErrorAt: now, firstErrorAt, isBroken }
  transaction.update(connectionCollection, id, changes)

  // A notice that the owner has dismissed does not return for the same error.
  if (!isBroken || (connection.isBroken && connection.lastError === lastError)) return
  const link = { kind: 'connection', id: kind } as const
  await reportFailure(transaction, { link, title: FAILURE_TITLES[kind], authorId: null }, lastError)
}
