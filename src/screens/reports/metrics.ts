import { formatMoney } from '@domain/core/values/money'
import { getAverageFirstReplyMs, getAverageOrder, type Figures } from '@domain/reports/figures'
import type { IconName } from '@/components/Icon'
import type { Figure } from '@/components/MetricCard'
import { createChange, type ChangeDirection } from '@/components/metricFigures'
import type { Tone } from '@/theme'
import type { TicketSelection } from './recordSelection'
import { formatReplyTime } from './reportFormat'
import type { RecordsLink } from './useOpenRecords'

export interface Metric<Selection = RecordsLink['selection']> {
  label: string
  icon: IconName
  tone: Tone
  /** Null if neither direction is an improvement. */
  improvement: ChangeDirection | null
  selection: Selection
  /** Null for the average of nothing. */
  getValue: (figures: Figures) => number | null
  formatValue: (value: number, currency: string) => string
}

const formatNumber = (value: number): string => value.toLocaleString()

export const SALES_METRICS: Metric[] = [
  {
    label: 'Revenue',
    icon: 'cash-outline',
    tone: 'green',
    improvement: 'up',
    selection: 'orderList',
    getValue: ({ revenue }) => revenue,
    formatValue: formatMoney,
  },
  {
    label: 'Orders',
    icon: 'cube-outline',
    tone: 'blue',
    improvement: 'up',
    selection: 'orderList',
    getValue: ({ orderCount }) => orderCount,
    formatValue: formatNumber,
  },
  {
    label: 'Average order',
    icon: 'trending-up',
    tone: 'purple',
    improvement: 'up',
    selection: 'orderList',
    getValue: getAverageOrder,
    formatValue: formatMoney,
  },
  {
    label: 'Refunds',
    icon: 'arrow-undo-outline',
    tone: 'red',
    improvement: 'down',
    selection: { kind: 'refunds' },
    getValue: ({ refundedAmount }) => refundedAmount,
    formatValue: formatMoney,
  },
  {
    label: 'Value recovered',
    icon: 'cart-outline',
    tone: 'amber',
    improvement: 'up',
    selection: { kind: 'recoveredCarts' },
    getValue: ({ recoveredValue }) => recoveredValue,
    formatValue: formatMoney,
  },
]

export const SUPPORT_METRICS: Metric<TicketSelection>[] = [
  {
    label: 'New tickets',
    icon: 'help-buoy-outline',
    tone: 'blue',
    improvement: null,
    selection: { kind: 'newTickets' },
    getValue: ({ newTicketCount }) => newTicketCount,
    formatValue: formatNumber,
  },
  {
    label: 'Resolved tickets',
    icon: 'checkmark-done-outline',
    tone: 'green',
    improvement: 'up',
    selection: { kind: 'resolvedTickets' },
    getValue: ({ resolvedTicketCount }) => resolvedTicketCount,
    formatValue: formatNumber,
  },
  {
    label: 'Average first reply',
    icon: 'time-outline',
    tone: 'amber',
    improvement: 'down',
    selection: { kind: 'firstReplies' },
    getValue: getAverageFirstReplyMs,
    formatValue: formatReplyTime,
  },
]

export function createMetricFigure(
  { getValue, formatValue, improvement }: Metric,
  figures: Figures,
  previousFigures: Figures,
  currency: string,
): Figure {
  const value = getValue(figures)
  const previousValue = getValue(previousFigures)
  return {
    value: value === null ? 'None' : formatValue(value, currency),
    caption: previousValue === null ? 'None before' : `Was ${formatValue(previousValue, currency)}`,
    change: createChange(value, previousValue, improvement),
  }
}
