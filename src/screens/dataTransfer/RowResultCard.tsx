import { memo, type ReactElement } from 'react'
import type { RowResult } from '@domain/dataTransfer/importRows'
import { Card } from '@/components/Card'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'

interface RowResultCardProps {
  result: RowResult
}

export const RowResultCard = memo(function RowResultCard({
  result: { lineNumber, name, email, outcome, reason, warnings },
}: RowResultCardProps): ReactElement {
  const title = name || email || 'No name'
  return (
    <Card>
      <Row>
        <Stack gap="none" isFlexible>
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
          {email !== '' && email !== title && (
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {email}
            </Text>
          )}
        </Stack>
        <Text variant="caption" color="secondary">
          Line {lineNumber}
        </Text>
      </Row>
      {reason !== '' && (
        <Text variant="caption" color={outcome === 'skipped' ? 'red' : 'blue'}>
          {reason}
        </Text>
      )}
      {warnings.map((warning) => (
        <Text key={warning} variant="caption" color="amber">
          {warning}
        </Text>
      ))}
    </Card>
  )
})
