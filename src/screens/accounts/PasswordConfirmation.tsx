import type { ReactElement } from 'react'
import { z } from 'zod'
import { PasswordField } from '@/components/form/PasswordField'
import { SubmitButton } from '@/components/form/SubmitButton'
import { useAwaitedSubmit } from '@/components/form/useAwaitedSubmit'
import { useValidatedForm } from '@/components/form/useValidatedForm'
import { useDependencies } from '@/dependencies'
import { confirmPassword } from '@/services/accounts'
import { currentPasswordSchema } from './fields'

const confirmationSchema = z.object({ password: currentPasswordSchema })

interface PasswordConfirmationProps {
  label: string
  onConfirmed: () => Promise<void>
}

/** Signs the user in again before a destructive action. */
export function PasswordConfirmation({
  label,
  onConfirmed,
}: PasswordConfirmationProps): ReactElement {
  const { firebase } = useDependencies()
  const form = useValidatedForm(confirmationSchema, { password: '' })
  const submission = useAwaitedSubmit(form, async ({ password }) => {
    await confirmPassword(firebase, password)
    await onConfirmed()
  })
  return (
    <>
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        hint="Enter your password to confirm."
        autoComplete="current-password"
      />
      <SubmitButton variant="destructive" label={label} submission={submission} />
    </>
  )
}
