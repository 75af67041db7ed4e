import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { AwaySettings } from '@domain/core/tenancy/business'
import { TimeButton } from '@/components/form/TimeButton'
import { Row, Stack } from '@/components/Stack'
import { SwitchRow } from '@/components/SwitchRow'
import { spacing } from '@/theme'

type DayHours = AwaySettings['openingHours'][number]

interface WeekdayRowProps {
  weekdayName: string
  hours: DayHours
  onChange: (hours: DayHours) => void
}

export function WeekdayRow({ weekdayName, hours, onChange }: WeekdayRowProps): ReactElement {
  const shortName = weekdayName.slice(0, 3)
  return (
    <Stack gap="xs" style={styles.row}>
      <SwitchRow
        label={weekdayName}
        description={describeHours(hours)}
        value={hours.isOpen}
        onChange={(isOpen) => onChange({ ...hours, isOpen })}
      />
      {hours.isOpen && (
        <Row style={styles.times}>
          <TimeButton
            label={`${shortName} from`}
            time={hours.from}
            onChange={(from) => onChange({ ...hours, from })}
          />
          <TimeButton
            label={`${shortName} until`}
            time={hours.to}
            onChange={(to) => onChange({ ...hours, to })}
          />
        </Row>
      )}
    </Stack>
  )
}

function describeHours({ isOpen, from, to }: DayHours): string | undefined {
  if (!isOpen) return 'Closed'
  if (from === to) return 'Open for 24 hours'
  return to < from && to !== '00:00' ? 'Closes on the next day' : undefined
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  times: { paddingBottom: spacing.md },
})
