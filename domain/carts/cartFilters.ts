import type { Query } from '@domain/core/query/query'
import { HOUR_MS } from '@domain/core/values/time'
import { cartsQuery } from './queries'
import type { Cart } from './records'
import { CART_LIFETIME_MS, OPEN_CART_STATUSES } from './status'

export type CartFilter = 'all' | 'active' | 'contacted' | 'recovered' | 'expired'

/** The carts that match `filter` at `now`, whether or not the expiry schedule has run. */
export function createCartsQuery(businessId: string, filter: CartFilter, now: number): Query<Cart> {
  return createIntervalQuery(businessId, filter, now, now)
}

/**
 * The carts that match `filter` at any time in the hour that contains `now`. A list listens to this
 * superset, so that its listener and its pages do not start again each minute.
 */
export function createHourlyCartsQuery(
  businessId: string,
  filter: CartFilter,
  now: number,
): Query<Cart> {
  const hourStart = now - (now % HOUR_MS)
  return createIntervalQuery(businessId, filter, hourStart, hourStart + HOUR_MS)
}

function createIntervalQuery(
  businessId: string,
  filter: CartFilter,
  start: number,
  end: number,
): Query<Cart> {
  switch (filter) {
    case 'all':
      return cartsQuery({
        businessId,
        status: [...OPEN_CART_STATUSES, 'recovered', 'expired'],
        abandonedAt: [0, end],
      })
    case 'active':
    case 'contacted':
      return cartsQuery({
        businessId,
        status: [filter],
        abandonedAt: [start - CART_LIFETIME_MS + 1, end],
      })
    case 'recovered':
      return cartsQuery({ businessId, status: [filter], abandonedAt: [0, end] })
    case 'expired':
      return cartsQuery({
        businessId,
        status: [...OPEN_CART_STATUSES, filter],
        abandonedAt: [0, end - CART_LIFETIME_MS],
      })
  }
}
