import type { ReactElement } from 'react'
import { useController, type Control } from 'react-hook-form'
import { IconCaption } from '@/components/IconCaption'
import { Stack } from '@/components/Stack'
import { useBusiness } from '@/store/hooks/useBusiness'
import { DateTimeRow } from './DateTimeRow'
import type { EventFormOutput, EventFormValues } from './eventForm'
import { getTimeZoneNotice } from './eventFormat'

interface PeriodFieldProps {
  control: Control<EventFormValues, unknown, EventFormOutput>
}

/** The start and the end of an event. Moving the start keeps the duration. */
export function PeriodField({ control }: PeriodFieldProps): ReactElement {
  const { timeZone } = useBusiness()
  const { field, formState } = useController({ control, name: 'period' })
  const { start, end } = field.value
  const errors = formState.errors.period
  const timeZoneNotice = getTimeZoneNotice(start, timeZone)

  function changePeriod(nextStart: number, nextEnd: number): void {
    field.onChange({ start: nextStart, end: nextEnd })
    // A picker has no blur event, on which the form validates.
    field.onBlur()
  }

  return (
    <Stack>
      <DateTimeRow
        label="Start"
        value={start}
        timeZone={timeZone}
        error={errors?.start?.message}
        onChange={(nextStart) =>
          changePeriod(nextStart, end < start ? end : nextStart + end - start)
        }
      />
      <DateTimeRow
        label="End"
        value={end}
        timeZone={timeZone}
        error={errors?.end?.message}
        onChange={(nextEnd) => changePeriod(start, nextEnd)}
      />
      {timeZoneNotice && <IconCaption icon="globe-outline" text={timeZoneNotice} />}
    </Stack>
  )
}
