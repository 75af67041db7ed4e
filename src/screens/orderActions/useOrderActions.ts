import { isOrderWritable, isAwaitingShipment } from '@domain/orderActions/orderState'
import type { Order } from '@domain/orders/records'
import type { SheetAction } from '@/components/ActionSheet'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { openLink } from '@/screens/mail/openLink'
import { useBusiness } from '@/store/hooks/useBusiness'
import { getAdminUrl, getShopName } from './storefronts'
import { useCancelOrder } from './useCancelOrder'
import { useRefundLimit } from './useRefundLimit'

type ActionName = 'ship' | 'refund' | 'changeAddress' | 'openAdmin' | 'cancel'

/** The actions that the order's status, its storefront and the user's role allow. */
export function useOrderActions(order: Order): Partial<Record<ActionName, SheetAction>> {
  const navigation = useAppNavigation()
  const cancelOrder = useCancelOrder(order)
  const refundLimit = useRefundLimit(order)
  const isWritable = isOrderWritable(order, useBusiness())
  const isOpen = isAwaitingShipment(order)
  const orderId = order.id
  const adminUrl = getAdminUrl(order)
  const actions: Partial<Record<ActionName, SheetAction>> = {}
  if (isOpen) {
    actions.ship = {
      label: isWritable ? 'Ship order' : 'Mark shipped',
      icon: 'cube-outline',
      onPress: () => navigation.navigate('OrderShipment', { orderId }),
    }
    actions.cancel = {
      label: 'Cancel order',
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: cancelOrder,
    }
  }
  if (isOpen && isWritable) {
    actions.changeAddress = {
      label: 'Change address',
      icon: 'location-outline',
      onPress: () => navigation.navigate('OrderAddress', { orderId }),
    }
  }
  if (refundLimit > 0) {
    actions.refund = {
      label: 'Refund',
      icon: 'arrow-undo-outline',
      onPress: () => navigation.navigate('OrderRefund', { orderId }),
    }
  }
  if (adminUrl) {
    actions.openAdmin = {
      label: `Open in ${getShopName(order)}`,
      icon: 'open-outline',
      onPress: () => openLink(adminUrl),
    }
  }
  return actions
}
