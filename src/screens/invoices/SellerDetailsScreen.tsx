import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { updateSellerDetails } from '@domain/invoices/commands'
import { formatDocumentNumber } from '@domain/invoices/numbers'
import { EditorScreen } from '@/components/EditorScreen'
import { INPUT_PRESETS, TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { Text } from '@/components/Text'
import type { ScreenProps } from '@/navigation/routes'
import { useBusiness } from '@/store/hooks/useBusiness'
import { createSettingsEdit, createSettingsValues, settingsFormSchema } from './settingsFormValues'
import { useLatestInvoices } from './useLatestInvoices'

export function SellerDetailsScreen({ navigation }: ScreenProps<'SellerDetails'>): ReactElement {
  const business = useBusiness()
  const values = createSettingsValues(business, useLatestInvoices())
  const draft = useDraftForm('sellerDetails', settingsFormSchema, values)
  const { control, handleSubmit } = draft.form
  const [prefix, nextNumber] = useWatch({ control, name: ['prefix', 'nextNumber'] })

  const saveDetails = handleSubmit(async (fields) => {
    await draft.submitCommand(updateSellerDetails, createSettingsEdit(draft.initialValues, fields))
    navigation.goBack()
  })

  return (
    <EditorScreen title="Invoice details" draft={draft} onSubmit={saveDetails}>
      <Text color="secondary">
        Printed on your invoices. Each part is optional, and invoices that were already sent stay as
        they are.
      </Text>
      <TextField
        control={control}
        name="legalName"
        label="Legal name"
        placeholder={business.name}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="address"
        label="Address"
        autoCapitalize="words"
        multiline
      />
      <TextField
        control={control}
        name="taxId"
        label="Tax ID"
        hint="Such as your VAT number, EIN or ABN."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="paymentInstructions"
        label="Payment instructions"
        hint="Such as your bank account. They also appear in the email."
        multiline
      />
      <Text role="heading" variant="overline" color="secondary">
        New invoices
      </Text>
      <TextField
        control={control}
        name="prefix"
        label="Prefix"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="nextNumber"
        label="Next number"
        hint={`The next invoice is ${formatDocumentNumber(prefix.trim(), Number(nextNumber) || 1)}.`}
        {...INPUT_PRESETS.integer}
      />
      <TextField
        control={control}
        name="termDayCount"
        label="Days to pay"
        hint="Sets the due date, which you can change on each invoice."
        {...INPUT_PRESETS.integer}
      />
    </EditorScreen>
  )
}
