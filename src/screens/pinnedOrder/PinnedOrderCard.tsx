import type { ReactElement } from 'react'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { formatMoney } from '@domain/core/values/money'
import type { Order } from '@domain/orders/records'
import { findCustomerMismatch } from '@domain/orderThreads/findCustomerMismatch'
import { ActionSheet, type SheetAction } from '@/components/ActionSheet'
import { Card } from '@/components/Card'
import { Chip } from '@/components/Chip'
import { IconButton } from '@/components/IconButton'
import { IconCaption } from '@/components/IconCaption'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { useDisclosure } from '@/components/useDisclosure'
import { openRecord } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { findActionMark } from '@/screens/orderActions/actionStatus'
import { useOrderActions } from '@/screens/orderActions/useOrderActions'
import { hasStorefrontConnection } from '@/screens/orders/hasStorefrontConnection'
import { listOrderBadges } from '@/screens/orders/orderBadges'
import { StatusBadges } from '@/screens/orders/StatusBadges'
import { copyText } from '@/services/clipboard'
import { useBusiness } from '@/store/hooks/useBusiness'
import { spacing } from '@/theme'
import { confirmCustomer } from './confirmCustomer'
import { OrderPickerSheet } from './OrderPickerSheet'
import type { PinnedOrder } from './usePinnedOrder'

interface PinnedOrderCardProps {
  pinned: PinnedOrder
  style?: StyleProp<ViewStyle>
}

/** The order of a ticket or a conversation, with its actions. */
export function PinnedOrderCard({ pinned, style }: PinnedOrderCardProps): ReactElement | null {
  const picker = useDisclosure()
  const hasStorefront = hasStorefrontConnection(useBusiness())
  const { order, thread } = pinned
  if (!order && !hasStorefront) return null
  return (
    <Stack style={style}>
      {order ? (
        <OrderCard order={order} pinned={pinned} onPickOrder={picker.onOpen} />
      ) : (
        <Row>
          <Chip icon="cube-outline" label="Pin an order" onPress={picker.onOpen} />
        </Row>
      )}
      <OrderPickerSheet {...picker} thread={thread} />
    </Stack>
  )
}

interface OrderCardProps {
  order: Order
  pinned: PinnedOrder
  onPickOrder: () => void
}

function OrderCard({ order, pinned, onPickOrder }: OrderCardProps): ReactElement {
  const { id, reference, currency, refundedAmount, trackingNumber, carrier } = order
  const navigation = useAppNavigation()
  const menu = useDisclosure()
  const { ship, refund, changeAddress, openAdmin, cancel } = useOrderActions(order)
  const mark = findActionMark(order)
  const warning =
    findCustomerMismatch(order, pinned.correspondent) && 'May not be this person’s order'
  const tracking = [carrier, trackingNumber].filter(Boolean).join(' ')
  const facts = [
    formatMoney(order.total, currency),
    refundedAmount > 0 && `${formatMoney(refundedAmount, currency)} refunded`,
    tracking,
  ].filter(Boolean)
  const statuses = listOrderBadges(order).map(({ label }) => label)

  const guardAction = (action: SheetAction | undefined): SheetAction | undefined =>
    action && {
      ...action,
      onPress: async () => (await confirmCustomer(pinned, 'Continue')) && action.onPress(),
    }
  const actions: (SheetAction | undefined)[] = [
    ...[ship, refund, changeAddress].map(guardAction),
    openAdmin,
    { label: 'Pin another order', icon: 'swap-horizontal', onPress: onPickOrder },
    guardAction(cancel),
  ]

  return (
    <Card style={styles.card}>
      <Touchable
        label={`Order ${reference}`}
        aria-valuetext={[...statuses, ...facts, mark?.text, warning].filter(Boolean).join(', ')}
        onPress={() => openRecord(navigation, { kind: 'order', id })}
        style={styles.summary}
      >
        <Row isWrapping style={styles.heading}>
          <Text variant="label">{reference}</Text>
          <StatusBadges order={order} />
        </Row>
        <Text variant="caption" color="secondary">
          {facts.join(' · ')}
        </Text>
        {mark && <IconCaption {...mark} />}
        {warning !== undefined && (
          <IconCaption icon="warning-outline" color="amber" text={warning} />
        )}
      </Touchable>
      {trackingNumber !== null && (
        <IconButton
          label="Copy tracking number"
          icon="copy-outline"
          color="secondary"
          onPress={() => copyText(trackingNumber)}
        />
      )}
      <IconButton
        label="Order actions"
        icon="ellipsis-horizontal-circle-outline"
        color="blue"
        onPress={menu.onOpen}
      />
      <ActionSheet
        {...menu}
        title={`Order ${reference}`}
        actions={actions.filter((action) => action !== undefined)}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: spacing.xs,
  },
  summary: { flex: 1, gap: spacing.xs, paddingVertical: spacing.sm, paddingLeft: spacing.lg },
  heading: { rowGap: spacing.xs },
})
