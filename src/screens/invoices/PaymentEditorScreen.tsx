import type { ReactElement } from 'react'
import { z } from 'zod'
import { formatMoney } from '@domain/core/values/money'
import { findPaymentError } from '@domain/invoices/balance'
import { markInvoicePaid, recordInvoicePayment } from '@domain/invoices/paymentCommands'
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
import { useQueueItem } from '@/screens/needsMe/useQueueItem'
import { UnsavedRecordScreen } from '@/screens/outbox/UnsavedRecordScreen'
import { createId } from '@/services/createId'
import { useBusiness, useToday } from '@/store/hooks/useBusiness'
import { useRecord } from '@/store/hooks/useRecord'
import { useSession } from '@/store/hooks/useSession'
import { discardUnsentMail } from './discardUnsentMail'
import { getInvoiceTitle } from './invoiceLabels'
import {
  createPaymentAmountSchema,
  createPaymentDateSchema,
  PAYMENT_DATE_PRESETS,
} from './paymentForm'

export function PaymentEditorScreen({ route }: ScreenProps<'PaymentEditor'>): ReactElement {
  const { invoiceId, isFinal = false } = route.params
  const { record, status } = useRecord(invoiceCollection, invoiceId)
  if (!record) return <UnsavedRecordScreen recordId={invoiceId} title="Invoice" status={status} />
  return <PaymentForm invoice={record} isFinal={isFinal} />
}

interface PaymentFormProps {
  invoice: Invoice
  /** Asks only for the date, and pays all that is due. */
  isFinal: boolean
}

function PaymentForm({ invoice, isFinal }: PaymentFormProps): ReactElement {
  const navigation = useAppNavigation()
  const session = useSession()
  const today = useToday()
  const { currency } = useBusiness()
  const { id: invoiceId, amountDue } = invoice
  const { isInQueue, openNextItem, reopenItem } = useQueueItem({ kind: 'invoice', id: invoiceId })
  const schema = z.object({
    amount: isFinal
      ? z.string().transform(() => amountDue)
      : createPaymentAmountSchema(currency, (amount) =>
          findPaymentError(invoice, amount, currency),
        ),
    date: createPaymentDateSchema(today),
  })
  const draftKey = `${isFinal ? 'finalPayment' : 'payment'}/${invoiceId}`
  const draft = useDraftForm(draftKey, schema, { amount: '', date: today })
  const { control, handleSubmit } = draft.form

  const savePayment = handleSubmit(async ({ amount, date }) => {
    const isPaidOff = amount === amountDue && invoice.status !== 'draft'
    const message = isPaidOff ? 'Invoice marked as paid' : 'Payment recorded'
    const options = { undo: { message, onUndone: isPaidOff ? reopenItem : undefined } }
    const payload = { invoiceId, date, expectedAmountDue: amountDue }
    if (isPaidOff && invoice.delivery?.kind === 'reminder') discardUnsentMail(session, invoiceId)
    if (isFinal) {
      await draft.submitCommand(markInvoicePaid, payload, options)
    } else {
      const payment = { ...payload, paymentId: createId(), amount }
      await draft.submitCommand(recordInvoicePayment, payment, options)
    }
    if (isPaidOff && isInQueue) openNextItem()
    else navigation.goBack()
  })

  const paymentTitle = invoice.status === 'draft' ? 'Record deposit' : 'Record payment'
  return (
    <EditorScreen
      title={isFinal ? 'Mark as paid' : paymentTitle}
      draft={draft}
      onSubmit={savePayment}
    >
      <Card>
        <DetailRow label={getInvoiceTitle(invoice)} value={invoice.customerName} />
        <DetailRow label="Amount due" value={formatMoney(amountDue, currency)} isEmphasized />
      </Card>
      {!isFinal && (
        <TextField
          control={control}
          name="amount"
          label={`Amount (${currency})`}
          autoFocus
          {...INPUT_PRESETS.decimal}
        />
      )}
      <DayField control={control} name="date" label="Paid on" presets={PAYMENT_DATE_PRESETS} />
      <Text variant="caption" color="secondary">
        Once a sent invoice has nothing due, it is paid and locked. Only a credit note can then
        correct it.
      </Text>
    </EditorScreen>
  )
}
