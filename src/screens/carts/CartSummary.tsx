import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { markCartRecovered, reopenCart } from '@domain/carts/commands'
import type { Cart } from '@domain/carts/records'
import { findRecoveryRefusal } from '@domain/carts/recoveryMail'
import { getCartStatus, getLastActivity } from '@domain/carts/status'
import { formatMoney } from '@domain/core/values/money'
import { formatDateTime } from '@domain/core/values/timeFormat'
import { Badge } from '@/components/Badge'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { openRecord } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useNow } from '@/store/hooks/useNow'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { spacing } from '@/theme'
import { CART_BADGES } from './cartBadges'
import { ConsentBanner } from './ConsentBanner'

interface CartSummaryProps {
  cart: Cart
}

export function CartSummary({ cart }: CartSummaryProps): ReactElement {
  const { currency, timeZone } = useBusiness()
  const status = getCartStatus(cart, useNow())
  return (
    <Card>
      <Row>
        <Badge {...CART_BADGES[status]} />
      </Row>
      <Stack gap="none">
        <Text variant="display">{formatMoney(cart.value, cart.currency)}</Text>
        <Text color="secondary">Last active {formatDateTime(getLastActivity(cart), timeZone)}</Text>
        {status === 'recovered' && cart.orderId !== null && cart.countedValue > 0 && (
          <Text color="secondary">Ordered for {formatMoney(cart.countedValue, currency)}</Text>
        )}
      </Stack>
      {status !== 'closed' && (
        <Stack gap="sm" style={styles.actions}>
          <CartActions cart={cart} />
        </Stack>
      )}
    </Card>
  )
}

function CartActions({ cart }: CartSummaryProps): ReactElement {
  const navigation = useAppNavigation()
  const queueCommand = useQueueCommand()
  const refusalMessage = findRecoveryRefusal(cart, useNow())
  const { id: cartId, orderId } = cart

  if (orderId !== null) {
    const openOrder = (): void => openRecord(navigation, { kind: 'order', id: orderId })
    return <Button variant="secondary" icon="cube-outline" label="View order" onPress={openOrder} />
  }
  if (cart.status === 'recovered') {
    const undoRecovery = (): Promise<boolean> => queueCommand(reopenCart, { cartId })
    return <Button variant="secondary" label="Mark not recovered" onPress={undoRecovery} />
  }
  return (
    <>
      <ConsentBanner cart={cart} />
      {refusalMessage ? (
        <Banner tone="neutral" icon="information-circle" message={refusalMessage} />
      ) : (
        <Button
          icon="mail-outline"
          label={cart.status === 'contacted' ? 'Send another email' : 'Send recovery email'}
          isDisabled={cart.recoveryMail?.deliveryStatus === 'sending'}
          onPress={() => navigation.navigate('CartRecovery', { cartId })}
        />
      )}
      <Button
        variant="secondary"
        label="Mark recovered"
        onPress={() => queueCommand(markCartRecovered, { cartId })}
      />
    </>
  )
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.sm },
})
