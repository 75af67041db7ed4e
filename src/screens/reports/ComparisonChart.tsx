import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatMoney } from '@domain/core/values/money'
import { selectChartInterval } from '@domain/reports/periods'
import { Card } from '@/components/Card'
import { formatAxisDay } from '@/components/chart/chartAxis'
import { RevenuePlot } from '@/components/chart/RevenuePlot'
import { useBarSelection } from '@/components/chart/useBarSelection'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { radii, sizes, tones } from '@/theme'
import { formatDays, formatMonth } from './reportFormat'
import type { BusinessReport } from './useReports'

/** Draws the period as bars and its comparison as a line. The legend follows the selected bar. */
export function ComparisonChart({ business: { currency }, report }: BusinessReport): ReactElement {
  const { current, comparison } = report
  const slotCount = Math.max(current.points.length, comparison.points.length)
  const selection = useBarSelection(slotCount)
  const { selectedIndex } = selection
  const interval = selectChartInterval(current.period)
  const formatAxisLabel = interval === 'month' ? formatMonth : formatAxisDay
  const title = `Revenue by ${interval}`
  const legend = [
    { ...current, key: 'bar' as const },
    { ...comparison, key: 'line' as const },
  ].map(({ key, period, totals, points }) => {
    const point = selectedIndex === undefined ? { ...period, ...totals } : points[selectedIndex]
    if (!point) return { key, days: `No matching ${interval}`, amount: '' }
    return { key, days: formatDays(point), amount: formatMoney(point.revenue, currency) }
  })

  return (
    <Card>
      <Stack gap="xs">
        <Text variant="subheading">{title}</Text>
        {legend.map(({ key, days, amount }) => (
          <Row key={key}>
            <View style={styles[key]} />
            <Text variant="caption" color="secondary" isFlexible>
              {days}
            </Text>
            <Text variant="label">{amount}</Text>
          </Row>
        ))}
      </Stack>
      <RevenuePlot
        label={title}
        valueText={legend.map(({ days, amount }) => `${days}: ${amount}`).join(', ')}
        revenues={current.points.map(({ revenue }) => revenue)}
        comparisonRevenues={comparison.points.map(({ revenue }) => revenue)}
        barLabels={current.points.map(({ firstDay }) => formatAxisLabel(firstDay))}
        currency={currency}
        selection={selection}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  bar: {
    width: sizes.dot,
    height: sizes.dot,
    borderRadius: radii.sm / 2,
    backgroundColor: tones.blue.accent,
  },
  line: { width: sizes.dot, height: sizes.accentEdge, backgroundColor: tones.neutral.text },
})
