import { z } from 'zod'
import type { Query } from '../../../domain/query/query'
import type { StoredRecord } from '../../../domain/records/collection'
import { runTransaction } from '../database/runTransaction'
import type { Transaction } from '../database/Transaction'
import { defineJob, type Job } from '../jobs/job'
import { releaseAttachments } from './claimAttachments'

type Message = StoredRecord & { attachmentIds: string[] }

/** Deletes whatever else belongs to `message`, in the transaction that deletes it. */
type MessageCleanup<M> = (transaction: Transaction, message: M) => Promise<void> | void

/** Defines the job that deletes the messages of a deleted ticket or thread, with their files. */
export function defineMessageDeletionJob<M extends Message>(
  kind: string,
  createQuery: (businessId: string, parentId: string) => Query<M>,
  cleanUpMessage?: MessageCleanup<M>,
): Job<{ parentId: string }> {
  async function deletePage(transaction: Transaction, query: Query<M>): Promise<number> {
    const messages = await transaction.loadQuery(query)
    for (const message of messages) {
      transaction.delete(query.collection, message.id)
      await releaseAttachments(transaction, message.attachmentIds)
      await cleanUpMessage?.(transaction, message)
    }
    return messages.length
  }

  return defineJob({
    kind,
    payloadSchema: z.object({ parentId: z.string() }),
    isIdempotent: true,
    async run({ parentId }, { server, businessId }) {
      const query = createQuery(businessId, parentId)
      let deletedCount: number
      do {
        deletedCount = await runTransaction(server.firestore, businessId, (transaction) =>
          deletePage(transaction, query),
        )
      } while (deletedCount === query.limit)
    },
  })
}
