import type { ReactElement } from 'react'
import { Keyboard } from 'react-native'
import { Chip } from '@/components/Chip'
import { useDisclosure } from '@/components/useDisclosure'
import { AttachmentPickerSheet } from './AttachmentPickerSheet'
import type { AttachFilesOptions } from './useAttachFiles'

export const STILL_ATTACHING_MESSAGE = 'Your files are still being attached. Try again in a moment.'

interface AttachChipProps extends AttachFilesOptions {
  isBusy: boolean
}

/** The button of a form that opens the attachment picker. */
export function AttachChip({ isBusy, ...options }: AttachChipProps): ReactElement {
  const sheet = useDisclosure()

  function openSheet(): void {
    if (isBusy) return
    Keyboard.dismiss()
    sheet.onOpen()
  }

  return (
    <>
      <Chip icon="attach" label={isBusy ? 'Attaching…' : 'Attach'} onPress={openSheet} />
      <AttachmentPickerSheet {...sheet} {...options} />
    </>
  )
}
