import { onRequest } from 'firebase-functions/https'
import type { ServerArea } from '@functions/core/area'
import { createAttachmentHandler } from './createAttachmentHandler'
import { deleteFilesJob } from './deleteFiles'
import { createDownloadLinkHandler } from './downloadLinks'
import { uploadCleanupSchedule } from './uploadCleanupSchedule'

/** Each request holds a whole file in memory. */
const TRANSFER_OPTIONS = { memory: '1GiB', concurrency: 12, timeoutSeconds: 540 } as const

export const attachmentsArea: ServerArea = {
  jobs: [deleteFilesJob],
  schedules: [uploadCleanupSchedule],
  createFunctions: (server) => ({
    attachments: onRequest(TRANSFER_OPTIONS, createAttachmentHandler(server)),
    sharedFiles: onRequest(TRANSFER_OPTIONS, createDownloadLinkHandler(server)),
  }),
}
