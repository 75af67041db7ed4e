import type { BadgeProps } from '@/components/Badge'
import { isOutcomeUnknown, type OutboxEntry } from '@/store/outbox/outboxEntry'

export function getEntryBadge(entry: OutboxEntry): BadgeProps {
  switch (entry.status) {
    case 'queued':
      return isOutcomeUnknown(entry)
        ? { label: 'Sending', tone: 'blue' }
        : { label: 'Waiting', tone: 'amber' }
    case 'editing':
      return { label: 'Being edited', tone: 'amber' }
    case 'failed':
      return { label: 'Failed', tone: 'red' }
    case 'refused':
      return { label: entry.conflict ? 'Conflict' : 'Not saved', tone: 'red' }
  }
}
