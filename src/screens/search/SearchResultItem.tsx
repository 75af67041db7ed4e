import { memo, type ReactElement } from 'react'
import type { StoredRecord } from '@domain/core/records/collection'
import type { RecordKind } from '@domain/core/records/recordLink'
import { Avatar } from '@/components/Avatar'
import { Badge } from '@/components/Badge'
import { IconTile } from '@/components/IconTile'
import { ListItem } from '@/components/ListItem'
import { openRecord, RECORD_KINDS } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useBusiness, useToday } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'
import type { ResultContext, ResultDescription } from './describeResults'

interface SearchResultItemProps {
  kind: RecordKind
  record: StoredRecord
  /** The matching part of one of its messages. */
  excerpt?: string
  describe(record: StoredRecord, context: ResultContext): ResultDescription
}

export const SearchResultItem = memo(function SearchResultItem({
  kind,
  record,
  excerpt,
  describe,
}: SearchResultItemProps): ReactElement {
  const navigation = useAppNavigation()
  const { currency } = useBusiness()
  const { userId } = useSession()
  const { title, subtitle, badge } = describe(record, { currency, userId, today: useToday() })
  const { icon, tone } = RECORD_KINDS[kind]
  return (
    <ListItem
      title={title}
      subtitle={subtitle}
      excerpt={excerpt}
      leading={kind === 'member' ? <Avatar name={title} /> : <IconTile icon={icon} tone={tone} />}
      trailing={badge && <Badge {...badge} />}
      onPress={() => openRecord(navigation, { kind, id: record.id })}
    />
  )
})
