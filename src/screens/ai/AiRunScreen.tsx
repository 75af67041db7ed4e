import type { ReactElement } from 'react'
import { deleteAiRun } from '@domain/ai/commands'
import { aiRunCollection, type AiRun } from '@domain/ai/records'
import { Button } from '@/components/Button'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import type { ScreenProps } from '@/navigation/routes'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { confirmAction } from '@/services/notices'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { useRecord } from '@/store/hooks/useRecord'
import { useSession } from '@/store/hooks/useSession'
import { getOutputDraftKey } from './AiOutputEditor'
import { AiToolContent } from './AiToolContent'
import { TOOL_DETAILS } from './toolDetails'
import { useAiTool } from './useAiTool'

/** Shows a run from the history. */
export function AiRunScreen({ route }: ScreenProps<'AiRun'>): ReactElement {
  const { record: run, status } = useRecord(aiRunCollection, route.params.id)
  if (!run) return <RecordUnavailableScreen title="AI result" status={status} />
  return <StoredRun initialRun={run} />
}

function StoredRun({ initialRun }: { initialRun: AiRun }): ReactElement {
  const navigation = useAppNavigation()
  const { drafts } = useSession()
  const queueCommand = useQueueCommand()
  const controls = useAiTool(initialRun, initialRun)
  const { id, businessId, tool } = controls.run ?? initialRun

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this result?',
      message: 'It will be removed from your history, with your edits.',
      confirmLabel: 'Delete',
    })
    if (!isConfirmed || !(await queueCommand(deleteAiRun, { aiRunId: id }))) return
    navigation.goBack()
    await drafts.remove(businessId, getOutputDraftKey(id))
  }

  return (
    <Screen title={TOOL_DETAILS[tool].label}>
      <ScrollContent>
        <AiToolContent tool={tool} controls={controls} />
        <Button variant="destructive" label="Delete from history" onPress={confirmDelete} />
      </ScrollContent>
    </Screen>
  )
}
