import type { ReactElement } from 'react'
import { Share, StyleSheet } from 'react-native'
import { z } from 'zod'
import type { AiRun } from '@domain/ai/records'
import { createTextSchema, MAX_BODY_LENGTH } from '@domain/core/values/text'
import { Button } from '@/components/Button'
import { TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { Row } from '@/components/Stack'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { copyText } from '@/services/clipboard'
import { confirmAction } from '@/services/notices'
import { sizes } from '@/theme'
import { AiInputCard } from './AiInputCard'
import { PrioritySuggestionCard } from './PrioritySuggestionCard'
import { TOOL_DETAILS } from './toolDetails'

const outputFormSchema = z.object({ output: createTextSchema(MAX_BODY_LENGTH, 'Write some text') })

export function getOutputDraftKey(aiRunId: string): string {
  return `aiRun/${aiRunId}`
}

interface AiOutputEditorProps {
  run: AiRun
  isRunning: boolean
  onRunAgain: () => void
}

/** The editable output of a run, and what the user can do with it. */
export function AiOutputEditor({ run, isRunning, onRunAgain }: AiOutputEditorProps): ReactElement {
  const navigation = useAppNavigation()
  const draft = useDraftForm(getOutputDraftKey(run.id), outputFormSchema, { output: run.output })
  const { control, handleSubmit } = draft.form
  const { link, suggestedPriority } = run

  const openComposer = handleSubmit(({ output }) => {
    if (link?.kind === 'ticket') {
      navigation.popTo('TicketDetail', { id: link.id, suggestedBody: output })
    } else if (link?.kind === 'chat') {
      navigation.popTo('Conversation', { id: link.id, suggestedText: output })
    }
  })
  const copyOutput = handleSubmit(({ output }) => copyText(output))
  const shareOutput = handleSubmit(({ output }) => Share.share({ message: output }))

  async function confirmRunAgain(): Promise<void> {
    const isConfirmed =
      !draft.hasDraft() ||
      (await confirmAction({
        title: 'Replace your edits?',
        message: 'The version that you edited stays in the history of the AI Center.',
        confirmLabel: 'Replace',
        isDestructive: false,
      }))
    if (isConfirmed) onRunAgain()
  }

  return (
    <>
      <AiInputCard run={run} />
      {link && suggestedPriority && (
        <PrioritySuggestionCard ticketId={link.id} suggestedPriority={suggestedPriority} />
      )}
      <TextField
        control={control}
        name="output"
        label={TOOL_DETAILS[run.tool].outputLabel}
        hint="AI can be wrong, so check it first. Nothing is sent or changed until you say so."
        multiline
        scrollEnabled={false}
        readOnly={isRunning}
        style={!suggestedPriority && styles.longOutput}
      />
      {run.tool === 'draftReply' && (
        <Button label="Use in reply" icon="arrow-undo" onPress={openComposer} />
      )}
      <Row isWrapping>
        <Button
          variant="secondary"
          label="Copy"
          icon="copy-outline"
          isFlexible
          onPress={copyOutput}
        />
        <Button
          variant="secondary"
          label="Share"
          icon="share-outline"
          isFlexible
          onPress={shareOutput}
        />
        <Button
          variant="secondary"
          label="Run again"
          icon="refresh"
          isFlexible
          isDisabled={isRunning}
          onPress={confirmRunAgain}
        />
      </Row>
    </>
  )
}

const styles = StyleSheet.create({
  longOutput: { minHeight: 5 * sizes.control },
})
