import { useState, type ReactElement } from 'react'
import { FlatList } from 'react-native'
import { splitSearchWords } from '@domain/core/search/searchText'
import { EmptyState } from './EmptyState'
import { Icon } from './Icon'
import { ListItem } from './ListItem'
import { NO_MATCHES } from './ListPlaceholder'
import type { Option } from './options'
import { SearchBar } from './SearchBar'
import { Sheet, type SheetProps } from './Sheet'

const MIN_SEARCHABLE_OPTION_COUNT = 9

interface OptionSheetProps<Value> extends Pick<SheetProps, 'title' | 'isOpen' | 'onClose'> {
  options: Option<Value>[]
  selectedValues: Value[]
  onSelect: (value: Value) => void
  /** Keeps the sheet open after a choice. */
  isMultiple?: boolean
}

/** Chooses among fixed options. A long list gets a search box. */
export function OptionSheet<Value>(props: OptionSheetProps<Value>): ReactElement {
  const isSearchable = props.options.length >= MIN_SEARCHABLE_OPTION_COUNT
  return (
    <Sheet title={props.title} isOpen={props.isOpen} onClose={props.onClose} isTall={isSearchable}>
      <OptionList {...props} isSearchable={isSearchable} />
    </Sheet>
  )
}

function OptionList<Value>({
  options,
  selectedValues,
  onSelect,
  onClose,
  isMultiple,
  isSearchable,
}: OptionSheetProps<Value> & { isSearchable: boolean }): ReactElement {
  const [searchText, setSearchText] = useState('')
  const words = splitSearchWords(searchText)
  const matches = options.filter(({ label, description = '' }) =>
    words.every((word) => splitSearchWords(`${label} ${description}`).join(' ').includes(word)),
  )

  function renderOption({ item }: { item: Option<Value> }): ReactElement {
    const isSelected = selectedValues.includes(item.value)
    return (
      <ListItem
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        title={item.label}
        subtitle={item.description}
        leading={item.icon && <Icon name={item.icon} />}
        trailing={isSelected && <Icon name="checkmark" color="blue" />}
        onPress={() => {
          if (!isMultiple) onClose()
          onSelect(item.value)
        }}
      />
    )
  }

  return (
    <>
      {isSearchable && (
        <SearchBar label="Search the list" value={searchText} onChange={setSearchText} />
      )}
      <FlatList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        renderItem={renderOption}
        ListEmptyComponent={<EmptyState {...NO_MATCHES} explanation="Try other words." />}
        keyboardShouldPersistTaps="handled"
      />
    </>
  )
}
