import type { ReactElement } from 'react'
import { dismissOrderAction } from '@domain/orderActions/commands'
import { isActionFailed, isUnconfirmedRefund } from '@domain/orderActions/orderState'
import type { OrderAction } from '@domain/orders/orderAction'
import type { Order } from '@domain/orders/records'
import { Banner } from '@/components/Banner'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { getActionMark } from './actionStatus'
import type { OrderProps } from './OrderLoader'
import { getShopName } from './storefronts'
import { UnconfirmedRefundCard } from './UnconfirmedRefundCard'

/** The order's actions that are requested or have failed. */
export function ActionNotices({ order }: OrderProps): ReactElement[] {
  const queueCommand = useQueueCommand()
  return order.actions
    .filter((action) => action.status === 'requested' || isActionFailed(action))
    .map((action) => {
      if (isUnconfirmedRefund(action)) {
        return <UnconfirmedRefundCard key={action.id} order={order} action={action} />
      }
      const { icon, text, color } = getActionMark(action, order.currency)
      const dismissal = {
        label: 'Dismiss',
        accessibilityLabel: `Dismiss: ${text}`,
        onPress: () => queueCommand(dismissOrderAction, { orderId: order.id, actionId: action.id }),
      }
      return (
        <Banner
          key={action.id}
          tone={color}
          icon={icon}
          message={`${text}. ${explainStatus(order, action)}`}
          action={action.status === 'requested' ? undefined : dismissal}
        />
      )
    })
}

function explainStatus(order: Order, { status, failureReason }: OrderAction): string {
  if (failureReason === null) return `Waiting for ${getShopName(order)} to confirm.`
  if (status === 'requested') return `${failureReason} Tilldesk is trying again.`
  return status === 'unconfirmed'
    ? `${failureReason} Check the order in ${getShopName(order)}.`
    : failureReason
}
