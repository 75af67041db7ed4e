import { useState, type ReactElement } from 'react'
import { z } from 'zod'
import { emailSchema } from '@domain/core/values/email'
import { EmptyState } from '@/components/EmptyState'
import { SubmitButton } from '@/components/form/SubmitButton'
import { TextField } from '@/components/form/TextField'
import { useAwaitedSubmit } from '@/components/form/useAwaitedSubmit'
import { useValidatedForm } from '@/components/form/useValidatedForm'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Text } from '@/components/Text'
import { useDependencies } from '@/dependencies'
import type { ScreenProps } from '@/navigation/routes'
import { sendPasswordReset } from '@/services/accounts'
import { EMAIL_FIELD_PROPS } from './fieldProps'

const passwordResetSchema = z.object({ email: emailSchema })

export function PasswordResetScreen({
  navigation,
  route,
}: ScreenProps<'PasswordReset'>): ReactElement {
  const { firebase } = useDependencies()
  const [recipient, setRecipient] = useState<string>()
  const form = useValidatedForm(passwordResetSchema, route.params)
  const submission = useAwaitedSubmit(form, async ({ email }) => {
    await sendPasswordReset(firebase, email)
    setRecipient(email)
  })

  return (
    <Screen title="Reset your password">
      <ScrollContent>
        {recipient === undefined ? (
          <>
            <Text color="secondary">
              Enter the email of your account, and we will send you a link to choose a new password.
            </Text>
            <TextField
              {...EMAIL_FIELD_PROPS}
              control={form.control}
              autoFocus
              returnKeyType="send"
              onSubmitEditing={submission.submit}
            />
            <SubmitButton label="Send reset link" submission={submission} />
          </>
        ) : (
          <EmptyState
            icon="mail-open-outline"
            title="Check your email"
            explanation={`If ${recipient} has an account, a reset link is on its way.`}
            action={{ label: 'Back to sign in', onPress: () => navigation.goBack() }}
          />
        )}
      </ScrollContent>
    </Screen>
  )
}
