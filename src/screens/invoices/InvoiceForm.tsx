import { useMemo, type ReactElement } from 'react'
import { FormProvider } from 'react-hook-form'
import { createEdit } from '@domain/core/commands/expectations'
import { formatCount } from '@domain/core/values/text'
import { createInvoice, updateInvoice } from '@domain/invoices/draftCommands'
import type { Invoice } from '@domain/invoices/records'
import { calculateInvoiceTotals, findTotalError } from '@domain/invoices/totals'
import { memberCollection } from '@domain/members/records'
import { Banner } from '@/components/Banner'
import { EditorScreen } from '@/components/EditorScreen'
import { DayField, type DayPreset } from '@/components/form/DayField'
import { INPUT_PRESETS, TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { MemberField } from '@/screens/members/MemberField'
import { createId } from '@/services/createId'
import { showWarning } from '@/services/notices'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'
import { BillToFields } from './BillToFields'
import {
  createInvoiceFormSchema,
  parsePartialAmounts,
  type InvoiceFormOutput,
  type InvoiceFormValues,
} from './invoiceFormValues'
import { InvoiceLinesField } from './InvoiceLinesField'
import { LiveTotalsCard } from './LiveTotalsCard'

function listDueDatePresets(termDayCount: number): DayPreset[] {
  return [...new Set([0, 7, 14, 30, termDayCount])]
    .sort((first, second) => first - second)
    .map((daysFromToday) => ({
      label: daysFromToday === 0 ? 'Today' : formatCount(daysFromToday, 'day'),
      daysFromToday,
    }))
}

interface InvoiceFormProps {
  draftKey: string
  /** Undefined if the form creates an invoice. */
  invoice: Invoice | undefined
  /** Whether the form began as the edit of an invoice that has since been issued or deleted. */
  isReplacement: boolean
  values: InvoiceFormValues
  /** The name of the member in `values`, if the record that they come from has it. */
  customerName: string | undefined
  orderId: string | null | undefined
}

export function InvoiceForm(props: InvoiceFormProps): ReactElement {
  const { draftKey, invoice, isReplacement, values, customerName, orderId } = props
  const navigation = useAppNavigation()
  const session = useSession()
  const { id: businessId, currency, invoicing } = useBusiness()
  const schema = useMemo(
    () =>
      createInvoiceFormSchema(currency, (id) =>
        session.getView(businessId, memberCollection).find(id),
      ),
    [session, businessId, currency],
  )
  const draft = useDraftForm(draftKey, schema, values)
  const { control, handleSubmit } = draft.form

  async function saveInvoice(fields: InvoiceFormOutput): Promise<void> {
    const { total } = calculateInvoiceTotals(fields.lines, fields.taxPercent)
    const totalError = findTotalError(total, currency, invoice?.amountPaid)
    if (totalError !== undefined) return showWarning(totalError)
    if (invoice) {
      const { initialValues } = draft
      const original = {
        ...initialValues,
        ...parsePartialAmounts(initialValues, currency),
        memberId: initialValues.memberId ?? undefined,
      }
      const edit = createEdit<Partial<InvoiceFormOutput>>(original, fields)
      await draft.submitCommand(updateInvoice, { invoiceId: invoice.id, ...edit })
      navigation.goBack()
    } else {
      const id = createId()
      const payload = { invoiceId: id, customerName, currency, orderId, ...fields }
      await draft.submitCommand(createInvoice, payload)
      navigation.replace('InvoiceDetail', { id })
    }
  }

  return (
    <EditorScreen
      title={invoice ? 'Edit invoice' : 'New invoice'}
      draft={draft}
      onSubmit={handleSubmit(saveInvoice, () => showWarning('Check the marked fields.'))}
    >
      <FormProvider {...draft.form}>
        {isReplacement && (
          <Banner
            tone="amber"
            message="That invoice can no longer be edited. Saving makes a new draft."
          />
        )}
        <MemberField control={control} name="memberId" label="Member" />
        <DayField
          control={control}
          name="dueDate"
          label="Due date"
          presets={listDueDatePresets(invoicing.termDayCount)}
        />
        <InvoiceLinesField />
        <TextField
          control={control}
          name="taxPercent"
          label="Tax (%)"
          hint="For every line without its own rate."
          placeholder="0"
          {...INPUT_PRESETS.decimal}
        />
        <LiveTotalsCard amountPaid={invoice?.amountPaid} orderId={orderId} />
        <BillToFields />
        <TextField
          control={control}
          name="notes"
          label="Notes"
          hint="Optional. Printed on the invoice."
          multiline
        />
      </FormProvider>
    </EditorScreen>
  )
}
