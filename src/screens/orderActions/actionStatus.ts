import { describeAction } from '@domain/orderActions/describeAction'
import { isActionFailed, listRequestedActions } from '@domain/orderActions/orderState'
import type { OrderAction } from '@domain/orders/orderAction'
import type { Order } from '@domain/orders/records'
import type { BadgeProps } from '@/components/Badge'
import type { IconName } from '@/components/Icon'
import type { Tone } from '@/theme'

export const ACTION_BADGES: Record<OrderAction['status'], BadgeProps> = {
  requested: { label: 'Requested', tone: 'blue' },
  confirmed: { label: 'Confirmed', tone: 'green' },
  refused: { label: 'Failed', tone: 'red' },
  unconfirmed: { label: 'Unconfirmed', tone: 'amber' },
}

export interface ActionMark {
  icon: IconName
  text: string
  color: Tone
}

/** For an action that is requested or has failed. */
export function getActionMark(action: OrderAction, currency: string): ActionMark {
  const name = describeAction(action, currency)
  if (action.status === 'confirmed') {
    return { icon: 'alert-circle', text: 'Address confirmation not delivered', color: 'red' }
  }
  const { label, tone } = ACTION_BADGES[action.status]
  const icon = action.status === 'requested' ? 'time-outline' : 'alert-circle'
  return { icon, text: `${name} ${label.toLowerCase()}`, color: tone }
}

/** What a row or a card shows of the order's actions: the latest failure, or else a request. */
export function findActionMark(order: Order): ActionMark | undefined {
  const action = order.actions.findLast(isActionFailed) ?? listRequestedActions(order)[0]
  return action && getActionMark(action, order.currency)
}
