import type { ReactElement } from 'react'
import { pickChanges } from '@domain/core/records/pickChanges'
import { createInvoice, updateInvoice } from '@domain/invoices/draftCommands'
import { calculateInvoiceTotals, findTotalError } from '@domain/invoices/totals'
import { EditorScreen } from '@/components/EditorScreen'
import { DayField, type DayPreset } from '@/components/form/DayField'
import { INPUT_PRESETS, TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { MemberField } from '@/screens/members/MemberField'
import { createId } from '@/services/createId'
import { showWarning } from '@/services/notices'
import { useBusiness } from '@/store/hooks/useBusiness'
import {
  getInvoiceFormSchema,
  type InvoiceFormOutput,
  type InvoiceFormValues,
} from './invoiceFormValues'
import { InvoiceLinesField } from './InvoiceLinesField'
import { LiveTotalsCard } from './LiveTotalsCard'

const DUE_DATE_PRESETS: DayPreset[] = [
  { label: 'Today', daysFromToday: 0 },
  ...[7, 14, 30].map((daysFromToday) => ({ label: `${daysFromToday} days`, daysFromToday })),
]

interface InvoiceFormProps {
  draftKey: string
  /** Undefined for a new invoice. */
  invoiceId?: string
  values: InvoiceFormValues
  /** The name of the member in `values`, if a duplicated invoice tells it. */
  customerName?: string
}

export function InvoiceForm({
  draftKey,
  invoiceId,
  values,
  customerName,
}: InvoiceFormProps): ReactElement {
  const navigation = useAppNavigation()
  const { currency } = useBusiness()
  const schema = getInvoiceFormSchema(currency)
  const draft = useDraftForm(draftKey, schema, values)
  const { control, handleSubmit } = draft.form

  async function saveInvoice(fields: InvoiceFormOutput): Promise<void> {
    const totals = calculateInvoiceTotals(fields.lines, fields.taxPercent)
    const totalError = findTotalError(totals, currency)
    if (totalError !== undefined) return showWarning(totalError)
    if (invoiceId) {
      const changes = pickChanges(schema.parse(draft.initialValues), fields)
      await draft.submitCommand(updateInvoice, { invoiceId, changes })
      navigation.goBack()
    } else {
      const id = createId()
      await draft.submitCommand(createInvoice, { invoiceId: id, customerName, ...fields })
      navigation.replace('InvoiceDetail', { id })
    }
  }

  return (
    <EditorScreen
      title={invoiceId ? 'Edit invoice' : 'New invoice'}
      draft={draft}
      onSubmit={handleSubmit(saveInvoice, () => showWarning('Check the marked fields.'))}
    >
      <MemberField control={control} name="memberId" label="Member" />
      <DayField control={control} name="dueDate" label="Due date" presets={DUE_DATE_PRESETS} />
      <InvoiceLinesField control={control} />
      <TextField
        control={control}
        name="taxPercent"
        label="Tax (%)"
        placeholder="0"
        {...INPUT_PRESETS.decimal}
      />
      <LiveTotalsCard control={control} />
      <TextField
        control={control}
        name="billingAddress"
        label="Billing address"
        hint="Optional. The member’s company, address and tax ID."
        multiline
      />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        hint="Optional. Printed on the invoice."
        multiline
      />
    </EditorScreen>
  )
}
