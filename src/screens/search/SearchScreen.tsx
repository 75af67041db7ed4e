import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import type { RecordKind } from '@domain/core/records/recordLink'
import { splitSearchWords } from '@domain/core/search/searchText'
import { EmptyState } from '@/components/EmptyState'
import { FilterChips } from '@/components/FilterChips'
import { NO_MATCHES } from '@/components/ListPlaceholder'
import { RecordList } from '@/components/RecordList'
import { Screen } from '@/components/Screen'
import { SearchBar } from '@/components/SearchBar'
import { useBusiness } from '@/store/hooks/useBusiness'
import { SearchOverview } from './SearchOverview'
import { useSearchGroups } from './useSearchGroups'

export function SearchScreen(): ReactElement {
  const businessName = useBusiness().name
  const [searchText, setSearchText] = useState('')
  const [selectedKind, setSelectedKind] = useState<RecordKind>()
  const groups = useSearchGroups(searchText, selectedKind)
  const selectedGroup = groups.find(({ kind }) => kind === selectedKind)
  const kindOptions = groups
    .filter((group) => group.list.records.length > 0 || group === selectedGroup)
    .map(({ kind, title }) => ({ value: kind, label: title }))

  function renderResults(): ReactElement {
    if (splitSearchWords(searchText).length === 0) return <SearchHint />
    if (!selectedGroup) return <SearchOverview groups={groups} onSelectKind={setSelectedKind} />
    const { kind, list, renderRow } = selectedGroup
    return <RecordList key={kind} list={list} renderRow={renderRow} empty={NO_MATCHES} isFlush />
  }

  return (
    <Screen title="Search" subtitle={businessName}>
      <SearchBar label="Search everything" value={searchText} onChange={setSearchText} autoFocus />
      {kindOptions.length > 0 && (
        <FilterChips
          options={[{ value: undefined, label: 'All' }, ...kindOptions]}
          value={selectedKind}
          onChange={setSelectedKind}
        />
      )}
      {renderResults()}
    </Screen>
  )
}

/** The wrapper keeps it at the top, above the keyboard. */
function SearchHint(): ReactElement {
  return (
    <View>
      <EmptyState
        icon="search-outline"
        title="What are you looking for?"
        explanation="Find members, tickets, emails, chats, orders, invoices, tasks and deals. Try a name, an email address, a phone or tracking number, #1042 or words from a message."
      />
    </View>
  )
}
