import type { ReactElement } from 'react'
import { getDeviceTimeZone } from '@domain/core/values/time'
import { formatTimeZone } from '@domain/core/values/timeFormat'
import type { QuietHours } from '@domain/push/preferences'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { TimeButton } from '@/components/form/TimeButton'
import { Row } from '@/components/Stack'
import { SwitchRow } from '@/components/SwitchRow'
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
