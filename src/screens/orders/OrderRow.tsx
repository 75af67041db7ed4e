import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { formatMoney } from '@domain/core/values/money'
import { formatDateTime } from '@domain/core/values/timeFormat'
import type { Order } from '@domain/orders/records'
import { Badge } from '@/components/Badge'
import { TouchableCard } from '@/components/Card'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { openRecord } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useBusiness } from '@/store/hooks/useBusiness'
import { FULFILMENT_BADGES, PAYMENT_BADGES } from './orderBadges'

interface OrderRowProps {
  order: Order
}

export function OrderRow({ order }: OrderRowProps): ReactElement {
  const navigation = useAppNavigation()
  const { timeZone } = useBusiness()
  const customerName = order.customerName || 'Guest'
  const total = formatMoney(order.total, order.currency)
  const payment = PAYMENT_BADGES[order.paymentStatus]
  const fulfilment = FULFILMENT_BADGES[order.fulfilment]
  const isPartlyRefunded = order.paymentStatus === 'paid' && order.refundedAmount > 0
  return (
    <TouchableCard
      label={`Order ${order.reference}`}
      aria-valuetext={[customerName, total, payment.label, fulfilment.label].join(', ')}
      onPress={() => openRecord(navigation, { kind: 'order', id: order.id })}
    >
      <Row isWrapping style={styles.spread}>
        <Text variant="subheading" numberOfLines={1}>
          {order.reference}
        </Text>
        <Row gap="xs">
          <Badge {...payment} />
          <Badge {...fulfilment} />
        </Row>
      </Row>
      <Stack gap="none">
        <Row gap="md">
          <Text isFlexible numberOfLines={1}>
            {customerName}
          </Text>
          <Text variant="subheading">{total}</Text>
        </Row>
        <Row gap="none" isWrapping style={styles.spread}>
          <Text variant="caption" color="secondary">
            {formatDateTime(order.placedAt, timeZone)}
          </Text>
          {isPartlyRefunded && (
            <Text variant="caption" color="secondary">
              {formatMoney(order.refundedAmount, order.currency)} refunded
            </Text>
          )}
        </Row>
      </Stack>
    </TouchableCard>
  )
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
})
