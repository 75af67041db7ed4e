import { ordersQuery } from '@domain/orders/queries'
import type { AppArea } from '@/navigation/area'
import { BulkShipmentScreen } from '@/screens/orderActions/BulkShipmentScreen'
import { OrderAddressScreen } from '@/screens/orderActions/OrderAddressScreen'
import { OrderRefundScreen } from '@/screens/orderActions/OrderRefundScreen'
import { OrderShipmentScreen } from '@/screens/orderActions/OrderShipmentScreen'
import { RefundLimitScreen } from '@/screens/orderActions/RefundLimitScreen'
import { OrderDetailScreen } from './OrderDetailScreen'
import { OrdersScreen } from './OrdersScreen'

export type OrdersRoutes = {
  OrderDetail: { id: string }
  OrderShipment: { orderId: string }
  BulkShipment: { orderIds: string[] }
  OrderRefund: { orderId: string }
  OrderAddress: { orderId: string }
  RefundLimit: undefined
}

export const ordersArea: AppArea = {
  sections: [{ id: 'orders', label: 'Orders', icon: 'cube-outline', component: OrdersScreen }],
  screens: { OrderDetail: OrderDetailScreen },
  modals: {
    OrderShipment: OrderShipmentScreen,
    BulkShipment: BulkShipmentScreen,
    OrderRefund: OrderRefundScreen,
    OrderAddress: OrderAddressScreen,
    RefundLimit: RefundLimitScreen,
  },
  listPrefetchQueries: ({ business }) => [ordersQuery({ businessId: business.id })],
}
