import type { ReactElement } from 'react'
import { getDeviceTimeZone, getTimeOfDay } from '@domain/core/values/time'
import { formatTime, formatTimeZone } from '@domain/core/values/timeFormat'
import type { QuietHours } from '@domain/push/preferences'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { DateTimeSheet } from '@/components/DateTimeSheet'
import { PickerButton } from '@/components/form/PickerButton'
import { Row, Stack } from '@/components/Stack'
import { SwitchRow } from '@/components/SwitchRow'
import { useDisclosure } from '@/components/useDisclosure'
import { showWarning } from '@/services/notices'

interface QuietHoursCardProps {
  hours: QuietHours | null
  onChange: (hours: QuietHours | null) => void
}

export function QuietHoursCard({ hours, onChange }: QuietHoursCardProps): ReactElement {
  const timeZone = getDeviceTimeZone()

  function changeHours(from: string, to: string): void {
    if (from === to) showWarning('Quiet hours cannot start and end at the same time.')
    else onChange({ from, to, timeZone })
  }

  return (
    <Card>
      <SwitchRow
        label="Quiet hours"
        description="No notifications during these hours, in your own time zone"
        value={hours !== null}
        onChange={(isEnabled) => (isEnabled ? changeHours('22:00', '07:00') : onChange(null))}
      />
      {hours && (
        <Row gap="md">
          <TimeButton
            label="From"
            time={hours.from}
            onChange={(from) => changeHours(from, hours.to)}
          />
          <TimeButton
            label="Until"
            time={hours.to}
            onChange={(to) => changeHours(hours.from, to)}
          />
        </Row>
      )}
      {hours && hours.timeZone !== timeZone && (
        <Banner
          tone="amber"
          message={`These hours still follow ${formatTimeZone(hours.timeZone)} time, not this phone’s time zone.`}
          action={{ label: 'Update', onPress: () => changeHours(hours.from, hours.to) }}
        />
      )}
    </Card>
  )
}

interface TimeButtonProps {
  label: string
  /** `HH:mm`. */
  time: string
  onChange: (time: string) => void
}

function TimeButton({ label, time, onChange }: TimeButtonProps): ReactElement {
  const sheet = useDisclosure()
  const timestamp = Date.parse(`2000-01-01T${time}:00Z`)
  return (
    <Stack isFlexible>
      <PickerButton label={label} valueText={formatTime(timestamp, 'UTC')} onPress={sheet.onOpen} />
      <DateTimeSheet
        {...sheet}
        title={label}
        mode="time"
        timeZone="UTC"
        value={timestamp}
        onSelect={(selected) => onChange(getTimeOfDay(selected, 'UTC'))}
      />
    </Stack>
  )
}
