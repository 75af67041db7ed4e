import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { ChipsField } from '@/components/form/ChipsField'
import { PasswordField } from '@/components/form/PasswordField'
import { INPUT_PRESETS, TextField } from '@/components/form/TextField'
import type { Option } from '@/components/options'
import { Stack } from '@/components/Stack'
import type { MailboxControl, MailboxFormValues } from './mailboxForm'
import { OAuthClientFields } from './OAuthClientFields'

const METHOD_OPTIONS: Option<MailboxFormValues['method']>[] = [
  { value: 'password', label: 'With a password' },
  { value: 'oauth', label: 'In the browser' },
]

interface MailboxLoginFieldsProps {
  control: MailboxControl
  hasStoredSecret: boolean
}

export function MailboxLoginFields({
  control,
  hasStoredSecret,
}: MailboxLoginFieldsProps): ReactElement {
  const method = useWatch({ control, name: 'method' })
  return (
    <Stack gap="lg">
      <ChipsField
        control={control}
        name="method"
        label="Sign in"
        hint="Choose the browser (OAuth 2.0) if your provider takes no passwords."
        options={METHOD_OPTIONS}
      />
      <TextField {...INPUT_PRESETS.email} control={control} name="username" label="Username" />
      {method === 'password' ? (
        <PasswordField
          control={control}
          name="password"
          label="Password"
          hint="With two-step verification, create an app password."
          autoComplete="off"
        />
      ) : (
        <OAuthClientFields control={control} hasStoredSecret={hasStoredSecret} />
      )}
    </Stack>
  )
}
