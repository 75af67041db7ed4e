import type { ReactElement } from 'react'
import Svg, { Line, Rect } from 'react-native-svg'
import type { DailySales } from '@domain/dashboard/sales'
import { colors, opacities, radii, tones } from '@/theme'

export const PLOT_HEIGHT = 112

const BAR_WIDTH_RATIO = 0.7
/** A day without revenue keeps a stub, so that every day can be seen and selected. */
const MIN_BAR_HEIGHT = 2
const GRID_LINE_OFFSETS = [0.5, PLOT_HEIGHT / 2]

interface RevenueBarsProps {
  days: DailySales[]
  axisMaximum: number
  selectedIndex: number | undefined
}

export function RevenueBars({ days, axisMaximum, selectedIndex }: RevenueBarsProps): ReactElement {
  const slotPercent = 100 / days.length
  return (
    <Svg width="100%" height={PLOT_HEIGHT}>
      {GRID_LINE_OFFSETS.map((y) => (
        <Line key={y} x1="0" x2="100%" y1={y} y2={y} stroke={colors.border} />
      ))}
      {days.map(({ day, revenue }, index) => {
        const height = Math.max(MIN_BAR_HEIGHT, (revenue / axisMaximum) * PLOT_HEIGHT)
        const isDimmed = selectedIndex !== undefined && index !== selectedIndex
        return (
          <Rect
            key={day}
            x={`${(index + (1 - BAR_WIDTH_RATIO) / 2) * slotPercent}%`}
            y={PLOT_HEIGHT - height}
            width={`${BAR_WIDTH_RATIO * slotPercent}%`}
            height={height}
            rx={radii.sm / 2}
            fill={revenue > 0 ? tones.blue.accent : colors.inputBorder}
            opacity={isDimmed ? opacities.disabled : 1}
          />
        )
      })}
    </Svg>
  )
}
