import type { ReactElement } from 'react'
import { formatMoney } from '@domain/core/values/money'
import type { Order } from '@domain/orders/records'
import { Card } from '@/components/Card'
import { DetailRow } from '@/components/DetailRow'
import { Divider } from '@/components/Divider'
import { LineItems } from '@/components/LineItems'
import { Text } from '@/components/Text'

type AmountRow = [label: string, amount: number]

/** The rows between the lines and the total. Whatever the storefront did not itemise is "Other". */
function listAmountRows(order: Order): AmountRow[] {
  const subtotal = order.lines.reduce(
    (sum, line) => sum + (line.total ?? line.qty * line.unitPrice),
    0,
  )
  const adjustments: AmountRow[] = [
    ['Discount', -order.discount],
    ['Shipping', order.shipping],
    ['Fees and tips', order.fees],
    ['Tax', order.isTaxIncluded ? 0 : order.tax],
  ]
  const itemizedTotal = adjustments.reduce((sum, [, amount]) => sum + amount, subtotal)
  adjustments.push(['Other adjustments', order.total - itemizedTotal])
  return [['Subtotal', subtotal], ...adjustments.filter(([, amount]) => amount !== 0)]
}

interface OrderAmountsProps {
  order: Order
}

export function OrderAmounts({ order }: OrderAmountsProps): ReactElement {
  const { currency, total, tax, refundedAmount } = order
  return (
    <Card>
      <LineItems lines={order.lines} currency={currency} />
      <Divider />
      {listAmountRows(order).map(([label, amount]) => (
        <DetailRow key={label} label={label} value={formatMoney(amount, currency)} />
      ))}
      <DetailRow label="Total" value={formatMoney(total, currency)} isEmphasized />
      {order.isTaxIncluded && tax !== 0 && (
        <DetailRow label="Included tax" value={formatMoney(tax, currency)} />
      )}
      {refundedAmount > 0 && (
        <>
          <Divider />
          <DetailRow label="Refunded" value={formatMoney(-refundedAmount, currency)} />
          {order.refundedLines.map(({ qty, name }, index) => (
            <Text key={index} variant="caption" color="secondary">
              {qty} × {name}
            </Text>
          ))}
          <DetailRow
            label="After refunds"
            value={formatMoney(total - refundedAmount, currency)}
            isEmphasized
          />
        </>
      )}
    </Card>
  )
}
