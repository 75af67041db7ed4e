import type { LocalAttachment } from '@domain/attachments/records'
import type { AppArea } from '@/navigation/area'
import { AttachmentViewerScreen } from './AttachmentViewerScreen'

export type AttachmentsRoutes = {
  AttachmentViewer: { id: string; localAttachment?: LocalAttachment }
}

export const attachmentsArea: AppArea = {
  modals: { AttachmentViewer: AttachmentViewerScreen },
}
