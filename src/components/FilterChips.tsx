import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { spacing } from '@/theme'
import { Chip } from './Chip'
import type { Option } from './options'

interface FilterChipsProps<Value> {
  options: Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** A list's one row of filters. It runs from edge to edge and scrolls sideways. */
export function FilterChips<Value>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
})
