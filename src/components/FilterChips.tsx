import { useRef, type ReactElement } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, type LayoutRectangle } from 'react-native'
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
  const scrollRef = useRef<ScrollView>(null)
  const screenWidth = useWindowDimensions().width

  /** Selecting a chip adds its checkmark, so this also follows each change of `value`. */
  function centerChip({ x, width }: LayoutRectangle): void {
    scrollRef.current?.scrollTo({ x: Math.max(0, x + (width - screenWidth) / 2) })
  }

  return (
    <ScrollView
      ref={scrollRef}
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
          onLayout={({ nativeEvent }) => option.value === value && centerChip(nativeEvent.layout)}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
})
