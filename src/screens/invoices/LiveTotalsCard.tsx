import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { findTotalError } from '@domain/invoices/totals'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { useBusiness } from '@/store/hooks/useBusiness'
import type { InvoiceControlProps } from './formControl'
import { calculateLiveTotals } from './invoiceFormValues'
import { InvoiceTotalRows } from './InvoiceTotalRows'

export function LiveTotalsCard({ control }: InvoiceControlProps): ReactElement {
  const { currency } = useBusiness()
  const [lines, taxPercent] = useWatch({ control, name: ['lines', 'taxPercent'] })
  const totals = calculateLiveTotals(lines, taxPercent, currency)
  const error = findTotalError(totals, currency)
  return (
    <Card>
      <InvoiceTotalRows totals={totals} taxLabel="Tax" />
      {error !== undefined && <Banner tone="red" message={error} />}
    </Card>
  )
}
