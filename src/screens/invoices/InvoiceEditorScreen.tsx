import type { ReactElement } from 'react'
import { addDays } from '@domain/core/values/time'
import { invoicesQuery } from '@domain/invoices/queries'
import { invoiceCollection } from '@domain/invoices/records'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import type { ScreenProps } from '@/navigation/routes'
import { useBusiness, useToday } from '@/store/hooks/useBusiness'
import { useCollectionView } from '@/store/hooks/useCollectionView'
import { useRecord } from '@/store/hooks/useRecord'
import { selectPage } from '@/store/records/selectRecords'
import { InvoiceForm } from './InvoiceForm'
import { createEmptyFormValues, createFormValues } from './invoiceFormValues'

const DEFAULT_TERM_DAY_COUNT = 30

export function InvoiceEditorScreen({ route }: ScreenProps<'InvoiceEditor'>): ReactElement {
  const { id, memberId = null, duplicateOfId } = route.params
  const { currency } = useBusiness()
  const dueDate = addDays(useToday(), DEFAULT_TERM_DAY_COUNT)
  const taxPercent = useLatestTaxPercent()
  const sourceId = id ?? duplicateOfId
  const { record: source, status } = useRecord(invoiceCollection, sourceId)
  if (sourceId && !source) return <RecordUnavailableScreen title="Invoice" status={status} />

  const values = source
    ? createFormValues(source, currency)
    : { ...createEmptyFormValues(memberId, dueDate), taxPercent }
  if (id) return <InvoiceForm draftKey={`invoice/${id}`} invoiceId={id} values={values} />
  return (
    <InvoiceForm
      draftKey={`invoice/new/${duplicateOfId ?? memberId ?? ''}`}
      values={{ ...values, dueDate }}
      customerName={source?.customerName}
    />
  )
}

/** The tax percent of the newest cached invoice, as the text of its field. */
function useLatestTaxPercent(): string {
  const businessId = useBusiness().id
  const view = useCollectionView(businessId, invoiceCollection)
  const [latestInvoice] = selectPage(view, invoicesQuery({ businessId })).records
  return latestInvoice?.taxPercent ? String(latestInvoice.taxPercent) : ''
}
