import type { AppArea } from '../../navigation/area'

export type OrdersRoutes = {
  OrderDetail: { id: string }
}

export const ordersArea: AppArea = {}
