import type { ReactElement } from 'react'
import { useController, type UseFormReturn } from 'react-hook-form'
import { Chip, ChipGroup } from '@/components/Chip'
import { TextField } from '@/components/form/TextField'
import { useTextInsertion } from '@/components/form/useTextInsertion'
import { Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useDisclosure } from '@/components/useDisclosure'
import { AttachChip } from '@/screens/attachments/AttachChip'
import { AttachmentList } from '@/screens/attachments/AttachmentList'
import { SavedReplyPickerSheet } from '@/screens/savedReplies/SavedReplyPickerSheet'
import type { ComposerOutput, ComposerValues } from './composerForm'

interface MessageFieldsProps {
  form: UseFormReturn<ComposerValues, unknown, ComposerOutput>
  customerName: string
  autoFocus: boolean
  isAttaching: boolean
  onAttachingChange: (isAttaching: boolean) => void
}

/** The body, with its saved replies and attachments. */
export function MessageFields({
  form: { control, getValues, setValue, clearErrors },
  customerName,
  autoFocus,
  isAttaching,
  onAttachingChange,
}: MessageFieldsProps): ReactElement {
  const { field: local, fieldState } = useController({ control, name: 'attachments' })
  const { field: forwarded } = useController({ control, name: 'forwardedAttachmentIds' })
  const { onSelectionChange, insertText } = useTextInsertion()
  const savedReplySheet = useDisclosure()

  function removeAttachment(removedId: string): void {
    forwarded.onChange(forwarded.value.filter((id) => id !== removedId))
    local.onChange(local.value.filter(({ id }) => id !== removedId))
  }

  function insertSavedReply(text: string): void {
    setValue('body', insertText(getValues('body'), text), { shouldValidate: true })
  }

  return (
    <Stack gap="xs">
      <TextField
        control={control}
        name="body"
        label="Message"
        multiline
        autoFocus={autoFocus}
        onSelectionChange={onSelectionChange}
      />
      <ChipGroup>
        <AttachChip
          attachedCount={local.value.length + forwarded.value.length}
          isBusy={isAttaching}
          onBusyChange={onAttachingChange}
          onPick={(picked) => {
            local.onChange([...getValues('attachments'), ...picked])
            clearErrors('body')
          }}
        />
        <Chip icon="flash-outline" label="Saved replies" onPress={savedReplySheet.onOpen} />
      </ChipGroup>
      {fieldState.error && (
        <Text role="alert" variant="caption" color="red">
          {fieldState.error.message}
        </Text>
      )}
      <AttachmentList
        attachmentIds={forwarded.value}
        localAttachments={local.value}
        onRemove={removeAttachment}
      />
      <SavedReplyPickerSheet
        {...savedReplySheet}
        channel="ticket"
        customerName={customerName}
        onSelect={insertSavedReply}
      />
    </Stack>
  )
}
