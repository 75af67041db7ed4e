import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { formatAge } from '@domain/core/values/timeFormat'
import { Badge } from '@/components/Badge'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useNow } from '@/store/hooks/useNow'
import { useSession } from '@/store/hooks/useSession'
import type { OutboxEntry } from '@/store/outbox/outboxEntry'
import { ConflictDetails } from './ConflictDetails'
import { getEntryBadge } from './getEntryBadge'
import { useEntryActions } from './useEntryActions'

interface UnsentChangeCardProps {
  entry: OutboxEntry
  businessName?: string
}

export function UnsentChangeCard({ entry, businessName }: UnsentChangeCardProps): ReactElement {
  const { outbox } = useSession()
  const blocker = useStore(outbox.state, () => outbox.findBlocker(entry.id))
  const actions = useEntryActions(entry)
  const age = formatAge(entry.createdAt, useNow())
  const { title, text = '' } = entry.description
  const details = entry.conflict?.details ?? []

  return (
    <Card>
      <Row>
        <Text variant="label" isFlexible>
          {title}
        </Text>
        <Badge {...getEntryBadge(entry)} />
      </Row>
      <Text variant="caption" color="secondary">
        {businessName ? `${businessName} · ${age}` : age}
      </Text>
      {text !== '' && <Text numberOfLines={4}>{text}</Text>}
      {entry.errorMessage !== null && <Text color="red">{entry.errorMessage}</Text>}
      {details.length > 0 && <ConflictDetails businessId={entry.businessId} details={details} />}
      {blocker && blocker.status !== 'queued' && (
        <Text color="amber">Waits for “{blocker.description.title}”.</Text>
      )}
      <Row isWrapping>
        {actions.map((action) => (
          <Button key={action.label} variant="secondary" {...action} />
        ))}
      </Row>
    </Card>
  )
}
