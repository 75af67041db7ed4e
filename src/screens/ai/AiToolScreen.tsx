import type { ReactElement } from 'react'
import type { AiRequest } from '@domain/ai/tools'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import type { ScreenProps } from '@/navigation/routes'
import { AiToolContent } from './AiToolContent'
import { TOOL_DETAILS } from './toolDetails'
import { useAiTool } from './useAiTool'
import { useMissingConnection } from './useMissingConnection'

/** Starts a new run of a tool. */
export function AiToolScreen({ route }: ScreenProps<'AiTool'>): ReactElement {
  const missingConnection = useMissingConnection()
  return (
    <Screen title={TOOL_DETAILS[route.params.tool].label}>
      <ScrollContent>
        {missingConnection ? (
          <EmptyState {...missingConnection} />
        ) : (
          <NewRun request={route.params} />
        )}
      </ScrollContent>
    </Screen>
  )
}

function NewRun({ request }: { request: AiRequest }): ReactElement {
  return <AiToolContent tool={request.tool} controls={useAiTool(request)} />
}
