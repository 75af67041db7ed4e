import type { ReactElement } from 'react'
import type { AiRun } from '@domain/ai/records'
import { createPreview } from '@domain/core/values/text'
import { formatDateTime } from '@domain/core/values/timeFormat'
import { Badge } from '@/components/Badge'
import { TouchableCard } from '@/components/Card'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { TOOL_DETAILS } from './toolDetails'

interface AiRunRowProps {
  run: AiRun
}

export function AiRunRow({ run }: AiRunRowProps): ReactElement {
  const navigation = useAppNavigation()
  const { label, tone } = TOOL_DETAILS[run.tool]
  const preview = createPreview(run.output)
  return (
    <TouchableCard
      label={`${label}: ${run.inputTitle}`}
      aria-valuetext={preview}
      onPress={() => navigation.navigate('AiRun', { id: run.id })}
    >
      <Row isWrapping>
        <Badge label={label} tone={tone} />
        <Text variant="caption" color="secondary">
          {formatDateTime(run.at)}
        </Text>
      </Row>
      <Stack gap="none">
        <Text variant="subheading" numberOfLines={1}>
          {run.inputTitle}
        </Text>
        <Text color="secondary" numberOfLines={2}>
          {preview}
        </Text>
      </Stack>
    </TouchableCard>
  )
}
