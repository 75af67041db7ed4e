import { z } from 'zod'
import type { Transaction } from '@functions/core/database/Transaction'
import { defineJob, queueJob } from '@functions/core/jobs/job'

export const deleteFilesJob = defineJob({
  kind: 'deleteFiles',
  payloadSchema: z.object({ storagePaths: z.array(z.string()) }),
  isIdempotent: true,
  async run({ storagePaths }, { server }) {
    for (const path of storagePaths) await server.attachmentStore.delete(path)
  },
})

/** Deletes the files from the `AttachmentStore` once the transaction has committed. */
export function queueFileDeletion(transaction: Transaction, storagePaths: string[]): void {
  if (storagePaths.length > 0) queueJob(transaction, deleteFilesJob, { storagePaths })
}
