import type { ReactElement } from 'react'
import { formatMoney } from '@domain/core/values/money'
import type { Order } from '@domain/orders/records'
import { Banner } from '@/components/Banner'

interface OrderDifferenceBannerProps {
  order: Order
  invoiceTotal: number
}

export function OrderDifferenceBanner({
  order: { total, currency, reference },
  invoiceTotal,
}: OrderDifferenceBannerProps): ReactElement | null {
  if (invoiceTotal === total) return null
  const difference = formatMoney(Math.abs(invoiceTotal - total), currency)
  const comparison = invoiceTotal > total ? 'more' : 'less'
  return (
    <Banner
      tone="amber"
      message={`${difference} ${comparison} than the ${formatMoney(total, currency)} of order ${reference}.`}
    />
  )
}
