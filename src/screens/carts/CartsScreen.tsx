import { useState, type ReactElement } from 'react'
import type { CartFilter } from '@domain/carts/cartFilters'
import type { Cart } from '@domain/carts/records'
import type { EmptyStateProps } from '@/components/EmptyState'
import { FilterChips } from '@/components/FilterChips'
import { NO_MATCHES } from '@/components/ListPlaceholder'
import { listOptions, type Option } from '@/components/options'
import { RecordList } from '@/components/RecordList'
import { SearchBar } from '@/components/SearchBar'
import type { SectionProps } from '@/navigation/area'
import { useConnectStorefrontAction } from '@/screens/orders/useConnectStorefrontAction'
import { CART_BADGES } from './cartBadges'
import { CartRow } from './CartRow'
import { CartTotals } from './CartTotals'
import { useCartList } from './useCartList'

const FILTER_OPTIONS: Option<CartFilter>[] = [
  { value: 'all', label: 'All' },
  ...listOptions(['active', 'contacted', 'recovered', 'expired'] as const, CART_BADGES),
]

function renderRow(cart: Cart): ReactElement {
  return <CartRow cart={cart} />
}

export function CartsScreen({ initialFilter }: SectionProps): ReactElement {
  const [searchText, setSearchText] = useState('')
  const [filter, setFilter] = useState(
    FILTER_OPTIONS.find(({ value }) => value === initialFilter)?.value ?? 'all',
  )
  const list = useCartList(filter, searchText)
  const empty: EmptyStateProps = {
    icon: 'cart-outline',
    title: `No ${filter === 'all' ? 'abandoned' : filter} carts`,
    explanation: 'A cart is listed once the customer has left it for an hour without ordering.',
    action: useConnectStorefrontAction(),
  }
  const hasTotals = searchText === '' && (filter !== 'all' || list.records.length > 0)

  return (
    <>
      <SearchBar label="Search carts" value={searchText} onChange={setSearchText} />
      <FilterChips options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      <RecordList
        list={list}
        renderRow={renderRow}
        scrollResetKey={filter}
        header={hasTotals ? <CartTotals onSelect={setFilter} /> : undefined}
        empty={searchText === '' ? empty : NO_MATCHES}
      />
    </>
  )
}
