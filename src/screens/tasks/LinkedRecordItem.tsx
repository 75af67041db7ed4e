import type { ReactElement } from 'react'
import type { RecordLink } from '@domain/core/records/recordLink'
import { LINK_TARGETS } from '@domain/tasks/linkTargets'
import { IconTile } from '@/components/IconTile'
import { ListItem } from '@/components/ListItem'
import { openRecord, RECORD_KINDS } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRecord } from '@/store/hooks/useRecord'

interface LinkedRecordItemProps {
  link: RecordLink
}

/** The record from which a task was made. */
export function LinkedRecordItem({ link }: LinkedRecordItemProps): ReactElement {
  const navigation = useAppNavigation()
  const target = LINK_TARGETS[link.kind]
  const { label, icon, tone } = RECORD_KINDS[link.kind]
  const { record, status } = useRecord(target.collection, link.id)

  if (status === 'missing') {
    const leading = <IconTile icon={icon} tone="neutral" />
    return <ListItem title={label} subtitle="Item no longer exists" leading={leading} />
  }
  return (
    <ListItem
      title={(record && target.getTitle(record)) || label}
      subtitle={`Linked ${label.toLowerCase()}`}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={() => openRecord(navigation, link)}
    />
  )
}
