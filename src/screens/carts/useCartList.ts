import { useEffect } from 'react'
import {
  createCartsQuery,
  createHourlyCartsQuery,
  type CartFilter,
} from '@domain/carts/cartFilters'
import type { Cart } from '@domain/carts/records'
import { matchesFilters } from '@domain/core/query/evaluateQuery'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useNow } from '@/store/hooks/useNow'
import type { ListState } from '@/store/hooks/useRecordList'
import { useSearchableList } from '@/store/hooks/useRecordSearch'

/** The carts that match `filter` in the current minute. */
export function useCartList(filter: CartFilter, searchText: string): ListState<Cart> {
  const businessId = useBusiness().id
  const now = useNow()
  const list = useSearchableList(createHourlyCartsQuery(businessId, filter, now), searchText)
  const exactQuery = createCartsQuery(businessId, filter, now)
  const records = list.records.filter((cart) => matchesFilters(exactQuery, cart))

  // Carts that match only later in the hour come first, and can fill whole pages.
  const needsNextPage = records.length === 0 && list.records.length > 0 && list.hasMore
  const { loadMore } = list
  useEffect(() => {
    if (needsNextPage) loadMore()
  }, [needsNextPage, loadMore])

  return { ...list, records }
}
