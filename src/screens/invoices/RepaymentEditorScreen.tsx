import type { ReactElement } from 'react'
import { z } from 'zod'
import { formatDecimalAmount, formatMoney } from '@domain/core/values/money'
import { calculateAmountOwedToCustomer, findRepaymentError } from '@domain/invoices/balance'
import { recordInvoiceRepayment } from '@domain/invoices/paymentCommands'
import { invoiceCollection, type Invoice } from '@domain/invoices/records'
import { Card } from '@/components/Card'
import { DetailRow } from '@/components/DetailRow'
import { EditorScreen } from '@/components/EditorScreen'
import { DayField } from '@/components/form/DayField'
import { INPUT_PRESETS, TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { Text } from '@/components/Text'
import type { ScreenProps } from '@/navigation/routes'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { UnsavedRecordScreen } from '@/screens/outbox/UnsavedRecordScreen'
import { createId } from '@/services/createId'
import { useBusiness, useToday } from '@/store/hooks/useBusiness'
import { useRecord } from '@/store/hooks/useRecord'
import { getInvoiceTitle } from './invoiceLabels'
import {
  createPaymentAmountSchema,
  createPaymentDateSchema,
  PAYMENT_DATE_PRESETS,
} from './paymentForm'

export function RepaymentEditorScreen({ route }: ScreenProps<'RepaymentEditor'>): ReactElement {
  const { invoiceId } = route.params
  const { record, status } = useRecord(invoiceCollection, invoiceId)
  if (!record) return <UnsavedRecordScreen recordId={invoiceId} title="Invoice" status={status} />
  return <RepaymentForm invoice={record} />
}

function RepaymentForm({ invoice }: { invoice: Invoice }): ReactElement {
  const navigation = useAppNavigation()
  const today = useToday()
  const { currency } = useBusiness()
  const owedAmount = calculateAmountOwedToCustomer(invoice)
  const schema = z.object({
    amount: createPaymentAmountSchema(currency, (amount) =>
      findRepaymentError(invoice, amount, currency),
    ),
    date: createPaymentDateSchema(today),
  })
  const draft = useDraftForm(`repayment/${invoice.id}`, schema, {
    amount: formatDecimalAmount(owedAmount, currency),
    date: today,
  })
  const { control, handleSubmit } = draft.form

  const saveRepayment = handleSubmit(async (fields) => {
    await draft.submitCommand(
      recordInvoiceRepayment,
      { ...fields, invoiceId: invoice.id, paymentId: createId(), expectedAmountOwed: owedAmount },
      { undo: { message: 'Repayment recorded' } },
    )
    navigation.goBack()
  })

  return (
    <EditorScreen title="Record repayment" draft={draft} onSubmit={saveRepayment}>
      <Card>
        <DetailRow label={getInvoiceTitle(invoice)} value={invoice.customerName} />
        <DetailRow
          label="Owed to the customer"
          value={formatMoney(owedAmount, currency)}
          isEmphasized
        />
      </Card>
      <TextField
        control={control}
        name="amount"
        label={`Amount (${currency})`}
        {...INPUT_PRESETS.decimal}
      />
      <DayField control={control} name="date" label="Paid back on" presets={PAYMENT_DATE_PRESETS} />
      <Text variant="caption" color="secondary">
        This moves no money. Pay the customer first, then record it here.
      </Text>
    </EditorScreen>
  )
}
