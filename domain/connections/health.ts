import type { ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { DAY_MS } from '@domain/core/values/time'
import type { Connection } from './records'

const STOREFRONT_KINDS: ConnectionKind[] = ['storefront', 'shopify', 'woocommerce']
/** Long enough that the gap of a weekend still counts on the next one. */
const GAP_HALF_LIFE_MS = 7 * DAY_MS
const UNUSUAL_GAP_FACTOR = 3

export type ConnectionWarning =
  'wrongSignature' | 'silence' | 'missingWebhooks' | 'unreadableOrders'

/** The `usualGapMs` after a success at `now`: a maximum in which older gaps decay. */
export function calculateUsualGap({ usualGapMs, lastSuccessAt }: Connection, now: number): number {
  const gapMs = Math.max(0, now - (lastSuccessAt ?? now))
  return Math.max(gapMs, Math.round(usualGapMs * 0.5 ** (gapMs / GAP_HALF_LIFE_MS)))
}

/** Signs that data is missing although no request has failed. */
export function listConnectionWarnings(connection: Connection, now: number): ConnectionWarning[] {
  const warnings: ConnectionWarning[] = []
  if (hasWrongSignatures(connection, now)) warnings.push('wrongSignature')
  else if (isSilent(connection, now)) warnings.push('silence')
  if (connection.sync?.webhookError && !connection.sync.hasFailed) warnings.push('missingWebhooks')
  if (connection.sync?.unreadableOrderIds.length) warnings.push('unreadableOrders')
  return warnings
}

/** A success does not clear a recent rejection, because each webhook can have its own secret. */
function hasWrongSignatures({ lastRejectedAt, lastSuccessAt }: Connection, now: number): boolean {
  return lastRejectedAt !== null && lastRejectedAt > Math.min(now - DAY_MS, lastSuccessAt ?? 0)
}

/** Without a success, nothing has updated the connection since it was saved. */
export function getSilenceMs({ lastSuccessAt, updatedAt }: Connection, now: number): number {
  return now - (lastSuccessAt ?? updatedAt)
}

function isSilent(connection: Connection, now: number): boolean {
  const { kind, usualGapMs, firstErrorAt } = connection
  if (!STOREFRONT_KINDS.includes(kind) || firstErrorAt !== null) return false
  return getSilenceMs(connection, now) > Math.max(DAY_MS, UNUSUAL_GAP_FACTOR * usualGapMs)
}
