import type { ReactElement } from 'react'
import { formatMoney } from '@domain/core/values/money'
import { formatCount } from '@domain/core/values/text'
import { periodRevenueQuery } from '@domain/orders/queries'
import { Text } from '@/components/Text'
import { useAggregate } from '@/store/hooks/useAggregate'
import { useBusiness, useToday } from '@/store/hooks/useBusiness'
import { getPeriodConditions, type DayRange, type OrderPeriod } from './orderFilter'

interface PeriodTotalsProps {
  period: OrderPeriod | DayRange
}

/** The count and revenue of all of the period's orders, of which the list may hold one page. */
export function PeriodTotals({ period }: PeriodTotalsProps): ReactElement | null {
  const { id: businessId, currency } = useBusiness()
  const conditions = getPeriodConditions(period, useToday())
  const query = periodRevenueQuery({ businessId, ...conditions })
  const { aggregate } = useAggregate(query)
  if (!aggregate) return null
  return (
    <Text variant="caption" color="secondary">
      {formatCount(aggregate.count, 'order')} · {formatMoney(aggregate.sum, currency)} revenue
    </Text>
  )
}
