import type { ReactElement } from 'react'
import { z } from 'zod'
import { blockSender } from '@domain/blockedSenders/commands'
import { emailSchema } from '@domain/core/values/email'
import { EditorScreen } from '@/components/EditorScreen'
import { INPUT_PRESETS, TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import type { ScreenProps } from '@/navigation/routes'
import { createId } from '@/services/createId'

const formSchema = z.object({ email: emailSchema })

export function BlockedSenderEditorScreen({
  navigation,
}: ScreenProps<'BlockedSenderEditor'>): ReactElement {
  const draft = useDraftForm('blockedSender/new', formSchema, { email: '' })

  const saveSender = draft.form.handleSubmit(async ({ email }) => {
    await draft.submitCommand(blockSender, { blockedSenderId: createId(), email })
    navigation.goBack()
  })

  return (
    <EditorScreen title="Block a sender" submitLabel="Block" draft={draft} onSubmit={saveSender}>
      <TextField
        {...INPUT_PRESETS.email}
        control={draft.form.control}
        name="email"
        label="Email"
        hint="New mail from this address goes to Trash, with no ticket or notification."
        autoFocus
      />
    </EditorScreen>
  )
}
