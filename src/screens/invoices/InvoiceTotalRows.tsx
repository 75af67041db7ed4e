import type { ReactElement } from 'react'
import { formatMoney } from '@domain/core/values/money'
import type { InvoiceTotals } from '@domain/invoices/totals'
import { DetailRow } from '@/components/DetailRow'
import { useBusiness } from '@/store/hooks/useBusiness'

interface InvoiceTotalRowsProps {
  totals: InvoiceTotals
  taxLabel: string
}

export function InvoiceTotalRows({ totals, taxLabel }: InvoiceTotalRowsProps): ReactElement {
  const { currency } = useBusiness()
  return (
    <>
      <DetailRow label="Subtotal" value={formatMoney(totals.subtotal, currency)} />
      <DetailRow label={taxLabel} value={formatMoney(totals.tax, currency)} />
      <DetailRow label="Total" value={formatMoney(totals.total, currency)} isEmphasized />
    </>
  )
}
