import { createHourlyCartsQuery } from '@domain/carts/cartFilters'
import type { AppArea } from '@/navigation/area'
import { CartDetailScreen } from './CartDetailScreen'
import { CartRecoveryScreen } from './CartRecoveryScreen'
import { CartsScreen } from './CartsScreen'

export type CartsRoutes = {
  CartDetail: { id: string }
  CartRecovery: { cartId: string }
}

export const cartsArea: AppArea = {
  sections: [{ id: 'carts', label: 'Carts', icon: 'cart-outline', component: CartsScreen }],
  screens: { CartDetail: CartDetailScreen },
  modals: { CartRecovery: CartRecoveryScreen },
  listPrefetchQueries: ({ business }, now) => [createHourlyCartsQuery(business.id, 'all', now)],
}
