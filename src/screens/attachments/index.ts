import type { AppArea } from '../../navigation/area'

export type AttachmentsRoutes = {
  AttachmentViewer: { id: string }
}

export const attachmentsArea: AppArea = {}
