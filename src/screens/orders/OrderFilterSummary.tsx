import type { ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { PAYMENT_BADGES } from './orderBadges'
import { formatPeriod, type OrderFilter } from './orderFilter'
import { PeriodTotals } from './PeriodTotals'

interface OrderFilterSummaryProps {
  filter: OrderFilter
  onClear: () => void
}

/** Names the filters that are set in the sheet, which the row of chips does not show. */
export function OrderFilterSummary({ filter, onClear }: OrderFilterSummaryProps): ReactElement {
  const { period, paymentStatus, fulfilment } = filter
  const labels = [
    period && formatPeriod(period),
    paymentStatus && PAYMENT_BADGES[paymentStatus].label,
  ]
  return (
    <Row>
      <Stack gap="none" isFlexible>
        <Text variant="subheading">{labels.filter(Boolean).join(' · ')}</Text>
        {period && !paymentStatus && !fulfilment && <PeriodTotals period={period} />}
      </Stack>
      <Button variant="plain" label="Clear" accessibilityLabel="Clear filters" onPress={onClear} />
    </Row>
  )
}
