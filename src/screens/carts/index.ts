import type { AppArea } from '../../navigation/area'

export type CartsRoutes = {
  CartDetail: { id: string }
}

export const cartsArea: AppArea = {}
