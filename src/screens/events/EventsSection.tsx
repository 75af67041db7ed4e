import { useCallback, useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { getMonth, getMonthBounds } from '@domain/core/values/dayRange'
import { addDays } from '@domain/core/values/time'
import type { CalendarEvent } from '@domain/events/records'
import type { EmptyStateProps } from '@/components/EmptyState'
import { IconButton } from '@/components/IconButton'
import { RecordList } from '@/components/RecordList'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useStaffNames } from '@/components/useStaffNames'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useToday } from '@/store/hooks/useBusiness'
import { spacing } from '@/theme'
import { AgendaHeading } from './AgendaHeading'
import { formatMonthTitle } from './eventFormat'
import { EventRow } from './EventRow'
import { MonthCalendar } from './MonthCalendar'
import { useCalendar } from './useCalendar'

export function EventsSection(): ReactElement {
  const navigation = useAppNavigation()
  const today = useToday()
  const getStaffName = useStaffNames()
  const [day, setDay] = useState(today)
  const { markedDays, agenda } = useCalendar(day)

  function changeMonth(monthOffset: 1 | -1): void {
    const [firstDay, lastDay] = getMonthBounds(getMonth(day))
    const month = getMonth(addDays(monthOffset === 1 ? lastDay : firstDay, monthOffset))
    setDay(month === getMonth(today) ? today : `${month}-01`)
  }

  const renderRow = useCallback(
    (event: CalendarEvent) => (
      <EventRow event={event} day={day} attendeeNames={event.attendeeIds.map(getStaffName)} />
    ),
    [day, getStaffName],
  )

  const openEditor = (): void => navigation.navigate('EventEditor', { day })
  const empty: EmptyStateProps = {
    icon: 'calendar-clear-outline',
    title: 'No events on this day',
    explanation: 'Plan a meeting, a delivery or a launch.',
    action: { label: 'Add an event', onPress: openEditor },
  }
  const header = (
    <Stack gap="sm">
      <MonthCalendar
        selectedDay={day}
        today={today}
        markedDays={markedDays}
        onSelectDay={setDay}
        onSwipe={changeMonth}
      />
      <AgendaHeading day={day} today={today} onSelectDay={setDay} />
    </Stack>
  )

  return (
    <>
      <Row gap="xs" style={styles.toolbar}>
        <Text role="heading" aria-live="polite" variant="heading" isFlexible>
          {formatMonthTitle(day)}
        </Text>
        <IconButton label="Previous month" icon="chevron-back" onPress={() => changeMonth(-1)} />
        <IconButton label="Next month" icon="chevron-forward" onPress={() => changeMonth(1)} />
        <IconButton label="New event" icon="add" isFilled onPress={openEditor} />
      </Row>
      <RecordList list={agenda} renderRow={renderRow} header={header} empty={empty} />
    </>
  )
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
})
