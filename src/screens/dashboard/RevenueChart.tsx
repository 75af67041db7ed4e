import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatMoney } from '@domain/core/values/money'
import { formatCount } from '@domain/core/values/text'
import { formatDay } from '@domain/core/values/timeFormat'
import { sumSales, type DailySales } from '@domain/dashboard/sales'
import { Card } from '@/components/Card'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { spacing, typography } from '@/theme'
import { formatAxisAmount, formatAxisDay, getAxisMaximum } from './chartAxis'
import { PLOT_HEIGHT, RevenueBars } from './RevenueBars'
import { useBarSelection } from './useBarSelection'

const MAX_AXIS_FONT_SCALE = 1.3

interface RevenueChartProps {
  days: DailySales[]
  currency: string
}

/** Shows the total of `days`, or the figures of the selected day. */
export function RevenueChart({ days, currency }: RevenueChartProps): ReactElement {
  const { selectedIndex, plotProps } = useBarSelection(days.length)
  const selectedDay = selectedIndex === undefined ? undefined : days[selectedIndex]
  const { revenue, orderCount } = selectedDay ?? sumSales(days)
  const period = selectedDay ? formatDay(selectedDay.day) : `Last ${days.length} days`
  const revenueText = formatMoney(revenue, currency)
  const ordersText = formatCount(orderCount, 'order')
  const axisMaximum = getAxisMaximum(Math.max(...days.map((day) => day.revenue)), currency)
  const labelledDays = [0, days.length / 2, -1].flatMap((index) => days.at(index)?.day ?? [])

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
      <Row style={styles.chart}>
        <View aria-hidden style={styles.amountAxis}>
          {[axisMaximum, axisMaximum / 2, 0].map((amount) => (
            <AxisLabel key={amount} text={formatAxisAmount(amount, currency)} />
          ))}
        </View>
        <Stack gap="xs" isFlexible>
          <View
            accessible
            role="slider"
            aria-label="Daily revenue"
            aria-valuetext={[period, revenueText, ordersText].join(', ')}
            {...plotProps}
            style={styles.plot}
          >
            <RevenueBars days={days} axisMaximum={axisMaximum} selectedIndex={selectedIndex} />
          </View>
          <Row aria-hidden style={styles.dayAxis}>
            {labelledDays.map((day) => (
              <AxisLabel key={day} text={formatAxisDay(day)} />
            ))}
          </Row>
        </Stack>
      </Row>
    </Card>
  )
}

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="secondary" maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}>
      {text}
    </Text>
  )
}

const styles = StyleSheet.create({
  figures: { alignItems: 'baseline', rowGap: 0 },
  chart: { alignItems: 'flex-start', marginTop: spacing.sm },
  // One line taller than the plot, so that each label is centred on its grid line.
  amountAxis: {
    height: PLOT_HEIGHT + typography.caption.lineHeight,
    marginTop: -typography.caption.lineHeight / 2,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  // Makes a touch's `locationX` relative to the plot, and not to the bar under it.
  plot: { pointerEvents: 'box-only' },
  dayAxis: { justifyContent: 'space-between' },
})
