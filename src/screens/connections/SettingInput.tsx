import type { ReactElement } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { SECRET_SETTINGS, type ConnectionSettings } from '@domain/connections/settings'
import { ChipsField } from '@/components/form/ChipsField'
import { PasswordField } from '@/components/form/PasswordField'
import { INPUT_PRESETS, TextField } from '@/components/form/TextField'
import { IconButton } from '@/components/IconButton'
import type { PressHandler } from '@/components/useAsyncPress'
import type { ConnectionFormValues } from './connectionForm'
import { SECURITY_OPTIONS, type SettingField } from './settingFields'

const STORED_SECRET_PROPS = {
  placeholder: 'Unchanged',
  hint: 'Enter it again if you change the server or account.',
}

interface SettingInputProps {
  control: UseFormReturn<ConnectionFormValues, unknown, ConnectionSettings>['control']
  field: SettingField
  /** Whether an empty secret field keeps a stored value. */
  hasStoredSecret: boolean
  onCopySecret: PressHandler
}

export function SettingInput({
  control,
  field: { name, label, hint, placeholder, inputMode, isGenerated },
  hasStoredSecret,
  onCopySecret,
}: SettingInputProps): ReactElement {
  const fieldProps = { control, name, label, hint }
  const textProps = { ...fieldProps, ...INPUT_PRESETS.verbatim, autoComplete: 'off' } as const
  if (name === 'security') return <ChipsField {...fieldProps} options={SECURITY_OPTIONS} />
  if (isGenerated) {
    return (
      <TextField
        {...textProps}
        hint="Copy it now. After you save, it cannot be shown again."
        trailing={
          <IconButton label="Copy secret" icon="copy-outline" color="blue" onPress={onCopySecret} />
        }
      />
    )
  }
  if (SECRET_SETTINGS.includes(name)) {
    return <PasswordField {...textProps} {...(hasStoredSecret && STORED_SECRET_PROPS)} />
  }
  return <TextField {...textProps} placeholder={placeholder} inputMode={inputMode} />
}
