import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { formatDateTime, formatDuration } from '@domain/core/values/timeFormat'
import { dismissFailure } from '@domain/failures/commands'
import { Card } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { IconTile } from '@/components/IconTile'
import { QUEUE_CARD_PADDING, QueueRowContent } from '@/components/QueueRowContent'
import { Touchable } from '@/components/Touchable'
import { RECORD_KINDS } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useNow } from '@/store/hooks/useNow'
import { useSession } from '@/store/hooks/useSession'
import { queueCommand } from '@/store/session/queueCommand'
import { joinDetails } from './describeRecords'
import type { NeedsMeItem } from './queueItem'
import { endSnooze } from './snoozes'
import { useOpenQueueItem } from './useOpenQueueItem'

const FAILURE_KIND = { label: 'Failure', icon: 'alert-circle', tone: 'red' } as const

interface RowActionProps {
  item: NeedsMeItem
  onSnooze: (item: NeedsMeItem) => void
}

interface NeedsMeRowProps extends RowActionProps {
  hasBusinessName: boolean
}

export function NeedsMeRow({ item, hasBusinessName, onSnooze }: NeedsMeRowProps): ReactElement {
  const openItem = useOpenQueueItem()
  const now = useNow()
  const { link, reason, title, mark, since, businessName, snoozedUntil } = item
  const isFailure = reason === 'failure' || reason === 'unsentChange'
  const { icon, tone, label } =
    isFailure || link.kind === 'invite' || link.kind === 'connection'
      ? FAILURE_KIND
      : RECORD_KINDS[link.kind]
  const age = since === undefined ? '' : formatDuration(now - since)
  const detail = snoozedUntil === null ? item.detail : `Back on ${formatDateTime(snoozedUntil)}`
  return (
    <Card edge={isFailure ? 'red' : undefined} style={styles.card}>
      <Touchable
        label={`${title}, ${businessName}`}
        aria-valuetext={[label, detail, mark?.label, age && `Waiting ${age}`]
          .filter(Boolean)
          .join(', ')}
        onPress={() => openItem(item)}
        style={styles.link}
      >
        <QueueRowContent
          picture={<IconTile icon={icon} tone={tone} />}
          title={title}
          titleLineCount={isFailure ? 2 : 1}
          age={age}
          detail={joinDetails(hasBusinessName && snoozedUntil === null && businessName, detail)}
          marks={mark && [mark]}
        />
      </Touchable>
      <RowAction item={item} onSnooze={onSnooze} />
    </Card>
  )
}

function RowAction({ item, onSnooze }: RowActionProps): ReactElement | null {
  const session = useSession()
  const navigation = useAppNavigation()
  const { id, reason, title, businessId, snoozedUntil } = item
  if (reason === 'unsentChange') {
    return (
      <IconButton
        label="Show unsent changes"
        icon="cloud-upload-outline"
        color="secondary"
        onPress={() => navigation.navigate('UnsentChanges')}
      />
    )
  }
  if (reason === 'failure') {
    const options = { undo: { message: 'Dismissed' } }
    return (
      <IconButton
        label={`Dismiss ${title}`}
        icon="close"
        color="secondary"
        onPress={() =>
          queueCommand(session, businessId, dismissFailure, { failureId: id }, options)
        }
      />
    )
  }
  const isSnoozed = snoozedUntil !== null
  return (
    <IconButton
      label={`${isSnoozed ? 'Bring back' : 'Snooze'} ${title}`}
      icon={isSnoozed ? 'arrow-undo-outline' : 'alarm-outline'}
      color="secondary"
      onPress={() => (isSnoozed ? endSnooze(session, item) : onSnooze(item))}
    />
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  link: { flex: 1, ...QUEUE_CARD_PADDING, paddingRight: 0 },
})
