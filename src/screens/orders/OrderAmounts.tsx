import type { ReactElement } from 'react'
import { formatMoney } from '@domain/core/values/money'
import { formatDate } from '@domain/core/values/timeFormat'
import { formatItems } from '@domain/orderActions/describeAction'
import { getLineTotal } from '@domain/orderActions/refundableItems'
import { getPaidAmount } from '@domain/orders/amounts'
import type { Order, Refund } from '@domain/orders/records'
import { Card } from '@/components/Card'
import { DetailRow } from '@/components/DetailRow'
import { Divider } from '@/components/Divider'
import { Text } from '@/components/Text'
import { useBusiness } from '@/store/hooks/useBusiness'
import { OrderLines } from './OrderLines'

type AmountRow = [label: string, amount: number]

/** The rows between the lines and the total. Whatever the storefront did not itemise is "Other". */
function listAmountRows(order: Order): AmountRow[] {
  const subtotal = order.lines.reduce((sum, line) => sum + getLineTotal(line), 0)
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

function describeRefund(refund: Refund, currency: string, timeZone: string): string {
  const date = formatDate(refund.refundedAt, timeZone)
  return [
    `${formatMoney(refund.amount, currency)} ${refund.isDateEstimated ? 'around' : 'on'} ${date}`,
    refund.isPending && 'Still being paid out',
    formatItems(refund.lines),
    refund.reason,
  ]
    .filter(Boolean)
    .join(' · ')
}

interface OrderAmountsProps {
  order: Order
}

export function OrderAmounts({ order }: OrderAmountsProps): ReactElement {
  const { currency, total, tax, refundedAmount, paymentMethod } = order
  const { timeZone } = useBusiness()
  const paidAmount = getPaidAmount(order)
  return (
    <Card>
      <OrderLines order={order} />
      <Divider />
      {listAmountRows(order).map(([label, amount]) => (
        <DetailRow key={label} label={label} value={formatMoney(amount, currency)} />
      ))}
      <DetailRow label="Total" value={formatMoney(total, currency)} isEmphasized />
      {order.isTaxIncluded && tax !== 0 && (
        <DetailRow label="Included tax" value={formatMoney(tax, currency)} />
      )}
      {paymentMethod !== '' && <DetailRow label="Payment method" value={paymentMethod} />}
      {paidAmount > 0 && paidAmount !== total && (
        <DetailRow label="Received" value={formatMoney(paidAmount, currency)} />
      )}
      {refundedAmount > 0 && (
        <>
          <Divider />
          <DetailRow label="Refunded" value={formatMoney(-refundedAmount, currency)} />
          {order.refunds.map((refund) => (
            <Text key={refund.id} variant="caption" color="secondary">
              {describeRefund(refund, currency, timeZone)}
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
