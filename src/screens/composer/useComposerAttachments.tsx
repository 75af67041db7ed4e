import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { Text } from '@/components/Text'
import { AttachmentList } from '@/screens/attachments/AttachmentList'
import type { AttachFilesOptions } from '@/screens/attachments/useAttachFiles'
import type { MailForm } from './useMailForm'

interface ComposerAttachments {
  pickerOptions: AttachFilesOptions
  /** The attached files, and their error. */
  list: ReactElement
}

export function useComposerAttachments({ draft, setIsAttaching }: MailForm): ComposerAttachments {
  const { control, getValues, clearErrors } = draft.form
  const { field: local, fieldState } = useController({ control, name: 'attachments' })
  const { field: forwarded } = useController({ control, name: 'forwardedAttachmentIds' })

  function removeAttachment(removedId: string): void {
    forwarded.onChange(forwarded.value.filter((id) => id !== removedId))
    local.onChange(local.value.filter(({ id }) => id !== removedId))
  }

  return {
    pickerOptions: {
      attachedCount: local.value.length + forwarded.value.length,
      onBusyChange: setIsAttaching,
      onPick(picked) {
        local.onChange([...getValues('attachments'), ...picked])
        clearErrors('body')
      },
    },
    list: (
      <>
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
      </>
    ),
  }
}
