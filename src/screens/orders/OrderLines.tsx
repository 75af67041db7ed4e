import type { ReactElement } from 'react'
import { listRefundableLines } from '@domain/orderActions/refundableItems'
import { LineItems } from '@/components/LineItems'
import type { OrderProps } from '@/screens/orderActions/OrderLoader'

/** The order's lines with what is needed to pack them. */
export function OrderLines({ order }: OrderProps): ReactElement {
  const confirmedActions = order.actions.filter(({ status }) => status === 'confirmed')
  const refundableLines = listRefundableLines({ ...order, actions: confirmedActions })
  const lines = order.lines.map((line, index) => {
    const refundedQty = line.qty - (refundableLines[index]?.remainingQty ?? line.qty)
    const details = [
      line.variation,
      line.sku && `SKU ${line.sku}`,
      refundedQty > 0 && `${refundedQty} refunded`,
    ]
    return { ...line, caption: details.filter(Boolean).join(' · ') }
  })
  return <LineItems lines={lines} currency={order.currency} />
}
