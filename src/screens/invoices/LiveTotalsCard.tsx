import type { ReactElement } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'
import { calculateTaxGroups, findTotalError, sumTaxGroups } from '@domain/invoices/totals'
import { orderCollection } from '@domain/orders/records'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useRecord } from '@/store/hooks/useRecord'
import { parsePartialAmounts, type InvoiceFormValues } from './invoiceFormValues'
import { InvoiceTotalRows } from './InvoiceTotalRows'
import { OrderDifferenceBanner } from './OrderDifferenceBanner'

interface LiveTotalsCardProps {
  amountPaid: number | undefined
  orderId: string | null | undefined
}

export function LiveTotalsCard({ amountPaid, orderId }: LiveTotalsCardProps): ReactElement {
  const { currency } = useBusiness()
  const { control } = useFormContext<InvoiceFormValues>()
  const { record: order } = useRecord(orderCollection, orderId)
  const [lines, taxPercent] = useWatch({ control, name: ['lines', 'taxPercent'] })
  const amounts = parsePartialAmounts({ lines, taxPercent }, currency)
  const taxGroups = calculateTaxGroups(amounts.lines, amounts.taxPercent)
  const { total } = sumTaxGroups(taxGroups)
  const error = findTotalError(total, currency, amountPaid)
  return (
    <Card>
      <InvoiceTotalRows taxGroups={taxGroups} />
      {error !== undefined && <Banner tone="red" message={error} />}
      {order && <OrderDifferenceBanner order={order} invoiceTotal={total} />}
    </Card>
  )
}
