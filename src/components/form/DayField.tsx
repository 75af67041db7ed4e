import type { ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { addDays, getDay, getDeviceTimeZone } from '@domain/core/values/time'
import { formatDay } from '@domain/core/values/timeFormat'
import { useToday } from '@/store/hooks/useBusiness'
import { Chip, ChipGroup } from '../Chip'
import { DateTimeSheet } from '../DateTimeSheet'
import { Stack } from '../Stack'
import { useDisclosure } from '../useDisclosure'
import type { FormFieldProps } from './Field'
import { PickerButton } from './PickerButton'

export interface DayPreset {
  label: string
  daysFromToday: number
}

interface DayFieldProps<Values extends FieldValues, Output> extends FormFieldProps<Values, Output> {
  presets?: DayPreset[]
  /** Lets the user clear the value to null. */
  isOptional?: boolean
}

/** Edits a `YYYY-MM-DD` value with the system's date picker. */
export function DayField<Values extends FieldValues, Output>({
  control,
  name,
  presets = [],
  isOptional,
  ...buttonProps
}: DayFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name })
  const sheet = useDisclosure()
  const today = useToday()
  const day: string | null = field.value
  return (
    <Stack gap="xs">
      <PickerButton
        {...buttonProps}
        icon="calendar-outline"
        valueText={day ? formatDay(day) : undefined}
        placeholder={isOptional ? 'No date' : 'Choose a date'}
        error={fieldState.error?.message}
        onPress={sheet.onOpen}
        onClear={isOptional ? () => field.onChange(null) : undefined}
      />
      <ChipGroup>
        {presets.map(({ label, daysFromToday }) => (
          <Chip
            key={label}
            label={label}
            isSelected={day === addDays(today, daysFromToday)}
            onPress={() => field.onChange(addDays(today, daysFromToday))}
          />
        ))}
      </ChipGroup>
      <DateTimeSheet
        {...sheet}
        title={buttonProps.label}
        mode="date"
        value={Date.parse(`${day || today}T12:00:00`)}
        onSelect={(timestamp) => field.onChange(getDay(timestamp, getDeviceTimeZone()))}
      />
    </Stack>
  )
}
