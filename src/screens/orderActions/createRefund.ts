import { getCommittedRefundAmount } from '@domain/orderActions/refundAmounts'
import type { RefundInput } from '@domain/orderActions/refundCommand'
import type { Order } from '@domain/orders/records'
import { createId } from '@/services/createId'

/** A refund with default options. Cash on delivery has no payment provider that could pay it. */
export function createRefund(order: Order, amount: number): RefundInput {
  return {
    refundId: createId(),
    amount,
    isManual: order.isCashOnDelivery,
    expectedRefundedAmount: getCommittedRefundAmount(order),
  }
}
