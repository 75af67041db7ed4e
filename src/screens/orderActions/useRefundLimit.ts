import { isOrderWritable } from '@domain/orderActions/orderState'
import { getAgentAllowance, getAvailableRefundAmount } from '@domain/orderActions/refundAmounts'
import type { Order } from '@domain/orders/records'
import { useBusiness, usePermission } from '@/store/hooks/useBusiness'

/** The most that the signed-in user can refund of `order`. */
export function useRefundLimit(order: Order): number {
  const business = useBusiness()
  const isUnlimited = usePermission('refundWithoutLimit')
  if (!isOrderWritable(order, business)) return 0
  const allowance = isUnlimited ? Infinity : getAgentAllowance(order, business)
  return Math.min(getAvailableRefundAmount(order), allowance)
}
