import { z } from 'zod'
import { formatDecimalAmount, formatMoney } from '@domain/core/values/money'
import {
  calculateLineRefund,
  getRefundableShipping,
  listRefundableLines,
} from '@domain/orderActions/refundableItems'
import {
  getAvailableRefundAmount,
  getCommittedRefundAmount,
} from '@domain/orderActions/refundAmounts'
import { refundReasonSchema } from '@domain/orderActions/refundCommand'
import type { OrderAction } from '@domain/orders/orderAction'
import type { Order } from '@domain/orders/records'
import { createMoneyInputSchema } from '@/components/form/moneyInput'

export interface ItemSelection {
  /** By the index of the order's line. */
  quantities: number[]
  hasShipping: boolean
}

interface RefundValues<Amount> {
  selection: ItemSelection
  amount: Amount
  reason: string
  shouldRestock: boolean
  isManual: boolean
  expectedRefundedAmount: number
}

export function createRefundFormSchema(
  currency: string,
  maxAmount: number,
): z.ZodType<RefundValues<number>, RefundValues<string>> {
  return z.object({
    selection: z.object({ quantities: z.array(z.number()), hasShipping: z.boolean() }),
    amount: createMoneyInputSchema(currency).pipe(
      z
        .number()
        .min(1, 'Choose items, or enter an amount')
        .max(maxAmount, `You can refund at most ${formatMoney(maxAmount, currency)}`),
    ),
    reason: refundReasonSchema,
    shouldRestock: z.boolean(),
    isManual: z.boolean(),
    expectedRefundedAmount: z.int(),
  })
}

export function getRefundValues(order: Order): RefundValues<string> {
  return {
    selection: { quantities: [], hasShipping: false },
    amount: formatDecimalAmount(0, order.currency),
    reason: '',
    shouldRestock: false,
    isManual: order.isCashOnDelivery,
    expectedRefundedAmount: getCommittedRefundAmount(order),
  }
}

/** What the customer paid for the selected items, as far as it has not been refunded. */
export function calculateItemRefund(
  order: Order,
  { quantities, hasShipping }: ItemSelection,
): Pick<OrderAction<'refund'>, 'amount' | 'lines' | 'shippingAmount'> {
  const lines = listRefundableLines(order).flatMap((line, index) => {
    const qty = Math.min(quantities[index] ?? 0, line.remainingQty)
    return qty > 0
      ? { id: line.id, name: line.name, qty, amount: calculateLineRefund(line, qty) }
      : []
  })
  const shippingAmount = hasShipping ? getRefundableShipping(order) : 0
  const amount = lines.reduce((sum, line) => sum + line.amount, shippingAmount)
  return { lines, shippingAmount, amount: Math.min(amount, getAvailableRefundAmount(order)) }
}

export function selectAllItems(order: Order): ItemSelection {
  const quantities = listRefundableLines(order).map(({ remainingQty }) => remainingQty)
  return { quantities, hasShipping: true }
}
