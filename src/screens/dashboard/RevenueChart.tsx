import { useState, type ReactElement } from 'react'
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native'
import {
  formatAxisAmount,
  formatAxisDay,
  getAxisMaximum,
} from '../../../domain/dashboard/chartAxis'
import { sumSales, type DailySales } from '../../../domain/dashboard/sales'
import { formatMoney } from '../../../domain/values/money'
import { formatCount } from '../../../domain/values/text'
import { formatDay } from '../../../domain/values/timeFormat'
import { Card } from '../../components/Card'
import { Row, Stack } from '../../components/Stack'
import { Text } from '../../components/Text'
import { spacing, typography } from '../../theme'
import { PLOT_HEIGHT, RevenueBars } from './RevenueBars'

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]
const MAX_AXIS_FONT_SCALE = 1.3

interface RevenueChartProps {
  days: DailySales[]
  currency: string
}

/** Shows the total of `days`, or the day that was last touched. Touching it again clears it. */
export function RevenueChart({ days, currency }: RevenueChartProps): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState<number>()
  const [plotWidth, setPlotWidth] = useState(1)
  const selectedDay = selectedIndex === undefined ? undefined : days[selectedIndex]
  const { revenue, orderCount } = selectedDay ?? sumSales(days)
  const period = selectedDay ? formatDay(selectedDay.day) : `Last ${days.length} days`
  const figures = [formatMoney(revenue, currency), formatCount(orderCount, 'order')]
  const axisMaximum = getAxisMaximum(Math.max(...days.map((day) => day.revenue)), currency)
  const labelledDays = [0, days.length / 2, -1].flatMap((index) => days.at(index)?.day ?? [])

  const clampIndex = (index: number): number => Math.max(0, Math.min(days.length - 1, index))
  const getTouchedIndex = ({ nativeEvent }: GestureResponderEvent): number =>
    clampIndex(Math.floor((nativeEvent.locationX / plotWidth) * days.length))

  function toggleTouchedDay(event: GestureResponderEvent): void {
    const index = getTouchedIndex(event)
    setSelectedIndex(index === selectedIndex ? undefined : index)
  }

  function adjustSelection({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1
    setSelectedIndex(clampIndex((selectedIndex ?? days.length) + step))
  }

  return (
    <Card>
      <Stack gap="none">
        <Text variant="caption" color="secondary">
          Revenue · {period}
        </Text>
        <Row isWrapping style={styles.figures}>
          <Text variant="largeTitle">{figures[0]}</Text>
          <Text color="secondary">{figures[1]}</Text>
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
            aria-valuetext={[period, ...figures].join(', ')}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={adjustSelection}
            onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={toggleTouchedDay}
            onResponderMove={(event) => setSelectedIndex(getTouchedIndex(event))}
            onResponderTerminate={() => setSelectedIndex(undefined)}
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
