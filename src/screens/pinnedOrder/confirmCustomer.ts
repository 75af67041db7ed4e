import { findCustomerMismatch, hasOrderDetails } from '@domain/orderThreads/findCustomerMismatch'
import { confirmAction } from '@/services/notices'
import type { PinnedOrder } from './usePinnedOrder'

/** Asks unless the correspondent and all `recipients` are the pinned order's own customer. */
export async function confirmCustomer(
  { order, correspondent }: PinnedOrder,
  confirmLabel: string,
  recipients?: string[],
): Promise<boolean> {
  const message = order && findCustomerMismatch(order, correspondent, recipients)
  return !message || confirmAction({ title: 'Is this the right person?', message, confirmLabel })
}

/** Like `confirmCustomer`, if `text` holds details of the pinned order. */
export async function confirmDisclosure(
  pinned: PinnedOrder,
  text: string,
  recipients?: string[],
): Promise<boolean> {
  if (!pinned.order || !hasOrderDetails(text, pinned.order)) return true
  return confirmCustomer(pinned, 'Send order details', recipients)
}
