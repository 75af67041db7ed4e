import { formatMoney } from '@domain/core/values/money'
import type { OrderAction } from '@domain/orders/orderAction'
import { fulfilmentSchema, type Fulfilment } from '@domain/orders/records'

export const FULFILMENT_LABELS: Record<Fulfilment, string> = {
  new: 'New',
  processing: 'Processing',
  shipped: 'Shipped',
  cancelled: 'Cancelled',
}

/** What users call the action, such as "Refund of $12.50". */
export function describeAction(action: OrderAction, currency: string): string {
  switch (action.type) {
    case 'fulfil':
      return action.shouldMarkPaid ? 'Completion' : 'Shipment'
    case 'cancel':
      return 'Cancellation'
    case 'refund':
      return `Refund of ${formatMoney(action.amount, currency)}`
    case 'updateAddress':
      return 'Address change'
    case 'localChange':
      return `Set to ${FULFILMENT_LABELS[fulfilmentSchema.parse(action.fulfilment)]}`
  }
}

export function formatItems(lines: { qty: number; name?: string }[]): string {
  return lines.map(({ qty, name }) => `${qty} × ${name}`).join(', ')
}
