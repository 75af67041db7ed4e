import type { ReactElement } from 'react'
import { formatMoney } from '@domain/core/values/money'
import {
  calculateLineRefund,
  getRefundableShipping,
  listRefundableLines,
} from '@domain/orderActions/refundableItems'
import type { Order } from '@domain/orders/records'
import { Card } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { Row, Stack } from '@/components/Stack'
import { SwitchRow } from '@/components/SwitchRow'
import { Text } from '@/components/Text'
import type { ItemSelection } from './refundForm'

interface RefundItemsProps {
  order: Order
  selection: ItemSelection
  onChange: (selection: ItemSelection) => void
}

export function RefundItems({ order, selection, onChange }: RefundItemsProps): ReactElement {
  const lines = listRefundableLines(order)
  const shippingAmount = getRefundableShipping(order)
  const quantities = lines.map((line, index) =>
    Math.min(selection.quantities[index] ?? 0, line.remainingQty),
  )

  function setQuantity(lineIndex: number, qty: number): void {
    onChange({
      ...selection,
      quantities: quantities.map((other, index) => (index === lineIndex ? qty : other)),
    })
  }

  return (
    <Card>
      {lines.map((line, index) => {
        const { label, remainingQty } = line
        const qty = quantities[index] ?? 0
        const remainingAmount = formatMoney(calculateLineRefund(line, remainingQty), order.currency)
        return (
          <Row key={index} gap="xs">
            <Stack gap="none" isFlexible>
              <Text variant="label">{label}</Text>
              <Text variant="caption" color="secondary">
                {remainingQty > 0 ? `${remainingQty} for ${remainingAmount}` : 'Already refunded'}
              </Text>
            </Stack>
            <IconButton
              label={`Refund fewer of ${label}`}
              icon="remove-circle-outline"
              color="blue"
              isDisabled={qty === 0}
              onPress={() => setQuantity(index, Math.max(0, qty - 1))}
            />
            <Text variant="subheading" aria-live="polite" aria-label={`${qty} × ${label}`}>
              {qty}
            </Text>
            <IconButton
              label={`Refund more of ${label}`}
              icon="add-circle-outline"
              color="blue"
              isDisabled={qty >= remainingQty}
              onPress={() => setQuantity(index, Math.min(remainingQty, qty + 1))}
            />
          </Row>
        )
      })}
      {shippingAmount > 0 && (
        <SwitchRow
          label="Shipping"
          description={formatMoney(shippingAmount, order.currency)}
          value={selection.hasShipping}
          onChange={(hasShipping) => onChange({ ...selection, hasShipping })}
        />
      )}
    </Card>
  )
}
