import type { ReactElement } from 'react'
import { z } from 'zod'
import { emailSchema } from '@domain/core/values/email'
import { Button } from '@/components/Button'
import { PasswordField } from '@/components/form/PasswordField'
import { SubmitButton } from '@/components/form/SubmitButton'
import { TextField } from '@/components/form/TextField'
import { useAwaitedSubmit } from '@/components/form/useAwaitedSubmit'
import { useValidatedForm } from '@/components/form/useValidatedForm'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { useDependencies } from '@/dependencies'
import type { ScreenProps } from '@/navigation/routes'
import { openLink } from '@/screens/mail/openLink'
import { sendVerificationLink, signUp } from '@/services/accounts'
import { readLegalUrls } from '@/services/legalUrls'
import { showWarning } from '@/services/notices'
import { EMAIL_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS, NEXT_KEY_PROPS } from './fieldProps'
import { displayNameSchema, newPasswordSchema } from './fields'
import { storePendingProfile } from './pendingProfile'

const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
})

export function SignUpScreen({ route }: ScreenProps<'SignUp'>): ReactElement {
  const { firebase, storage } = useDependencies()
  const { privacyPolicyUrl } = readLegalUrls()
  const form = useValidatedForm(signUpSchema, { ...route.params, displayName: '', password: '' })
  const submission = useAwaitedSubmit(form, async ({ displayName, email, password }) => {
    await storePendingProfile(storage, { email, displayName })
    await signUp(firebase, email, password)
    await sendVerificationLink(firebase).catch(() =>
      showWarning('The verification link could not be sent. Tap “Resend link”.'),
    )
  })

  return (
    <Screen title="Create your account">
      <ScrollContent>
        <TextField
          {...NEXT_KEY_PROPS}
          control={form.control}
          name="displayName"
          label="Name"
          hint="Your team and your customers see it."
          icon="person-outline"
          autoComplete="name"
          autoCapitalize="words"
          autoFocus
          onSubmitEditing={() => form.setFocus('email')}
        />
        <TextField
          {...EMAIL_FIELD_PROPS}
          {...NEXT_KEY_PROPS}
          control={form.control}
          hint="If you were invited, use the address that got the invite."
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          {...NEW_PASSWORD_FIELD_PROPS}
          control={form.control}
          name="password"
          label="Password"
          returnKeyType="go"
          onSubmitEditing={submission.submit}
        />
        <SubmitButton label="Create account" submission={submission} />
        {privacyPolicyUrl && (
          <Button
            variant="plain"
            label="Privacy policy"
            onPress={() => openLink(privacyPolicyUrl)}
          />
        )}
      </ScrollContent>
    </Screen>
  )
}
