import type { ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import type { Option } from '../options'
import { OptionSheet } from '../OptionSheet'
import { useDisclosure } from '../useDisclosure'
import type { FormFieldProps } from './Field'
import { PickerButton } from './PickerButton'

interface SelectFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  options: Option<unknown>[]
  placeholder?: string
}

/** Chooses one of `options` in a sheet. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...buttonProps
}: SelectFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name })
  const sheet = useDisclosure()
  return (
    <>
      <PickerButton
        {...buttonProps}
        valueText={options.find((option) => option.value === field.value)?.label}
        error={fieldState.error?.message}
        onPress={sheet.onOpen}
      />
      <OptionSheet
        {...sheet}
        title={buttonProps.label}
        options={options}
        selectedValues={[field.value]}
        onSelect={field.onChange}
      />
    </>
  )
}
