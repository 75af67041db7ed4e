import type { ReactElement, ReactNode } from 'react'
import type { Control, FieldPath, FieldValues } from 'react-hook-form'
import { Stack } from '../Stack'
import { Text } from '../Text'

/** The props that bind a field to a form. */
export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  label: string
  hint?: string
}

interface FieldProps {
  label: string
  hint?: string
  error?: string
  children: ReactNode
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="label" color="secondary">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="caption" color="red">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </Stack>
  )
}
