import type { ReactElement } from 'react'
import { formatAge } from '@domain/core/values/timeFormat'
import { Badge, type BadgeProps } from '@/components/Badge'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { copyText } from '@/services/clipboard'
import { confirmAction } from '@/services/notices'
import { useNow } from '@/store/hooks/useNow'
import { useSession } from '@/store/hooks/useSession'
import type { OutboxEntry } from '@/store/outbox/outboxEntry'

const STATUS_BADGES: Record<OutboxEntry['status'], BadgeProps> = {
  queued: { label: 'Waiting', tone: 'amber' },
  failed: { label: 'Failed', tone: 'red' },
  refused: { label: 'Not saved', tone: 'red' },
}

interface UnsentChangeCardProps {
  entry: OutboxEntry
  businessName: string | undefined
}

export function UnsentChangeCard({ entry, businessName }: UnsentChangeCardProps): ReactElement {
  const { outbox } = useSession()
  const age = formatAge(entry.createdAt, useNow())
  const { title, text = '' } = entry.description

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Discard this change?',
      message: 'It will not be sent, and cannot be brought back.',
      confirmLabel: 'Discard',
    })
    if (isConfirmed) outbox.remove(entry.id)
  }

  return (
    <Card>
      <Row>
        <Text variant="label" isFlexible>
          {title}
        </Text>
        <Badge {...STATUS_BADGES[entry.status]} />
      </Row>
      <Text variant="caption" color="secondary">
        {businessName ? `${businessName} · ${age}` : age}
      </Text>
      {text !== '' && <Text numberOfLines={4}>{text}</Text>}
      {entry.errorMessage !== null && <Text color="red">{entry.errorMessage}</Text>}
      <Row isWrapping>
        {entry.status === 'failed' && (
          <Button
            variant="secondary"
            label="Retry"
            isFlexible
            onPress={() => outbox.retry(entry.id)}
          />
        )}
        {text !== '' && (
          <Button variant="secondary" label="Copy text" isFlexible onPress={() => copyText(text)} />
        )}
        {entry.status === 'refused' ? (
          <Button
            variant="secondary"
            label="Dismiss"
            isFlexible
            onPress={() => outbox.remove(entry.id)}
          />
        ) : (
          <Button variant="destructive" label="Discard" isFlexible onPress={confirmDiscard} />
        )}
      </Row>
    </Card>
  )
}
