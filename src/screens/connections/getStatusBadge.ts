import type { Connection } from '@domain/connections/records'
import type { BadgeProps } from '@/components/Badge'
import { CONNECTION_KINDS } from './connectionKinds'

/** The more recent of the last success and the last error decides. */
export function getStatusBadge({ kind, lastSuccessAt, lastErrorAt }: Connection): BadgeProps {
  if (lastErrorAt !== null && lastErrorAt >= (lastSuccessAt ?? 0)) {
    return { label: 'Error', tone: 'red' }
  }
  if (lastSuccessAt !== null) return { label: 'Working', tone: 'green' }
  return { label: CONNECTION_KINDS[kind].isWebhook ? 'No data yet' : 'Not tested', tone: 'amber' }
}
