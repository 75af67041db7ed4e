import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radii, sizes, spacing, tones } from '@/theme'
import { Text } from './Text'

const MAX_SHOWN_COUNT = 99

export function formatBadgeCount(count: number): string {
  return count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count)
}

interface CountBadgeProps {
  count: number
}

/** Renders nothing for 0. The surrounding control's label must include the count. */
export function CountBadge({ count }: CountBadgeProps): ReactElement | null {
  if (count <= 0) return null
  return (
    <View style={styles.badge}>
      <Text variant="badge" style={styles.count} maxFontSizeMultiplier={1.4}>
        {formatBadgeCount(count)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    minWidth: sizes.icon,
    minHeight: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: tones.amber.text,
  },
  count: { color: colors.background },
})
