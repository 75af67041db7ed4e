import type { ReactElement, ReactNode } from 'react'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Divider } from '@/components/Divider'
import { IconTile } from '@/components/IconTile'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'

interface ImportFileCardProps {
  fileName: string
  summary: string
  onChangeFile: (() => void) | undefined
  children: ReactNode
}

export function ImportFileCard({
  fileName,
  summary,
  onChangeFile,
  children,
}: ImportFileCardProps): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="document-text" tone="blue" />
        <Stack gap="none" isFlexible>
          <Text variant="label" numberOfLines={2}>
            {fileName}
          </Text>
          <Text variant="caption" color="secondary">
            {summary}
          </Text>
        </Stack>
        {onChangeFile && (
          <Button
            variant="plain"
            label="Change"
            accessibilityLabel="Choose another file"
            onPress={onChangeFile}
          />
        )}
      </Row>
      <Divider />
      {children}
    </Card>
  )
}
