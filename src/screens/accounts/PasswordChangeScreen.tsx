import type { ReactElement } from 'react'
import { z } from 'zod'
import { PasswordField } from '@/components/form/PasswordField'
import { SubmitButton } from '@/components/form/SubmitButton'
import { useAwaitedSubmit } from '@/components/form/useAwaitedSubmit'
import { useValidatedForm } from '@/components/form/useValidatedForm'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Text } from '@/components/Text'
import { useDependencies } from '@/dependencies'
import type { ScreenProps } from '@/navigation/routes'
import { changePassword } from '@/services/accounts'
import { showSuccess } from '@/services/notices'
import { NEW_PASSWORD_FIELD_PROPS, NEXT_KEY_PROPS } from './fieldProps'
import { currentPasswordSchema, newPasswordSchema } from './fields'
import { useSignOutOtherDevices } from './useSignOutOtherDevices'

const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
})

export function PasswordChangeScreen({ navigation }: ScreenProps<'PasswordChange'>): ReactElement {
  const { firebase } = useDependencies()
  const signOutOtherDevices = useSignOutOtherDevices()
  const form = useValidatedForm(passwordChangeSchema, { currentPassword: '', newPassword: '' })
  const submission = useAwaitedSubmit(form, async ({ currentPassword, newPassword }) => {
    await changePassword(firebase, currentPassword, newPassword)
    // If this request fails, the server's schedule ends the other sessions within minutes.
    await signOutOtherDevices().catch(() => undefined)
    showSuccess('Password changed')
    if (navigation.isFocused()) navigation.goBack()
  })

  return (
    <Screen title="Change password">
      <ScrollContent>
        <PasswordField
          {...NEXT_KEY_PROPS}
          control={form.control}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
          autoFocus
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <PasswordField
          {...NEW_PASSWORD_FIELD_PROPS}
          control={form.control}
          name="newPassword"
          label="New password"
          returnKeyType="done"
          onSubmitEditing={submission.submit}
        />
        <SubmitButton label="Save new password" submission={submission} />
        <Text variant="caption" color="secondary" isCentered>
          This signs out your other devices.
        </Text>
      </ScrollContent>
    </Screen>
  )
}
