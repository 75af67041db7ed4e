import { useCallback, useState, type ReactElement } from 'react'
import { isAwaitingShipment } from '@domain/orderActions/orderState'
import { fulfilmentSchema, UNFULFILLED_STATUSES, type Order } from '@domain/orders/records'
import type { EmptyStateProps } from '@/components/EmptyState'
import { FilterChips } from '@/components/FilterChips'
import { IconButton } from '@/components/IconButton'
import { NO_MATCHES } from '@/components/ListPlaceholder'
import { listOptions } from '@/components/options'
import { RecordList } from '@/components/RecordList'
import { SearchBar } from '@/components/SearchBar'
import { SelectionBar } from '@/components/SelectionBar'
import type { RowAction } from '@/components/SwipeActions'
import { useDisclosure } from '@/components/useDisclosure'
import { listSelected, useSelection } from '@/components/useSelection'
import type { SectionProps } from '@/navigation/area'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useUnansweredThreads } from '@/screens/orderActions/useUnansweredThreads'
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

const NOTHING_TO_SHIP: EmptyStateProps = {
  icon: 'checkmark-done-outline',
  title: 'Nothing to ship here',
  explanation: 'Every order in this list has shipped or was cancelled.',
}

export function OrdersScreen({ initialFilter }: SectionProps): ReactElement {
  const businessId = useBusiness().id
  const navigation = useAppNavigation()
  const today = useToday()
  const filterSheet = useDisclosure()
  const connectAction = useConnectStorefrontAction()
  const [searchText, setSearchText] = useState('')
  const [filter, setFilter] = useState<OrderFilter>({ period: parsePeriod(initialFilter) })
  const selection = useSelection<Order>()
  const { selected, setSelected, toggleRecord } = selection
  const query = createOrdersQuery(businessId, filter, today, selected && UNFULFILLED_STATUSES)
  const list = useSearchableList(query, searchText)
  const listThreads = useUnansweredThreads(list.records)
  const records = selected ? list.records.filter(isAwaitingShipment) : list.records

  const renderRow = useCallback(
    (order: Order) => (
      <OrderRow
        order={order}
        unansweredThread={listThreads(order)[0]}
        isSelected={selected?.some(({ id }) => id === order.id)}
        onToggle={toggleRecord}
      />
    ),
    [listThreads, selected, toggleRecord],
  )

  const shipAction: RowAction = {
    label: 'Ship selected',
    icon: 'cube',
    tone: 'blue',
    onPress() {
      navigation.navigate('BulkShipment', {
        orderIds: listSelected(selection, records).map(({ id }) => id),
      })
      return true
    },
  }

  const { fulfilment } = filter
  const hasSheetFilter = Boolean(filter.period ?? filter.paymentStatus)
  const empty =
    hasSheetFilter || fulfilment ? NO_FILTERED_ORDERS : { ...NO_ORDERS, action: connectAction }
  const summary = <OrderFilterSummary filter={filter} onClear={() => setFilter({ fulfilment })} />

  return (
    <>
      {selected ? (
        <SelectionBar records={records} selection={selection} actions={[shipAction]} />
      ) : (
        <SearchBar label="Search orders" value={searchText} onChange={setSearchText}>
          <IconButton
            label="Select orders to ship"
            icon="checkmark-circle-outline"
            onPress={() => setSelected([])}
          />
          <IconButton
            label="Filter orders"
            icon="options-outline"
            isFilled={hasSheetFilter}
            onPress={filterSheet.onOpen}
          />
        </SearchBar>
      )}
      <FilterChips
        options={FULFILMENT_OPTIONS}
        value={fulfilment}
        onChange={(value) => setFilter({ ...filter, fulfilment: value })}
      />
      <RecordList
        list={{ ...list, records }}
        renderRow={renderRow}
        scrollResetKey={JSON.stringify(filter)}
        header={hasSheetFilter ? summary : undefined}
        empty={selected ? NOTHING_TO_SHIP : searchText === '' ? empty : NO_MATCHES}
      />
      <OrderFilterSheet {...filterSheet} filter={filter} onChange={setFilter} />
    </>
  )
}
