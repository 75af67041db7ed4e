import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { formatMoney } from '@domain/core/values/money'
import { formatDateTime } from '@domain/core/values/timeFormat'
import { getAmountOwed } from '@domain/orders/amounts'
import type { Order } from '@domain/orders/records'
import type { UnansweredThread } from '@domain/orderThreads/unansweredThreads'
import { Icon } from '@/components/Icon'
import { IconCaption } from '@/components/IconCaption'
import { SelectableRow } from '@/components/SelectableRow'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { openRecord } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { findActionMark } from '@/screens/orderActions/actionStatus'
import { useBusiness } from '@/store/hooks/useBusiness'
import { radii, sizes, spacing, tones } from '@/theme'
import { listOrderBadges } from './orderBadges'
import { StatusBadges } from './StatusBadges'

interface OrderRowProps {
  order: Order
  unansweredThread: UnansweredThread | undefined
  /** Undefined while the list is not in selection mode. */
  isSelected: boolean | undefined
  onToggle: (order: Order) => void
}

function describeBalance(order: Order): string | undefined {
  const { paymentStatus, refundedAmount, currency } = order
  const owedAmount = getAmountOwed(order)
  if (owedAmount > 0) return `${formatMoney(owedAmount, currency)} owed`
  const isPartlyRefunded = paymentStatus !== 'refunded' && refundedAmount > 0
  return isPartlyRefunded ? `${formatMoney(refundedAmount, currency)} refunded` : undefined
}

export function OrderRow({
  order,
  unansweredThread,
  isSelected,
  onToggle,
}: OrderRowProps): ReactElement {
  const navigation = useAppNavigation()
  const { timeZone } = useBusiness()
  const customerName = order.customerName || 'Guest'
  const total = formatMoney(order.total, order.currency)
  const statuses = listOrderBadges(order).map(({ label }) => label)
  const balance = describeBalance(order)
  const mark = findActionMark(order)
  return (
    <Stack gap="none">
      <SelectableRow
        label={`Order ${order.reference}`}
        valueText={[customerName, total, ...statuses, balance, mark?.text]
          .filter(Boolean)
          .join(', ')}
        edge={mark?.color}
        isSelected={isSelected}
        onOpen={() => openRecord(navigation, { kind: 'order', id: order.id })}
        onToggle={() => onToggle(order)}
      >
        <Stack gap="sm" style={styles.content}>
          <Row isWrapping style={styles.spread}>
            <Text variant="subheading" numberOfLines={1}>
              {order.reference}
            </Text>
            <StatusBadges order={order} />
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
              <Text variant="caption" color="secondary">
                {balance}
              </Text>
            </Row>
          </Stack>
          {mark && <IconCaption {...mark} />}
        </Stack>
      </SelectableRow>
      {unansweredThread && (
        <Touchable
          label={`Unanswered message for order ${order.reference}`}
          onPress={() => openRecord(navigation, unansweredThread)}
          style={styles.threadLink}
        >
          <Row style={styles.spread}>
            <IconCaption icon="chatbubble-ellipses" color="amber" text="Unanswered message" />
            <Icon name="chevron-forward" size={sizes.smallIcon} color="amber" />
          </Row>
        </Touchable>
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  content: { padding: spacing.xs, paddingVertical: spacing.sm },
  spread: { justifyContent: 'space-between' },
  threadLink: {
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.md,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
    backgroundColor: tones.amber.tint,
  },
})
