import type { ReactElement } from 'react'
import { addDays } from '@domain/core/values/time'
import { invoiceCollection } from '@domain/invoices/records'
import { isOperationAllowed } from '@domain/invoices/status'
import { orderCollection } from '@domain/orders/records'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import type { ScreenProps } from '@/navigation/routes'
import { useBusiness, useToday } from '@/store/hooks/useBusiness'
import { useEditedRecord } from '@/store/hooks/useEditedRecord'
import { convertOrderAmounts } from './convertOrderAmounts'
import { InvoiceForm } from './InvoiceForm'
import {
  createEmptyFormValues,
  createFormValues,
  type InvoiceFormValues,
} from './invoiceFormValues'
import { useLatestInvoices } from './useLatestInvoices'

export function InvoiceEditorScreen({ route }: ScreenProps<'InvoiceEditor'>): ReactElement {
  const { id, memberId = null, duplicateOfId, orderId } = route.params
  const { currency, invoicing } = useBusiness()
  const dueDate = addDays(useToday(), invoicing.termDayCount)
  const [latestInvoice] = useLatestInvoices()
  const draftKey = id
    ? `invoice/${id}`
    : `invoice/new/${duplicateOfId ?? orderId ?? memberId ?? ''}`
  const source = useEditedRecord(invoiceCollection, id ?? duplicateOfId, draftKey)
  const order = useEditedRecord(orderCollection, orderId, draftKey)
  const unavailableStatus = source.unavailableStatus ?? order.unavailableStatus
  if (unavailableStatus)
    return <RecordUnavailableScreen title="Invoice" status={unavailableStatus} />

  function getValues(): InvoiceFormValues {
    if (source.record)
      return { ...createFormValues(source.record, currency), ...(!id && { dueDate }) }
    const emptyValues = createEmptyFormValues(order.record?.memberId ?? memberId, dueDate)
    if (!order.record)
      return { ...emptyValues, taxPercent: String(latestInvoice?.taxPercent || '') }
    const notes = `Order ${order.record.reference}`
    return createFormValues(
      { ...emptyValues, ...convertOrderAmounts(order.record), notes },
      currency,
    )
  }

  const isEditable = id && source.record && isOperationAllowed(source.record, 'edit')
  return (
    <InvoiceForm
      draftKey={draftKey}
      invoice={isEditable ? source.record : undefined}
      isReplacement={id !== undefined && !isEditable}
      values={getValues()}
      customerName={(source.record ?? order.record)?.customerName}
      orderId={id ? source.record?.orderId : orderId}
    />
  )
}
