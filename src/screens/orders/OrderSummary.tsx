import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { formatMoney } from '@domain/core/values/money'
import { formatDateTime } from '@domain/core/values/timeFormat'
import { setOrderFulfilment } from '@domain/orders/commands'
import { UNFULFILLED_STATUSES, type Order, type StorefrontKind } from '@domain/orders/records'
import { Badge } from '@/components/Badge'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { spacing } from '@/theme'
import { FULFILMENT_BADGES, PAYMENT_BADGES } from './orderBadges'

const SOURCE_NAMES: Record<StorefrontKind, string> = {
  storefront: 'Storefront',
  shopify: 'Shopify',
  woocommerce: 'WooCommerce',
}

interface OrderSummaryProps {
  order: Order
}

export function OrderSummary({ order }: OrderSummaryProps): ReactElement {
  const navigation = useAppNavigation()
  const queueCommand = useQueueCommand()
  const { timeZone } = useBusiness()
  const orderId = order.id
  return (
    <Card>
      <Row gap="xs" isWrapping>
        <Badge {...PAYMENT_BADGES[order.paymentStatus]} />
        <Badge {...FULFILMENT_BADGES[order.fulfilment]} />
      </Row>
      <Stack gap="none">
        <Text variant="display">{formatMoney(order.total, order.currency)}</Text>
        <Text color="secondary">
          {formatDateTime(order.placedAt, timeZone)} · {SOURCE_NAMES[order.source]}
        </Text>
      </Stack>
      {UNFULFILLED_STATUSES.includes(order.fulfilment) && (
        <Row isWrapping style={styles.actions}>
          {order.fulfilment === 'new' && (
            <Button
              variant="secondary"
              label="Start processing"
              isFlexible
              onPress={() =>
                queueCommand(setOrderFulfilment, { orderId, fulfilment: 'processing' })
              }
            />
          )}
          <Button
            label="Mark shipped"
            isFlexible
            onPress={() => navigation.navigate('OrderShipment', { orderId })}
          />
        </Row>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  actions: { alignItems: 'stretch', marginTop: spacing.sm },
})
