import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { CalendarEvent } from '@domain/events/records'
import { TouchableCard } from '@/components/Card'
import { IconCaption } from '@/components/IconCaption'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useBusiness } from '@/store/hooks/useBusiness'
import { spacing } from '@/theme'
import { formatEventTime } from './eventFormat'

interface EventRowProps {
  event: CalendarEvent
  /** The day whose agenda shows the row. */
  day: string
  attendeeNames: string[]
}

export function EventRow({ event, day, attendeeNames }: EventRowProps): ReactElement {
  const navigation = useAppNavigation()
  const timeText = formatEventTime(event, day, useBusiness().timeZone)
  const attendeeText = attendeeNames.join(', ')
  return (
    <TouchableCard
      edge="blue"
      label={event.title}
      aria-valuetext={[timeText, event.location, attendeeText].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('EventEditor', { id: event.id })}
      style={styles.card}
    >
      <Text variant="caption" color="blue">
        {timeText}
      </Text>
      <Text variant="subheading" numberOfLines={2}>
        {event.title}
      </Text>
      {(event.location !== null || attendeeText !== '') && (
        <Row gap="md" isWrapping style={styles.details}>
          {event.location !== null && <IconCaption icon="location-outline" text={event.location} />}
          {attendeeText !== '' && <IconCaption icon="people-outline" text={attendeeText} />}
        </Row>
      )}
    </TouchableCard>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  details: { rowGap: spacing.xs },
})
