import { useState, type ReactElement } from 'react'
import type { ThreadKind } from '@domain/ai/tools'
import type { StoredRecord } from '@domain/core/records/collection'
import type { RecordLink } from '@domain/core/records/recordLink'
import type { EmptyStateProps } from '@/components/EmptyState'
import { FilterChips } from '@/components/FilterChips'
import { IconTile } from '@/components/IconTile'
import { ListItem } from '@/components/ListItem'
import { NO_MATCHES } from '@/components/ListPlaceholder'
import { RecordList } from '@/components/RecordList'
import { SearchBar } from '@/components/SearchBar'
import { Sheet, type SheetProps } from '@/components/Sheet'
import { useAfterDismissal } from '@/components/useAfterDismissal'
import { RECORD_KINDS } from '@/navigation/links'
import { useMembership } from '@/store/hooks/useBusiness'
import { useSearchableList } from '@/store/hooks/useRecordSearch'
import { THREAD_SOURCES, TICKET_SOURCE, type ThreadSource } from './threadSources'

const NO_THREADS: EmptyStateProps = {
  icon: 'file-tray-outline',
  title: 'Nothing to choose yet',
  explanation: 'Threads appear here once someone has written.',
}

interface ThreadChoicesProps {
  kinds: ThreadKind[]
  onSelect: (link: RecordLink) => void
}

type ThreadPickerSheetProps = ThreadChoicesProps & Pick<SheetProps, 'title' | 'isOpen' | 'onClose'>

export function ThreadPickerSheet({
  kinds,
  onSelect,
  ...sheetProps
}: ThreadPickerSheetProps): ReactElement {
  const { closeAndRun, onDismissed } = useAfterDismissal(sheetProps.onClose)
  return (
    <Sheet {...sheetProps} isTall onDismissed={onDismissed}>
      <ThreadChoices kinds={kinds} onSelect={(link) => closeAndRun(() => onSelect(link))} />
    </Sheet>
  )
}

function ThreadChoices({ kinds, onSelect }: ThreadChoicesProps): ReactElement {
  const [source, setSource] = useState<ThreadSource>(TICKET_SOURCE)
  const options = THREAD_SOURCES.filter(({ kind }) => kinds.includes(kind)).map((value) => ({
    value,
    label: value.label,
  }))
  return (
    <>
      {options.length > 1 && <FilterChips options={options} value={source} onChange={setSource} />}
      <ThreadList key={source.label} source={source} onSelect={onSelect} />
    </>
  )
}

interface ThreadListProps extends Pick<ThreadChoicesProps, 'onSelect'> {
  source: ThreadSource
}

function ThreadList({ source, onSelect }: ThreadListProps): ReactElement {
  const { businessId, userId } = useMembership()
  const [searchText, setSearchText] = useState('')
  const query = source.createQuery(businessId, userId)
  const list = useSearchableList(query, searchText)
  const { icon, tone } = RECORD_KINDS[source.kind]

  function renderThread(record: StoredRecord): ReactElement {
    return (
      <ListItem
        {...source.describe(record, userId)}
        leading={<IconTile icon={icon} tone={tone} />}
        onPress={() => onSelect({ kind: source.kind, id: record.id })}
      />
    )
  }

  return (
    <>
      {query.collection.getSearchFields !== undefined && (
        <SearchBar
          label={`Search ${source.label.toLowerCase()}`}
          value={searchText}
          onChange={setSearchText}
        />
      )}
      <RecordList
        list={list}
        renderRow={renderThread}
        empty={searchText === '' ? NO_THREADS : NO_MATCHES}
        isFlush
      />
    </>
  )
}
