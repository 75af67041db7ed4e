import type { ReactElement } from 'react'
import { getDay, getDeviceTimeZone } from '@domain/core/values/time'
import { formatDay } from '@domain/core/values/timeFormat'
import { useToday } from '@/store/hooks/useBusiness'
import { DateTimeSheet } from '../DateTimeSheet'
import { useDisclosure } from '../useDisclosure'
import { PickerButton } from './PickerButton'

interface DayPickerProps {
  label: string
  hint?: string
  error?: string
  day: string | null | undefined
  onChange: (day: string) => void
  /** Makes the value optional. */
  onClear?: () => void
}

/** Chooses a `YYYY-MM-DD` day with the system's date picker. */
export function DayPicker({ day, onChange, ...buttonProps }: DayPickerProps): ReactElement {
  const sheet = useDisclosure()
  const today = useToday()
  return (
    <>
      <PickerButton
        {...buttonProps}
        icon="calendar-outline"
        valueText={day ? formatDay(day) : undefined}
        placeholder={buttonProps.onClear ? 'No date' : 'Choose a date'}
        onPress={sheet.onOpen}
      />
      <DateTimeSheet
        {...sheet}
        title={buttonProps.label}
        mode="date"
        value={Date.parse(`${day || today}T12:00:00`)}
        onSelect={(timestamp) => onChange(getDay(timestamp, getDeviceTimeZone()))}
      />
    </>
  )
}
