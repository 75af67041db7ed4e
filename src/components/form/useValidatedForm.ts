import { toNestErrors } from '@hookform/resolvers'
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form'
import type { z } from 'zod'

/** A form that validates on blur and on submit. It keeps no draft, so it suits passwords. */
export function useValidatedForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  initialValues: NoInfer<Values>,
): UseFormReturn<Values, unknown, Output> {
  return useForm<Values, unknown, Output>({
    resolver: createResolver(schema),
    // `DefaultValues` is a deep partial of `Values`, which TypeScript cannot see for a generic.
    defaultValues: initialValues as DefaultValues<Values>,
    mode: 'onTouched',
  })
}

/** Metro resolves `@hookform/resolvers/zod` to a build that bundles react-hook-form a second time. */
function createResolver<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
): Resolver<Values, unknown, Output> {
  return (values, _, options) => {
    const result = schema.safeParse(values)
    if (result.success) return { values: result.data, errors: {} }
    const errors = result.error.issues.map(({ path, code, message }) => [
      path.join('.'),
      { type: code, message },
    ])
    // Reversed, so that each field keeps its first issue.
    return { values: {}, errors: toNestErrors(Object.fromEntries(errors.reverse()), options) }
  }
}
