import type { ReactElement } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'
import { formatBillingDetails } from '@domain/invoices/parties'
import { memberCollection } from '@domain/members/records'
import { TextField } from '@/components/form/TextField'
import { useRecord } from '@/store/hooks/useRecord'
import type { InvoiceFormValues } from './invoiceFormValues'

/** An empty field stands for the member's own details, which it shows as its placeholder. */
export function BillToFields(): ReactElement {
  const { control } = useFormContext<InvoiceFormValues>()
  const { record: member } = useRecord(memberCollection, useWatch({ control, name: 'memberId' }))
  return (
    <>
      <TextField
        control={control}
        name="billingName"
        label="Name on the invoice"
        placeholder={member?.name}
        hint="Leave empty for the member’s name."
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="billingAddress"
        label="Billing address"
        placeholder={member && formatBillingDetails(member)}
        hint="Leave empty for the member’s company, address and tax ID."
        multiline
      />
    </>
  )
}
