import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { formatMoney } from '@domain/core/values/money'
import { formatCount } from '@domain/core/values/text'
import { formatDay } from '@domain/core/values/timeFormat'
import { sumSales, type DailySales } from '@domain/dashboard/sales'
import { Card } from '@/components/Card'
import { formatAxisDay } from '@/components/chart/chartAxis'
import { RevenuePlot } from '@/components/chart/RevenuePlot'
import { useBarSelection } from '@/components/chart/useBarSelection'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'

interface RevenueChartProps {
  days: DailySales[]
  currency: string
}

/** Shows the total of `days`, or the figures of the selected day. */
export function RevenueChart({ days, currency }: RevenueChartProps): ReactElement {
  const selection = useBarSelection(days.length)
  const { selectedIndex } = selection
  const selectedDay = selectedIndex === undefined ? undefined : days[selectedIndex]
  const { revenue, orderCount } = selectedDay ?? sumSales(days)
  const period = selectedDay ? formatDay(selectedDay.day) : `Last ${days.length} days`
  const revenueText = formatMoney(revenue, currency)
  const ordersText = formatCount(orderCount, 'order')

  return (
    <Card>
      <Stack gap="none">
        <Text variant="caption" color="secondary">
          Revenue · {period}
        </Text>
        <Row isWrapping style={styles.figures}>
          <Text variant="largeTitle">{revenueText}</Text>
          <Text color="secondary">{ordersText}</Text>
        </Row>
      </Stack>
      <RevenuePlot
        label="Daily revenue"
        valueText={[period, revenueText, ordersText].join(', ')}
        revenues={days.map((day) => day.revenue)}
        barLabels={days.map(({ day }) => formatAxisDay(day))}
        currency={currency}
        selection={selection}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  figures: { alignItems: 'baseline', rowGap: 0 },
})
