import { memo, type ReactElement } from 'react'
import { formatAge } from '@domain/core/values/timeFormat'
import type { Activity } from '@domain/members/records'
import { IconTile } from '@/components/IconTile'
import { ListItem } from '@/components/ListItem'
import { openRecord, RECORD_KINDS } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useNow } from '@/store/hooks/useNow'

interface ActivityItemProps {
  activity: Activity
  /** For a list that mixes several customers. */
  isCustomerShown?: boolean
}

/** A timeline entry, for a `ListGroup`. It opens its record. */
export const ActivityItem = memo(function ActivityItem({
  activity: { kind, refId, summary, customerName, at },
  isCustomerShown,
}: ActivityItemProps): ReactElement {
  const navigation = useAppNavigation()
  const { icon, tone } = RECORD_KINDS[kind]
  const age = formatAge(at, useNow())
  return (
    <ListItem
      title={summary}
      subtitle={isCustomerShown && customerName !== '' ? `${customerName} · ${age}` : age}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={() => openRecord(navigation, { kind, id: refId })}
    />
  )
})
