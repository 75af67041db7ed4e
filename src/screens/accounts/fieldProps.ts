import { INPUT_PRESETS } from '@/components/form/TextField'
import { MIN_PASSWORD_LENGTH } from './fields'

export const EMAIL_FIELD_PROPS = {
  ...INPUT_PRESETS.email,
  name: 'email',
  label: 'Email',
  icon: 'mail-outline',
  autoComplete: 'email',
  // iOS pairs a saved password with the field of this type.
  textContentType: 'username',
} as const

export const NEW_PASSWORD_FIELD_PROPS = {
  autoComplete: 'new-password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
} as const

/** With `onSubmitEditing`, the return key moves on while the keyboard stays open. */
export const NEXT_KEY_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' } as const
