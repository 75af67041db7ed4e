import type { ReactElement } from 'react'
import { INPUT_PRESETS, TextField } from '@/components/form/TextField'
import { Text } from '@/components/Text'
import { TagsField } from './TagsField'
import type { MemberDraft } from './useMemberForm'

interface MemberFormFieldsProps {
  form: MemberDraft['form']
  autoFocus: boolean
}

export function MemberFormFields({ form, autoFocus }: MemberFormFieldsProps): ReactElement {
  const { control } = form
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={autoFocus}
      />
      <TextField control={control} name="email" label="Email" {...INPUT_PRESETS.email} />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        hint="Optional. Needed for text messages."
        {...INPUT_PRESETS.phone}
      />
      <TagsField form={form} />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        hint="Only your team sees these."
        multiline
      />
      <Text role="heading" variant="overline" color="secondary">
        For invoices (optional)
      </Text>
      <TextField control={control} name="company" label="Company" autoCapitalize="words" />
      <TextField
        control={control}
        name="billingAddress"
        label="Billing address"
        autoCapitalize="words"
        multiline
      />
      <TextField
        control={control}
        name="taxId"
        label="Tax ID"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  )
}
