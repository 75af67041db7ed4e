import type { ReactElement } from 'react'
import { formatMoney } from '@domain/core/values/money'
import type { TaxGroup } from '@domain/invoices/records'
import { sumTaxGroups } from '@domain/invoices/totals'
import { DetailRow } from '@/components/DetailRow'
import { useBusiness } from '@/store/hooks/useBusiness'

interface InvoiceTotalRowsProps {
  taxGroups: TaxGroup[]
}

export function InvoiceTotalRows({ taxGroups }: InvoiceTotalRowsProps): ReactElement {
  const { currency } = useBusiness()
  const totals = sumTaxGroups(taxGroups)
  return (
    <>
      <DetailRow label="Subtotal" value={formatMoney(totals.subtotal, currency)} />
      {taxGroups.map(({ taxPercent, subtotal, tax }) => (
        <DetailRow
          key={taxPercent}
          label={`Tax (${taxPercent}%)${taxGroups.length > 1 ? ` on ${formatMoney(subtotal, currency)}` : ''}`}
          value={formatMoney(tax, currency)}
        />
      ))}
      <DetailRow label="Total" value={formatMoney(totals.total, currency)} isEmphasized />
    </>
  )
}
