import type { ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { Chip, ChipGroup } from '../Chip'
import { toggleValue, type Option } from '../options'
import { Field, type FormFieldProps } from './Field'

interface ChipsFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  options: Option<unknown>[]
  /** The field's value is an array of the chosen options' values. */
  isMultiple?: boolean
}

/** Chooses among a few short options, all of them visible. */
export function ChipsField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  isMultiple,
  ...fieldProps
}: ChipsFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name })
  const selectedValues: unknown[] = isMultiple ? field.value : [field.value]
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <ChipGroup>
        {options.map(({ value, label }) => (
          <Chip
            key={label}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={label}
            isSelected={selectedValues.includes(value)}
            onPress={() => field.onChange(isMultiple ? toggleValue(selectedValues, value) : value)}
          />
        ))}
      </ChipGroup>
    </Field>
  )
}
