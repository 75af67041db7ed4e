import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'
import { formatCount } from '@domain/core/values/text'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ProgressBar } from '@/components/ProgressBar'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import type { TransferProgress } from '@/services/dataTransfer/transfer'
import { tones } from '@/theme'

interface TransferProgressCardProps {
  title: string
  /** What `progress` counts. */
  noun?: string
  progress: TransferProgress
  onStop: () => void
}

export function TransferProgressCard({
  title,
  noun = 'row',
  progress: { completedCount, totalCount },
  onStop,
}: TransferProgressCardProps): ReactElement {
  const countText = `${completedCount.toLocaleString()} of ${formatCount(totalCount, noun)}. `
  return (
    <Card>
      <Row>
        <ActivityIndicator color={tones.blue.text} />
        <Text variant="subheading" isFlexible>
          {title}
        </Text>
        <Button variant="plain" label="Stop" onPress={onStop} />
      </Row>
      <ProgressBar label={title} completedCount={completedCount} totalCount={totalCount} />
      <Text variant="caption" color="secondary">
        {totalCount > 0 && countText}Keep this screen open.
      </Text>
    </Card>
  )
}
