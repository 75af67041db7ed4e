import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { formatDateTime } from '@domain/core/values/timeFormat'
import { Badge } from '@/components/Badge'
import { Card } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { IconTile } from '@/components/IconTile'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { RECORD_KINDS } from '@/navigation/links'
import { useSession } from '@/store/hooks/useSession'
import { spacing, type Tone } from '@/theme'
import type { QueueReason } from './describeQueueItems'
import type { NeedsMeItem } from './listQueueItems'
import { endSnooze } from './snoozes'
import { useOpenQueueItem } from './useOpenQueueItem'

const REASON_TONES: Record<QueueReason, Tone> = {
  urgentTicket: 'red',
  customerChat: 'blue',
  highTicket: 'amber',
  overdueTask: 'red',
  normalTicket: 'amber',
  teamChat: 'blue',
  dueTask: 'amber',
  unfulfilledOrder: 'green',
  lowTicket: 'neutral',
  overdueInvoice: 'red',
}

interface NeedsMeRowProps {
  item: NeedsMeItem
  onSnooze: (item: NeedsMeItem) => void
}

export function NeedsMeRow({ item, onSnooze }: NeedsMeRowProps): ReactElement {
  const session = useSession()
  const openItem = useOpenQueueItem()
  const { kind, title, detail, status, businessName, snoozedUntil } = item
  const { icon, tone, label } = RECORD_KINDS[kind]
  return (
    <Card style={styles.card}>
      <Touchable
        label={`${title}, ${businessName}`}
        aria-valuetext={`${label}, ${detail}, ${status}`}
        onPress={() => openItem(item)}
        style={styles.link}
      >
        <Row gap="md" style={styles.content}>
          <IconTile icon={icon} tone={tone} />
          <Stack gap="xs" isFlexible>
            <Text variant="label" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {snoozedUntil === null ? detail : `Back on ${formatDateTime(snoozedUntil)}`}
            </Text>
            <Row isWrapping>
              <Badge label={status} tone={REASON_TONES[item.reason]} />
              <Badge label={businessName} tone="neutral" />
            </Row>
          </Stack>
        </Row>
      </Touchable>
      {snoozedUntil === null ? (
        <IconButton
          label={`Snooze ${title}`}
          icon="alarm-outline"
          color="secondary"
          onPress={() => onSnooze(item)}
        />
      ) : (
        <IconButton
          label={`Bring back ${title}`}
          icon="arrow-undo-outline"
          color="secondary"
          onPress={() => endSnooze(session, item)}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: spacing.xs,
  },
  link: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.md },
  content: { alignItems: 'flex-start' },
})
