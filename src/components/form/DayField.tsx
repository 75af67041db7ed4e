import type { ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { addDays } from '@domain/core/values/time'
import { useToday } from '@/store/hooks/useBusiness'
import { Chip, ChipGroup } from '../Chip'
import { Stack } from '../Stack'
import { DayPicker } from './DayPicker'
import type { FormFieldProps } from './Field'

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
  const today = useToday()
  const day: string | null = field.value
  return (
    <Stack gap="xs">
      <DayPicker
        {...buttonProps}
        day={day}
        error={fieldState.error?.message}
        onChange={field.onChange}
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
    </Stack>
  )
}
