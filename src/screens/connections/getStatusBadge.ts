import { listConnectionWarnings, type ConnectionWarning } from '@domain/connections/health'
import type { Connection } from '@domain/connections/records'
import type { BadgeProps } from '@/components/Badge'
import { CONNECTION_KINDS } from './connectionKinds'

const WARNING_LABELS: Record<ConnectionWarning, string> = {
  wrongSignature: 'Check secret',
  silence: 'Quiet',
  missingWebhooks: 'Delayed',
  unreadableOrders: 'Incomplete',
}

/** An error counts until the next success, and outranks a warning. */
export function getStatusBadge(connection: Connection, now: number): BadgeProps {
  const { kind, lastSuccessAt, lastErrorAt, sync } = connection
  if (lastErrorAt !== null && lastErrorAt >= (lastSuccessAt ?? 0)) {
    return { label: 'Error', tone: 'red' }
  }
  if (sync?.finishedAt === null) return { label: 'Importing', tone: 'blue' }
  const [warning] = listConnectionWarnings(connection, now)
  if (warning) return { label: WARNING_LABELS[warning], tone: 'amber' }
  if (lastSuccessAt !== null) return { label: 'Working', tone: 'green' }
  return { label: CONNECTION_KINDS[kind].isWebhook ? 'No data yet' : 'Not tested', tone: 'amber' }
}
