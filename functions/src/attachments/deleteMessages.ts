import { z } from 'zod'
import type { ChatMessage } from '@domain/chat/records'
import type { Query } from '@domain/core/query/query'
import { listMessageAttachmentIds, type MailMessage } from '@domain/mail/records'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { Transaction } from '@functions/core/database/Transaction'
import { defineJob, type Job } from '@functions/core/jobs/job'
import { releaseAttachments } from './claimAttachments'

type Message = MailMessage | ChatMessage

const payloadSchema = z.object({
  parentId: z.string(),
  /** For a parent whose id can come back: later messages belong to its successor. */
  lastMessageAt: z.number().optional(),
})

/** Defines the job that deletes the messages and files of a deleted ticket, thread or chat. */
export function defineMessageDeletionJob(
  kind: string,
  createQuery: (businessId: string, parentId: string, lastMessageAt?: number) => Query<Message>,
): Job<z.infer<typeof payloadSchema>> {
  return defineJob({
    kind,
    payloadSchema,
    isIdempotent: true,
    async run({ parentId, lastMessageAt }, { server, businessId }) {
      const query = createQuery(businessId, parentId, lastMessageAt)
      let deletedCount: number
      do {
        deletedCount = await runTransaction(server.firestore, businessId, (transaction) =>
          deletePage(transaction, query),
        )
      } while (deletedCount === query.limit)
    },
  })
}

async function deletePage(transaction: Transaction, query: Query<Message>): Promise<number> {
  const messages = await transaction.loadQuery(query)
  for (const message of messages) {
    transaction.delete(query.collection, message.id)
    const ids = 'direction' in message ? listMessageAttachmentIds(message) : message.attachmentIds
    await releaseAttachments(transaction, ids)
  }
  return messages.length
}
