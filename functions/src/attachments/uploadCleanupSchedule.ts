import { attachmentCollection } from '@domain/attachments/records'
import { readPages } from '@functions/core/database/readRecords'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { Transaction } from '@functions/core/database/Transaction'
import type { Schedule } from '@functions/core/jobs/schedule'
import { queueFileDeletion } from './deleteFiles'
import { unusedUploadsQuery } from './queries'

export const uploadCleanupSchedule: Schedule = {
  name: 'deleteUnusedUploads',
  interval: 'every 60 minutes',
  async run({ firestore }) {
    const query = unusedUploadsQuery({ claimDueAt: Date.now() })
    for await (const uploads of readPages(firestore, query)) {
      const deletions = uploads.map(({ businessId, id }) =>
        runTransaction(firestore, businessId, (transaction) => deleteIfUnclaimed(transaction, id)),
      )
      await Promise.all(deletions)
    }
  },
}

async function deleteIfUnclaimed(transaction: Transaction, id: string): Promise<void> {
  const upload = await transaction.load(attachmentCollection, id)
  if (upload?.referenceCount !== 0) return
  transaction.delete(attachmentCollection, id)
  queueFileDeletion(transaction, [upload.storagePath])
}
