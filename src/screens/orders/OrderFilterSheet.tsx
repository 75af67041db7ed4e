import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { paymentStatusSchema } from '@domain/orders/records'
import { Button } from '@/components/Button'
import { ChoiceChips } from '@/components/ChoiceChips'
import { listOptions } from '@/components/options'
import { Sheet, type SheetProps } from '@/components/Sheet'
import { spacing } from '@/theme'
import { PAYMENT_BADGES } from './orderBadges'
import type { OrderFilter } from './orderFilter'
import { PeriodPicker } from './PeriodPicker'

const PAYMENT_OPTIONS = [
  { value: undefined, label: 'Any payment' },
  ...listOptions(paymentStatusSchema.options, PAYMENT_BADGES),
]

interface OrderFilterSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  filter: OrderFilter
  onChange: (filter: OrderFilter) => void
}

export function OrderFilterSheet({
  filter,
  onChange,
  ...sheetProps
}: OrderFilterSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} title="Filter orders">
      <ScrollView contentContainerStyle={styles.content}>
        <ChoiceChips
          label="Payment"
          options={PAYMENT_OPTIONS}
          value={filter.paymentStatus}
          onChange={(paymentStatus) => onChange({ ...filter, paymentStatus })}
        />
        <PeriodPicker
          period={filter.period}
          onChange={(period) => onChange({ ...filter, period })}
        />
        <Button label="Show orders" onPress={sheetProps.onClose} />
      </ScrollView>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
})
