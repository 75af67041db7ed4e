import type { ReactElement } from 'react'
import { createEdit } from '@domain/core/commands/expectations'
import {
  createSavedReply,
  deleteSavedReply,
  savedReplyFieldsSchema,
  updateSavedReply,
} from '@domain/savedReplies/commands'
import { savedReplyCollection, type SavedReply } from '@domain/savedReplies/records'
import { REPLY_VARIABLES } from '@domain/savedReplies/variables'
import { Chip, ChipGroup } from '@/components/Chip'
import { DeleteRecordButton } from '@/components/DeleteRecordButton'
import { EditorScreen } from '@/components/EditorScreen'
import { ChipsField } from '@/components/form/ChipsField'
import { Field } from '@/components/form/Field'
import { TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { useTextInsertion } from '@/components/form/useTextInsertion'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import type { ScreenProps } from '@/navigation/routes'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { createId } from '@/services/createId'
import { useEditedRecord } from '@/store/hooks/useEditedRecord'
import { CHANNEL_OPTIONS } from './channelLabels'

export function SavedReplyEditorScreen({ route }: ScreenProps<'SavedReplyEditor'>): ReactElement {
  const { id } = route.params
  const draftKey = `savedReply/${id ?? 'new'}`
  const { record, unavailableStatus } = useEditedRecord(savedReplyCollection, id, draftKey)
  if (unavailableStatus) {
    return <RecordUnavailableScreen title="Saved reply" status={unavailableStatus} />
  }
  return <SavedReplyForm reply={record} draftKey={draftKey} />
}

interface SavedReplyFormProps {
  reply: SavedReply | undefined
  draftKey: string
}

function SavedReplyForm({ reply, draftKey }: SavedReplyFormProps): ReactElement {
  const navigation = useAppNavigation()
  const draft = useDraftForm(draftKey, savedReplyFieldsSchema, {
    title: reply?.title ?? '',
    body: reply?.body ?? '',
    channels: reply?.channels ?? ['ticket', 'chat'],
  })
  const { control, handleSubmit, getValues, setValue } = draft.form
  const { onSelectionChange, insertText } = useTextInsertion()

  const saveReply = handleSubmit(async (fields) => {
    if (reply) {
      const edit = createEdit(draft.initialValues, fields)
      await draft.submitCommand(updateSavedReply, { savedReplyId: reply.id, ...edit })
    } else {
      await draft.submitCommand(createSavedReply, { savedReplyId: createId(), ...fields })
    }
    navigation.goBack()
  })

  return (
    <EditorScreen
      title={reply ? 'Edit saved reply' : 'New saved reply'}
      draft={draft}
      onSubmit={saveReply}
    >
      <TextField control={control} name="title" label="Title" autoFocus={!reply} />
      <TextField
        control={control}
        name="body"
        label="Reply"
        multiline
        onSelectionChange={onSelectionChange}
      />
      <Field label="Insert a variable" hint="Filled in each time the reply is used.">
        <ChipGroup>
          {REPLY_VARIABLES.map(({ token, label }) => (
            <Chip
              key={token}
              icon="add"
              label={label}
              onPress={() => setValue('body', insertText(getValues('body'), token))}
            />
          ))}
        </ChipGroup>
      </Field>
      <ChipsField
        control={control}
        name="channels"
        label="Use in"
        options={CHANNEL_OPTIONS}
        isMultiple
      />
      {reply && (
        <DeleteRecordButton
          noun="saved reply"
          onDelete={() => draft.submitCommand(deleteSavedReply, { savedReplyId: reply.id })}
        />
      )}
    </EditorScreen>
  )
}
