import type { ReactElement } from 'react'
import type { Cart } from '@domain/carts/records'
import { getCartStatus, getLastActivity } from '@domain/carts/status'
import { formatMoney } from '@domain/core/values/money'
import { createPreview } from '@domain/core/values/text'
import { formatDuration } from '@domain/core/values/timeFormat'
import { Badge } from '@/components/Badge'
import { TouchableCard } from '@/components/Card'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { openRecord } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useNow } from '@/store/hooks/useNow'
import { CART_BADGES } from './cartBadges'

interface CartRowProps {
  cart: Cart
}

export function CartRow({ cart }: CartRowProps): ReactElement {
  const navigation = useAppNavigation()
  const now = useNow()
  const customerName = cart.customerName || 'Guest'
  const value = formatMoney(cart.value, cart.currency)
  const age = `Left ${formatDuration(now - getLastActivity(cart))} ago`
  const badge = CART_BADGES[getCartStatus(cart, now)]
  const failure = cart.recoveryMail?.deliveryStatus === 'failed' && 'Email not delivered'
  return (
    <TouchableCard
      label={`Cart of ${customerName}`}
      aria-valuetext={[value, age, badge.label, failure].filter(Boolean).join(', ')}
      onPress={() => openRecord(navigation, { kind: 'cart', id: cart.id })}
    >
      <Row>
        <Text variant="subheading" isFlexible numberOfLines={1}>
          {customerName}
        </Text>
        <Badge {...badge} />
      </Row>
      <Stack gap="none">
        <Row gap="md">
          <Text isFlexible numberOfLines={1}>
            {createPreview(cart.lines.map(({ name }) => name).join(', '))}
          </Text>
          <Text variant="subheading">{value}</Text>
        </Row>
        <Row isWrapping>
          <Text variant="caption" color="secondary">
            {age}
          </Text>
          {failure && (
            <Text variant="caption" color="red">
              {failure}
            </Text>
          )}
        </Row>
      </Stack>
    </TouchableCard>
  )
}
