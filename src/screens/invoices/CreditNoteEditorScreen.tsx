import type { ReactElement } from 'react'
import { FormProvider, useFormContext, useWatch } from 'react-hook-form'
import { z } from 'zod'
import { formatMoney } from '@domain/core/values/money'
import { calculateCreditTaxGroups, findCreditError } from '@domain/invoices/balance'
import { createCreditNote } from '@domain/invoices/createCreditNote'
import { noteSchema } from '@domain/invoices/fields'
import { invoiceCollection, type Invoice } from '@domain/invoices/records'
import { sumTaxGroups } from '@domain/invoices/totals'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { EditorScreen } from '@/components/EditorScreen'
import { TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { Text } from '@/components/Text'
import type { ScreenProps } from '@/navigation/routes'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { UnsavedRecordScreen } from '@/screens/outbox/UnsavedRecordScreen'
import { createId } from '@/services/createId'
import { confirmAction, showWarning } from '@/services/notices'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useRecord } from '@/store/hooks/useRecord'
import { InvoiceLinesField } from './InvoiceLinesField'
import { InvoiceTotalRows } from './InvoiceTotalRows'
import {
  createLineValues,
  getLinesInputSchema,
  parsePartialLine,
  type LinesFormValues,
} from './lineValues'
import { requirePrintable } from './requirePrintable'

export function CreditNoteEditorScreen({ route }: ScreenProps<'CreditNoteEditor'>): ReactElement {
  const { record, status } = useRecord(invoiceCollection, route.params.invoiceId)
  if (!record)
    return <UnsavedRecordScreen recordId={route.params.invoiceId} title="Invoice" status={status} />
  return <CreditNoteForm invoice={record} />
}

interface CreditNoteFormProps {
  invoice: Invoice
}

function CreditNoteForm({ invoice }: CreditNoteFormProps): ReactElement {
  const navigation = useAppNavigation()
  const { currency } = useBusiness()
  const schema = z.object({
    lines: getLinesInputSchema(currency),
    reason: requirePrintable(noteSchema),
  })
  const draft = useDraftForm(`creditNote/${invoice.id}`, schema, {
    lines: createLineValues(invoice.lines, currency),
    reason: '',
  })
  const { control, handleSubmit } = draft.form

  async function issueCreditNote(fields: z.output<typeof schema>): Promise<void> {
    const { total } = sumTaxGroups(calculateCreditTaxGroups(invoice, fields.lines))
    const error = findCreditError(invoice, total, currency)
    if (error !== undefined) return showWarning(error)
    const isConfirmed = await confirmAction({
      title: `Credit ${formatMoney(total, currency)}?`,
      message: 'A credit note cannot be edited or deleted. You can email it afterwards.',
      confirmLabel: 'Issue',
      isDestructive: false,
    })
    if (!isConfirmed) return
    const id = createId()
    await draft.submitCommand(createCreditNote, {
      ...fields,
      creditNoteId: id,
      invoiceId: invoice.id,
      expectedAmountCredited: invoice.amountCredited,
    })
    navigation.replace('CreditNoteDetail', { id })
  }

  return (
    <EditorScreen
      title="New credit note"
      submitLabel="Issue"
      draft={draft}
      onSubmit={handleSubmit(issueCreditNote, () => showWarning('Check the marked fields.'))}
    >
      <FormProvider {...draft.form}>
        <Text color="secondary">
          Keep only what you are crediting. A line without its own rate has the invoice’s{' '}
          {invoice.taxPercent}% tax.
        </Text>
        <InvoiceLinesField />
        <CreditTotalsCard invoice={invoice} />
        <TextField
          control={control}
          name="reason"
          label="Reason"
          hint="Optional. Printed on the credit note."
          multiline
        />
      </FormProvider>
    </EditorScreen>
  )
}

function CreditTotalsCard({ invoice }: CreditNoteFormProps): ReactElement {
  const { currency } = useBusiness()
  const { control } = useFormContext<LinesFormValues>()
  const lines = useWatch({ control, name: 'lines' }).map((line) => parsePartialLine(line, currency))
  const taxGroups = calculateCreditTaxGroups(invoice, lines)
  const error = findCreditError(invoice, sumTaxGroups(taxGroups).total, currency)
  return (
    <Card>
      <InvoiceTotalRows taxGroups={taxGroups} />
      {error !== undefined && <Banner tone="amber" message={error} />}
    </Card>
  )
}
