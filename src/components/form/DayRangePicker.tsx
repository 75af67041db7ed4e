import type { ReactElement } from 'react'
import { DayPicker } from './DayPicker'

interface DayRangePickerProps {
  firstDay: string
  lastDay: string
  error?: string
  onChange: (days: [firstDay: string, lastDay: string]) => void
}

/** A day that passes the other end of the range moves that end with it. */
export function DayRangePicker({
  firstDay,
  lastDay,
  error,
  onChange,
}: DayRangePickerProps): ReactElement {
  return (
    <>
      <DayPicker
        label="First day"
        day={firstDay}
        onChange={(day) => onChange([day, day > lastDay ? day : lastDay])}
      />
      <DayPicker
        label="Last day"
        day={lastDay}
        error={error}
        onChange={(day) => onChange([day < firstDay ? day : firstDay, day])}
      />
    </>
  )
}
