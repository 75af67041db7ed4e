import { useState, type ReactElement } from 'react'
import { fulfilmentSchema, type Order } from '@domain/orders/records'
import type { EmptyStateProps } from '@/components/EmptyState'
import { FilterChips } from '@/components/FilterChips'
import { IconButton } from '@/components/IconButton'
import { NO_MATCHES } from '@/components/ListPlaceholder'
import { listOptions } from '@/components/options'
import { RecordList } from '@/components/RecordList'
import { SearchBar } from '@/components/SearchBar'
import { useDisclosure } from '@/components/useDisclosure'
import type { SectionProps } from '@/navigation/area'
import { useBusiness, useToday } from '@/store/hooks/useBusiness'
import { useSearchableList } from '@/store/hooks/useRecordSearch'
import { FULFILMENT_BADGES } from './orderBadges'
import { createOrdersQuery, parsePeriod, type OrderFilter } from './orderFilter'
import { OrderFilterSheet } from './OrderFilterSheet'
import { OrderFilterSummary } from './OrderFilterSummary'
import { OrderRow } from './OrderRow'
import { useConnectStorefrontAction } from './useConnectStorefrontAction'

const FULFILMENT_OPTIONS = [
  { value: undefined, label: 'All' },
  ...listOptions(fulfilmentSchema.options, FULFILMENT_BADGES),
]

const NO_ORDERS: EmptyStateProps = {
  icon: 'cube-outline',
  title: 'No orders yet',
  explanation: 'Orders from your storefront appear here the moment they are placed.',
}

const NO_FILTERED_ORDERS: EmptyStateProps = {
  icon: 'cube-outline',
  title: 'No orders here',
  explanation: 'Change the filters to see other orders.',
}

function renderRow(order: Order): ReactElement {
  return <OrderRow order={order} />
}

export function OrdersScreen({ initialFilter }: SectionProps): ReactElement {
  const businessId = useBusiness().id
  const today = useToday()
  const filterSheet = useDisclosure()
  const connectAction = useConnectStorefrontAction()
  const [searchText, setSearchText] = useState('')
  const [filter, setFilter] = useState<OrderFilter>({ period: parsePeriod(initialFilter) })
  const list = useSearchableList(createOrdersQuery(businessId, filter, today), searchText)

  const { fulfilment } = filter
  const hasSheetFilter = Boolean(filter.period ?? filter.paymentStatus)
  const empty =
    hasSheetFilter || fulfilment ? NO_FILTERED_ORDERS : { ...NO_ORDERS, action: connectAction }
  const summary = <OrderFilterSummary filter={filter} onClear={() => setFilter({ fulfilment })} />

  return (
    <>
      <SearchBar label="Search orders" value={searchText} onChange={setSearchText}>
        <IconButton
          label="Filter orders"
          icon="options-outline"
          isFilled={hasSheetFilter}
          onPress={filterSheet.onOpen}
        />
      </SearchBar>
      <FilterChips
        options={FULFILMENT_OPTIONS}
        value={fulfilment}
        onChange={(value) => setFilter({ ...filter, fulfilment: value })}
      />
      <RecordList
        list={list}
        renderRow={renderRow}
        scrollResetKey={JSON.stringify(filter)}
        header={hasSheetFilter ? summary : undefined}
        empty={searchText === '' ? empty : NO_MATCHES}
      />
      <OrderFilterSheet {...filterSheet} filter={filter} onChange={setFilter} />
    </>
  )
}
