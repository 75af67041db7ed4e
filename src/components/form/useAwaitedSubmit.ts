import { useRef, useState } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'
import { explainError } from '@/services/notices'

export interface AwaitedSubmit {
  /** Does nothing while an earlier call is pending, so a button and the return key can share it. */
  submit: () => Promise<void>
  isSubmitting: boolean
  /** Why the last request failed. */
  errorMessage: string | undefined
}

/** Submits a form whose request needs the server's response. A failure keeps the typed values. */
export function useAwaitedSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendRequest: (values: Output) => Promise<void>,
): AwaitedSubmit {
  const [errorMessage, setErrorMessage] = useState<string>()
  const isPending = useRef(false)

  async function submit(): Promise<void> {
    if (isPending.current) return
    isPending.current = true
    setErrorMessage(undefined)
    await form
      .handleSubmit(sendRequest)()
      .catch((error: unknown) => setErrorMessage(explainError(error)))
    isPending.current = false
  }

  return { submit, errorMessage, isSubmitting: form.formState.isSubmitting }
}
