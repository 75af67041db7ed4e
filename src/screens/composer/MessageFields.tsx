import type { ReactElement } from 'react'
import { Chip, ChipGroup } from '@/components/Chip'
import { TextField } from '@/components/form/TextField'
import { useTextInsertion } from '@/components/form/useTextInsertion'
import { Stack } from '@/components/Stack'
import { useDisclosure } from '@/components/useDisclosure'
import { AttachChip } from '@/screens/attachments/AttachChip'
import { SavedReplyPickerSheet } from '@/screens/savedReplies/SavedReplyPickerSheet'
import { useComposerAttachments } from './useComposerAttachments'
import type { MailForm } from './useMailForm'

interface MessageFieldsProps {
  mailForm: MailForm
  customerName: string
}

/** The body, with its saved replies and attachments. */
export function MessageFields({ mailForm, customerName }: MessageFieldsProps): ReactElement {
  const { control, getValues, setValue } = mailForm.draft.form
  const attachments = useComposerAttachments(mailForm)
  const { onSelectionChange, insertText } = useTextInsertion()
  const savedReplySheet = useDisclosure()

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
        onSelectionChange={onSelectionChange}
      />
      <ChipGroup>
        <AttachChip {...attachments.pickerOptions} isBusy={mailForm.isAttaching} />
        <Chip icon="flash-outline" label="Saved replies" onPress={savedReplySheet.onOpen} />
      </ChipGroup>
      {attachments.list}
      <SavedReplyPickerSheet
        {...savedReplySheet}
        channel="ticket"
        customerName={customerName}
        onSelect={insertSavedReply}
      />
    </Stack>
  )
}
