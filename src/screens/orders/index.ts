import { ordersQuery } from '@domain/orders/queries'
import type { AppArea } from '@/navigation/area'
import { OrderDetailScreen } from './OrderDetailScreen'
import { OrderShipmentScreen } from './OrderShipmentScreen'
import { OrdersScreen } from './OrdersScreen'

export type OrdersRoutes = {
  OrderDetail: { id: string }
  OrderShipment: { orderId: string }
}

export const ordersArea: AppArea = {
  sections: [{ id: 'orders', label: 'Orders', icon: 'cube-outline', component: OrdersScreen }],
  screens: { OrderDetail: OrderDetailScreen },
  modals: { OrderShipment: OrderShipmentScreen },
  listPrefetchQueries: ({ business }) => [ordersQuery({ businessId: business.id })],
}
