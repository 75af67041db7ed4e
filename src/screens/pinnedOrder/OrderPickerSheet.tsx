import { useState, type ReactElement } from 'react'
import { formatMoney } from '@domain/core/values/money'
import { formatDate } from '@domain/core/values/timeFormat'
import { memberOrdersQuery, ordersQuery } from '@domain/orders/queries'
import type { Order } from '@domain/orders/records'
import { pinOrder } from '@domain/orderThreads/commands'
import { Badge } from '@/components/Badge'
import { Button } from '@/components/Button'
import type { EmptyStateProps } from '@/components/EmptyState'
import { ListItem } from '@/components/ListItem'
import { NO_MATCHES } from '@/components/ListPlaceholder'
import { RecordList } from '@/components/RecordList'
import { SearchBar } from '@/components/SearchBar'
import { Sheet, type SheetProps } from '@/components/Sheet'
import { FULFILMENT_BADGES } from '@/screens/orders/orderBadges'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { useSearchableList } from '@/store/hooks/useRecordSearch'
import type { PinnedOrder } from './usePinnedOrder'

const NO_ORDERS: EmptyStateProps = {
  icon: 'cube-outline',
  title: 'No orders from this customer',
  explanation: 'Search by number, name or email address to pin any other order.',
}

interface OrderPickerSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  thread: PinnedOrder['thread']
}

export function OrderPickerSheet(props: OrderPickerSheetProps): ReactElement {
  return (
    <Sheet title="Pin an order" isOpen={props.isOpen} onClose={props.onClose} isTall>
      <OrderChoices {...props} />
    </Sheet>
  )
}

function OrderChoices({ thread, onClose }: OrderPickerSheetProps): ReactElement {
  const { id: threadId, businessId, memberId, pinnedOrderId } = thread
  const { timeZone } = useBusiness()
  const queueCommand = useQueueCommand()
  const [searchText, setSearchText] = useState('')
  const isSearching = searchText.trim() !== ''
  const query =
    memberId === null || isSearching
      ? ordersQuery({ businessId })
      : memberOrdersQuery({ businessId, memberId })
  const list = useSearchableList(query, searchText)

  function selectOrder(orderId: string | null): void {
    onClose()
    void queueCommand(pinOrder, {
      threadKind: 'kind' in thread ? 'chat' : 'ticket',
      threadId,
      orderId,
    })
  }

  function renderOrder(order: Order): ReactElement {
    return (
      <ListItem
        label={`Pin order ${order.reference}`}
        title={`${order.reference} · ${formatMoney(order.total, order.currency)}`}
        subtitle={`${order.customerName || 'Guest'} · ${formatDate(order.placedAt, timeZone)}`}
        trailing={<Badge {...FULFILMENT_BADGES[order.fulfilment]} />}
        onPress={() => selectOrder(order.id)}
      />
    )
  }

  return (
    <>
      <SearchBar label="Search all orders" value={searchText} onChange={setSearchText} />
      <RecordList
        list={list}
        renderRow={renderOrder}
        empty={isSearching ? NO_MATCHES : NO_ORDERS}
        isFlush
      />
      {pinnedOrderId !== null && (
        <Button variant="plain" label="Unpin order" onPress={() => selectOrder(null)} />
      )}
    </>
  )
}
