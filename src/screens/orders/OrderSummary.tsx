import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { formatMoney } from '@domain/core/values/money'
import { formatDateTime } from '@domain/core/values/timeFormat'
import { setOrderFulfilment } from '@domain/orderActions/fulfilmentCommand'
import {
  isOrderWritable,
  isPaidOnCompletion,
  listRequestedActions,
} from '@domain/orderActions/orderState'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import type { OrderProps } from '@/screens/orderActions/OrderLoader'
import { SOURCE_NAMES } from '@/screens/orderActions/storefronts'
import { useOrderActions } from '@/screens/orderActions/useOrderActions'
import { createId } from '@/services/createId'
import { confirmAction } from '@/services/notices'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { spacing } from '@/theme'
import { StatusBadges } from './StatusBadges'
import { useLocalFulfilment } from './useLocalFulfilment'

export function OrderSummary({ order }: OrderProps): ReactElement {
  const business = useBusiness()
  const queueCommand = useQueueCommand()
  const setFulfilment = useLocalFulfilment(order)
  const { ship } = useOrderActions(order)
  const total = formatMoney(order.total, order.currency)
  const isCompletable =
    order.fulfilment === 'shipped' &&
    isPaidOnCompletion(order) &&
    isOrderWritable(order, business) &&
    listRequestedActions(order).length === 0

  async function confirmCompletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Have you received ${total}?`,
      message: 'WooCommerce will complete this order and mark it as paid.',
      confirmLabel: 'Complete as paid',
      isDestructive: false,
    })
    if (!isConfirmed) return
    await queueCommand(setOrderFulfilment, {
      orderId: order.id,
      actionId: createId(),
      fulfilment: 'shipped',
      shouldUpdateStorefront: true,
      shouldMarkPaid: true,
    })
  }

  return (
    <Card>
      <StatusBadges order={order} />
      <Stack gap="none">
        <Text variant="display">{total}</Text>
        <Text color="secondary">
          {formatDateTime(order.placedAt, business.timeZone)} · {SOURCE_NAMES[order.source]}
        </Text>
      </Stack>
      {ship && (
        <Row isWrapping style={styles.actions}>
          {order.fulfilment === 'new' && (
            <Button
              variant="secondary"
              label="Start processing"
              isFlexible
              onPress={() => setFulfilment('processing')}
            />
          )}
          <Button label={ship.label} isFlexible onPress={ship.onPress} />
        </Row>
      )}
      {isCompletable && <Button label="Complete as paid" onPress={confirmCompletion} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  actions: { alignItems: 'stretch', marginTop: spacing.sm },
})
