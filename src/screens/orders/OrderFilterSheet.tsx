import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { paymentStatusSchema } from '../../../domain/orders/records'
import { Button } from '../../components/Button'
import { Chip, ChipGroup } from '../../components/Chip'
import { listOptions } from '../../components/options'
import { Section } from '../../components/Section'
import { Sheet, type SheetProps } from '../../components/Sheet'
import { spacing } from '../../theme'
import { PAYMENT_BADGES } from './orderBadges'
import { ORDER_PERIODS, PERIOD_LABELS, type OrderFilter } from './orderFilter'

const FILTER_GROUPS = [
  {
    field: 'paymentStatus',
    title: 'Payment',
    options: [
      { value: undefined, label: 'Any payment' },
      ...listOptions(paymentStatusSchema.options, PAYMENT_BADGES),
    ],
  },
  {
    field: 'period',
    title: 'Placed',
    options: [
      { value: undefined, label: 'Any time' },
      ...listOptions(ORDER_PERIODS, PERIOD_LABELS),
    ],
  },
] as const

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
        {FILTER_GROUPS.map(({ field, title, options }) => (
          <Section key={field} title={title}>
            <ChipGroup>
              {options.map(({ value, label }) => (
                <Chip
                  key={label}
                  role="radio"
                  label={label}
                  isSelected={filter[field] === value}
                  onPress={() => onChange({ ...filter, [field]: value })}
                />
              ))}
            </ChipGroup>
          </Section>
        ))}
        <Button label="Show orders" onPress={sheetProps.onClose} />
      </ScrollView>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
})
