import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing, typography } from '@/theme'
import { Row, Stack } from '../Stack'
import { Text } from '../Text'
import { formatAxisAmount, getAxisMaximum } from './chartAxis'
import { PLOT_HEIGHT, RevenueBars } from './RevenueBars'
import type { BarSelection } from './useBarSelection'

const MAX_AXIS_FONT_SCALE = 1.3

interface RevenuePlotProps {
  label: string
  valueText: string
  revenues: number[]
  comparisonRevenues?: number[]
  /** One for each bar. The axis shows the first, the middle and the last. */
  barLabels: string[]
  currency: string
  selection: BarSelection
}

/** A bar chart with labelled axes, in which a touch selects a bar. */
export function RevenuePlot({
  label,
  valueText,
  revenues,
  comparisonRevenues = [],
  barLabels,
  currency,
  selection: { selectedIndex, plotProps },
}: RevenuePlotProps): ReactElement {
  const axisMaximum = getAxisMaximum(Math.max(...revenues, ...comparisonRevenues), currency)
  const axisLabels = new Set(
    [0, barLabels.length / 2, -1].flatMap((index) => barLabels.at(index) ?? []),
  )
  return (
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
          aria-label={label}
          aria-valuetext={valueText}
          {...plotProps}
          style={styles.plot}
        >
          <RevenueBars
            revenues={revenues}
            comparisonRevenues={comparisonRevenues}
            axisMaximum={axisMaximum}
            selectedIndex={selectedIndex}
          />
        </View>
        <Row aria-hidden style={styles.dayAxis}>
          {[...axisLabels].map((text) => (
            <AxisLabel key={text} text={text} />
          ))}
        </Row>
      </Stack>
    </Row>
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
