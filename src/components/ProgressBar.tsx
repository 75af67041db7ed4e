import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radii, spacing, tones } from '@/theme'

interface ProgressBarProps {
  label: string
  completedCount: number
  totalCount: number
}

export function ProgressBar({ label, completedCount, totalCount }: ProgressBarProps): ReactElement {
  const percentage = totalCount === 0 ? 0 : Math.floor((100 * completedCount) / totalCount)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: spacing.sm, backgroundColor: tones.blue.accent },
})
