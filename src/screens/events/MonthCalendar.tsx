import { getCalendars } from 'expo-localization'
import { useCallback, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Calendar, type DateData } from 'react-native-calendars'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { getMonth } from '@domain/core/values/dayRange'
import { addDays } from '@domain/core/values/time'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { colors, sizes, spacing } from '@/theme'
import { CalendarDay, MAX_CALENDAR_FONT_SCALE, type DayMarking } from './CalendarDay'
import { listMonthDays } from './eventDays'
import { formatWeekday } from './eventFormat'

const CALENDAR_THEME = { calendarBackground: colors.background, weekVerticalMargin: 0 }
const REFERENCE_SUNDAY = '2023-01-01'
const MIN_SWIPE_DISTANCE = sizes.touchTarget

/** `firstDay` is the index of the week's first day, from 0 for Sunday. */
function WeekdayHeader({ firstDay }: { firstDay: number }): ReactElement {
  const days = Array.from({ length: 7 }, (_, index) => addDays(REFERENCE_SUNDAY, firstDay + index))
  return (
    <Row aria-hidden gap="none" style={styles.weekdays}>
      {days.map((day) => (
        <Text
          key={day}
          variant="caption"
          color="secondary"
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
          isFlexible
          isCentered
        >
          {formatWeekday(day)}
        </Text>
      ))}
    </Row>
  )
}

interface MonthCalendarProps {
  selectedDay: string
  /** In the business's time zone. The library's own "today" is the phone's. */
  today: string
  markedDays: string[]
  onSelectDay: (day: string) => void
  onSwipe: (monthOffset: 1 | -1) => void
}

/** The month that contains `selectedDay`. */
export function MonthCalendar({
  selectedDay,
  today,
  markedDays,
  onSelectDay,
  onSwipe,
}: MonthCalendarProps): ReactElement {
  const [firstWeekdayIndex] = useState(() => (getCalendars()[0].firstWeekday ?? 1) - 1)
  const month = getMonth(selectedDay)
  const markings = listMonthDays(month).map((day): [string, DayMarking] => [
    day,
    { marked: markedDays.includes(day), selected: day === selectedDay, today: day === today },
  ])
  const selectDate = useCallback((date: DateData) => onSelectDay(date.dateString), [onSelectDay])
  // The library's `enableSwipeMonths` works only with its own header.
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-spacing.xl, spacing.xl])
    .failOffsetY([-spacing.md, spacing.md])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE) onSwipe(translationX < 0 ? 1 : -1)
    })

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.calendar}>
        <Calendar
          key={month}
          current={selectedDay}
          firstDay={firstWeekdayIndex}
          hideExtraDays
          disableMonthChange
          markedDates={Object.fromEntries(markings)}
          customHeader={WeekdayHeader}
          dayComponent={CalendarDay}
          onDayPress={selectDate}
          theme={CALENDAR_THEME}
        />
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  // Undoes the list's padding, so that seven touch targets fit into 320 px.
  calendar: { marginHorizontal: -spacing.lg },
  weekdays: { paddingBottom: spacing.xs },
})
