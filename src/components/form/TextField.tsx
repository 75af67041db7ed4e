import type { ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { sizes } from '@/theme'
import { Input, type InputProps } from '../Input'
import { Field, type FormFieldProps } from './Field'

/** Spread one into a `TextField` to get the right keyboard. */
export const INPUT_PRESETS = {
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  verbatim: { autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<string, Partial<InputProps>>

export type TextFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'>

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  style,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, isDirty },
  } = useController({ control, name })
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <Input
        {...inputProps}
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        // A field that was only focused, perhaps automatically, is not validated before submit.
        onBlur={isDirty || value !== '' ? onBlur : undefined}
        hasError={error !== undefined}
        style={[inputProps.multiline && styles.multiline, style]}
      />
    </Field>
  )
}

const styles = StyleSheet.create({
  multiline: { minHeight: 3 * sizes.control },
})
