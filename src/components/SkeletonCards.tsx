import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radii, spacing } from '@/theme'
import { Card } from './Card'
import { Stack } from './Stack'

interface SkeletonCardsProps {
  cardCount?: number
}

export function SkeletonCards({ cardCount = 4 }: SkeletonCardsProps): ReactElement {
  return (
    <Stack accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <View style={[styles.line, styles.shortLine]} />
          <View style={styles.line} />
        </Card>
      ))}
    </Stack>
  )
}

const styles = StyleSheet.create({
  line: {
    width: '85%',
    height: spacing.lg,
    borderRadius: radii.sm,
    backgroundColor: colors.border,
  },
  shortLine: { width: '40%' },
})
