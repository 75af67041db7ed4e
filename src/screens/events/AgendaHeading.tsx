import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/Button'
import { IconCaption } from '@/components/IconCaption'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useBusiness } from '@/store/hooks/useBusiness'
import { colors, sizes, spacing } from '@/theme'
import { formatDayTitle, getTimeZoneNotice } from './eventFormat'

interface AgendaHeadingProps {
  day: string
  today: string
  onSelectDay: (day: string) => void
}

export function AgendaHeading({ day, today, onSelectDay }: AgendaHeadingProps): ReactElement {
  const timeZoneNotice = getTimeZoneNotice(Date.parse(day), useBusiness().timeZone)
  return (
    <Row style={styles.heading}>
      <Stack gap="none" isFlexible style={styles.titles}>
        <Text role="heading" variant="subheading">
          {formatDayTitle(day)}
        </Text>
        {timeZoneNotice && <IconCaption icon="globe-outline" text={timeZoneNotice} />}
      </Stack>
      {day !== today && <Button variant="plain" label="Today" onPress={() => onSelectDay(today)} />}
    </Row>
  )
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
  titles: { minHeight: sizes.touchTarget, justifyContent: 'center' },
})
