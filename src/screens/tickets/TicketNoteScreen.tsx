import { useState, type ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { z } from 'zod'
import { localAttachmentSchema } from '@domain/attachments/records'
import { addTicketNote, noteSchema } from '@domain/tickets/messageCommands'
import { Banner } from '@/components/Banner'
import { ChipGroup } from '@/components/Chip'
import { EditorScreen } from '@/components/EditorScreen'
import { TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { Stack } from '@/components/Stack'
import type { ScreenProps } from '@/navigation/routes'
import { AttachChip, STILL_ATTACHING_MESSAGE } from '@/screens/attachments/AttachChip'
import { AttachmentList } from '@/screens/attachments/AttachmentList'
import { createId } from '@/services/createId'
import { showWarning } from '@/services/notices'
import { getTicketDraftKey } from './draftKeys'

const formSchema = z.object({
  body: noteSchema.shape.body,
  attachments: z.array(localAttachmentSchema),
})

export function TicketNoteScreen({ route, navigation }: ScreenProps<'TicketNote'>): ReactElement {
  const { ticketId } = route.params
  const draftKey = getTicketDraftKey(ticketId, 'note')
  const draft = useDraftForm(draftKey, formSchema, { body: '', attachments: [] })
  const { control, handleSubmit, getValues } = draft.form
  const { field } = useController({ control, name: 'attachments' })
  const [isAttaching, setIsAttaching] = useState(false)

  const saveNote = handleSubmit(async ({ body, attachments }) => {
    if (isAttaching) return showWarning(STILL_ATTACHING_MESSAGE)
    const attachmentIds = attachments.map(({ id }) => id)
    const note = { ticketId, messageId: createId(), body, attachmentIds }
    await draft.submitCommand(addTicketNote, note, { uploads: attachments })
    navigation.goBack()
  })

  return (
    <EditorScreen title="Internal note" draft={draft} onSubmit={saveNote}>
      <Banner tone="amber" icon="lock-closed" message="Only your team can see this note." />
      <Stack gap="xs">
        <TextField control={control} name="body" label="Note" multiline autoFocus />
        <ChipGroup>
          <AttachChip
            attachedCount={field.value.length}
            isBusy={isAttaching}
            onBusyChange={setIsAttaching}
            onPick={(picked) => field.onChange([...getValues('attachments'), ...picked])}
          />
        </ChipGroup>
        <AttachmentList
          localAttachments={field.value}
          onRemove={(removedId) => field.onChange(field.value.filter(({ id }) => id !== removedId))}
        />
      </Stack>
    </EditorScreen>
  )
}
