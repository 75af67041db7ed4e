import { memo, type ReactElement } from 'react'
import type { Activity } from '../../../domain/members/records'
import { formatAge } from '../../../domain/values/timeFormat'
import { IconTile } from '../../components/IconTile'
import { ListItem } from '../../components/ListItem'
import { openRecord, RECORD_KINDS } from '../../navigation/links'
import { useAppNavigation } from '../../navigation/useAppNavigation'
import { useNow } from '../../store/hooks/useNow'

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
  const { label, icon, tone } = RECORD_KINDS[kind]
  const source = isCustomerShown && customerName !== '' ? customerName : label
  return (
    <ListItem
      title={summary}
      subtitle={`${source} · ${formatAge(at, useNow())}`}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={() => openRecord(navigation, { kind, id: refId })}
    />
  )
})
