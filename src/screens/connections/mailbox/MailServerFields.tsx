import type { ReactElement } from 'react'
import { ChipsField } from '@/components/form/ChipsField'
import { INPUT_PRESETS, TextField } from '@/components/form/TextField'
import { Stack } from '@/components/Stack'
import { PORT_HINTS, SECURITY_OPTIONS } from '../settingFields'
import type { MailboxControl } from './mailboxForm'

interface MailServerFieldsProps {
  control: MailboxControl
  kind: 'imap' | 'smtp'
}

export function MailServerFields({ control, kind }: MailServerFieldsProps): ReactElement {
  const protocol = kind.toUpperCase()
  return (
    <Stack gap="lg">
      <TextField
        {...INPUT_PRESETS.url}
        control={control}
        name={`${kind}.host`}
        label={`${protocol} server`}
        placeholder={`${kind}.example.com`}
      />
      <ChipsField
        control={control}
        name={`${kind}.security`}
        label={`${protocol} security`}
        options={SECURITY_OPTIONS}
      />
      <TextField
        {...INPUT_PRESETS.integer}
        control={control}
        name={`${kind}.port`}
        label={`${protocol} port`}
        hint={PORT_HINTS[kind]}
      />
    </Stack>
  )
}
