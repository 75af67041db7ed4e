import type { ReactElement } from 'react'
import { pickChanges } from '@domain/core/records/pickChanges'
import { updateSellerDetails } from '@domain/invoices/commands'
import { sellerFieldsSchema } from '@domain/invoices/fields'
import { EditorScreen } from '@/components/EditorScreen'
import { TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { Text } from '@/components/Text'
import type { ScreenProps } from '@/navigation/routes'
import { useBusiness } from '@/store/hooks/useBusiness'

export function SellerDetailsScreen({ navigation }: ScreenProps<'SellerDetails'>): ReactElement {
  const business = useBusiness()
  const draft = useDraftForm('sellerDetails', sellerFieldsSchema, business.seller)
  const { control, handleSubmit } = draft.form

  const saveDetails = handleSubmit(async (fields) => {
    const changes = pickChanges(draft.initialValues, fields)
    await draft.submitCommand(updateSellerDetails, { changes })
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
    </EditorScreen>
  )
}
