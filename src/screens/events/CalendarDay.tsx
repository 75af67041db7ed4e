import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { DateData } from 'react-native-calendars'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { colors, radii, sizes, spacing, tones } from '@/theme'
import { formatDayTitle } from './eventFormat'

/** Seven columns leave no room for larger text. */
export const MAX_CALENDAR_FONT_SCALE = 1.4

export interface DayMarking {
  marked?: boolean
  selected?: boolean
  today?: boolean
}

/** What react-native-calendars passes to its `dayComponent`. */
interface CalendarDayProps {
  date?: DateData
  marking?: DayMarking
  onPress?: (date?: DateData) => void
}

export function CalendarDay({
  date,
  marking = {},
  onPress,
}: CalendarDayProps): ReactElement | null {
  if (!date) return null
  const { marked, selected = false, today } = marking
  const labelParts = [formatDayTitle(date.dateString), today && 'today', marked && 'has events']
  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      aria-selected={selected}
      onPress={() => onPress?.(date)}
      style={styles.cell}
    >
      <View style={[styles.circle, today && styles.today, selected && styles.selected]}>
        <Text
          variant={today || selected ? 'label' : 'body'}
          color={today && !selected ? 'blue' : 'primary'}
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
        >
          {date.day}
        </Text>
        {marked && <View style={[styles.mark, selected && styles.selectedMark]} />}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center' },
  circle: {
    width: sizes.tile + spacing.xs,
    height: sizes.tile + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  today: { backgroundColor: tones.blue.tint },
  selected: { backgroundColor: colors.filledButton },
  mark: {
    position: 'absolute',
    bottom: spacing.xs,
    width: spacing.xs,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: tones.blue.text,
  },
  selectedMark: { backgroundColor: colors.text },
})
