import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'

/** A form that validates on blur and on submit. It keeps no draft, so it suits passwords. */
export function useValidatedForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  initialValues: NoInfer<Values>,
): UseFormReturn<Values, unknown, Output> {
  return useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    // `DefaultValues` is a deep partial of `Values`, which TypeScript cannot see for a generic.
    defaultValues: initialValues as DefaultValues<Values>,
    mode: 'onTouched',
  })
}
