import type { ReactElement } from 'react'
import Svg, { Line, Rect } from 'react-native-svg'
import { colors, opacities, radii, tones } from '@/theme'

export const PLOT_HEIGHT = 112

const BAR_WIDTH_RATIO = 0.7
/** A day without revenue keeps a stub, so that every day can be seen and selected. */
const MIN_BAR_HEIGHT = 2
const LINE_WIDTH = 2
const GRID_LINE_OFFSETS = [0.5, PLOT_HEIGHT / 2]

interface RevenueBarsProps {
  revenues: number[]
  /** Drawn as a line over the bars. */
  comparisonRevenues: number[]
  axisMaximum: number
  selectedIndex: number | undefined
}

export function RevenueBars({
  revenues,
  comparisonRevenues,
  axisMaximum,
  selectedIndex,
}: RevenueBarsProps): ReactElement {
  const slotPercent = 100 / Math.max(revenues.length, comparisonRevenues.length)
  const getHeight = (revenue: number): number =>
    Math.max(MIN_BAR_HEIGHT, (revenue / axisMaximum) * PLOT_HEIGHT)
  return (
    <Svg width="100%" height={PLOT_HEIGHT}>
      {GRID_LINE_OFFSETS.map((y) => (
        <Line key={y} x1="0" x2="100%" y1={y} y2={y} stroke={colors.border} />
      ))}
      {revenues.map((revenue, index) => {
        const isDimmed = selectedIndex !== undefined && index !== selectedIndex
        return (
          <Rect
            key={index}
            x={`${(index + (1 - BAR_WIDTH_RATIO) / 2) * slotPercent}%`}
            y={PLOT_HEIGHT - getHeight(revenue)}
            width={`${BAR_WIDTH_RATIO * slotPercent}%`}
            height={getHeight(revenue)}
            rx={radii.sm / 2}
            fill={revenue > 0 ? tones.blue.accent : colors.inputBorder}
            opacity={isDimmed ? opacities.disabled : 1}
          />
        )
      })}
      {comparisonRevenues.map((revenue, index) => (
        // A polyline takes no percentages, so each segment is a line.
        <Line
          key={index}
          x1={`${Math.max(0, index - 0.5) * slotPercent}%`}
          y1={PLOT_HEIGHT - getHeight(comparisonRevenues[index - 1] ?? revenue)}
          x2={`${(index + 0.5) * slotPercent}%`}
          y2={PLOT_HEIGHT - getHeight(revenue)}
          stroke={tones.neutral.text}
          strokeWidth={LINE_WIDTH}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  )
}
