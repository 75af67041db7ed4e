import type { ReactElement } from 'react'
import { getTimeOfDay } from '@domain/core/values/time'
import { formatTime } from '@domain/core/values/timeFormat'
import { DateTimeSheet } from '../DateTimeSheet'
import { Stack } from '../Stack'
import { useDisclosure } from '../useDisclosure'
import { PickerButton } from './PickerButton'

interface TimeButtonProps {
  label: string
  /** `HH:mm`. */
  time: string
  onChange: (time: string) => void
}

export function TimeButton({ label, time, onChange }: TimeButtonProps): ReactElement {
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
