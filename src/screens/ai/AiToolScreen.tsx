import type { ReactElement } from 'react'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import type { ScreenProps } from '@/navigation/routes'
import { AiToolContent } from './AiToolContent'
import { TOOL_DETAILS } from './toolDetails'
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
          <AiToolContent request={route.params} />
        )}
      </ScrollContent>
    </Screen>
  )
}
