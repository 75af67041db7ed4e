import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { radii, spacing, tones, type Tone } from '@/theme'
import { Text } from './Text'

export interface BadgeProps {
  label: string
  tone: Tone
}

export function Badge({ label, tone }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      <Text variant="badge" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
})
