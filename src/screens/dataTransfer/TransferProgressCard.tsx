import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { formatCount } from '@domain/core/values/text'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import type { TransferProgress } from '@/services/dataTransfer/transfer'
import { colors, radii, spacing, tones } from '@/theme'

interface TransferProgressCardProps {
  title: string
  progress: TransferProgress
  onStop: () => void
}

export function TransferProgressCard({
  title,
  progress: { completedCount, totalCount },
  onStop,
}: TransferProgressCardProps): ReactElement {
  const percentage = totalCount === 0 ? 0 : Math.floor((100 * completedCount) / totalCount)
  const countText = `${completedCount.toLocaleString()} of ${formatCount(totalCount, 'row')}. `
  return (
    <Card>
      <Row>
        <ActivityIndicator color={tones.blue.text} />
        <Text variant="subheading" isFlexible>
          {title}
        </Text>
        <Button variant="plain" label="Stop" onPress={onStop} />
      </Row>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
      <Text variant="caption" color="secondary">
        {totalCount > 0 && countText}Keep this screen open.
      </Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: spacing.sm, backgroundColor: tones.blue.accent },
})
