import type { ReactElement } from 'react'
import type { LocalAttachment } from '@domain/attachments/records'
import { Stack } from '@/components/Stack'
import { AttachmentItem } from './AttachmentItem'

interface AttachmentListProps {
  /** Files that are stored on the server or queued in the outbox. */
  attachmentIds?: string[]
  /** The files of a draft. */
  localAttachments?: LocalAttachment[]
  onRemove?: (id: string) => void
}

export function AttachmentList({
  attachmentIds = [],
  localAttachments = [],
  onRemove,
}: AttachmentListProps): ReactElement | null {
  const ids = new Set([...attachmentIds, ...localAttachments.map(({ id }) => id)])
  if (ids.size === 0) return null
  return (
    <Stack gap="sm">
      {[...ids].map((id) => (
        <AttachmentItem
          key={id}
          id={id}
          localAttachment={localAttachments.find((attachment) => attachment.id === id)}
          onRemove={onRemove}
        />
      ))}
    </Stack>
  )
}
