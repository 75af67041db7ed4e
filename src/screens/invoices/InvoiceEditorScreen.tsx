import type { ReactElement } from 'react'
import { createEmptyFormValues, createFormValues } from '../../../domain/invoices/form'
import { invoiceCollection } from '../../../domain/invoices/records'
import { addDays } from '../../../domain/values/time'
import { AbsentRecordScreen } from '../../components/AbsentRecordScreen'
import type { ScreenProps } from '../../navigation/routes'
import { useBusiness, useToday } from '../../store/hooks/useBusiness'
import { useRecord } from '../../store/hooks/useRecord'
import { InvoiceForm } from './InvoiceForm'

const DEFAULT_TERM_DAY_COUNT = 30

export function InvoiceEditorScreen({ route }: ScreenProps<'InvoiceEditor'>): ReactElement {
  const { id, memberId = null, duplicateOfId } = route.params
  const { currency } = useBusiness()
  const dueDate = addDays(useToday(), DEFAULT_TERM_DAY_COUNT)
  const sourceId = id ?? duplicateOfId
  const { record: source, status } = useRecord(invoiceCollection, sourceId)
  if (sourceId && !source) return <AbsentRecordScreen title="Invoice" status={status} />

  const values = source
    ? createFormValues(source, currency)
    : createEmptyFormValues(memberId, dueDate)
  if (id) return <InvoiceForm draftKey={`invoice/${id}`} invoiceId={id} values={values} />
  return (
    <InvoiceForm
      draftKey={`invoice/new/${duplicateOfId ?? memberId ?? ''}`}
      values={{ ...values, dueDate }}
      customerName={source?.customerName}
    />
  )
}
