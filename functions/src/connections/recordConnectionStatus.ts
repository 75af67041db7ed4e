import { connectionCollection, getConnectionId, type Connection } from '@domain/connections/records'
import { type ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { truncateText } from '@domain/core/values/text'
import { MINUTE_MS } from '@domain/core/values/time'
import { runTransaction } from '@functions/core/database/runTransaction'
import { logError } from '@functions/core/logError'
import type { ServerAdapters } from '@functions/core/server'

const MAX_ERROR_LENGTH = 500

/**
 * Stores a connection's last success (`errorMessage` is null) or last error for the owner. It never
 * rejects, so a delivery that succeeded cannot be repeated because of its status.
 */
export async function recordConnectionStatus(
  server: ServerAdapters,
  businessId: string,
  kind: ConnectionKind,
  errorMessage: string | null,
): Promise<void> {
  const id = getConnectionId(businessId, kind)
  await runTransaction(server.firestore, businessId, async (transaction) => {
    const connection = await transaction.load(connectionCollection, id)
    if (!connection) return
    if (errorMessage !== null) {
      const lastError = truncateText(errorMessage, MAX_ERROR_LENGTH)
      transaction.update(connectionCollection, id, { lastError, lastErrorAt: transaction.now })
    } else if (!hasRecentSuccess(connection, transaction.now)) {
      transaction.update(connectionCollection, id, { lastSuccessAt: transaction.now })
    }
  }).catch((error: unknown) => logError(`The status of connection ${id} was not stored`, error))
}

/** Successes are written once a minute, so that busy webhooks do not contend for the document. */
function hasRecentSuccess({ lastSuccessAt, lastErrorAt }: Connection, now: number): boolean {
  return lastSuccessAt !== null && lastSuccessAt > Math.max(now - MINUTE_MS, lastErrorAt ?? 0)
}
