import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'
import type { AiTool } from '@domain/ai/records'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { tones } from '@/theme'
import { AiOutputEditor } from './AiOutputEditor'
import { TOOL_DETAILS } from './toolDetails'
import type { AiToolControls } from './useAiTool'

interface AiToolContentProps {
  tool: AiTool
  controls: AiToolControls
}

/** The progress, the error and the output of a tool. */
export function AiToolContent({ tool, controls }: AiToolContentProps): ReactElement {
  const { run, isRunning, errorMessage, runAgain } = controls
  if (!run && errorMessage !== undefined) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="That did not work"
        explanation={errorMessage}
        action={{ label: 'Try again', onPress: runAgain }}
      />
    )
  }
  return (
    <>
      {isRunning && <ProgressCard label={TOOL_DETAILS[tool].progressLabel} />}
      {errorMessage !== undefined && <Banner tone="red" message={errorMessage} />}
      {run && <AiOutputEditor key={run.id} run={run} isRunning={isRunning} onRunAgain={runAgain} />}
    </>
  )
}

function ProgressCard({ label }: { label: string }): ReactElement {
  return (
    <Card>
      <Row accessible role="progressbar" aria-label={label} gap="md">
        <ActivityIndicator color={tones.blue.accent} />
        <Stack gap="none" isFlexible>
          <Text variant="label">{label}…</Text>
          <Text variant="caption" color="secondary">
            You can leave: the result is kept in the AI Center.
          </Text>
        </Stack>
      </Row>
    </Card>
  )
}
