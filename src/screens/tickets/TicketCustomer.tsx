import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { formatMoney } from '@domain/core/values/money'
import { formatDate } from '@domain/core/values/timeFormat'
import { memberOrdersQuery } from '@domain/orders/queries'
import type { Order } from '@domain/orders/records'
import type { Ticket } from '@domain/tickets/records'
import { Badge } from '@/components/Badge'
import { Divider } from '@/components/Divider'
import { Icon } from '@/components/Icon'
import { ListItem } from '@/components/ListItem'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { openRecord } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { CustomerItem } from '@/screens/members/CustomerItem'
import { FULFILMENT_BADGES, PAYMENT_BADGES } from '@/screens/orders/orderBadges'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useRecordList } from '@/store/hooks/useRecordList'
import { colors, spacing } from '@/theme'

const RECENT_ORDER_COUNT = 3

interface TicketCustomerProps {
  ticket: Ticket
}

/** The ticket's customer, and their recent orders on request. */
export function TicketCustomer({ ticket }: TicketCustomerProps): ReactElement {
  const { businessId, memberId } = ticket
  const [isExpanded, setIsExpanded] = useState(false)
  const query = memberOrdersQuery({ businessId, memberId, limit: RECENT_ORDER_COUNT })
  const { records } = useRecordList(query, { isEnabled: memberId !== null })
  // Without a member, the query would match the cached orders of guests.
  const orders = memberId === null ? [] : records
  return (
    <>
      <Row gap="none">
        <Stack isFlexible>
          <CustomerItem record={ticket} />
        </Stack>
        {orders.length > 0 && (
          <Touchable
            label="Recent orders"
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          >
            <Icon name={isExpanded ? 'chevron-up' : 'cube-outline'} color="blue" />
            <Text variant="caption" color="blue">
              Orders
            </Text>
          </Touchable>
        )}
      </Row>
      {isExpanded && orders.map((order) => <RecentOrderItem key={order.id} order={order} />)}
    </>
  )
}

function RecentOrderItem({ order }: { order: Order }): ReactElement {
  const navigation = useAppNavigation()
  const placedDate = formatDate(order.placedAt, useBusiness().timeZone)
  return (
    <>
      <Divider />
      <ListItem
        title={`${order.reference} · ${formatMoney(order.total, order.currency)}`}
        subtitle={`${placedDate} · ${PAYMENT_BADGES[order.paymentStatus].label}`}
        trailing={<Badge {...FULFILMENT_BADGES[order.fulfilment]} />}
        onPress={() => openRecord(navigation, { kind: 'order', id: order.id })}
      />
    </>
  )
}

const styles = StyleSheet.create({
  toggle: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
})
